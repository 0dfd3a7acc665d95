import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"

import { AxeBuilder } from "@axe-core/playwright"
import { expect, type Page, type ViewportSize } from "@playwright/test"

import { ROOT_DIRECTORY } from "../../dev/paths"
import { LARGE_PHONE, SMALL_PHONE, TABLET } from "./viewports"

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots")
const FRAME_INTERVAL_MS = 150
const MAX_FRAME_COUNT = 8

const CONTRAST_AND_LABEL_RULES = [
  "color-contrast",
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "image-alt",
  "label",
  "link-name",
]

type Variant = { viewport: ViewportSize; colorScheme: "light" | "dark" }

/** Waits for two identical frames. A spinner never settles, so the frame count is bounded. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousFrame = await page.screenshot()
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS)
    const frame = await page.screenshot()
    if (frame.equals(previousFrame)) break
    previousFrame = frame
  }
  return previousFrame
}

async function findViolations(page: Page): Promise<string[]> {
  // Legacy mode skips cross-origin frames, which the app has none of, and opens no second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(CONTRAST_AND_LABEL_RULES)
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  )
}

async function applyVariant(page: Page, { viewport, colorScheme }: Variant) {
  await page.setViewportSize(viewport)
  await page.emulateMedia({ colorScheme })
}

function getFileName(name: string, { viewport, colorScheme }: Variant): string {
  const suffix = colorScheme === "dark" ? "-dark" : ""
  return `${name}-${viewport.width}x${viewport.height}${suffix}.png`
}

/** Saves the screen to screenshots/ at each size, and checks its contrast and labels. */
export async function captureScreen(
  page: Page,
  name: string,
  { tablet = false, dark = false } = {},
) {
  const variants: Variant[] = [
    { viewport: LARGE_PHONE, colorScheme: "light" },
    { viewport: SMALL_PHONE, colorScheme: "light" },
  ]
  if (tablet) variants.push({ viewport: TABLET, colorScheme: "light" })
  if (dark) variants.push({ viewport: LARGE_PHONE, colorScheme: "dark" })

  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  // A phone has no hover state.
  await page.mouse.move(0, 0)
  for (const variant of variants) {
    const fileName = getFileName(name, variant)
    await applyVariant(page, variant)
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await takeStableScreenshot(page))
    expect.soft(await findViolations(page), `accessibility violations in ${fileName}`).toEqual([])
  }
  await applyVariant(page, { viewport: LARGE_PHONE, colorScheme: "light" })
}
