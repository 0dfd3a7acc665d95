import type { Printer } from "@/lib/records"

import type { SimulatedPrinter } from "../printer-simulator/simulated-printer"
import { getData, type ApiClient } from "./api-client"

export function registerPrinter(
  api: ApiClient,
  { name, host, port, columnCount }: SimulatedPrinter,
  assignment: { role: Printer["role"]; stationId?: string },
): Promise<Printer> {
  return getData(api.POST("/printers", { body: { name, host, port, columnCount, ...assignment } }))
}
