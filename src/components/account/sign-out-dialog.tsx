import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAction } from "@/hooks/use-action"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import { useServices } from "@/providers/services-provider"

type SignOutDialogProps = { onCancel(): void }

export function SignOutDialog({ onCancel }: SignOutDialogProps) {
  const { session } = useServices()
  const queuedCount = useOutletStore((state) => state.pendingWrites.length)
  const signOut = useAction(() => session.signOut())

  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        queuedCount > 0
          ? `${formatCount(queuedCount, "change")} on this device won't reach the server until you sign in here again.`
          : "You'll need a new code from your email to sign in again."
      }
      confirmLabel="Sign out"
      isDestructive
      action={signOut}
      onConfirm={signOut.run}
      onCancel={onCancel}
    />
  )
}
