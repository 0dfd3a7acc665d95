import { FlashList } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useMemo } from "react"
import { View } from "react-native"

import { SectionTitle } from "@/components/ui/section-title"

type ListGroup<Item> = { title?: string; items: readonly Item[] }

type Entry<Item> =
  | { type: "title"; key: string; title: string }
  | { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean }

type GroupedListProps<Item> = {
  /** A group without items is not shown. */
  groups: readonly ListGroup<Item>[]
  renderItem(item: Item): ReactNode
  header?: ReactElement
  emptyState?: ReactElement
}

function flattenGroup<Item extends { id: string }>({
  title,
  items,
}: ListGroup<Item>): Entry<Item>[] {
  const entries = items.map((item, index) => ({
    type: "item" as const,
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }))
  return title && entries.length > 0 ? [{ type: "title", key: title, title }, ...entries] : entries
}

/** A virtualized list that draws each group as a card of rows. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderItem,
  header,
  emptyState,
}: GroupedListProps<Item>) {
  const entries = useMemo(() => groups.flatMap(flattenGroup), [groups])

  function renderEntry({ item: entry }: { item: Entry<Item> }) {
    if (entry.type === "title") {
      return (
        <View className="pb-2">
          <SectionTitle title={entry.title} />
        </View>
      )
    }
    const topClassName = entry.isFirst ? "rounded-t-xl border-t" : ""
    const bottomClassName = entry.isLast ? "mb-4 rounded-b-xl" : ""
    return (
      <View
        className={`overflow-hidden border-x border-b border-border bg-card ${topClassName} ${bottomClassName}`}
      >
        {renderItem(entry.item)}
      </View>
    )
  }

  return (
    <View className="w-full max-w-2xl flex-1 self-center">
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ padding: 16, paddingBottom: 0 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The default follows the first visible row, which scrolls the list when rows are reordered.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  )
}
