import { useAction } from "@/hooks/use-action"
import { useServices } from "@/providers/services-provider"

export function useReprintKot() {
  const { printing } = useServices()
  return useAction(printing.reprintKot, { errorToastTitle: "Couldn't reprint" })
}
