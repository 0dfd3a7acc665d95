import path from "node:path"

export const DEV_DIRECTORY = __dirname
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY)
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server")

export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, ".venv", "bin", name)
}
