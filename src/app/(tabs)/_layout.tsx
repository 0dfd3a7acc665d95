import { Tabs } from "expo-router"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useShallow } from "zustand/react/shallow"

import { TAB_DEFINITIONS } from "@/components/navigation/tab-definitions"
import { Icon } from "@/components/ui/icon"
import { useMembership, useOutletStore } from "@/hooks/use-stores"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { FONT_FAMILIES } from "@/lib/theme"

const TAB_BAR_HEIGHT = 64
const MAX_BADGE_COUNT = 99

function formatBadge(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count)
}

export default function TabsLayout() {
  const { role } = useMembership()
  const colors = useThemeColors()
  const insets = useSafeAreaInsets()
  const badgeCounts = useOutletStore(
    useShallow((state) => TAB_DEFINITIONS.map((tab) => tab.badge?.selectCount(state))),
  )

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: {
          color: colors["on-primary"],
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 11,
          end: -10,
          boxShadow: `0 0 0 2px ${colors.card}`,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
      }}
    >
      {TAB_DEFINITIONS.map(({ name, title, icon, roles, badge }, index) => {
        const count = badgeCounts[index]
        return (
          <Tabs.Protected key={name} guard={roles.includes(role)}>
            <Tabs.Screen
              name={name}
              options={{
                title,
                tabBarAccessibilityLabel: count ? `${title}, ${count} ${badge?.label}` : title,
                tabBarBadge: count ? formatBadge(count) : undefined,
                tabBarIcon: ({ focused }) => (
                  <Icon
                    name={focused ? icon : `${icon}-outline`}
                    size={24}
                    color={focused ? "primary" : "muted"}
                  />
                ),
              }}
            />
          </Tabs.Protected>
        )
      })}
    </Tabs>
  )
}
