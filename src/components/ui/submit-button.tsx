import { Button, type ButtonProps } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { NETWORK_ERROR_MESSAGE } from "@/lib/error-messages"

/** The result of `useAction` or `useDirectWrite`. */
export type ActionState = { isPending: boolean; errorMessage: string | null; isDisabled?: boolean }

type SubmitButtonProps = Omit<ButtonProps, "isLoading"> & { action: ActionState }

/** A footer's button, below its action's error. It reads "Retry" after a network failure. */
export function SubmitButton({ action, label, isDisabled, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <Notice message={action.errorMessage} tone={action.isDisabled ? "neutral" : "danger"} />
      <Button
        {...buttonProps}
        label={action.errorMessage === NETWORK_ERROR_MESSAGE ? "Retry" : label}
        isLoading={action.isPending}
        isDisabled={isDisabled || action.isDisabled}
      />
    </>
  )
}
