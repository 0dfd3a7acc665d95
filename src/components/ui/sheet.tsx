import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from "react"
import { Keyboard, Pressable, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { Portal } from "react-native-paper"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { DiscardChangesDialog } from "@/components/ui/discard-changes-dialog"
import { FormScrollView } from "@/components/ui/form-scroll-view"
import { IconButton } from "@/components/ui/icon-button"
import { SlideIn } from "@/components/ui/slide-in"
import { Text } from "@/components/ui/text"
import { useAndroidBack } from "@/hooks/use-android-back"

type SheetProps = PropsWithChildren<{
  title: string
  subtitle?: string
  /** Stays above the keyboard while the children scroll. */
  footer?: ReactNode
  /** Asks before closing. */
  hasUnsavedChanges?: boolean
  /** Set to false when the children scroll by themselves. They then get no padding. */
  isScrollable?: boolean
  onClose(): void
}>

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  footer,
  hasUnsavedChanges = false,
  isScrollable = true,
  onClose,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets()
  const [isConfirmingClose, setIsConfirmingClose] = useState(false)
  const requestClose = () => (hasUnsavedChanges ? setIsConfirmingClose(true) : onClose())
  useAndroidBack(requestClose)
  // A field behind the sheet would otherwise keep the focus.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  return (
    <>
      <Portal>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={requestClose}
          className="absolute inset-0 bg-backdrop"
        >
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the bottom inset, so it may cover the padding for it too.
            keyboardVerticalOffset={-insets.bottom}
            style={{ flex: 1, paddingTop: insets.top }}
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={requestClose}
              className="min-h-6 grow"
            />
            <SlideIn>
              <View
                role="dialog"
                aria-label={title}
                className="w-full max-w-xl shrink self-center rounded-t-3xl bg-card"
                style={{ paddingBottom: insets.bottom }}
              >
                <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1 pt-3">
                  <View className="flex-1">
                    <Text role="heading" numberOfLines={2} className="font-bold text-xl">
                      {title}
                    </Text>
                    {subtitle !== undefined && (
                      <Text className="text-sm text-muted">{subtitle}</Text>
                    )}
                  </View>
                  <IconButton icon="close" label="Close" color="muted" onPress={requestClose} />
                </View>
                {isScrollable ? (
                  <FormScrollView className="gap-4 px-4 pb-4 pt-2">{children}</FormScrollView>
                ) : (
                  <View className="shrink">{children}</View>
                )}
                {footer ? (
                  <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>
                ) : null}
              </View>
            </SlideIn>
          </KeyboardAvoidingView>
        </View>
      </Portal>
      {isConfirmingClose && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirmingClose(false)} />
      )}
    </>
  )
}
