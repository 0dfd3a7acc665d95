import { useState } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { SettingsRow } from "@/components/ui/settings-row"
import { useSelectOutlet } from "@/hooks/use-select-outlet"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"

export function SwitchOutletRow() {
  const selectOutlet = useSelectOutlet()
  const queuedCount = useOutletStore((state) => state.pendingWrites.length)
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <SettingsRow
        icon="swap-horizontal"
        tone="neutral"
        title="Switch outlet"
        description="Open, join or create another"
        onPress={() => (queuedCount > 0 ? setIsConfirming(true) : selectOutlet(null))}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Switch outlet?"
          message={`${formatCount(queuedCount, "change")} on this device won't reach the server until you open this outlet again.`}
          confirmLabel="Switch"
          onConfirm={() => selectOutlet(null)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
