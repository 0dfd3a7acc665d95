import type { Printer } from "@/lib/records"
import type { ById } from "@/store/server-records"

/**
 * Lists the station's printers, else those without a station, else every kitchen printer.
 * It must agree with the server's `list_station_printers`, which creates the jobs at sync.
 */
export function listStationPrinters(printers: ById<Printer>, stationId: string | null): Printer[] {
  const kitchenPrinters = Object.values(printers).filter((printer) => printer.role === "kitchen")
  const stationPrinters = kitchenPrinters.filter((printer) => printer.stationId === stationId)
  if (stationPrinters.length > 0) return stationPrinters
  const unassignedPrinters = kitchenPrinters.filter((printer) => printer.stationId === null)
  return unassignedPrinters.length > 0 ? unassignedPrinters : kitchenPrinters
}
