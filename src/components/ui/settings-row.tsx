import type { ReactNode } from "react"
import { Pressable, View } from "react-native"

import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { TintedIcon } from "@/components/ui/tinted-icon"
import type { Tone } from "@/lib/theme"

const ROW_CLASS_NAME = "min-h-16 flex-row items-center gap-3 px-4 py-2.5"

type SettingsRowProps = {
  icon: IconName
  tone?: Tone
  title: string
  description?: string
  /** A pill, a toggle or a value at the end of the row. */
  trailing?: ReactNode
  onPress?(): void
}

export function SettingsRow({
  icon,
  tone,
  title,
  description,
  trailing,
  onPress,
}: SettingsRowProps) {
  const content = (
    <>
      <TintedIcon name={icon} tone={tone} />
      <View className="flex-1">
        <Text numberOfLines={2} className="font-semibold">
          {title}
        </Text>
        {description !== undefined && <Text className="text-sm text-muted">{description}</Text>}
      </View>
      {trailing}
    </>
  )

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-subtle`}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  )
}
