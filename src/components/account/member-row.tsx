import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import type { Member } from "@/lib/records"
import { ROLE_NAMES } from "@/lib/roles"

type MemberRowProps = { member: Member; description?: string; onPress(): void }

export function MemberRow({ member, description = member.email, onPress }: MemberRowProps) {
  const [initial] = member.displayName.toUpperCase()
  const isPending = member.status === "pending"

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2.5 active:bg-subtle"
    >
      <View aria-hidden className="h-9 w-9 items-center justify-center rounded-full bg-secondary">
        <Text allowFontScaling={false} className="font-bold text-on-secondary">
          {initial}
        </Text>
      </View>
      <View className="flex-1">
        <Text numberOfLines={2} className="font-semibold">
          {member.displayName}
        </Text>
        <Text numberOfLines={1} className="text-sm text-muted">
          {description}
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
        <StatusPill
          label={isPending ? "Review" : ROLE_NAMES[member.role]}
          tone={isPending ? "warning" : "neutral"}
        />
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
    </Pressable>
  )
}
