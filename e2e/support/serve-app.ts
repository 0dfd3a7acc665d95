import path from "node:path"

import express from "express"

import { createExpoCommand } from "../../dev/expo"
import { startHttpServer } from "../../dev/http-server"
import { DEV_DIRECTORY } from "../../dev/paths"
import { runCommand } from "../../dev/processes"

const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, "dist")

/** Exports dev/ for the web and serves it, unless E2E_APP_URL names a running Metro. */
export default async function serveApp() {
  if (process.env.E2E_APP_URL) return

  await runCommand(createExpoCommand(DEV_DIRECTORY, ["export", "--platform", "web"]))

  const app = express()
  app.use(express.static(EXPORT_DIRECTORY))
  app.use((_request, response) => response.sendFile("index.html", { root: EXPORT_DIRECTORY }))
  const server = await startHttpServer(app)
  process.env.E2E_APP_URL = server.url
  return server.stop
}
