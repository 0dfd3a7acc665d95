import { useEffect } from "react"
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native"
import { Dialog, Portal } from "react-native-paper"

import { ActionNotice, type ActionState } from "@/components/ui/action-notice"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"

const MAX_WIDTH = 420
const SCREEN_MARGIN = 24

type ConfirmDialogProps = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** Omitted when `onConfirm` takes effect at once. */
  action?: ActionState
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
  action,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { width, height } = useWindowDimensions()
  useEffect(() => Keyboard.dismiss(), [])

  // On iOS, Paper divides this style between two nested views, so it can have no percentage or margin.
  const style = {
    alignSelf: "center",
    width: Math.min(width - 2 * SCREEN_MARGIN, MAX_WIDTH),
    maxHeight: 0.8 * height,
    marginHorizontal: 0,
    borderRadius: 20,
  } as const

  return (
    <Portal>
      <Dialog visible dismissable={!action?.isPending} onDismiss={onCancel} style={style}>
        <View role="alertdialog" aria-label={title} className="shrink gap-5 px-6 pb-5">
          <ScrollView contentContainerClassName="gap-2">
            <Text role="heading" className="font-bold text-xl">
              {title}
            </Text>
            <Text className="text-muted">{message}</Text>
            {action && <ActionNotice action={action} />}
          </ScrollView>
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button
              variant="text"
              label={cancelLabel}
              isDisabled={action?.isPending}
              onPress={onCancel}
            />
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              className="min-w-24"
              isLoading={action?.isPending}
              isDisabled={action?.isDisabled}
              onPress={onConfirm}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  )
}
