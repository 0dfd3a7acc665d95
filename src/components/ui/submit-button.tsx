import { ActionNotice, type ActionState } from "@/components/ui/action-notice"
import { Button, type ButtonProps } from "@/components/ui/button"
import { NETWORK_ERROR_MESSAGE } from "@/lib/error-messages"

type SubmitButtonProps = Omit<ButtonProps, "isLoading"> & { action: ActionState }

/** A footer's button, below its action's error. It reads "Retry" after a network failure. */
export function SubmitButton({ action, label, isDisabled, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ActionNotice action={action} />
      <Button
        {...buttonProps}
        label={action.errorMessage === NETWORK_ERROR_MESSAGE ? "Retry" : label}
        isLoading={action.isPending}
        isDisabled={isDisabled || action.isDisabled}
      />
    </>
  )
}
