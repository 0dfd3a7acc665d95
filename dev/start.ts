/** `npm run dev`: runs the server, the stand-ins and Expo until Ctrl-C. */

import { once } from "node:events"
import { networkInterfaces } from "node:os"
import { parseArgs } from "node:util"

import express from "express"
import getPort from "get-port"
import pWaitFor from "p-wait-for"

import { renderMailPage } from "./backend/mail-page"
import type { MailMessage } from "./backend/mail-sink"
import { getDevelopmentDatastores } from "./backend/settings"
import { startBackend, type Backend } from "./backend/start-backend"
import { createCleanupStack } from "./cleanup-stack"
import { createExpoCommand } from "./expo"
import { isResponding, LOOPBACK_HOST, startHttpServer } from "./http-server"
import { DEV_DIRECTORY } from "./paths"
import { createSimulatorRequestHandler } from "./printer-simulator/request-handler"
import { CommandError, hasExited, startProcess, stopProcess } from "./processes"
import { startProxy } from "./proxy/start-proxy"
import { DEMO_LOGINS, seedDemoOutlet } from "./seed/seed-demo-outlet"

const PREFERRED_PORTS = { api: 8000, proxy: 8001, pages: 8025, metro: 8081 }
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"]

const cleanup = createCleanupStack()

function findLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((info) => info?.family === "IPv4" && !info.internal)?.address
  if (!address) throw new CommandError("--lan needs a network connection with an IPv4 address.")
  return address
}

/** Shows mail in the terminal and on a page, and tickets on another page. */
async function startStandInPages({ mailSink, printerPool }: Backend): Promise<string> {
  const messages: MailMessage[] = []
  mailSink.addListener((message) => {
    messages.push(message)
    const { recipient, code, subject } = message
    console.log(
      code ? `Sign-in code for ${recipient}: ${code}` : `Mail to ${recipient}: ${subject}`,
    )
  })

  const app = express()
  app.get("/", (_request, response) => response.send(renderMailPage(messages)))
  app.use(createSimulatorRequestHandler({ printers: printerPool.printers, basePath: "/printers" }))
  const port = await getPort({ host: LOOPBACK_HOST, port: PREFERRED_PORTS.pages })
  return cleanup.add(await startHttpServer(app, port)).url
}

async function startBrowserProxy({ apiUrl, printerPool }: Backend): Promise<string> {
  const port = await getPort({ host: LOOPBACK_HOST, port: PREFERRED_PORTS.proxy })
  return cleanup.add(await startProxy({ apiUrl, printers: printerPool.printers, port })).url
}

async function startMetro(apiUrl: string, proxyUrl: string, isOpenToLan: boolean) {
  const port = await getPort({ port: PREFERRED_PORTS.metro })
  const hostFlag = isOpenToLan ? "--lan" : "--localhost"
  const child = startProcess(
    createExpoCommand(DEV_DIRECTORY, ["start", "--dev-client", hostFlag, "--port", String(port)], {
      EXPO_PUBLIC_SERVER_URL: apiUrl,
      EXPO_PUBLIC_PROXY_URL: proxyUrl,
    }),
  )
  cleanup.add({ stop: () => stopProcess(child) })

  await pWaitFor(
    () => {
      if (hasExited(child)) throw new CommandError("Expo exited at start-up.")
      return isResponding(`http://localhost:${port}/status`)
    },
    { interval: 250 },
  )
  return { child, port }
}

function printSummary(apiUrl: string, pagesUrl: string, metroPort: number) {
  const logins = DEMO_LOGINS.map(
    ({ role, email }) => `  ${email.padEnd(21)}http://${role}.localhost:${metroPort}`,
  )
  console.log(`
Parchi is running. Press Ctrl-C to stop it.

  App                  http://localhost:${metroPort}
  API                  ${apiUrl}
  Sign-in codes        ${pagesUrl}
  Printers             ${pagesUrl}/printers/

Test logins. Each URL is a separate device, and each code also appears here.

${logins.join("\n")}
`)
}

async function runUntilMetroExits() {
  const { lan = false, verbose } = parseArgs({
    options: { lan: { type: "boolean" }, verbose: { type: "boolean" } },
  }).values

  console.log("Starting the server…")
  const backend = cleanup.add(
    await startBackend({
      datastores: getDevelopmentDatastores(),
      host: lan ? findLanAddress() : LOOPBACK_HOST,
      preferredApiPort: PREFERRED_PORTS.api,
      onLogLine: verbose ? console.log : undefined,
    }),
  )
  console.log("Preparing the demo outlet, which can take a minute the first time…")
  await seedDemoOutlet(backend)

  const pagesUrl = await startStandInPages(backend)
  const proxyUrl = await startBrowserProxy(backend)
  const metro = await startMetro(backend.apiUrl, proxyUrl, lan)
  printSummary(backend.apiUrl, pagesUrl, metro.port)
  const [exitCode] = await once(metro.child, "exit")
  process.exitCode = exitCode
}

async function main() {
  const stopSignal = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve)
  })
  try {
    await Promise.race([runUntilMetroExits(), stopSignal])
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error)
    process.exitCode = 1
  }
  await cleanup.stop()
  // A signal during start-up leaves steps pending, which would keep the process alive.
  process.exit()
}

void main()
