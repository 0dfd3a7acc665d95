import { useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useDirectWrite } from "@/hooks/use-direct-write"

type DeleteButtonProps<Result> = {
  label: string
  recordName: string
  /** Tells the user what the deletion affects. */
  message: string
  deleteRecord(): Promise<Result>
  onDeleted(result: Result): void
}

/** Deletes a record after a confirmation. */
export function DeleteButton<Result>({
  label,
  recordName,
  message,
  deleteRecord,
  onDeleted,
}: DeleteButtonProps<Result>) {
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useDirectWrite(deleteRecord, { onSuccess: onDeleted })

  function cancelDeletion() {
    deletion.reset()
    setIsConfirming(false)
  }

  return (
    <>
      <Button
        variant="danger-text"
        icon="trash-outline"
        label={label}
        isDisabled={deletion.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${recordName}?`}
          message={message}
          confirmLabel="Delete"
          isDestructive
          action={deletion}
          onConfirm={() => deletion.run()}
          onCancel={cancelDeletion}
        />
      )}
    </>
  )
}
