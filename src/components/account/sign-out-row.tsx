import { useState } from "react"

import { SignOutDialog } from "@/components/account/sign-out-dialog"
import { SettingsRow } from "@/components/ui/settings-row"
import { useSessionStore } from "@/hooks/use-stores"

export function SignOutRow() {
  const email = useSessionStore((state) => state.user?.email)
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        tone="danger"
        title="Sign out"
        description={email}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutDialog onCancel={() => setIsConfirming(false)} />}
    </>
  )
}
