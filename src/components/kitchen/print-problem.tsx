import { Text } from "@/components/ui/text"
import { useOutletStore } from "@/hooks/use-stores"
import { describePrinterProblem } from "@/lib/printer-status"
import type { PrintJob } from "@/lib/records"

type PrintProblemProps = { job: PrintJob }

export function PrintProblem({ job }: PrintProblemProps) {
  const printerName = useOutletStore((state) => state.printers[job.printerId]?.name)

  return (
    <Text className="font-medium text-sm text-on-danger">
      {describePrinterProblem(printerName ?? "A removed printer", job.failureReason ?? "unknown")}
    </Text>
  )
}
