import { Pressable } from "react-native"

import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard"
import { type Tone, TONE_STYLES } from "@/lib/theme"

export type CardActionProps = {
  label: string
  icon: IconName
  /** Without a tone, the action has no background. */
  tone?: Tone
  onPress(): void
}

export function CardAction({ label, icon, tone, onPress }: CardActionProps) {
  const style = tone && TONE_STYLES[tone]
  const handlePress = useDoubleTapGuard(onPress)

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className={`min-h-[52px] flex-1 flex-row items-center justify-center gap-2 px-2 active:opacity-60 ${style?.backgroundClassName ?? ""}`}
    >
      <Icon name={icon} color={style?.color ?? "muted"} />
      <Text className={`shrink font-semibold ${style?.textClassName ?? "text-muted"}`}>
        {label}
      </Text>
    </Pressable>
  )
}
