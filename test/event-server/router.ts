import type { Member } from "@/lib/records"
import type { Method, PathOf } from "@/services/api/operations"

/** A method and an OpenAPI path, such as "POST /bills/{bill_id}/void". */
export type Route = { [M in Method]: `${Uppercase<M>} ${PathOf<M>}` }[Method]

export type Session = { member: Member; deviceId: string }

export type ServerRequest<Body = any> = {
  route: Route
  path: Record<string, string>
  query: Record<string, string | number | undefined>
  body: Body
  idempotencyKey: string | undefined
  session: Session
}

export type Router = ReturnType<typeof createRouter>

export function createRouter() {
  const handlers = new Map<Route, (request: ServerRequest) => unknown>()

  return {
    /** Adds or replaces the route's handler. It returns the response or throws an ApiError. */
    handle<Body = any>(route: Route, handler: (request: ServerRequest<Body>) => unknown): void {
      handlers.set(route, handler)
    },

    findHandler(requestLine: string) {
      const matches = [...handlers].flatMap(([route, handler]) => {
        const pattern = route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")
        const match = new RegExp(`^${pattern}$`).exec(requestLine)
        return match ? { route, handler, path: { ...match.groups } } : []
      })
      return matches.find(({ route }) => route === requestLine) ?? matches[0]
    },
  }
}
