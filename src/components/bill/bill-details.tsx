import compact from "lodash/compact"
import { View } from "react-native"

import { BillPrintStatus } from "@/components/bill/bill-print-status"
import { BillSummary } from "@/components/bill/bill-summary"
import { RecordedPayments } from "@/components/bill/recorded-payments"
import { Card } from "@/components/ui/card"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { describeVoid } from "@/lib/bill-status"
import { formatDate, formatDateTime } from "@/lib/formatters"
import type { Bill } from "@/lib/records"

function listAttributes({ header, createdAt, settledAt, voidedAt, refundBusinessDate }: Bill) {
  const formatInstant = (instant: string) => formatDateTime(instant, header.utcOffsetMinutes)
  return compact([
    header.customerName && { label: "Customer", value: header.customerName },
    header.customerGstin && { label: "GSTIN", value: header.customerGstin },
    { label: "Served by", value: header.waiterName },
    { label: "Billed on", value: formatInstant(createdAt) },
    settledAt && { label: "Settled on", value: formatInstant(settledAt) },
    voidedAt && { label: "Voided on", value: formatInstant(voidedAt) },
    refundBusinessDate && { label: "Refund date", value: formatDate(refundBusinessDate) },
  ])
}

type BillDetailsProps = { bill: Bill }

/** Everything that was recorded for a bill. */
export function BillDetails({ bill }: BillDetailsProps) {
  return (
    <>
      {bill.status === "void" && <Notice icon="close-circle" message={describeVoid(bill)} />}
      <BillSummary amounts={bill} format={bill.header}>
        <BillPrintStatus bill={bill} />
      </BillSummary>
      {bill.payments.length > 0 && <RecordedPayments bill={bill} />}
      <Card className="gap-2">
        {listAttributes(bill).map(({ label, value }) => (
          <View key={label} className="flex-row gap-4">
            <Text className="text-sm text-muted">{label}</Text>
            <Text className="flex-1 text-right text-sm">{value}</Text>
          </View>
        ))}
      </Card>
    </>
  )
}
