import { decodeQrBitmap } from "../test/decode-qr"
import { addPayment, generateBillOnScreen, saveCustomer } from "./screens/bill"
import { getFigure } from "./screens/figures"
import { selectOverflowAction } from "./screens/navigation"
import {
  createUnpaidBill,
  CUSTOMER_GSTIN,
  getBillPath,
  OUTLET_GSTIN,
  sendDosaKot,
  updateOutlet,
  UPI_ID,
} from "./support/bills"
import { decodeScreenQr } from "./support/decode-screen-qr"
import { expect, test } from "./support/fixtures"

test.describe("with a GSTIN", () => {
  test.beforeEach(({ outlet }) => updateOutlet(outlet, { gstin: OUTLET_GSTIN }))

  test("the tax invoice has CGST, SGST and both GSTINs", async ({
    outlet,
    printers,
    openDevice,
  }) => {
    const { page } = await openDevice("counter", { path: getBillPath(await sendDosaKot(outlet)) })

    await saveCustomer(page, "Acme Foods", CUSTOMER_GSTIN.toLowerCase())
    await generateBillOnScreen(page)

    await expect
      .poll(() => printers.counter.tickets[0]?.lines.map((line) => line.replace(/ +/g, " ")))
      .toEqual(
        expect.arrayContaining([
          "TAX INVOICE",
          `GSTIN ${OUTLET_GSTIN}`,
          "Customer Acme Foods",
          `Customer GSTIN ${CUSTOMER_GSTIN}`,
          "CGST 2.5% 6.00",
          "SGST 2.5% 6.00",
          "Total Rs.252.00",
        ]),
      )
  })

  test("inclusive prices keep the total at the menu price", async ({ outlet, openDevice }) => {
    await updateOutlet(outlet, { pricesIncludeTax: true })

    const { page } = await openDevice("counter", { path: getBillPath(await sendDosaKot(outlet)) })

    await expect(getFigure(page, "Taxable value ₹228.58")).toBeVisible()
    await expect(getFigure(page, "CGST 2.5% ₹5.71")).toBeVisible()
    await expect(getFigure(page, "Total ₹240.00")).toBeVisible()
  })
})

test.describe("with a UPI id", () => {
  const getExpectedLink = (amount: string) =>
    `upi://pay?pa=${UPI_ID}&pn=Spice%20Route&am=${amount}&cu=INR&tn=Bill%201`

  test.beforeEach(({ outlet }) => updateOutlet(outlet, { upiId: UPI_ID }))

  test("a UPI payment shows a QR code for its own amount", async ({ outlet, openDevice }) => {
    const { page } = await openDevice("waiter", {
      path: getBillPath(await createUnpaidBill(outlet)),
    })

    await addPayment(page, "UPI", "200")
    await page.getByRole("button", { name: "Show UPI QR code" }).click()

    const qrCode = page.getByRole("img", { name: "UPI QR code" })
    await expect.poll(() => decodeScreenQr(qrCode)).toBe(getExpectedLink("200.00"))
  })

  test("the paper bill has a QR code for its total", async ({ outlet, printers, openDevice }) => {
    const { page } = await openDevice("waiter", { path: getBillPath(await sendDosaKot(outlet)) })

    await generateBillOnScreen(page)

    await expect
      .poll(() => printers.counter.tickets[0]?.images.map(decodeQrBitmap))
      .toEqual([getExpectedLink("252.00")])
  })

  test("the PDF copy has a QR code for its total", async ({ outlet, openDevice }) => {
    const device = await openDevice("waiter", { path: getBillPath(await createUnpaidBill(outlet)) })

    await selectOverflowAction(device.page, "Share PDF")
    await expect.poll(device.getActivity).toHaveProperty("sharedFiles.0.name", "bill-1.pdf")

    const [file] = (await device.getActivity()).sharedFiles
    const documentPage = await device.page.context().newPage()
    await documentPage.setContent(file && "html" in file ? file.html : "")
    expect(await decodeScreenQr(documentPage.locator("svg"))).toBe(getExpectedLink("252.00"))
  })
})
