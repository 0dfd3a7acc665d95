import { formatValueChange } from "./audit-entries"

test.each([
  ["priceChanged", "120.00", "140.00", "₹120.00 to ₹140.00"],
  ["paymentCorrected", "cash", "upi", "Cash to UPI"],
  ["roleChanged", "pending", "waiter", "Waiting for approval to Waiter"],
  ["billVoided", null, null, null],
] as const)("%s from %s to %s reads %s", (action, oldValue, newValue, expectedText) => {
  expect(formatValueChange({ action, oldValue, newValue }, "INR")).toBe(expectedText)
})
