import { buildPrinter } from "@test/factories"

import { MAX_LABEL_LENGTH } from "@/lib/limits"
import {
  createPrinterSchema,
  type PrinterFormValues,
  toPrinterFormValues,
} from "@/lib/printer-form"

const savedPrinter = buildPrinter({ host: "127.0.0.9", port: 9100, role: "kitchen" })

function parseForm(values: Partial<PrinterFormValues>) {
  const defaults = toPrinterFormValues({ name: "Kitchen", host: "127.0.0.1" })
  return createPrinterSchema([savedPrinter]).safeParse({ ...defaults, ...values })
}

test.each([
  [" 127.0.0.50 ", "127.0.0.50"],
  ["127.000.100.087", "127.0.100.87"],
  ["printer-01.local", "printer-01.local"],
])("reads the address %j as %j", (host, expected) => {
  expect(parseForm({ host }).data?.host).toBe(expected)
})

test.each(["", "127.0.0", "127.0.0.256", "127.0.0.1:9100", "http://printer", "my printer"])(
  "rejects the address %j",
  (host) => {
    expect(parseForm({ host }).error?.issues).toMatchObject([{ path: ["host"] }])
  },
)

test.each(["", "0", "65536", "91.5"])("rejects the port %j", (port) => {
  expect(parseForm({ port }).error?.issues).toMatchObject([{ path: ["port"] }])
})

test("a counter printer has no station", () => {
  expect(parseForm({ role: "counter", stationId: "bar" }).data?.stationId).toBeNull()
})

test("rejects a second entry with the same address, role and station", () => {
  expect(parseForm({ host: savedPrinter.host }).error?.issues).toMatchObject([{ path: ["host"] }])
})

test("accepts a saved printer's address in another role", () => {
  expect(parseForm({ host: savedPrinter.host, role: "counter" }).success).toBe(true)
})

test("truncates a discovered name to the limit", () => {
  expect(toPrinterFormValues({ name: "x".repeat(63) }).name).toHaveLength(MAX_LABEL_LENGTH)
})
