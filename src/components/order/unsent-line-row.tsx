import { Pressable, View } from "react-native"

import { LineDescription } from "@/components/order/line-description"
import { SwipeToRemove } from "@/components/order/swipe-to-remove"
import type { MenuItemActions } from "@/components/order-menu/menu-item-row"
import { QuantityStepper } from "@/components/ui/quantity-stepper"
import { StatusPill } from "@/components/ui/status-pill"
import { useIsOnline, useOutletStore } from "@/hooks/use-stores"
import type { LineView } from "@/store/views"

type UnsentLineRowProps = Omit<MenuItemActions, "orderId"> & { line: LineView }

export function UnsentLineRow({ line, editor, onCustomize }: UnsentLineRowProps) {
  const item = useOutletStore((state) => state.menuItems[line.menuItemId])
  const isEditable = useIsOnline() || line.isOwn
  const isAvailable = item?.available === true

  return (
    <SwipeToRemove isEnabled={isEditable} onRemove={() => editor.removeLine(line.id)}>
      <View className="flex-row items-center gap-2 border-t border-border bg-card px-3">
        <Pressable
          role="button"
          accessibilityHint="Opens the options and note"
          disabled={!isEditable || !isAvailable}
          onPress={() => item && onCustomize(item, line)}
          className="min-h-16 flex-1 flex-row items-center py-2 active:opacity-70"
        >
          <LineDescription line={line} remark={line.isOwn ? undefined : "Added on another phone"} />
        </Pressable>
        {!isAvailable && <StatusPill label="Sold out" tone="danger" />}
        <QuantityStepper
          label={line.name}
          value={line.qty}
          max={isAvailable ? undefined : line.qty}
          isDisabled={!isEditable}
          onChange={(qty) => editor.updateLine(line.id, { qty })}
        />
      </View>
    </SwipeToRemove>
  )
}
