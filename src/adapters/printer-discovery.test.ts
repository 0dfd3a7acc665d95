/** Runs the adapter and the library's JavaScript on a fake of the library's native module. */

import { DeviceEventEmitter, NativeModules } from "react-native"

import type { PrinterDiscovery } from "./types"

const scanIdsByType = new Map<string, string>()
const nativeModule = {
  scan: (scanId: string, type: string) => scanIdsByType.set(type, scanId),
  stop: jest.fn(),
  checkLocalNetworkAccess: jest.fn(),
}
NativeModules.RNZeroconf = nativeModule
// The library reads the native module when it is imported.
const discovery: PrinterDiscovery = jest
  .requireActual("./printer-discovery")
  .createPrinterDiscovery()

describe("startScan", () => {
  const listener = { onPrinterFound: jest.fn(), onError: jest.fn() }
  let stopScan: () => void

  function resolveService(type: string, port: number, addresses = ["::1", "127.0.0.5"]) {
    const scanId = scanIdsByType.get(type)
    DeviceEventEmitter.emit("RNZeroconfResolved", { scanId, name: "TM-T82", port, addresses })
  }

  beforeEach(() => {
    jest.clearAllMocks()
    stopScan = discovery.startScan(listener)
  })

  afterEach(() => stopScan())

  test.each([
    ["pdl-datastream", 9101, 9101],
    ["ipp", 631, 9100],
    ["printer", 515, 9100],
  ])("reports a %s service on port %i with port %i", (type, advertisedPort, port) => {
    resolveService(type, advertisedPort)

    expect(listener.onPrinterFound.mock.calls).toEqual([
      [{ name: "TM-T82", host: "127.0.0.5", port }],
    ])
  })

  test("ignores a service without an IPv4 address", () => {
    resolveService("ipp", 631, ["::1"])

    expect(listener.onPrinterFound).not.toHaveBeenCalled()
  })

  test("reports a scan error", () => {
    const scanId = scanIdsByType.get("ipp")

    DeviceEventEmitter.emit("RNZeroconfError", { scanId, message: "Browse failed" })

    expect(listener.onError.mock.calls).toMatchObject([[{ message: "Browse failed" }]])
  })

  test("stopping ends every native scan and removes its listeners", () => {
    stopScan()

    expect(nativeModule.stop.mock.calls.flat()).toEqual([...scanIdsByType.values()])
    expect(DeviceEventEmitter.listenerCount("RNZeroconfResolved")).toBe(0)
  })
})

describe("checkLocalNetworkAccess", () => {
  test.each([
    ["granted", "granted"],
    ["denied", "denied"],
    ["unknown", "granted"],
  ])("treats %s as %s", async (nativeResult, expected) => {
    nativeModule.checkLocalNetworkAccess.mockResolvedValue(nativeResult)

    expect(await discovery.checkLocalNetworkAccess()).toBe(expected)
  })

  test("treats a failed check as granted", async () => {
    nativeModule.checkLocalNetworkAccess.mockRejectedValue(new Error("Browse failed"))

    expect(await discovery.checkLocalNetworkAccess()).toBe("granted")
  })
})
