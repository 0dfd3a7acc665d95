import { act, screen, waitFor } from "@testing-library/react-native"

import type { Outlet, Role } from "@/lib/records"
import { startDevice } from "@test/device"
import { createApiError, createEventServer } from "@test/event-server"
import { buildMenuItem, buildOutlet } from "@test/factories"
import { getPathname, renderApp } from "@test/render-app"
import { enterText, pressButton } from "@test/user-actions"

const UPDATE_OUTLET_ROUTE = "PATCH /outlets/{outlet_id}"
const menuItem = buildMenuItem()

async function openSettings(role: Role) {
  const server = createEventServer({
    outlet: buildOutlet({ phone: "020 5550 0100" }),
    records: [menuItem],
  })
  server.handle<Partial<Outlet>>(UPDATE_OUTLET_ROUTE, ({ body }) =>
    server.publish({ ...server.records.outlet!, ...body }),
  )
  const device = await startDevice(server, { role })
  await renderApp(device, "/settings")
  return { server, device }
}

async function editPhone(phone: string) {
  const context = await openSettings("owner")
  await pressButton("Invoice")
  await enterText("Phone", phone)
  return context
}

test("a waiter sees no editor", async () => {
  await openSettings("waiter")

  expect(screen.getByText("Sign out")).toBeOnTheScreen()
  expect(screen.queryByText(/^(Menu|Staff|Day close)$/)).toBeNull()
})

test("the counter can open Day close", async () => {
  await openSettings("counter")

  expect(screen.getByRole("button", { name: "Day close" })).toBeOnTheScreen()
})

test("a member changes their own name", async () => {
  const { server, device } = await openSettings("waiter")
  server.handle<object>("PATCH /members/{member_id}", ({ body }) =>
    server.publish({ ...device.member, ...body }),
  )

  await pressButton(/Your name on tickets/)
  await enterText("Your name", "Ravi K")
  await pressButton("Save")

  expect(await screen.findByRole("button", { name: "Ravi K" })).toBeOnTheScreen()
})

test("signing out warns about queued changes", async () => {
  const { device } = await openSettings("waiter")
  await act(async () => {
    await device.goOffline()
    const takeaway = { orderId: device.adapters.createUuid(), tableId: null }
    await device.services.orders.addItem(takeaway, { menuItemId: menuItem.id })
  })

  await pressButton("Sign out")

  expect(screen.getByText(/on this device won't reach the server/)).toBeOnTheScreen()
})

describe("an outlet form", () => {
  test("sends only the changed fields, and null for a cleared one", async () => {
    const { server } = await editPhone(" ")

    await pressButton("Save")

    await screen.findByText("Changes saved")
    expect(server.listRequests(UPDATE_OUTLET_ROUTE)[0]?.body).toEqual({ phone: null })
  })

  test("closes after saving", async () => {
    await editPhone("020 5550 0199")

    await pressButton("Save")

    await waitFor(() => expect(getPathname()).toBe("/settings"))
  })

  test("shows a refused value beside its field and keeps it", async () => {
    const { server } = await editPhone("020 5550 0199")
    server.handle(UPDATE_OUTLET_ROUTE, () => {
      throw createApiError(422, "validation_failed", { fields: { phone: ["invalid"] } })
    })

    await pressButton("Save")

    expect(await screen.findByRole("alert")).toHaveTextContent(/This doesn't look right/)
    expect(screen.getByLabelText("Phone")).toHaveDisplayValue("020 5550 0199")
  })

  test("cannot be saved offline", async () => {
    const { device } = await editPhone("020 5550 0199")

    await act(() => device.goOffline())

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
  })

  test("keeps its text when leaving is cancelled", async () => {
    await editPhone("020 5550 0199")

    await pressButton("Back")
    await pressButton("Keep editing")

    expect(screen.getByLabelText("Phone")).toHaveDisplayValue("020 5550 0199")
  })

  test("closes when its changes are discarded", async () => {
    await editPhone("020 5550 0199")

    await pressButton("Back")
    await pressButton("Discard")

    await waitFor(() => expect(getPathname()).toBe("/settings"))
  })
})
