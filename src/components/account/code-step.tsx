import { zodResolver } from "@hookform/resolvers/zod"
import { useController, useForm } from "react-hook-form"
import { StyleSheet, View } from "react-native"

import { ResendCodeButton } from "@/components/account/resend-code-button"
import { SignInLayout } from "@/components/account/sign-in-layout"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { SubmitButton } from "@/components/ui/submit-button"
import { TextField } from "@/components/ui/text-field"
import { useAction } from "@/hooks/use-action"
import { useAndroidBack } from "@/hooks/use-android-back"
import { useCountdown } from "@/hooks/use-countdown"
import { codeFormSchema, extractSignInCode, SIGN_IN_CODE_LENGTH } from "@/lib/account-forms"
import { ERROR_MESSAGES, parseCodedError } from "@/lib/error-messages"
import { formatCountdown } from "@/lib/formatters"
import { FONT_FAMILIES } from "@/lib/theme"
import { useServices } from "@/providers/services-provider"

type CodeStepProps = { email: string; onChangeEmail(): void }

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { session } = useServices()
  const lockout = useCountdown()
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  })
  const { field, fieldState } = useController({ control: form.control, name: "code" })
  useAndroidBack(onChangeEmail)

  function reportRefusal(error: unknown) {
    const refusal = parseCodedError(error)
    if (refusal?.code === "invalid_code") {
      form.setError("code", { message: ERROR_MESSAGES.invalid_code })
    } else if (refusal?.code === "email_locked" && refusal.details.retryAfterSeconds) {
      lockout.start(refusal.details.retryAfterSeconds)
    } else {
      throw error
    }
  }

  const verifyCode = useAction((code: string) =>
    session.verifyCode(email, code).catch(reportRefusal),
  )
  const submitCode = form.handleSubmit(({ code }) => verifyCode.run(code))

  function changeCode(text: string) {
    const code = extractSignInCode(text)
    if (code === field.value) return
    form.clearErrors("code")
    field.onChange(code)
    if (code.length === SIGN_IN_CODE_LENGTH) void submitCode()
  }

  return (
    <SignInLayout
      title="Check your email"
      description={`Enter the 6-digit code we sent to ${email}. It works for 10 minutes.`}
      footer={
        <SubmitButton
          label="Sign in"
          action={verifyCode}
          isDisabled={lockout.isRunning}
          onPress={submitCode}
        />
      }
    >
      {lockout.isRunning ? (
        <Notice
          icon="lock-closed"
          message={`Too many wrong codes. Try again in ${formatCountdown(lockout.remainingSeconds)} with a new code.`}
        />
      ) : (
        <TextField
          label="Code"
          ref={field.ref}
          value={field.value}
          onChangeText={changeCode}
          errorMessage={fieldState.error?.message}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          contentStyle={styles.code}
        />
      )}
      <View className="-mx-3 -mt-2 flex-row flex-wrap justify-between">
        <ResendCodeButton
          email={email}
          isDisabled={lockout.isRunning}
          onSent={() => form.reset()}
        />
        <Button variant="text" label="Change email" onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  )
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, letterSpacing: 12, textAlign: "center" },
})
