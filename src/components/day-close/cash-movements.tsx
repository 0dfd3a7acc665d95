import { useState } from "react"
import { View } from "react-native"

import { AmountRow } from "@/components/bill/amount-row"
import { CashMovementSheet } from "@/components/day-close/cash-movement-sheet"
import { Chip } from "@/components/ui/chip"
import { useOutlet } from "@/hooks/use-stores"
import { CASH_DIRECTION_LABELS, type CashDirection, type DayClosePreview } from "@/lib/day-close"

type CashMovementsProps = { preview: DayClosePreview; onChange(): void }

export function CashMovements({ preview, onChange }: CashMovementsProps) {
  const { currency } = useOutlet()
  const [direction, setDirection] = useState<CashDirection | null>(null)

  return (
    <View className="gap-2">
      <AmountRow label="Cash from bills" amount={preview.cashPayments} currency={currency} />
      {preview.cashMovements.map((movement) => (
        <AmountRow
          key={movement.id}
          label={movement.reason}
          description={`${CASH_DIRECTION_LABELS[movement.direction]} by ${movement.memberName}`}
          amount={movement.signedAmount}
          currency={currency}
        />
      ))}
      <View className="flex-row flex-wrap gap-x-2">
        <Chip icon="add" label={CASH_DIRECTION_LABELS.in} onPress={() => setDirection("in")} />
        <Chip icon="remove" label={CASH_DIRECTION_LABELS.out} onPress={() => setDirection("out")} />
      </View>
      {direction && (
        <CashMovementSheet
          direction={direction}
          businessDate={preview.businessDate}
          onSaved={() => {
            setDirection(null)
            onChange()
          }}
          onClose={() => setDirection(null)}
        />
      )}
    </View>
  )
}
