import which from "which"

const DEFAULT_EXECUTABLES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
]

// The tests must not contact anything outside loopback.
export const CHROMIUM_ARGUMENTS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-gpu",
  "--disable-quic",
  "--disable-sync",
  "--no-first-run",
]

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : DEFAULT_EXECUTABLES
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true })
    if (executablePath) return executablePath
  }
  throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.")
}
