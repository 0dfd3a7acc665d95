import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { formatCompactMoney } from "@/lib/money"
import { sumLineAmounts } from "@/store/order-lines"
import type { LineView } from "@/store/views"

type LineDescriptionProps = { line: LineView; remark?: string }

export function LineDescription({ line, remark }: LineDescriptionProps) {
  const { currency } = useOutlet()
  const details = [
    formatCompactMoney(sumLineAmounts([line]), currency),
    line.options.map((option) => option.name).join(", "),
    remark,
  ]

  return (
    <View className="flex-1">
      <Text
        className={`font-semibold leading-5 ${line.state === "cancelled" ? "text-muted line-through" : ""}`}
      >
        {line.qty} × {line.name}
      </Text>
      <Text className="text-sm text-muted">{details.filter(Boolean).join(" · ")}</Text>
      {line.note !== "" && <Text className="font-semibold text-sm text-primary">{line.note}</Text>}
    </View>
  )
}
