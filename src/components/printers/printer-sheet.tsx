import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { DeleteButton } from "@/components/editor/delete-button"
import { PrinterFields } from "@/components/printers/printer-fields"
import { FormSheet } from "@/components/ui/form-sheet"
import { useOutletStore } from "@/hooks/use-stores"
import { createPrinterSchema, type PrinterSettings, toPrinterFormValues } from "@/lib/printer-form"
import type { Printer } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { selectPrinters } from "@/store/selectors"

type PrinterSheetProps = {
  /** A saved printer, or the known fields of a new one. */
  printer: Partial<Printer>
  onClose(): void
}

export function PrinterSheet({ printer, onClose }: PrinterSheetProps) {
  const { directWrites } = useServices()
  const path = printer.id ? { printer_id: printer.id } : null
  const otherPrinters = useOutletStore(selectPrinters).filter(({ id }) => id !== printer.id)
  const defaultValues = toPrinterFormValues(printer)
  const form = useForm({ resolver: zodResolver(createPrinterSchema(otherPrinters)), defaultValues })

  function savePrinter(body: PrinterSettings) {
    return path
      ? directWrites.patch("/printers/{printer_id}", { path, body })
      : directWrites.post("/printers", { body })
  }

  return (
    <FormSheet
      title={path ? "Edit printer" : "Add printer"}
      form={form}
      saveValues={savePrinter}
      onClose={onClose}
    >
      <PrinterFields control={form.control} />
      {path && (
        <DeleteButton
          label="Delete printer"
          recordName={defaultValues.name}
          message="No device will print to it any more."
          deleteRecord={() => directWrites.delete("/printers/{printer_id}", { path })}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  )
}
