import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios"

import type { Schemas } from "@/lib/records"
import { ApiError, isAccessError, NetworkError } from "@/services/api/errors"
import {
  createWriteCalls,
  type Call,
  type Download,
  type Method,
  type RequestInput,
  type SendWrite,
  type WriteCalls,
} from "@/services/api/operations"
import type { ServiceOptions } from "@/services/options"

export type Credentials = { token: string | null; outletId: string | null }

export type ApiClient = WriteCalls & { get: Call<"get">; download: Download; sendWrite: SendWrite }

type ApiClientConfig = {
  serverUrl: string
  options: Pick<ServiceOptions, "httpAdapter" | "requestTimeoutMs">
  /** Aborts the requests in flight and refuses later ones. */
  signal: AbortSignal
  getCredentials(): Credentials
  /** Called when the server no longer accepts the token or the membership in `credentials`. */
  onAccessError(error: ApiError, credentials: Credentials): void
}

export function createApiClient(config: ApiClientConfig): ApiClient {
  const { serverUrl, options, signal } = config

  async function sendRequest(
    method: Method,
    path: string,
    input: RequestInput,
    responseType: "json" | "arraybuffer" = "json",
  ): Promise<unknown> {
    const credentials = config.getCredentials()
    const response = await fetchResponse({
      adapter: options.httpAdapter,
      baseURL: serverUrl,
      method,
      url: fillPath(path, input.path),
      params: input.query,
      data: input.body,
      headers: createHeaders(credentials, input),
      responseType,
      timeout: input.timeoutMs ?? options.requestTimeoutMs,
      signal,
    })
    if (isApiSuccess(response)) return response.data

    const error = createResponseError(response)
    if (error instanceof ApiError && isAccessError(error)) config.onAccessError(error, credentials)
    throw error
  }

  async function readResource(
    path: string,
    input: RequestInput = {},
    responseType?: "arraybuffer",
  ): Promise<unknown> {
    try {
      return await sendRequest("get", path, input, responseType)
    } catch (error) {
      if (error instanceof ApiError && error.status < 500) throw error
      return sendRequest("get", path, input, responseType)
    }
  }

  async function downloadFile(path: string, input?: RequestInput): Promise<Uint8Array> {
    return new Uint8Array((await readResource(path, input, "arraybuffer")) as ArrayBuffer)
  }

  return {
    ...createWriteCalls(sendRequest),
    get: readResource as Call<"get">,
    download: downloadFile as Download,
    sendWrite: sendRequest,
  }
}

function fillPath(path: string, parameters: RequestInput["path"] = {}): string {
  return path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(parameters[name] ?? ""))
}

/** axios omits the headers whose value is null or undefined. */
function createHeaders(
  { token, outletId }: Credentials,
  input: RequestInput,
): AxiosRequestConfig["headers"] {
  return {
    Authorization: token && `Bearer ${token}`,
    "X-Outlet-Id": outletId,
    "Idempotency-Key": input.idempotencyKey,
    // The platform appends the boundary.
    ...(input.body instanceof FormData && { "Content-Type": "multipart/form-data" }),
  }
}

async function fetchResponse(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  try {
    return await axios.request({ ...request, validateStatus: null })
  } catch (error) {
    if (!isAxiosError(error)) throw error
    throw new NetworkError(`${request.method} ${request.url} failed: ${error.message}`)
  }
}

/** A Wi-Fi sign-in portal answers 200 with its own page, which must not count as a saved write. */
function isApiSuccess({ status, headers, data }: AxiosResponse<unknown>): boolean {
  if (status === 204) return true
  const isPage = typeof data === "string" || String(headers["content-type"]).includes("text/html")
  return status >= 200 && status < 300 && !isPage
}

function createResponseError(response: AxiosResponse<unknown>): ApiError | NetworkError {
  const { config, status, data } = response
  const body = config.responseType === "arraybuffer" ? decodeJson(data as ArrayBuffer) : data
  if (isErrorResponse(body)) return new ApiError(status, body)
  return new NetworkError(`${config.method} ${config.url} got status=${status} without an API body`)
}

function decodeJson(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes))
  } catch {
    return undefined
  }
}

function isErrorResponse(body: unknown): body is Schemas["ErrorResponse"] {
  return typeof body === "object" && body !== null && "code" in body && "details" in body
}
