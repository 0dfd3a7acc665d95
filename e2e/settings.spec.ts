import { createOutlet } from "../dev/api/accounts"
import { getData } from "../dev/api/api-client"
import { openSetting, openTab } from "./screens/navigation"
import { expect, test } from "./support/fixtures"
import type { TestOutlet } from "./support/outlet"

function fetchOutlet({ id, owner }: TestOutlet) {
  return getData(owner.api.GET("/outlets/{outlet_id}", { params: { path: { outlet_id: id } } }))
}

test("outlet settings are saved on the server", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/outlet" })

  await page.getByLabel("Tax rate").fill("12")
  await page.getByRole("button", { name: "Time zone" }).click()
  await page.getByRole("radio", { name: "Nepal" }).click()
  await page.getByRole("button", { name: "Day starts at" }).click()
  await page.getByRole("radio", { name: "6 am" }).click()
  await page.getByLabel("Staff discount limit").fill("10%")
  await page.getByRole("button", { name: "Save" }).click()

  await expect(page.getByText("Changes saved")).toBeVisible()
  expect(await fetchOutlet(outlet)).toMatchObject({
    taxRate: "12.00",
    timeZone: "Asia/Kathmandu",
    dayStartHour: 6,
    staffDiscountLimitPercent: "10.00",
  })
})

test("invoice settings are saved on the server", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/invoice" })

  await page.getByLabel("Address").fill("12 MG Road\nPune 411001")
  await page.getByLabel("FSSAI number").fill("1152 1034 0001 23")
  await page.getByLabel("GSTIN").fill("27aapfu0939f1zv")
  await page.getByLabel("UPI ID").fill("spiceroute@example")
  await page.getByRole("switch", { name: "Round the total" }).click()
  await page.getByRole("button", { name: "Save" }).click()

  await expect(page.getByText("Changes saved")).toBeVisible()
  expect(await fetchOutlet(outlet)).toMatchObject({
    address: "12 MG Road\nPune 411001",
    fssaiNumber: "11521034000123",
    gstin: "27AAPFU0939F1ZV",
    upiId: "spiceroute@example",
    roundTotal: true,
  })
})

test("switching outlet shows none of the previous outlet's records", async ({
  backend,
  outlet,
  openDevice,
}) => {
  const { page } = await openDevice("owner", { path: "/settings" })
  await expect(page.getByRole("button", { name: "Tables" })).toContainText("4 tables")
  await createOutlet(backend, outlet.owner.session, { name: "Chai Corner", taxRate: "0" })

  await openSetting(page, "Switch outlet")
  await page.getByRole("button", { name: "Chai Corner" }).click()
  await openTab(page, "Settings")

  await expect(page.getByRole("button", { name: "Tables" })).toContainText("Add tables")
})
