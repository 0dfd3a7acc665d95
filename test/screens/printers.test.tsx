import { type DeviceConfig, startDevice } from "@test/device"
import { createApiError, createEventServer } from "@test/event-server"
import { buildPrinter, buildStation } from "@test/factories"
import { createFakeAdapters } from "@test/fakes/adapters"
import { renderApp } from "@test/render-app"
import { enterText, pressButton, selectRadio } from "@test/user-actions"
import { act, screen, waitFor } from "@testing-library/react-native"
import { Linking } from "react-native"

import type { DiscoveredPrinter } from "@/adapters/types"
import type { Printer, Station } from "@/lib/records"

const savedPrinter = buildPrinter({ name: "Tandoor", host: "127.0.0.2", lastStatus: "unknown" })
const advertisedPrinter = { name: "TM-T82", host: "127.0.0.5", port: 9100 }

async function openPrinters(records: (Printer | Station)[] = [], config: DeviceConfig = {}) {
  const server = createEventServer({ records })
  server.handle("POST /printers", ({ body }) => server.publish(buildPrinter(body)))
  const device = await startDevice(server, { role: "owner", ...config })
  await renderApp(device, "/settings/printers")

  async function discoverPrinters(...printers: DiscoveredPrinter[]) {
    const [listener] = device.adapters.printerDiscovery.startScan.mock.lastCall!
    await act(async () => printers.forEach((printer) => listener.onPrinterFound(printer)))
  }
  return { server, device, discoverPrinters }
}

function openPrintersWithoutAccess() {
  const { printerDiscovery } = createFakeAdapters()
  printerDiscovery.checkLocalNetworkAccess.mockResolvedValue("denied")
  return openPrinters([], { adapters: { printerDiscovery } })
}

async function enterPrinter(name: string, host: string) {
  await pressButton("Add by IP address")
  await enterText("Name", name)
  await enterText("IP address", host)
}

async function savePrinter() {
  await pressButton("Save")
  await waitFor(() => expect(screen.queryByRole("button", { name: "Save" })).not.toBeOnTheScreen())
}

describe("discovery", () => {
  test("a printer with several services is listed once", async () => {
    const { discoverPrinters } = await openPrinters()

    await discoverPrinters(advertisedPrinter, advertisedPrinter)

    expect(screen.getAllByText("TM-T82")).toHaveLength(1)
  })

  test("a saved printer is not offered again", async () => {
    const { discoverPrinters } = await openPrinters([savedPrinter])

    await discoverPrinters({ ...savedPrinter, name: "TM-T82" })

    expect(screen.queryByText("TM-T82")).not.toBeOnTheScreen()
  })

  test("leaving the screen stops the scan", async () => {
    const { device } = await openPrinters()
    const stopScan = device.adapters.printerDiscovery.startScan.mock.results[0]?.value

    screen.unmount()

    expect(stopScan).toHaveBeenCalledTimes(1)
  })
})

describe("the form", () => {
  test("saves the chosen station and paper width", async () => {
    const station = buildStation({ name: "Bar" })
    const { server } = await openPrinters([station])
    await enterPrinter("Drinks", "127.0.0.7")

    await selectRadio("Bar")
    await selectRadio("58 mm")
    await savePrinter()

    expect(Object.values(server.records.printers)).toMatchObject([
      { name: "Drinks", host: "127.0.0.7", port: 9100, stationId: station.id, columnCount: 32 },
    ])
  })

  test("offers no station for a counter printer", async () => {
    await openPrinters([buildStation({ name: "Bar" })])
    await pressButton("Add by IP address")

    await selectRadio("Counter")

    expect(screen.queryByRole("radio", { name: "Bar" })).not.toBeOnTheScreen()
  })

  test("explains an incomplete address", async () => {
    await openPrinters()
    await enterPrinter("Drinks", "127.0.0")

    await pressButton("Save")

    expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen()
  })

  test("keeps the typed values when the server refuses", async () => {
    const { server } = await openPrinters()
    server.handle("POST /printers", () => {
      throw createApiError(422, "limit_exceeded")
    })
    await enterPrinter("Drinks", "127.0.0.7")

    await pressButton("Save")

    expect(await screen.findByRole("alert")).toBeOnTheScreen()
    expect(screen.getByLabelText("IP address")).toHaveDisplayValue("127.0.0.7")
  })

  test("cannot be saved offline", async () => {
    const { device } = await openPrinters([savedPrinter])
    await act(() => device.goOffline())

    await pressButton("Edit Tandoor")

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
  })
})

describe("a test print", () => {
  test("works without the server", async () => {
    const { device } = await openPrinters([savedPrinter])
    await act(() => device.goOffline())

    await pressButton("Test print on Tandoor")

    expect(await screen.findByText("Test print sent to Tandoor")).toBeOnTheScreen()
    expect(device.adapters.printerTransport.getPrinter(savedPrinter).tickets).toHaveLength(1)
  })

  test("names the printer's fault", async () => {
    const { device } = await openPrinters([savedPrinter])
    device.adapters.printerTransport.getPrinter(savedPrinter).status = "paperOut"

    await pressButton("Test print on Tandoor")

    expect(await screen.findByText("Tandoor printer is out of paper")).toBeOnTheScreen()
  })
})

describe("without local network access", () => {
  test("the notice opens the system's settings", async () => {
    await openPrintersWithoutAccess()

    await pressButton("Open Settings")

    expect(Linking.openSettings).toHaveBeenCalled()
  })

  test("a printer can still be added by address", async () => {
    await openPrintersWithoutAccess()

    await enterPrinter("Drinks", "127.0.0.7")
    await savePrinter()

    expect(screen.getByText("127.0.0.7:9100")).toBeOnTheScreen()
  })

  test("discovery starts on returning with access granted", async () => {
    const { device } = await openPrintersWithoutAccess()
    expect(screen.queryByText("Searching for printers…")).not.toBeOnTheScreen()
    device.adapters.printerDiscovery.checkLocalNetworkAccess.mockResolvedValue("granted")

    await act(async () => device.adapters.appLifecycle.enterForeground())

    expect(await screen.findByText("Searching for printers…")).toBeOnTheScreen()
  })
})
