import { FlashList } from "@shopify/flash-list"
import { View } from "react-native"

import { KotCard } from "@/components/kitchen/kot-card"
import { useColumnCount } from "@/hooks/use-column-count"
import { useServerTime } from "@/hooks/use-server-time"
import type { KotView } from "@/store/views"

const MIN_CARD_WIDTH = 320

type KotListProps = { kots: KotView[] }

export function KotList({ kots }: KotListProps) {
  const columnCount = useColumnCount(MIN_CARD_WIDTH)
  const serverTime = useServerTime()

  return (
    <FlashList
      key={columnCount}
      data={kots}
      numColumns={columnCount}
      keyExtractor={(kot) => kot.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: 10 }}
      renderItem={({ item }) => (
        <View className="p-1.5">
          <KotCard kot={item} serverTime={serverTime} />
        </View>
      )}
    />
  )
}
