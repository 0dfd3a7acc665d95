import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { useIsOffline, useOutletStore } from "@/hooks/use-stores"
import { ERROR_MESSAGES } from "@/lib/error-messages"
import type { OutletState } from "@/store/outlet-store"

type CloseDayButtonProps = { onPress(): void }

function selectUnsyncedMessage({ pendingWrites, rejectedWrites }: OutletState): string | null {
  if (rejectedWrites.length > 0) return "Sort out the changes that need attention before closing."
  // A device queues a report whenever it prints a ticket, which changes no figure of the day.
  if (pendingWrites.every(({ write }) => write.kind === "reportPrint")) return null
  return "Changes on this phone must sync before you close the day."
}

export function CloseDayButton({ onPress }: CloseDayButtonProps) {
  const unsyncedMessage = useOutletStore(selectUnsyncedMessage)
  const isOffline = useIsOffline()
  const refusalMessage = unsyncedMessage ?? (isOffline ? ERROR_MESSAGES.offline : null)

  return (
    <>
      <Notice tone="neutral" message={refusalMessage} />
      <Button label="Close day" isDisabled={refusalMessage !== null} onPress={onPress} />
    </>
  )
}
