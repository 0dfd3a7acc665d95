import { View } from "react-native"

import type { PrintDelivery } from "@/adapters/types"
import { PrinterStatusPill } from "@/components/printers/printer-status-pill"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useOutletStore } from "@/hooks/use-stores"
import { describePrinterProblem, PRINTER_STATUS_TEXTS } from "@/lib/printer-status"
import { formatPrinterAddress, PAPER_LABELS, PRINTER_ROLE_LABELS } from "@/lib/printers"
import type { Printer } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"

type PrinterCardProps = { printer: Printer; onEdit(): void }

function showTestResult({ outcome, printerStatus }: PrintDelivery, printer: Printer) {
  if (outcome === "printed") {
    showToast({ type: "success", title: `Test print sent to ${printer.name}` })
    return
  }
  showToast({
    type: "error",
    title: describePrinterProblem(printer.name, printerStatus),
    message: PRINTER_STATUS_TEXTS[printerStatus].remedy,
  })
}

export function PrinterCard({ printer, onEdit }: PrinterCardProps) {
  const { printing } = useServices()
  const stationName = useOutletStore(
    (state) => printer.stationId && state.stations[printer.stationId]?.name,
  )
  const testPrint = useAction((target: Printer) => printing.printTestPage(target), {
    onSuccess: showTestResult,
    errorToastTitle: "Couldn't print",
  })
  const details = [
    PRINTER_ROLE_LABELS[printer.role],
    stationName,
    PAPER_LABELS[printer.columnCount],
  ]
  const { remedy } = PRINTER_STATUS_TEXTS[printer.lastStatus]

  return (
    <Card role="group" aria-label={printer.name} className="p-0">
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row items-start gap-3">
          <Text className="flex-1 font-bold text-lg">{printer.name}</Text>
          <PrinterStatusPill status={printer.lastStatus} />
        </View>
        <Text className="text-sm text-muted">{details.filter(Boolean).join(" · ")}</Text>
        <Text className="text-sm text-muted">{formatPrinterAddress(printer)}</Text>
        {remedy !== undefined && <Text className="mt-1 font-medium text-sm">{remedy}</Text>}
      </View>
      <View className="flex-row border-t border-border">
        <Button
          className="flex-1"
          variant="text"
          icon="create-outline"
          label="Edit"
          accessibilityLabel={`Edit ${printer.name}`}
          onPress={onEdit}
        />
        <View className="w-px bg-border" />
        <Button
          className="flex-1"
          variant="text"
          icon="print-outline"
          label="Test print"
          accessibilityLabel={`Test print on ${printer.name}`}
          isLoading={testPrint.isPending}
          onPress={() => testPrint.run(printer)}
        />
      </View>
    </Card>
  )
}
