import createClient, { type Client } from "openapi-fetch"

import type { paths } from "@/lib/api-schema.generated"

type WithoutHeaders<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Operation, "parameters"> & { parameters: Omit<Parameters, "header"> }
  : Operation

/** The API's operations without their header parameters, which the client sets once. */
type ApiPaths = {
  [Path in keyof paths]: { [Method in keyof paths[Path]]: WithoutHeaders<paths[Path][Method]> }
}

export type ApiClient = Client<ApiPaths>

/** A typed client for setting up data. Every error response rejects. */
export function createApiClient(
  baseUrl: string,
  { token, outletId }: { token?: string; outletId?: string } = {},
): ApiClient {
  const client = createClient<ApiPaths>({
    baseUrl,
    headers: {
      Authorization: token && `Bearer ${token}`,
      "X-Outlet-Id": outletId,
      // A reused connection can race with the server's keep-alive timeout.
      Connection: "close",
    },
  })
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return
      const body = await response.text()
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`)
    },
  })
  return client
}

export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request
  if (data === undefined) throw new Error("response has no body")
  return data
}
