import sumBy from "lodash/sumBy"
import { useState } from "react"
import { Pressable, View } from "react-native"

import { AmountRow } from "@/components/bill/amount-row"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { formatCount } from "@/lib/formatters"
import type { Currency, Schemas } from "@/lib/records"

const MAX_UNCOLLAPSED_LINE_COUNT = 3

type BillLinesProps = {
  lines: Pick<Schemas["BillLine"], "name" | "optionNames" | "qty" | "amount">[]
  currency: Currency
  /** Collapses a long list, so that the payment controls below it need no scrolling. */
  isCollapsible?: boolean
}

export function BillLines({ lines, currency, isCollapsible = false }: BillLinesProps) {
  const [isExpanded, setIsExpanded] = useState(false)
  const hasToggle = isCollapsible && lines.length > MAX_UNCOLLAPSED_LINE_COUNT

  return (
    <View className="gap-2">
      {hasToggle && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-my-3 min-h-12 flex-row items-center justify-between active:opacity-70"
        >
          <Text className="font-semibold">{formatCount(sumBy(lines, "qty"), "item")}</Text>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="muted" />
        </Pressable>
      )}
      {(isExpanded || !hasToggle) &&
        lines.map((line, index) => (
          <AmountRow
            key={index}
            label={`${line.qty} × ${line.name}`}
            description={line.optionNames.join(", ")}
            amount={line.amount}
            currency={currency}
            textClassName="font-medium"
          />
        ))}
    </View>
  )
}
