import { Pressable, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message"

import type { IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { TintedIcon } from "@/components/ui/tinted-icon"
import type { Tone } from "@/lib/theme"

function renderToast(
  { text1, text2, isVisible, onPress }: ToastConfigParams<unknown>,
  tone: Tone,
  icon: IconName,
) {
  // The library only moves a hidden toast off screen, where a screen reader would still reach it.
  if (!isVisible) return null

  return (
    <View className="w-full max-w-lg px-3">
      <Pressable
        role="alert"
        aria-live="assertive"
        onPress={onPress}
        className="min-h-14 flex-row items-center gap-3 rounded-xl bg-inverse px-3 py-2.5"
        style={{ boxShadow: "0 6px 16px rgba(0, 0, 0, 0.25)" }}
      >
        <TintedIcon name={icon} tone={tone} diameter={32} />
        <View className="flex-1">
          <Text className="font-semibold text-on-inverse">{text1}</Text>
          {text2 ? <Text className="text-sm text-on-inverse">{text2}</Text> : null}
        </View>
      </Pressable>
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast(params, "success", "checkmark"),
  info: (params) => renderToast(params, "brand", "notifications"),
  error: (params) => renderToast(params, "danger", "alert"),
}

/** Draws the toasts that `showToast` requests, at the top so that the main action stays free. */
export function ToastHost() {
  const insets = useSafeAreaInsets()
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />
}
