import { useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"
import { hasPrintedTicket, type Rejection } from "@/store/rejections"

type DiscardButtonProps = { rejection: Rejection }

export function DiscardButton({ rejection }: DiscardButtonProps) {
  const { recovery } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)

  async function discardRejection(): Promise<void> {
    const { isKitchenInformed } = await recovery.discardRejection(rejection.id)
    if (isKitchenInformed) return
    showToast({
      type: "error",
      title: "The cancel ticket didn't print",
      message: "Tell the kitchen yourself.",
    })
  }

  const discard = useAction(discardRejection, { errorToastTitle: "Couldn't discard" })

  return (
    <>
      <Button
        label="Discard"
        variant="danger-text"
        className="grow"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this change?"
          message={
            hasPrintedTicket(rejection, "sendKot")
              ? "It won't be billed, and a cancel ticket prints in the kitchen."
              : "It won't be saved. You can't undo this."
          }
          confirmLabel="Discard"
          cancelLabel="Keep"
          isDestructive
          action={discard}
          onConfirm={discard.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
