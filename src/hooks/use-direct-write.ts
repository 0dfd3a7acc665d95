import type { FieldValues } from "react-hook-form"

import { type ActionOptions, useAction } from "@/hooks/use-action"
import { useIsOffline } from "@/hooks/use-stores"
import { ERROR_MESSAGES } from "@/lib/error-messages"

/** An action that needs the server. Offline, it is disabled and `errorMessage` says why. */
export function useDirectWrite<
  Input = void,
  Result = unknown,
  Values extends FieldValues = FieldValues,
>(sendWrite: (input: Input) => Promise<Result>, options?: ActionOptions<Input, Result, Values>) {
  const action = useAction(sendWrite, options)
  const isOffline = useIsOffline()

  return {
    ...action,
    isDisabled: isOffline,
    errorMessage: isOffline ? ERROR_MESSAGES.offline : action.errorMessage,
  }
}
