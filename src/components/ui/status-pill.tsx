import { View } from "react-native"

import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { type Tone, TONE_STYLES } from "@/lib/theme"

export type StatusPillProps = { label: string; tone?: Tone; icon?: IconName }

export function StatusPill({ label, tone = "neutral", icon }: StatusPillProps) {
  const { backgroundClassName, textClassName, color } = TONE_STYLES[tone]
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClassName}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text className={`font-semibold text-xs ${textClassName}`}>{label}</Text>
    </View>
  )
}
