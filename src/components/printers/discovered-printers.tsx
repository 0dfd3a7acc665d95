import { ActivityIndicator } from "react-native-paper"

import type { DiscoveredPrinter } from "@/adapters/types"
import { SettingsGroup } from "@/components/ui/settings-group"
import { SettingsRow } from "@/components/ui/settings-row"
import { usePrinterScan } from "@/hooks/use-printer-scan"
import { formatPrinterAddress, hasSameAddress } from "@/lib/printers"
import type { Printer } from "@/lib/records"

type DiscoveredPrintersProps = {
  savedPrinters: Printer[]
  onSelect(printer: DiscoveredPrinter): void
}

function describeScanResult(hasFailed: boolean, newPrinterCount: number): string {
  if (newPrinterCount > 0) return "If yours is missing, add it by its address."
  return hasFailed
    ? "The search failed. Check that Wi-Fi is on."
    : "No new printers found. Some must be added by their address."
}

export function DiscoveredPrinters({ savedPrinters, onSelect }: DiscoveredPrintersProps) {
  const { scanState, foundPrinters, restartScan } = usePrinterScan()
  const newPrinters = foundPrinters.filter(
    (printer) => !savedPrinters.some((saved) => hasSameAddress(saved, printer)),
  )

  return (
    <SettingsGroup title="On this Wi-Fi">
      {newPrinters.map((printer) => (
        <SettingsRow
          key={formatPrinterAddress(printer)}
          icon="add"
          title={printer.name}
          description={formatPrinterAddress(printer)}
          onPress={() => onSelect(printer)}
        />
      ))}
      {scanState === "scanning" ? (
        <SettingsRow
          icon="wifi"
          tone="neutral"
          title="Searching for printers…"
          trailing={<ActivityIndicator size={20} aria-label="Searching" />}
        />
      ) : (
        <SettingsRow
          icon="refresh"
          tone="neutral"
          title="Search again"
          description={describeScanResult(scanState === "failed", newPrinters.length)}
          onPress={restartScan}
        />
      )}
    </SettingsGroup>
  )
}
