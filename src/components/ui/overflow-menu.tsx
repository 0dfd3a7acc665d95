import { useCallback, useState } from "react"
import { Menu } from "react-native-paper"

import { Icon, type IconName } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { useThemeColors } from "@/hooks/use-theme-colors"
import type { ColorToken } from "@/lib/theme"

export type OverflowMenuItem = {
  label: string
  icon: IconName
  onPress(): void
  isDestructive?: boolean
  isDisabled?: boolean
}

type OverflowMenuProps = { items: OverflowMenuItem[]; label?: string }

function getItemColor(item: OverflowMenuItem): ColorToken {
  if (item.isDisabled) return "outline"
  return item.isDestructive ? "on-danger" : "foreground"
}

export function OverflowMenu({ items, label = "More actions" }: OverflowMenuProps) {
  const colors = useThemeColors()
  const [isOpen, setIsOpen] = useState(false)
  // Paper stops handling Android's back key when `onDismiss` changes identity.
  const closeMenu = useCallback(() => setIsOpen(false), [])
  const anchor = (
    <IconButton icon="ellipsis-vertical" label={label} onPress={() => setIsOpen(true)} />
  )

  // A closed Paper menu still runs animations and listeners, which is costly in a list row.
  if (!isOpen) return anchor

  return (
    <Menu visible anchor={anchor} anchorPosition="bottom" onDismiss={closeMenu}>
      {items.map((item) => (
        <Menu.Item
          key={item.label}
          title={item.label}
          disabled={item.isDisabled}
          titleStyle={{ color: colors[getItemColor(item)] }}
          leadingIcon={() => <Icon name={item.icon} size={22} color={getItemColor(item)} />}
          onPress={() => {
            closeMenu()
            item.onPress()
          }}
        />
      ))}
    </Menu>
  )
}
