import { useEffect, useState } from "react"

import type { DiscoveredPrinter } from "@/adapters/types"
import { hasSameAddress } from "@/lib/printers"
import { useAdapters } from "@/providers/adapters-provider"

const SCAN_DURATION_MS = 10_000

/** Scans the local network for printers on mount and after each `restartScan`. */
export function usePrinterScan() {
  const { printerDiscovery } = useAdapters()
  const [scanState, setScanState] = useState<"scanning" | "finished" | "failed">("scanning")
  const [foundPrinters, setFoundPrinters] = useState<DiscoveredPrinter[]>([])

  useEffect(() => {
    if (scanState !== "scanning") return
    let hasError = false
    const stopScan = printerDiscovery.startScan({
      // A printer is reported once for each service that it advertises.
      onPrinterFound: (printer) =>
        setFoundPrinters((printers) =>
          printers.some((other) => hasSameAddress(other, printer))
            ? printers
            : [...printers, printer],
        ),
      // An error can concern a single service, so the scan continues.
      onError: () => {
        hasError = true
      },
    })
    const timer = setTimeout(() => setScanState(hasError ? "failed" : "finished"), SCAN_DURATION_MS)
    return () => {
      clearTimeout(timer)
      stopScan()
    }
  }, [printerDiscovery, scanState])

  function restartScan() {
    setFoundPrinters([])
    setScanState("scanning")
  }

  return { scanState, foundPrinters, restartScan }
}
