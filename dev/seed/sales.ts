import type { Backend } from "../backend/start-backend"

/** Adds a month of past sales. The outlet needs its staff, menu and tables, and no bills yet. */
export async function generateSales(backend: Backend, outletId: string) {
  await backend.runPythonModule("sales", outletId)
}
