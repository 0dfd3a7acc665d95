import { router } from "expo-router"
import uniq from "lodash/uniq"
import { Pressable, View } from "react-native"

import { BillStatusPill } from "@/components/bill/bill-status-pill"
import { Text } from "@/components/ui/text"
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard"
import { formatTime } from "@/lib/formatters"
import { formatMoney, toMinorUnits } from "@/lib/money"
import { formatOrderTitle } from "@/lib/order-title"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"
import type { Bill } from "@/lib/records"

type BillRowProps = { bill: Bill }

export function BillRow({ bill }: BillRowProps) {
  const { header } = bill
  const modeLabels = bill.payments
    .filter((payment) => !payment.voided)
    .map((payment) => PAYMENT_MODE_LABELS[payment.mode])
  const details = [
    formatOrderTitle(header),
    formatTime(bill.createdAt, header.utcOffsetMinutes),
    uniq(modeLabels).join(" + "),
  ]
  const path = bill.status === "unpaid" ? `/orders/${bill.orderId}/bill` : `/bills/${bill.id}`
  const openBill = useDoubleTapGuard(() => router.push(path))

  return (
    <Pressable
      role="button"
      onPress={openBill}
      className="gap-1 rounded-xl border border-border bg-card px-4 py-3 active:bg-subtle"
    >
      <View className="flex-row justify-between gap-3">
        <Text className="font-bold">Bill {bill.number}</Text>
        <Text className={bill.status === "void" ? "text-muted line-through" : "font-bold"}>
          {formatMoney(toMinorUnits(bill.total), header.currency)}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Text className="flex-1 text-sm text-muted">{details.filter(Boolean).join(" · ")}</Text>
        <BillStatusPill bill={bill} />
      </View>
    </Pressable>
  )
}
