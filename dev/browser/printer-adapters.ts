import type {
  DiscoveredPrinter,
  PrinterDiscovery,
  PrinterTransport,
  TextRasterizer,
} from "@/adapters/types"

import { PRINTER_RELAY_PATH, TEXT_RASTERIZER_PATH } from "../proxy/routes"
import { getPermissionStatus } from "./permissions"

export function createRelayedPrinterTransport(proxyUrl: string): PrinterTransport {
  function getRelayUrl(host: string, port: number) {
    return `${proxyUrl}${PRINTER_RELAY_PATH}/${encodeURIComponent(host)}/${port}`
  }

  return {
    async send(host, port, bytes) {
      try {
        const response = await fetch(getRelayUrl(host, port), {
          method: "POST",
          headers: { "Content-Type": "application/octet-stream" },
          body: new Uint8Array(bytes),
        })
        if (!response.ok) return { outcome: "failed", printerStatus: "unreachable" }
        return await response.json()
      } catch {
        return { outcome: "uncertain", printerStatus: "interrupted" }
      }
    },

    async queryStatus(host, port) {
      try {
        const response = await fetch(getRelayUrl(host, port))
        return response.ok ? await response.json() : "unreachable"
      } catch {
        return "unreachable"
      }
    },
  }
}

export function createRelayedPrinterDiscovery(proxyUrl: string): PrinterDiscovery {
  return {
    checkLocalNetworkAccess: () => getPermissionStatus("localNetwork"),

    startScan({ onPrinterFound, onError }) {
      const scan = new AbortController()
      fetch(proxyUrl + PRINTER_RELAY_PATH, { signal: scan.signal })
        .then((response): Promise<DiscoveredPrinter[]> => response.json())
        .then((printers) => printers.forEach((printer) => onPrinterFound(printer)))
        .catch((error: Error) => {
          if (!scan.signal.aborted) onError(error)
        })
      return () => scan.abort()
    },
  }
}

export function createRelayedTextRasterizer(proxyUrl: string): TextRasterizer {
  return {
    async rasterizeText(text, style) {
      const response = await fetch(proxyUrl + TEXT_RASTERIZER_PATH, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ text, style }),
      })
      const image = await response.json()
      return { ...image, data: new Uint8ClampedArray(image.data) }
    },
  }
}
