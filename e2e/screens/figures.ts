import type { Locator, Page } from "@playwright/test"

/** An amount row, a tile or a report's card, named by its label and value: "Total ₹252.00". */
export function getFigure(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true })
}
