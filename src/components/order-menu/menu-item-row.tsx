import { memo } from "react"
import { Pressable, View } from "react-native"
import { useShallow } from "zustand/react/shallow"

import { QuantityStepper } from "@/components/ui/quantity-stepper"
import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { VegMark } from "@/components/ui/veg-mark"
import type { OrderEditor } from "@/hooks/use-order-editor"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { formatCompactMoney, toMinorUnits } from "@/lib/money"
import { isRequiredGroup } from "@/lib/option-choices"
import type { MenuItem } from "@/lib/records"
import { selectItemOptionGroups, selectOwnUnsentLines } from "@/store/order-selectors"
import { countItems } from "@/store/order-lines"
import type { LineView } from "@/store/views"

export type MenuItemActions = {
  orderId: string
  editor: OrderEditor
  /** Opens the item's options and note, for `line` or for a new line. */
  onCustomize(item: MenuItem, line?: LineView): void
}

type MenuItemRowProps = MenuItemActions & { item: MenuItem; isFirst: boolean; isLast: boolean }

function describeChoices(line: LineView): string {
  const optionNames = line.options.map((option) => option.name)
  return [...optionNames, line.note, line.held ? "On hold" : ""].filter(Boolean).join(", ")
}

function describeLines(lines: LineView[], hasOptions: boolean): string {
  const [firstLine] = lines
  if (lines.length > 1) {
    return lines.map((line) => `${line.qty} × ${describeChoices(line) || "Regular"}`).join("; ")
  }
  if (!firstLine) return hasOptions ? "Options" : ""
  return describeChoices(firstLine) || (hasOptions ? "Options" : "Add note")
}

export const MenuItemRow = memo(function MenuItemRow({
  item,
  isFirst,
  isLast,
  orderId,
  editor,
  onCustomize,
}: MenuItemRowProps) {
  const { currency } = useOutlet()
  const groups = useOutletStore(useShallow((state) => selectItemOptionGroups(state, item)))
  const lines = useOutletStore(useShallow((state) => selectOwnUnsentLines(state, orderId, item.id)))
  const qty = countItems(lines)
  const lastLine = lines.at(-1)
  const onlyLine = lines.length === 1 ? lastLine : undefined
  const description = item.available ? describeLines(lines, groups.length > 0) : ""

  function increaseQty() {
    if (groups.some(isRequiredGroup)) onCustomize(item)
    else if (onlyLine) editor.updateLine(onlyLine.id, { qty: onlyLine.qty + 1 })
    else editor.addItem({ menuItemId: item.id })
  }

  return (
    <View
      className={`flex-row items-center gap-2 border-x border-t border-border bg-card pr-3 ${isFirst ? "rounded-t-xl" : ""} ${isLast ? "rounded-b-xl border-b" : ""}`}
    >
      <Pressable
        role="button"
        accessibilityHint="Opens the options and note"
        disabled={!item.available}
        onPress={() => onCustomize(item, onlyLine)}
        className="min-h-16 flex-1 flex-row items-center gap-2.5 py-2 pl-3 active:opacity-70"
      >
        <VegMark isVeg={item.isVeg} />
        <View className="flex-1">
          <Text className="font-semibold leading-5">{item.name}</Text>
          <Text numberOfLines={2} className="text-sm text-muted">
            {formatCompactMoney(toMinorUnits(item.price), currency)}
            {description !== "" && (
              <Text className="font-semibold text-sm text-primary"> · {description}</Text>
            )}
          </Text>
        </View>
      </Pressable>
      {!item.available && <StatusPill label="Sold out" />}
      {lastLine && (
        <QuantityStepper
          label={item.name}
          value={qty}
          max={item.available ? undefined : qty}
          onChange={(value) =>
            value > qty ? increaseQty() : editor.updateLine(lastLine.id, { qty: lastLine.qty - 1 })
          }
        />
      )}
      {item.available && !lastLine && (
        // Paper's button mounts several animated views, which is too slow for every row of a list.
        <Pressable
          role="button"
          aria-label={`Add ${item.name}`}
          onPress={increaseQty}
          className="min-h-12 w-[116px] items-center justify-center rounded-xl border border-accent active:bg-secondary"
        >
          <Text className="font-semibold text-primary">Add</Text>
        </Pressable>
      )}
    </View>
  )
})
