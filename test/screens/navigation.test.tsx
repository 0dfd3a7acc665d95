import { act, screen, waitFor } from "@testing-library/react-native"

import type { Role } from "@/lib/records"
import { createDevice, startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import { buildKot, buildPrinter } from "@test/factories"
import { getPathname, renderApp } from "@test/render-app"
import { pressButton } from "@test/user-actions"

async function openApp(role: Role, path: string) {
  const server = createEventServer()
  const device = await startDevice(server, { role })
  await renderApp(device, path)
  return { server, device }
}

test.each<[Role, string]>([
  ["owner", "/today"],
  ["waiter", "/floor"],
  ["counter", "/floor"],
  ["kitchen", "/kitchen"],
])("role=%s starts at %s", async (role, expected) => {
  await openApp(role, "/")

  await waitFor(() => expect(getPathname()).toBe(expected))
})

test.each<[Role, string[]]>([
  ["owner", ["Today", "Floor", "Kitchen", "Bills", "Settings"]],
  ["waiter", ["Floor", "Bills", "Settings"]],
  ["counter", ["Floor", "Bills", "Settings"]],
  ["kitchen", ["Kitchen", "Settings"]],
])("role=%s has the tabs %j", async (role, expected) => {
  await openApp(role, "/settings")

  const tabs = screen.getAllByLabelText(/^(Today|Floor|Kitchen|Bills|Settings)$/)

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expected)
})

test.each<[Role, string, string]>([
  ["waiter", "/settings/staff", "/floor"],
  ["waiter", "/today", "/floor"],
  ["kitchen", "/bills/1", "/kitchen"],
  ["waiter", "/unknown", "/floor"],
])("role=%s is redirected from %s to %s", async (role, path, expected) => {
  await openApp(role, path)

  await waitFor(() => expect(getPathname()).toBe(expected))
})

test("a signed-out user is redirected to sign-in", async () => {
  await renderApp(await createDevice(createEventServer()), "/settings/staff")

  await waitFor(() => expect(getPathname()).toBe("/sign-in"))
})

test("an expired session is explained at sign-in", async () => {
  const { server, device } = await openApp("waiter", "/settings")

  server.sessions.clear()
  await act(async () => device.adapters.appLifecycle.enterForeground())

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen()
})

test("a member who is removed while a sheet is open sees the reason", async () => {
  const { server, device } = await openApp("waiter", "/settings")
  await pressButton(/Your name on tickets/)

  await act(async () => server.publish({ ...device.member, status: "removed" }))

  expect(await screen.findByText(/You don't have access to that outlet/)).toBeOnTheScreen()
})

test("the Kitchen tab counts the KOTs that are not ready", async () => {
  const { server } = await openApp("kitchen", "/settings")

  await act(async () =>
    server.publish(buildKot(), buildKot({ status: "preparing" }), buildKot({ status: "ready" })),
  )

  expect(await screen.findByLabelText("Kitchen, 2 waiting")).toBeOnTheScreen()
})

test("a lost connection shows the offline banner", async () => {
  const { device } = await openApp("waiter", "/settings")

  await act(() => device.goOffline())

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
})

test("a print failure shows a toast that names the problem", async () => {
  const { device } = await openApp("waiter", "/settings")
  const printer = buildPrinter({ name: "Kitchen" })

  await act(async () =>
    device.services.events.emit("printFailed", {
      documentType: "kot",
      documentId: "kot-id",
      printer,
      printerStatus: "paperOut",
    }),
  )

  expect(screen.getByText("Kitchen printer is out of paper")).toBeOnTheScreen()
})

test("a storage failure shows a toast", async () => {
  const { device } = await openApp("waiter", "/settings")

  await act(async () => device.services.events.emit("storageFailed", new Error("SQLITE_FULL")))

  expect(screen.getByText("Couldn't save on this device")).toBeOnTheScreen()
})
