import { useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/providers/services-provider"
import { canMoveItems } from "@/store/recovery-options"
import type { Rejection } from "@/store/rejections"

type RetryButtonProps = { rejection: Rejection; isOrderBilled: boolean }

function getRetryLabel(rejection: Rejection): string {
  const overridesChange = rejection.code === "stale_write" || rejection.code === "version_conflict"
  if (!overridesChange) return "Try again"
  return canMoveItems(rejection) ? "Add to this order" : "Use my change"
}

export function RetryButton({ rejection, isOrderBilled }: RetryButtonProps) {
  const { recovery } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  const retry = useAction(() => recovery.retryRejection(rejection.id), {
    errorToastTitle: "Couldn't try again",
  })

  return (
    <>
      <Button
        label={getRetryLabel(rejection)}
        onPress={() => (isOrderBilled ? setIsConfirming(true) : retry.run())}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Void the unpaid bill?"
          message="The guest's total changes, so you generate a new bill afterwards."
          confirmLabel="Void bill"
          cancelLabel="Keep bill"
          onConfirm={retry.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
