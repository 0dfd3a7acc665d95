import { useAction } from "@/hooks/use-action"
import { usePrinters } from "@/hooks/use-stores"
import type { DayClose } from "@/lib/day-close"
import { describePrinterProblem } from "@/lib/printer-status"
import type { Printer } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"
import { layoutDayClose } from "@/services/documents/day-close-layout"

const FAILURE_TITLE = "Couldn't print the summary"

/** An action that prints a day's summary at every counter printer. */
export function useDayClosePrint() {
  const { printing } = useServices()
  const printers = usePrinters("counter")

  async function printSummary(printer: Printer, dayClose: DayClose) {
    const delivery = await printing.printDocument(printer, layoutDayClose(dayClose))
    if (delivery.outcome === "printed") return
    const message = describePrinterProblem(printer.name, delivery.printerStatus)
    showToast({ type: "error", title: FAILURE_TITLE, message })
  }

  const action = useAction(
    (dayClose: DayClose) => Promise.all(printers.map((printer) => printSummary(printer, dayClose))),
    { errorToastTitle: FAILURE_TITLE },
  )
  return { ...action, hasPrinter: printers.length > 0 }
}
