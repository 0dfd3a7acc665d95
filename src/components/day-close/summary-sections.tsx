import { View } from "react-native"

import { AmountRow } from "@/components/bill/amount-row"
import { Text } from "@/components/ui/text"
import type { Currency, Schemas } from "@/lib/records"

type SummarySectionsProps = { sections: Schemas["SummarySection"][]; currency: Currency }

export function SummarySections({ sections, currency }: SummarySectionsProps) {
  return (
    <View className="gap-3">
      {sections.map(({ title, rows }, sectionIndex) => (
        <View
          key={title}
          className={`gap-1 border-border ${sectionIndex > 0 ? "border-t pt-3" : ""}`}
        >
          <Text role="heading" className="font-semibold text-sm text-muted">
            {title}
          </Text>
          {rows.map(({ label, amount, isTotal }, rowIndex) => (
            <AmountRow
              key={rowIndex}
              label={label}
              amount={amount}
              currency={currency}
              textClassName={isTotal ? "font-bold" : undefined}
            />
          ))}
        </View>
      ))}
    </View>
  )
}
