import { useAction } from "@/hooks/use-action"
import { useServices } from "@/providers/services-provider"

/** Returns a function that opens an outlet, or the list of outlets when it is given null. */
export function useSelectOutlet() {
  const { session } = useServices()
  const selection = useAction((outletId: string | null) => session.selectOutlet(outletId), {
    errorToastTitle: "Couldn't switch outlet",
  })
  return selection.run
}
