import { captureScreen } from "../support/capture-screen"
import { expect, test } from "../support/fixtures"

test("date range picker", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/reports" })
  await page.getByRole("button", { name: "Choose dates" }).click()
  await expect(page.getByRole("dialog")).toBeVisible()
  await captureScreen(page, "date-range-picker", { dark: true })
})
