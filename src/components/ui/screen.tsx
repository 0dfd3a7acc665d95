import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { type PropsWithChildren, type ReactNode, type Ref, use } from "react"
import { type ScrollView, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { FormScrollView } from "@/components/ui/form-scroll-view"
import { ScreenHeader, type ScreenHeaderProps } from "@/components/ui/screen-header"
import { SyncBanners } from "@/components/ui/sync-banners"

type ScreenProps = PropsWithChildren<ScreenHeaderProps> & {
  /** The bottom action bar, which stays above the keyboard. */
  footer?: ReactNode
  /** Floats over the bottom right corner of the children. */
  floatingAction?: ReactNode
  /** Set to false when the children scroll by themselves. They then get no padding. */
  isScrollable?: boolean
  scrollViewRef?: Ref<ScrollView>
}

export function Screen({
  footer,
  floatingAction,
  isScrollable = true,
  scrollViewRef,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets()
  const isTab = use(BottomTabBarHeightContext) !== undefined
  const bottomInset = isTab ? 0 : insets.bottom

  return (
    <View
      className={`flex-1 ${footer ? "bg-card" : "bg-background"}`}
      style={{ paddingBottom: bottomInset, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScreenHeader hasBackButton={!isTab} {...headerProps} />
        <SyncBanners />
        <View className="flex-1 bg-background">
          {isScrollable ? (
            <FormScrollView
              ref={scrollViewRef}
              className="w-full max-w-2xl grow gap-4 self-center p-4"
            >
              {children}
            </FormScrollView>
          ) : (
            children
          )}
          {floatingAction ? (
            <View className="absolute bottom-4 right-4">{floatingAction}</View>
          ) : null}
        </View>
        {footer ? (
          <View className="border-t border-border bg-card">
            <View className="w-full max-w-2xl gap-2 self-center px-4 py-3">{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}
