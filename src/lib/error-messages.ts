/** Turns errors from the server and the services into the user's words. */

import { z } from "zod"

import { formatDuration } from "@/lib/formatters"
import { formatMoney, toMinorUnits } from "@/lib/money"
import type { Currency, ErrorCode } from "@/lib/records"

export type DeviceErrorCode = "offline" | "needs_attention"

export const NETWORK_ERROR_MESSAGE = "Can't reach server"
const UNKNOWN_ERROR_MESSAGE = "Something went wrong. Try again."
const OUTDATED_APP_MESSAGE = "The server didn't understand that. Update Parchi and try again."
const INVALID_FIELD_MESSAGE = "This doesn't look right. Check it and try again."

export const ERROR_MESSAGES: Record<ErrorCode | DeviceErrorCode, string> = {
  offline: "You're offline. Reconnect to do this.",
  needs_attention: "A change didn't reach the server. Fix it in Needs attention first.",

  validation_failed: "Some details don't look right. Check them and try again.",
  bad_request: OUTDATED_APP_MESSAGE,
  not_found: "This no longer exists. Someone may have deleted it.",
  method_not_allowed: OUTDATED_APP_MESSAGE,
  body_too_large: "That's too large to send.",
  limit_exceeded: "You've reached the limit for these. Remove some first.",
  rate_limited: "Too many tries. Wait a minute, then try again.",
  idempotency_key_reused: "This may already be saved. Check before you try again.",
  duplicate_id: "This was already saved.",
  duplicate_name: "That name is already in use.",
  service_unavailable: "The server is busy. Try again in a moment.",
  internal_error: "Something went wrong on the server. Try again.",

  invalid_token: "You were signed out. Sign in again.",
  invalid_code: "That code is wrong or has expired.",
  email_locked: "Too many wrong codes. Try again in 15 minutes.",
  outlet_forbidden: "You no longer have access to this outlet.",
  role_forbidden: "Your role can't do this. Ask the owner.",
  invalid_join_code: "No outlet has this code. Check it with the owner.",
  last_owner: "An outlet needs an owner. Make someone else an owner first.",
  cursor_expired: "This device is catching up. Try again in a moment.",

  item_unavailable: "An item is sold out or no longer on the menu.",
  invalid_options: "This item's options have changed. Choose them again.",
  category_not_empty: "Move or delete this category's items first.",
  table_has_order: "This table has an open order.",
  table_deleted: "This table was deleted.",
  import_file_invalid: "This file can't be read. Use a CSV or Excel (.xlsx) file.",
  import_rows_invalid: "Some rows have errors. Fix them and import again.",

  order_closed: "This order is already closed.",
  order_billed: "This order already has a bill.",
  order_has_sent_lines: "Cancel the items that were sent to the kitchen first.",
  stale_write: "This order was billed or closed before your change arrived.",
  line_already_sent: "This item was already sent to the kitchen.",
  line_not_sent: "This item hasn't been sent to the kitchen yet.",
  line_already_cancelled: "This item was already cancelled.",
  line_moved: "This item was moved to another order.",
  qty_exceeds_line: "That's more than the order has.",
  version_conflict: "Someone else just changed this. Check it and try again.",
  print_not_claimable: "Another device is already printing this.",

  order_empty: "This order has nothing to bill.",
  unsent_lines: "Send or remove the unsent items first.",
  total_changed: "The order just changed. Check the new total.",
  discount_exceeds_subtotal: "Discount can't be more than the subtotal",
  discount_limit_exceeded: "This discount is over your limit. Ask the owner.",
  bill_already_settled: "This bill is already settled.",
  bill_not_settled: "This bill isn't settled yet.",
  bill_void: "This bill was voided.",
  payment_shortfall: "The payments don't cover the total.",
  payment_exceeds_total: "Only cash can be more than the amount due.",

  day_already_closed: "This day is already closed.",
  day_not_started: "This day hasn't started yet.",
}

const codedErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_MESSAGES) as (keyof typeof ERROR_MESSAGES)[]),
  details: z
    .object({
      fields: z.record(z.string(), z.unknown()).optional(),
      subtotal: z.string().optional(),
      maxDiscount: z.string().optional(),
      retryAfterSeconds: z.number().optional(),
    })
    .catch({}),
})

/** Returns the code and known details of an ApiError, an ActionError or an error response. */
export function parseCodedError(error: unknown) {
  return codedErrorSchema.safeParse(error).data
}

/** With `currency`, a message about a discount also names the largest allowed amount. */
export function getErrorMessage(error: unknown, currency?: Currency): string {
  if (error instanceof Error && error.name === "NetworkError") return NETWORK_ERROR_MESSAGE

  const codedError = parseCodedError(error)
  if (!codedError) return UNKNOWN_ERROR_MESSAGE

  const { code, details } = codedError
  if (currency && code === "discount_exceeds_subtotal" && details.subtotal) {
    return `Discount can't be more than ${formatMoney(toMinorUnits(details.subtotal), currency)}`
  }
  if (currency && code === "discount_limit_exceeded" && details.maxDiscount) {
    const maxDiscount = formatMoney(toMinorUnits(details.maxDiscount), currency)
    return `You can give up to ${maxDiscount} off. Ask the owner for more.`
  }
  if (code === "rate_limited" && details.retryAfterSeconds) {
    return `Too many tries. Try again in ${formatDuration(Math.ceil(details.retryAfterSeconds / 60))}.`
  }
  return ERROR_MESSAGES[code]
}

/** Maps the path of each field that a 422 response names to a message for that field. */
export function getFieldErrorMessages(error: unknown, currency?: Currency): Record<string, string> {
  const codedError = parseCodedError(error)
  const message =
    codedError?.code === "validation_failed"
      ? INVALID_FIELD_MESSAGE
      : getErrorMessage(error, currency)
  const fieldPaths = Object.keys(codedError?.details.fields ?? {})
  return Object.fromEntries(fieldPaths.map((path) => [path, message]))
}
