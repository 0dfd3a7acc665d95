import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

type LineSectionProps = PropsWithChildren<{ title: string; icon: IconName; trailing?: ReactNode }>

export function LineSection({ title, icon, trailing, children }: LineSectionProps) {
  return (
    <Card role="group" aria-label={title} className="p-0">
      <View className="min-h-11 flex-row items-center gap-2 px-3">
        <Icon name={icon} size={18} color="muted" />
        <Text role="heading" className="flex-1 font-semibold text-sm text-muted">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </Card>
  )
}
