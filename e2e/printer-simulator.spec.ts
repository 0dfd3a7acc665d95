import { connect } from "node:net"

import { expect, test } from "@playwright/test"

import { startHttpServer } from "../dev/http-server"
import { createSimulatorRequestHandler } from "../dev/printer-simulator/request-handler"
import {
  type SimulatedPrinter,
  startSimulatedPrinter,
} from "../dev/printer-simulator/simulated-printer"

let printer: SimulatedPrinter
let pageServer: Awaited<ReturnType<typeof startHttpServer>>

test.beforeEach(async ({ page }) => {
  printer = await startSimulatedPrinter({ name: "Kitchen printer" })
  const handleRequest = createSimulatorRequestHandler({
    printers: [printer],
    basePath: "/printers",
  })
  pageServer = await startHttpServer(handleRequest)
  await page.goto(`${pageServer.url}/printers`)
})

test.afterEach(async () => {
  await pageServer.stop()
  await printer.stop()
})

test("the simulator's page draws a received ticket", async ({ page }) => {
  connect(printer.port, printer.host).end("2 x Masala Dosa\n\x1dV\x01")

  const image = page.getByRole("img", { name: "2 x Masala Dosa" })

  await expect(image).toBeVisible()
  await expect(image).not.toHaveJSProperty("naturalWidth", 0)
})

test("the simulator's page sets a fault", async ({ page }) => {
  await page.getByLabel("No paper").check()

  await expect.poll(() => printer.faults.isOutOfPaper).toBe(true)
})
