import { useState } from "react"

import { SetupSteps } from "@/components/editor/setup-steps"
import { DiscoveredPrinters } from "@/components/printers/discovered-printers"
import { LocalNetworkNotice } from "@/components/printers/local-network-notice"
import { PrinterCard } from "@/components/printers/printer-card"
import { PrinterSheet } from "@/components/printers/printer-sheet"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { useConnectionStore, useOutletStore } from "@/hooks/use-stores"
import type { Printer } from "@/lib/records"
import { selectPrinters } from "@/store/selectors"

export default function PrintersScreen() {
  const isLocalNetworkDenied = useConnectionStore((state) => state.isLocalNetworkDenied)
  const printers = useOutletStore(selectPrinters)
  const [editedPrinter, setEditedPrinter] = useState<Partial<Printer> | null>(null)

  return (
    <Screen
      title="Printers"
      footer={<Button icon="add" label="Add by IP address" onPress={() => setEditedPrinter({})} />}
    >
      {isLocalNetworkDenied && <LocalNetworkNotice />}
      {printers.length === 0 && (
        <EmptyState
          icon="print-outline"
          title="Add your first printer"
          message="KOTs print in the kitchen and bills print at the counter."
        />
      )}
      {printers.map((printer) => (
        <PrinterCard key={printer.id} printer={printer} onEdit={() => setEditedPrinter(printer)} />
      ))}
      {!isLocalNetworkDenied && (
        <DiscoveredPrinters savedPrinters={printers} onSelect={setEditedPrinter} />
      )}
      {printers.length > 0 && <SetupSteps />}
      {editedPrinter && (
        <PrinterSheet printer={editedPrinter} onClose={() => setEditedPrinter(null)} />
      )}
    </Screen>
  )
}
