import groupBy from "lodash/groupBy"
import partition from "lodash/partition"
import { ScrollView } from "react-native"

import { LineSection } from "@/components/order/line-section"
import { SentKotSection } from "@/components/order/sent-kot-section"
import { UnsentLineRow } from "@/components/order/unsent-line-row"
import type { MenuItemActions } from "@/components/order-menu/menu-item-row"
import { Button } from "@/components/ui/button"
import { isLineUnsent } from "@/store/order-lines"
import type { LineView, OrderView } from "@/store/views"

type OrderLinesProps = Omit<MenuItemActions, "orderId"> & { order: OrderView; onShowMenu(): void }

/** Lists the unsent lines, then the held ones, then each KOT with the newest first. */
export function OrderLines({ order, editor, onCustomize, onShowMenu }: OrderLinesProps) {
  const [unsentLines, sentLines] = partition(order.lines, isLineUnsent)
  const [heldLines, dueLines] = partition(unsentLines, (line) => line.held)
  const sentGroups = Object.entries(groupBy(sentLines, (line) => line.kotId)).reverse()

  const renderUnsentLine = (line: LineView) => (
    <UnsentLineRow key={line.id} line={line} editor={editor} onCustomize={onCustomize} />
  )

  function releaseHeldLines() {
    for (const line of heldLines) editor.updateLine(line.id, { held: false })
  }

  return (
    <ScrollView contentContainerClassName="w-full max-w-2xl gap-3 self-center p-4">
      {dueLines.length > 0 && (
        <LineSection title="Not sent" icon="create-outline">
          {dueLines.map(renderUnsentLine)}
        </LineSection>
      )}
      {heldLines.length > 0 && (
        <LineSection
          title="On hold"
          icon="pause-circle-outline"
          trailing={<Button variant="text" label="Release" onPress={releaseHeldLines} />}
        >
          {heldLines.map(renderUnsentLine)}
        </LineSection>
      )}
      {sentGroups.map(([kotId, lines]) => (
        <SentKotSection key={kotId} kotId={kotId} lines={lines} editor={editor} />
      ))}
      <Button variant="secondary" icon="add" label="Add items" onPress={onShowMenu} />
    </ScrollView>
  )
}
