import getPort from "get-port"

import type { Role } from "@/lib/records"

import { addStaff, createOutlet, loadOutlet, signIn, type OwnedOutlet } from "../api/accounts"
import { createApiClient, getData, type ApiClient } from "../api/api-client"
import { createMenu } from "../api/menu"
import { registerPrinter } from "../api/printers"
import type { Backend } from "../backend/start-backend"
import { DEMO_MENU } from "./demo-menu"
import { DEMO_DISPLAY_NAMES, DEMO_OUTLET, DEMO_TABLES } from "./demo-outlet"
import { generateSales } from "./sales"

const DEMO_PRINTERS = [
  { name: "Kitchen printer", role: "kitchen", preferredPort: 9100 },
  { name: "Counter printer", role: "counter", preferredPort: 9101 },
] as const

export const DEMO_LOGINS = Object.entries(DEMO_DISPLAY_NAMES).map(([role, displayName]) => ({
  role: role as Role,
  displayName,
  email: getDemoEmail(role as Role),
}))

function getDemoEmail(role: Role): string {
  return `${role}@example.com`
}

async function findOrCreateOutlet(backend: Backend): Promise<OwnedOutlet> {
  const session = await signIn(backend, getDemoEmail("owner"))
  const api = createApiClient(backend.apiUrl, { token: session.token })
  const { items: memberships } = await getData(api.GET("/memberships"))
  const membership = memberships.find(({ role }) => role === "owner")
  return membership
    ? loadOutlet(backend, session, membership.outletId)
    : createOutlet(backend, session, { ...DEMO_OUTLET, displayName: DEMO_DISPLAY_NAMES.owner })
}

async function addMissingStaff(backend: Backend, outlet: OwnedOutlet) {
  const { items: members } = await getData(outlet.owner.api.GET("/members"))
  for (const login of DEMO_LOGINS) {
    if (!members.some(({ email }) => email === login.email)) await addStaff(backend, outlet, login)
  }
}

async function addMissingTables(api: ApiClient) {
  const { items: tables } = await getData(api.GET("/tables"))
  if (tables.length === 0) await api.POST("/tables/batch", { body: { tables: DEMO_TABLES } })
}

/** A printer's address can differ on each run, so existing records are updated. */
async function startPrinters(backend: Backend, api: ApiClient) {
  const { items: records } = await getData(api.GET("/printers"))
  for (const { name, role, preferredPort } of DEMO_PRINTERS) {
    const port = await getPort({ host: backend.host, port: preferredPort })
    const printer = await backend.printerPool.startPrinter({ name, port })
    const record = records.find((candidate) => candidate.name === name)
    if (record) {
      await api.PATCH("/printers/{printer_id}", {
        params: { path: { printer_id: record.id } },
        body: { host: printer.host, port },
      })
    } else {
      await registerPrinter(api, printer, { role })
    }
  }
}

/** Safe to repeat: it completes an interrupted seed and keeps the edits made after a complete one. */
export async function seedDemoOutlet(backend: Backend) {
  const outlet = await findOrCreateOutlet(backend)
  await startPrinters(backend, outlet.owner.api)

  // Sales are the last step, so an outlet with bills is complete.
  if (outlet.billCounter > 0) return
  await addMissingStaff(backend, outlet)
  await createMenu(outlet.owner.api, DEMO_MENU)
  await addMissingTables(outlet.owner.api)
  await generateSales(backend, outlet.id)
}
