import type { PropsWithChildren } from "react"
import { View } from "react-native"

import { Button, type ButtonProps } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"

type EditorSheetProps = PropsWithChildren<{
  title: string
  subtitle?: string
  hasUnsavedChanges: boolean
  /** The result of `useDirectWrite`. */
  save: { isPending: boolean; isDisabled: boolean; errorMessage: string | null }
  saveLabel?: string
  /** A second way to save, beside the main button. */
  secondaryAction?: Pick<ButtonProps, "label" | "onPress">
  onSave(): void
  onClose(): void
}>

export function EditorSheet({
  save,
  saveLabel = "Save",
  secondaryAction,
  onSave,
  ...sheetProps
}: EditorSheetProps) {
  const footer = (
    <>
      <Notice message={save.errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        {secondaryAction && (
          <Button
            {...secondaryAction}
            variant="outlined"
            className="grow"
            isDisabled={save.isDisabled || save.isPending}
          />
        )}
        <Button
          label={saveLabel}
          className="grow"
          isLoading={save.isPending}
          isDisabled={save.isDisabled}
          onPress={onSave}
        />
      </View>
    </>
  )
  return <Sheet {...sheetProps} footer={footer} />
}
