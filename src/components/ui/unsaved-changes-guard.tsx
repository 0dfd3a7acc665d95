import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { useState } from "react"

import { DiscardChangesDialog } from "@/components/ui/discard-changes-dialog"

type UnsavedChangesGuardProps = { hasUnsavedChanges: boolean }

/** Asks before the back button, the back gesture or Android's back key leaves the screen. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: UnsavedChangesGuardProps) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action))

  if (!blockedAction) return null

  return (
    <DiscardChangesDialog
      onCancel={() => setBlockedAction(null)}
      onDiscard={() => {
        setBlockedAction(null)
        navigation.dispatch(blockedAction)
      }}
    />
  )
}
