import { View } from "react-native"

import { Button, type ButtonProps } from "@/components/ui/button"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { type Tone, TONE_STYLES } from "@/lib/theme"

type NoticeProps = {
  /** Nothing is rendered without a message. */
  message: string | null | undefined
  tone?: Tone
  icon?: IconName
  action?: ButtonProps
}

export function Notice({ message, tone = "danger", icon, action }: NoticeProps) {
  if (!message) return null

  const { backgroundClassName, textClassName, color } = TONE_STYLES[tone]
  const isError = tone === "danger"
  return (
    <View className={`flex-row items-center gap-2.5 rounded-xl px-3 ${backgroundClassName}`}>
      <Icon name={icon ?? (isError ? "alert-circle" : "information-circle")} color={color} />
      <Text
        role={isError ? "alert" : undefined}
        accessibilityLiveRegion="polite"
        className={`flex-1 py-3 font-medium text-sm ${textClassName}`}
      >
        {message}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
  )
}
