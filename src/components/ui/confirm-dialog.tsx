import { useEffect } from "react"
import { Keyboard, ScrollView, StyleSheet, View } from "react-native"
import { Dialog, Portal } from "react-native-paper"

import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"

type ConfirmDialogProps = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  errorMessage?: string | null
  onConfirm(): void
  onCancel(): void
}

/** Open for as long as it is rendered. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isLoading = false,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Portal>
      <Dialog visible dismissable={!isLoading} onDismiss={onCancel} style={styles.dialog}>
        <View role="alertdialog" aria-label={title} className="shrink gap-5 px-6 pb-5">
          <ScrollView contentContainerClassName="gap-2">
            <Text role="heading" className="font-bold text-xl">
              {title}
            </Text>
            <Text className="text-muted">{message}</Text>
            <Notice message={errorMessage} />
          </ScrollView>
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button variant="text" label={cancelLabel} isDisabled={isLoading} onPress={onCancel} />
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { alignSelf: "center", width: "88%", maxWidth: 420, maxHeight: "90%", borderRadius: 20 },
})
