import { router } from "expo-router"
import { useEffect } from "react"

import { describePrinterProblem } from "@/lib/printer-status"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"
import type { PrintFailure } from "@/services/events"

function showPrintFailure({ documentType, printer, printerStatus }: PrintFailure) {
  showToast({
    type: "error",
    title: documentType === "kot" ? "KOT didn't print" : "Bill didn't print",
    message: describePrinterProblem(printer.name, printerStatus),
  })
}

function showWriteRejection() {
  showToast({
    type: "error",
    title: "A change wasn't saved",
    message: "Tap to see why and fix it.",
    onPress: () => router.navigate("/needs-attention"),
  })
}

function showStorageFailure() {
  showToast({
    type: "error",
    title: "Couldn't save on this device",
    message: "Keep Parchi open until it syncs, and free up some storage.",
  })
}

/** Reports the failures of work that the services do in the background. */
export function useServiceToasts(): void {
  const { events } = useServices()

  useEffect(() => {
    events.on("printFailed", showPrintFailure)
    events.on("writeRejected", showWriteRejection)
    events.on("storageFailed", showStorageFailure)
    return () => {
      events.off("printFailed", showPrintFailure)
      events.off("writeRejected", showWriteRejection)
      events.off("storageFailed", showStorageFailure)
    }
  }, [events])
}
