import { getErrorMessage, getFieldErrorMessages } from "@/lib/error-messages"
import type { ErrorCode } from "@/lib/records"
import { ApiError, NetworkError } from "@/services/api/errors"

function createApiError(code: ErrorCode, details = {}) {
  return new ApiError(422, { code, message: "technical message", details })
}

test("a network failure reads Can't reach server", () => {
  expect(getErrorMessage(new NetworkError("timeout"))).toBe("Can't reach server")
})

test("an error code is shown in the user's words", () => {
  expect(getErrorMessage(createApiError("table_has_order"))).toBe("This table has an open order.")
})

test("the text of an unknown error is not shown", () => {
  expect(getErrorMessage(new TypeError("x is undefined"))).toBe("Something went wrong. Try again.")
})

test("an excessive discount names the subtotal", () => {
  const error = createApiError("discount_exceeds_subtotal", { subtotal: "240.00" })

  expect(getErrorMessage(error, "INR")).toBe("Discount can't be more than ₹240.00")
})

test("a rate limit names the remaining time", () => {
  const error = createApiError("rate_limited", { retryAfterSeconds: 61 })

  expect(getErrorMessage(error)).toBe("Too many tries. Try again in 2 min.")
})

test("a field error takes the message of its error code", () => {
  const error = createApiError("duplicate_name", { fields: { name: ["name='Tea' exists"] } })

  expect(getFieldErrorMessages(error)).toEqual({ name: "That name is already in use." })
})
