import { useAction } from "@/hooks/use-action"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { usePrinters } from "@/hooks/use-stores"
import type { Bill } from "@/lib/records"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"
import { layoutBill } from "@/services/documents/bill-layout"
import { renderHtml } from "@/services/documents/html-renderer"

/** The actions that make another copy of a bill: on the counter printer, or as a PDF. */
export function useBillCopies(bill: Bill) {
  const { fileSharing } = useAdapters()
  const { printing } = useServices()
  const hasCounterPrinter = usePrinters("counter").length > 0

  const reprint = useDirectWrite(() => printing.reprintBill(bill.id), {
    errorToastTitle: "Couldn't reprint",
  })
  const sharePdf = useAction(
    () =>
      fileSharing.sharePdf({ name: `bill-${bill.number}.pdf`, html: renderHtml(layoutBill(bill)) }),
    { errorToastTitle: "Couldn't share the PDF" },
  )
  return { hasCounterPrinter, reprint, sharePdf }
}
