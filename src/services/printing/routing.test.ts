import { listStationPrinters } from "@/services/printing/routing"
import { buildPrinter } from "@test/factories"

const bar = buildPrinter({ stationId: "bar" })
const tandoor = buildPrinter({ stationId: "tandoor" })
const unassigned = buildPrinter()
const counter = buildPrinter({ role: "counter" })

test("a station's KOT goes to that station's printers", () => {
  expect(listStationPrinters({ bar, tandoor, unassigned, counter }, "bar")).toEqual([bar])
})

test("a station without a printer uses the printers that have no station", () => {
  expect(listStationPrinters({ tandoor, unassigned, counter }, "bar")).toEqual([unassigned])
})

test("a KOT that matches no printer goes to every kitchen printer", () => {
  expect(listStationPrinters({ bar, tandoor, counter }, null)).toEqual([bar, tandoor])
})
