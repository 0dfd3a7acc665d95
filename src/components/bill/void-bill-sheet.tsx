import { ReasonSheet } from "@/components/ui/reason-sheet"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { useOutlet } from "@/hooks/use-stores"
import { formatMoney, toMinorUnits } from "@/lib/money"
import type { Bill } from "@/lib/records"
import { useServices } from "@/providers/services-provider"

export type VoidKind = "void" | "write-off"

const SHEET_TEXTS: Record<VoidKind, { verb: string; suggestions: string[] }> = {
  void: { verb: "Void", suggestions: ["Wrong discount", "Wrong items", "Guest complaint"] },
  "write-off": { verb: "Write off", suggestions: ["Left without paying", "Refused to pay"] },
}

function describeEffect(bill: Bill, kind: VoidKind, lastClosedDate: string | null): string {
  const total = formatMoney(toMinorUnits(bill.total), bill.header.currency)
  if (kind === "write-off") return `The order closes with ${total} unpaid. This can't be undone.`
  if (bill.status === "unpaid") return "The order reopens, so you can change it and bill it again."
  return lastClosedDate !== null && bill.businessDate <= lastClosedDate
    ? `Its day is closed, so ${total} counts as a refund today. This can't be undone.`
    : `${total} comes out of its day's sales. This can't be undone.`
}

type VoidBillSheetProps = { bill: Bill; kind: VoidKind; onClose(): void }

export function VoidBillSheet({ bill, kind, onClose }: VoidBillSheetProps) {
  const { directWrites } = useServices()
  const { lastClosedBusinessDate } = useOutlet()
  const voidAction = useDirectWrite(
    (reason: string) =>
      directWrites.post(`/bills/{bill_id}/${kind}`, {
        path: { bill_id: bill.id },
        body: { reason },
      }),
    { onSuccess: onClose },
  )
  const { verb, suggestions } = SHEET_TEXTS[kind]

  return (
    <ReasonSheet
      title={`${verb} bill ${bill.number}?`}
      subtitle={describeEffect(bill, kind, lastClosedBusinessDate)}
      suggestions={suggestions}
      confirmLabel={`${verb} bill`}
      action={voidAction}
      onConfirm={voidAction.run}
      onClose={onClose}
    />
  )
}
