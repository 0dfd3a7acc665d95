import { EmptyState } from "@/components/ui/empty-state"
import { getErrorMessage, NETWORK_ERROR_MESSAGE } from "@/lib/error-messages"

type ErrorStateProps = { error: unknown; onRetry(): void }

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const message = getErrorMessage(error)
  const action = { label: "Retry", icon: "refresh", variant: "outlined", onPress: onRetry } as const

  if (message === NETWORK_ERROR_MESSAGE) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={message}
        message="Check your Wi-Fi or mobile data."
        action={action}
      />
    )
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn't load this"
      message={message}
      action={action}
    />
  )
}
