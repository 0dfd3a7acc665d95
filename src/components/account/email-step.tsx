import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { SignInLayout } from "@/components/account/sign-in-layout"
import { FormTextField } from "@/components/ui/form-text-field"
import { Notice } from "@/components/ui/notice"
import { SubmitButton } from "@/components/ui/submit-button"
import { useAction } from "@/hooks/use-action"
import { useSessionStore } from "@/hooks/use-stores"
import { emailFormSchema } from "@/lib/account-forms"
import { useServices } from "@/providers/services-provider"

type EmailStepProps = { initialEmail: string; onCodeSent(email: string): void }

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { session } = useServices()
  const hasSessionExpired = useSessionStore((state) => state.notice === "sessionExpired")
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  })
  const requestCode = useAction((email: string) => session.requestCode(email), {
    form,
    onSuccess: (_, email) => onCodeSent(email),
  })
  const submitEmail = form.handleSubmit(({ email }) => requestCode.run(email))

  return (
    <SignInLayout
      title="Sign in"
      description="We'll email you a code. New to Parchi? The same code creates your account."
      footer={<SubmitButton label="Send code" action={requestCode} onPress={submitEmail} />}
    >
      {hasSessionExpired && (
        <Notice
          tone="warning"
          message="You were signed out. Use the same email, and your queued orders will sync."
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
    </SignInLayout>
  )
}
