import { Button } from "@/components/ui/button"
import { useAction } from "@/hooks/use-action"
import { useCountdown } from "@/hooks/use-countdown"
import { formatCountdown } from "@/lib/formatters"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"

// A new code replaces the previous one, so the first email gets time to arrive.
const RESEND_DELAY_SECONDS = 30

type ResendCodeButtonProps = { email: string; isDisabled: boolean; onSent(): void }

export function ResendCodeButton({ email, isDisabled, onSent }: ResendCodeButtonProps) {
  const { session } = useServices()
  const delay = useCountdown(RESEND_DELAY_SECONDS)
  const resendCode = useAction(() => session.requestCode(email), {
    errorToastTitle: "Couldn't send a new code",
    onSuccess() {
      showToast({ type: "success", title: "New code sent" })
      delay.start(RESEND_DELAY_SECONDS)
      onSent()
    },
  })

  return (
    <Button
      variant="text"
      label={
        delay.isRunning && !isDisabled
          ? `Resend in ${formatCountdown(delay.remainingSeconds)}`
          : "Resend code"
      }
      isDisabled={isDisabled || delay.isRunning}
      isLoading={resendCode.isPending}
      onPress={resendCode.run}
    />
  )
}
