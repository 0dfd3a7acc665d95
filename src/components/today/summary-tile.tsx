import { View } from "react-native"

import { Card } from "@/components/ui/card"
import type { IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { TintedIcon } from "@/components/ui/tinted-icon"
import type { Tone } from "@/lib/theme"

// At the full size, this many characters fill a tile on a 360 dp screen.
const MAX_FULL_SIZE_LENGTH = 9

type SummaryTileProps = { label: string; value: string; icon: IconName; tone: Tone }

export function SummaryTile({ label, value, icon, tone }: SummaryTileProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className="flex-1 justify-between gap-2 p-3.5"
    >
      <View className="flex-row items-center gap-2">
        <TintedIcon name={icon} tone={tone} diameter={32} />
        <Text className="flex-1 text-sm text-muted">{label}</Text>
      </View>
      <Text
        adjustsFontSizeToFit
        numberOfLines={1}
        className={`font-bold ${value.length > MAX_FULL_SIZE_LENGTH ? "text-lg" : "text-2xl"}`}
      >
        {value}
      </Text>
    </Card>
  )
}
