import type { DeviceErrorCode } from "@/lib/error-messages"
import type { ErrorCode, Schemas } from "@/lib/records"

/** The API answered with an error. */
export class ApiError extends Error {
  override readonly name = "ApiError"
  readonly status: number
  readonly code: ErrorCode
  readonly details: Schemas["ErrorResponse"]["details"]

  constructor(status: number, response: Schemas["ErrorResponse"]) {
    super(response.message)
    this.status = status
    this.code = response.code
    this.details = response.details
  }
}

/** The API did not answer: no connection, a timeout, or a page from a gateway or Wi-Fi portal. */
export class NetworkError extends Error {
  override readonly name = "NetworkError"
}

/** The device refused an action without asking the server. */
export class ActionError extends Error {
  override readonly name = "ActionError"
  readonly code: ErrorCode | DeviceErrorCode

  constructor(code: ActionError["code"], message: string) {
    super(message)
    this.code = code
  }
}

/** True if the server read the write and refused it. After any other error it may be committed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && error.status !== 429
}

/** True if the session or the membership has ended, which says nothing about the request. */
export function isAccessError({ code }: ApiError): boolean {
  return code === "invalid_token" || code === "outlet_forbidden"
}
