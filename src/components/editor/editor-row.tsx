import type { ReactNode } from "react"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

type EditorRowProps = {
  title: string
  description: string
  leading?: ReactNode
  /** Controls at the end of the row, outside its touch target. They replace the chevron. */
  controls?: ReactNode
  onPress(): void
}

export function EditorRow({ title, description, leading, controls, onPress }: EditorRowProps) {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="min-h-16 flex-1 flex-row items-center gap-3 px-4 py-2.5 active:bg-subtle"
      >
        {leading}
        <View className="flex-1">
          <Text numberOfLines={2} className="font-semibold">
            {title}
          </Text>
          <Text numberOfLines={3} className="text-sm text-muted">
            {description}
          </Text>
        </View>
        {!controls && <Icon name="chevron-forward" size={18} color="muted" />}
      </Pressable>
      {controls}
    </View>
  )
}
