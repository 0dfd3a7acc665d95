import { useState } from "react"

import { CodeStep } from "@/components/account/code-step"
import { EmailStep } from "@/components/account/email-step"

export default function SignInScreen() {
  const [{ email, isCodeSent }, setProgress] = useState({ email: "", isCodeSent: false })

  if (isCodeSent) {
    return (
      <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
    )
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(email) => setProgress({ email, isCodeSent: true })}
    />
  )
}
