import Zeroconf from "react-native-zeroconf"

import { DEFAULT_PRINTER_PORT } from "@/lib/printers"

import type { PrinterDiscovery, Unsubscribe } from "./types"

const RAW_SERVICE_TYPE = "pdl-datastream"
/** iOS scans only the types that `NSBonjourServices` lists in the app config. */
const SERVICE_TYPES = [RAW_SERVICE_TYPE, "ipp", "printer"]

type ScanListener = Parameters<PrinterDiscovery["startScan"]>[0]

/** A Zeroconf instance scans one service type at a time. */
function scanServiceType(type: string, listener: ScanListener): Unsubscribe {
  const zeroconf = new Zeroconf()
  zeroconf.on("error", listener.onError)
  zeroconf.on("resolved", (service) => {
    // The address is shared with other devices, where a link-local IPv6 address would not work.
    const [host] = service.ipv4
    // The ports advertised for IPP and LPD do not accept raw ESC/POS.
    const port = type === RAW_SERVICE_TYPE ? service.port : DEFAULT_PRINTER_PORT
    if (host) listener.onPrinterFound({ name: service.name, host, port })
  })
  zeroconf.scan({ type, protocol: "tcp" })

  return () => {
    zeroconf.stop()
    zeroconf.removeDeviceListeners()
  }
}

export function createPrinterDiscovery(): PrinterDiscovery {
  return {
    async checkLocalNetworkAccess() {
      const zeroconf = new Zeroconf()
      const access = await zeroconf
        .checkLocalNetworkAccess({ type: RAW_SERVICE_TYPE })
        .catch(() => "unknown")
      zeroconf.removeDeviceListeners()
      // An inconclusive check must not stop this device from printing.
      return access === "denied" ? "denied" : "granted"
    },

    startScan(listener) {
      const stopFunctions = SERVICE_TYPES.map((type) => scanServiceType(type, listener))
      return () => stopFunctions.forEach((stopScan) => stopScan())
    },
  }
}
