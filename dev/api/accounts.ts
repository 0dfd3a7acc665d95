import { randomUUID } from "node:crypto"

import type { Outlet, Role, Schemas } from "@/lib/records"

import type { Backend } from "../backend/start-backend"
import { createApiClient, getData, type ApiClient } from "./api-client"

type Session = Schemas["SessionResponse"]

/** A signed-in, active member. `api` is scoped to the member's outlet. */
export type Staff = {
  email: string
  memberId: string
  session: Session
  api: ApiClient
}

export type OwnedOutlet = Outlet & { joinCode: string; owner: Staff }

export function createUniqueEmail(prefix: string): string {
  return `${prefix}.${randomUUID().slice(0, 8)}@example.com`
}

/** Signs in with the code that the server emails. Each call is a new device session. */
export async function signIn({ apiUrl, mailSink }: Backend, email: string) {
  const api = createApiClient(apiUrl)
  await api.POST("/auth/request-code", { body: { email } })
  const code = await mailSink.waitForCode(email)
  return getData(api.POST("/auth/verify", { body: { email, code } }))
}

export async function loadOutlet(
  backend: Backend,
  session: Session,
  outletId: string,
): Promise<OwnedOutlet> {
  const api = createApiClient(backend.apiUrl, { token: session.token, outletId })
  const outlet = await getData(
    api.GET("/outlets/{outlet_id}", { params: { path: { outlet_id: outletId } } }),
  )
  const { items: members } = await getData(api.GET("/members"))
  const member = members.find(({ userId }) => userId === session.user.id)
  if (!member || !outlet.joinCode) {
    throw new Error(`email=${session.user.email} does not own outletId=${outletId}`)
  }

  const owner = { email: member.email, memberId: member.id, session, api }
  return { ...outlet, joinCode: outlet.joinCode, owner }
}

export async function createOutlet(
  backend: Backend,
  session: Session,
  body: Schemas["CreateOutletRequest"],
): Promise<OwnedOutlet> {
  const api = createApiClient(backend.apiUrl, { token: session.token })
  const outlet = await getData(api.POST("/outlets", { body }))
  return loadOutlet(backend, session, outlet.id)
}

type StaffOptions = { role: Role; displayName: string; email?: string }

/** Signs a user in, joins by code and has the owner approve the request. */
export async function addStaff(
  backend: Backend,
  outlet: OwnedOutlet,
  { role, displayName, email = createUniqueEmail(role) }: StaffOptions,
): Promise<Staff> {
  const session = await signIn(backend, email)
  const api = createApiClient(backend.apiUrl, { token: session.token, outletId: outlet.id })
  const member = await getData(
    api.POST("/outlets/join", { body: { code: outlet.joinCode, displayName } }),
  )
  await outlet.owner.api.PATCH("/members/{member_id}", {
    params: { path: { member_id: member.id } },
    body: { status: "active", role },
  })
  return { email, memberId: member.id, session, api }
}
