import { useMutation } from "@tanstack/react-query"
import { useRef } from "react"
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form"

import { useOutletStore } from "@/hooks/use-stores"
import { getErrorMessage, getFieldErrorMessages } from "@/lib/error-messages"
import { showToast } from "@/providers/toast"

export type ActionOptions<Input, Result, Values extends FieldValues> = {
  onSuccess?(result: Result, input: Input): void
  /** Receives the errors of the fields that the server names. */
  form?: Pick<UseFormReturn<Values>, "getValues" | "setError">
  /** Also reports a failure in a toast with this title. */
  errorToastTitle?: string
}

/** Tracks an asynchronous action that the user starts. `run` ignores a tap while it is pending. */
export function useAction<Input = void, Result = unknown, Values extends FieldValues = FieldValues>(
  performAction: (input: Input) => Promise<Result>,
  { onSuccess, form, errorToastTitle }: ActionOptions<Input, Result, Values> = {},
) {
  const currency = useOutletStore((state) => state.outlet?.currency)
  // `isPending` changes a render later, which is too late to stop a double tap.
  const isRunningRef = useRef(false)

  function listFieldErrors(error: unknown) {
    return Object.entries(getFieldErrorMessages(error, currency))
      .map(([path, message]) => ({ name: path as FieldPath<Values>, message }))
      .filter(({ name }) => form?.getValues(name) !== undefined)
  }

  function reportError(error: unknown) {
    for (const { name, message } of listFieldErrors(error)) {
      form?.setError(name, { message }, { shouldFocus: true })
    }
    if (errorToastTitle) {
      showToast({
        type: "error",
        title: errorToastTitle,
        message: getErrorMessage(error, currency),
      })
    }
  }

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: reportError,
    onSettled: () => {
      isRunningRef.current = false
    },
  })

  function run(input: Input) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    mutate(input)
  }

  const hasGeneralError = error !== null && listFieldErrors(error).length === 0
  const errorMessage = hasGeneralError ? getErrorMessage(error, currency) : null
  return { run, isPending, error, errorMessage, reset }
}
