import { ConfirmDialog } from "@/components/ui/confirm-dialog"

type DiscardChangesDialogProps = { onDiscard(): void; onCancel(): void }

export function DiscardChangesDialog({ onDiscard, onCancel }: DiscardChangesDialogProps) {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  )
}
