import { FAULT_LABELS, type PrinterFaults } from "../../dev/printer-simulator/faults"
import type { Fault } from "./fault"

function createPrinterFault(name: keyof PrinterFaults): Fault {
  return async ({ printers, random, recorder, waitForSteps }) => {
    const healthyPrinters = printers.filter(({ faults }) => !Object.values(faults).includes(true))
    const [printer] = random.shuffle(healthyPrinters)
    if (!printer) return
    recorder.countEvent(printer.name, "faults", `printer: ${FAULT_LABELS[name].toLowerCase()}`)
    await printer.setFaults({ [name]: true })
    await waitForSteps(random.integer({ min: 20, max: 80 }))
    await printer.setFaults({ [name]: false })
    recorder.recordTrace(printer.name, `${name}=false`)
  }
}

const FAULT_NAMES = Object.keys(FAULT_LABELS) as (keyof PrinterFaults)[]

export const PRINTER_FAULTS = FAULT_NAMES.map(createPrinterFault)
