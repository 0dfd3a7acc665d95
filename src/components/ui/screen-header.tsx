import { router } from "expo-router"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"

export type ScreenHeaderProps = {
  title: string
  subtitle?: string
  /** Icon buttons, an overflow menu or a pill. */
  actions?: ReactNode
  hasBackButton?: boolean
}

/** A screen that was opened by a link has no history, so it returns to the role's home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace("/")
}

export function ScreenHeader({ title, subtitle, actions, hasBackButton }: ScreenHeaderProps) {
  const insets = useSafeAreaInsets()

  return (
    <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
      <View className="min-h-[72px] flex-row items-center px-1 py-2">
        {hasBackButton && <IconButton icon="arrow-back" label="Back" onPress={navigateBack} />}
        <View className={`flex-1 pr-2 ${hasBackButton ? "" : "pl-3"}`}>
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="font-bold text-2xl"
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text numberOfLines={1} ellipsizeMode="middle" className="text-sm text-muted">
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  )
}
