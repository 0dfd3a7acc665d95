import type { PropsWithChildren } from "react"
import { View } from "react-native"

import { Button, type ButtonProps } from "@/components/ui/button"
import type { IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { TintedIcon } from "@/components/ui/tinted-icon"
import type { Tone } from "@/lib/theme"

type EmptyStateProps = PropsWithChildren<{
  icon: IconName
  title: string
  message?: string
  tone?: Tone
  action?: ButtonProps
}>

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <TintedIcon name={icon} tone={tone} diameter={72} />
      <Text role="heading" className="mt-2 text-center font-bold text-xl">
        {title}
      </Text>
      {message !== undefined && <Text className="max-w-xs text-center text-muted">{message}</Text>}
      {action && <Button className="mt-3 min-w-36" {...action} />}
      {children}
    </View>
  )
}
