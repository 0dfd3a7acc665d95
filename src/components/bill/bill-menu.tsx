import compact from "lodash/compact"
import { useState } from "react"

import { BillStatusPill } from "@/components/bill/bill-status-pill"
import { VoidBillSheet, type VoidKind } from "@/components/bill/void-bill-sheet"
import { OverflowMenu, type OverflowMenuItem } from "@/components/ui/overflow-menu"
import { useBillCopies } from "@/hooks/use-bill-copies"
import { useMembership } from "@/hooks/use-stores"
import type { Bill } from "@/lib/records"

type BillMenuProps = { bill: Bill }

/** A bill's status and the actions that the member's role may take on it. */
export function BillMenu({ bill }: BillMenuProps) {
  const isOwner = useMembership().role === "owner"
  const { hasCounterPrinter, reprint, sharePdf } = useBillCopies(bill)
  const [voidKind, setVoidKind] = useState<VoidKind | null>(null)
  const canVoid = isOwner && bill.status !== "void"
  const canWriteOff = isOwner && bill.status === "unpaid"

  const items = compact<OverflowMenuItem>([
    hasCounterPrinter && {
      label: "Reprint",
      icon: "print-outline",
      isDisabled: reprint.isDisabled,
      onPress: reprint.run,
    },
    { label: "Share PDF", icon: "share-outline", onPress: sharePdf.run },
    canWriteOff && {
      label: "Write off",
      icon: "exit-outline",
      isDestructive: true,
      onPress: () => setVoidKind("write-off"),
    },
    canVoid && {
      label: "Void bill",
      icon: "close-circle-outline",
      isDestructive: true,
      onPress: () => setVoidKind("void"),
    },
  ])

  return (
    <>
      <BillStatusPill bill={bill} />
      <OverflowMenu items={items} />
      {voidKind && <VoidBillSheet bill={bill} kind={voidKind} onClose={() => setVoidKind(null)} />}
    </>
  )
}
