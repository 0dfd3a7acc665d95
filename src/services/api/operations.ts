/** Derives each call's arguments and result from the generated `paths`. */

import type { paths } from "@/lib/api-schema.generated"

type WriteMethod = "post" | "put" | "patch" | "delete"
export type Method = "get" | WriteMethod

export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never
}[keyof paths]

type Parameter<Operation, Name extends string> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, Name & keyof Parameters>
  : never

type Body<Operation> = Operation extends { requestBody?: never }
  ? { body?: never }
  : Operation extends { requestBody?: { content: { "application/json": infer Json } } }
    ? { body: Json }
    : { body: FormData }

type Input<Operation> = Parameter<Operation, "path" | "query"> &
  Body<Operation> &
  Pick<RequestInput, "idempotencyKey" | "timeoutMs">

type Arguments<Operation> =
  Record<string, never> extends Input<Operation>
    ? [input?: Input<Operation>]
    : [input: Input<Operation>]

type Result<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends {
      content: { "application/json": infer Json }
    }
    ? Json
    : void
  : never

export type RequestInput = {
  path?: Record<string, string | number>
  query?: object
  body?: unknown
  idempotencyKey?: string
  timeoutMs?: number
}

export type Call<M extends Method> = <P extends PathOf<M>>(
  path: P,
  ...input: Arguments<paths[P][M]>
) => Promise<Result<paths[P][M]>>

export type Download = <P extends PathOf<"get">>(
  path: P,
  ...input: Arguments<paths[P]["get"]>
) => Promise<Uint8Array>

export type WriteCalls = { [M in WriteMethod]: Call<M> }

export type SendWrite = (method: WriteMethod, path: string, input: RequestInput) => Promise<unknown>

/** Gives an untyped `send` the typed `post`, `put`, `patch` and `delete` calls. */
export function createWriteCalls(send: SendWrite): WriteCalls {
  function createCall<M extends WriteMethod>(method: M): Call<M> {
    return ((path: string, input: RequestInput = {}) => send(method, path, input)) as Call<M>
  }
  return {
    post: createCall("post"),
    put: createCall("put"),
    patch: createCall("patch"),
    delete: createCall("delete"),
  }
}
