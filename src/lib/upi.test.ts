import { createUpiLink } from "@/lib/upi"

const payment = {
  upiId: "spice@okbank",
  payeeName: "Spice Route",
  amount: "252.00",
  billNumber: 12,
}

test("names the payee, the amount and the bill", () => {
  expect(createUpiLink(payment)).toBe(
    "upi://pay?pa=spice@okbank&pn=Spice%20Route&am=252.00&cu=INR&tn=Bill%2012",
  )
})

test("a payee name cannot add a parameter", () => {
  const link = createUpiLink({ ...payment, payeeName: "Chai&am=1.00" })

  expect(new URL(link).searchParams.getAll("am")).toEqual(["252.00"])
})

test("omits the note when there is no bill number", () => {
  expect(createUpiLink({ ...payment, billNumber: null })).not.toContain("tn=")
})
