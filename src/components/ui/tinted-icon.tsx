import { View } from "react-native"

import { Icon, type IconName } from "@/components/ui/icon"
import { type Tone, TONE_STYLES } from "@/lib/theme"

type TintedIconProps = { name: IconName; tone?: Tone; diameter?: number }

export function TintedIcon({ name, tone = "brand", diameter = 36 }: TintedIconProps) {
  const { backgroundClassName, color } = TONE_STYLES[tone]
  return (
    <View
      className={`items-center justify-center rounded-full ${backgroundClassName}`}
      style={{ width: diameter, height: diameter }}
    >
      <Icon name={name} size={diameter / 2} color={color} />
    </View>
  )
}
