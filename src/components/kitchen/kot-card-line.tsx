import { View } from "react-native"

import { Text } from "@/components/ui/text"
import type { KotLine } from "@/lib/records"
import { getRemainingQty } from "@/store/kitchen-board"

type KotCardLineProps = { line: KotLine; isCancelKot: boolean }

export function KotCardLine({ line, isCancelKot }: KotCardLineProps) {
  const remainingQty = isCancelKot ? 0 : getRemainingQty(line)
  const cancelledQty = line.qty - remainingQty

  return (
    <View className="gap-1">
      {remainingQty > 0 && (
        <Text className="text-lg leading-6">
          <Text className="font-bold text-lg leading-6">{remainingQty} ×</Text> {line.name}
        </Text>
      )}
      {cancelledQty > 0 && (
        <Text className="font-semibold text-sm leading-6 text-on-danger">
          <Text className="text-lg leading-6 text-on-danger line-through">
            {cancelledQty} × {line.name}
          </Text>
          {"  "}Don’t make
        </Text>
      )}
      {line.optionNames.length > 0 && (
        <Text className="font-semibold leading-5 text-primary">{line.optionNames.join(", ")}</Text>
      )}
      {line.note !== "" && (
        <View className="rounded-lg bg-warning px-3 py-1">
          <Text className="font-semibold text-on-warning">{line.note}</Text>
        </View>
      )}
      {line.moves.map(({ qty, tableLabel }) => (
        <Text key={tableLabel} className="font-semibold text-on-info">
          {qty} moved to {tableLabel}
        </Text>
      ))}
    </View>
  )
}
