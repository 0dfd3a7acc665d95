/** Writes the next migration from the models: `npm run generate:migration -- "Add a column"`. */

import { readdirSync } from "node:fs"
import path from "node:path"

import { startBackend } from "./backend/start-backend"
import { SERVER_DIRECTORY } from "./paths"

function getNextRevisionId(): string {
  const fileNames = readdirSync(path.join(SERVER_DIRECTORY, "migrations", "versions"))
  const migrationCount = fileNames.filter((fileName) => fileName.endsWith(".py")).length
  return String(migrationCount + 1).padStart(4, "0")
}

/** Compares the models with a temporary database that has every existing migration. */
async function generateMigration(message: string | undefined): Promise<void> {
  if (!message) throw new Error('expected a message: npm run generate:migration -- "Add a column"')
  const options = [`--rev-id=${getNextRevisionId()}`, `--message=${message}`]
  const backend = await startBackend()
  try {
    console.log(await backend.runPythonModule("flask", "--app=parchi", "db", "migrate", ...options))
  } finally {
    await backend.stop()
  }
}

void generateMigration(process.argv[2])
