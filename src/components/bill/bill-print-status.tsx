import { View } from "react-native"

import { Notice } from "@/components/ui/notice"
import { StatusPill } from "@/components/ui/status-pill"
import { useBillCopies } from "@/hooks/use-bill-copies"
import { useServerTime } from "@/hooks/use-server-time"
import { useOutletStore } from "@/hooks/use-stores"
import { describePrinterProblem } from "@/lib/printer-status"
import type { Bill } from "@/lib/records"
import { getPrintState, listFailedJobs } from "@/store/print-state"

type BillPrintStatusProps = { bill: Bill }

export function BillPrintStatus({ bill }: BillPrintStatusProps) {
  const serverTime = useServerTime()
  const printers = useOutletStore((state) => state.printers)
  const { reprint } = useBillCopies(bill)
  const printState = getPrintState(bill, serverTime)
  if (printState === "none") return null

  const [failedJob] = listFailedJobs(bill, serverTime)
  if (!failedJob) {
    return (
      <View className="-mt-1 flex-row">
        <StatusPill
          icon="print-outline"
          label={printState === "printed" ? "Printed" : "Printing…"}
        />
      </View>
    )
  }

  const printerName = printers[failedJob.printerId]?.name ?? "Counter"
  return (
    <Notice
      icon="print"
      message={describePrinterProblem(printerName, failedJob.failureReason ?? "unknown")}
      action={{
        label: "Retry",
        accessibilityLabel: "Retry printing",
        isLoading: reprint.isPending,
        isDisabled: reprint.isDisabled,
        onPress: reprint.run,
      }}
    />
  )
}
