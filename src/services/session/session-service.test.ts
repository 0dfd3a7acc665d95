import noop from "lodash/noop"

import { selectRole, selectSessionStage } from "@/store/session-store"
import { createDevice, SIGN_IN_CODE, startDevice, type Device } from "@test/device"
import { createEventServer } from "@test/event-server"
import { buildMember } from "@test/factories"
import { advanceTime, openRestaurant, sendItem, tea } from "@test/restaurant"

const EMAIL = "meera@example.com"

const getSession = ({ services }: Pick<Device, "services">) => services.sessionStore.getState()
const getStage = (device: Pick<Device, "services">) => selectSessionStage(getSession(device))

async function signIn({ services }: Pick<Device, "services">, email = EMAIL): Promise<void> {
  await services.session.verifyCode(email, SIGN_IN_CODE)
  await advanceTime()
}

describe("sign-in", () => {
  test("a user without a membership chooses an outlet", async () => {
    const device = await createDevice(createEventServer())

    await signIn(device)

    expect(getStage(device)).toBe("choosingOutlet")
  })

  test.each(["POST /auth/verify", "GET /memberships"] as const)(
    "a retry after %s got no answer repeats the same verification",
    async (route) => {
      const server = createEventServer()
      const device = await createDevice(server)
      device.link.failNextRequests(route, "loseResponse", "loseResponse")

      await signIn(device).catch(noop)
      await signIn(device).catch(noop)

      const [first, second] = server.listRequests("POST /auth/verify")
      expect(second).toEqual(first)
    },
  )

  test("the device id outlives a sign-out and a restart", async () => {
    const { waiter } = await openRestaurant()
    const { deviceId } = getSession(waiter)

    await waiter.services.session.signOut()
    await waiter.restart()

    expect(getSession(waiter).deviceId).toBe(deviceId)
  })

  test("the device id outlives an unreadable token", async () => {
    const { waiter } = await openRestaurant()
    const { deviceId } = getSession(waiter)
    jest.spyOn(waiter.adapters.tokenStorage, "readToken").mockRejectedValue(new Error("no key"))

    await waiter.restart()

    expect(getSession(waiter).deviceId).toBe(deviceId)
  })

  test("a token that survived a reinstall does not sign in", async () => {
    const { waiter } = await openRestaurant()
    waiter.adapters.keyValueStorage.values.clear()

    await waiter.restart()

    expect(getStage(waiter)).toBe("signedOut")
  })
})

describe("membership", () => {
  test("creating an outlet opens it as its owner", async () => {
    const device = await createDevice(createEventServer())
    await signIn(device)

    await device.services.session.createOutlet({ name: "Udupi Corner", taxRate: "5.00" })

    expect(selectRole(getSession(device))).toBe("owner")
  })

  test("joining an outlet waits for approval", async () => {
    const device = await createDevice(createEventServer())
    await signIn(device)

    await device.services.session.joinOutlet({ code: "SPICE7" })
    await advanceTime(60_000)

    expect(getStage(device)).toBe("pending")
  })

  test("a slow list of memberships does not undo a later join", async () => {
    const server = createEventServer()
    const device = await createDevice(server)
    await signIn(device)
    device.link.failNextRequests("GET /memberships", "delayResponse")
    void device.services.session.refreshMemberships()
    await advanceTime()

    await device.services.session.joinOutlet({ code: "SPICE7" })
    await advanceTime(10_000)

    expect(getStage(device)).toBe("pending")
  })

  test("approval opens the outlet", async () => {
    const server = createEventServer()
    const device = await startDevice(server, { status: "pending" })

    server.publish({ ...device.member, status: "active" })
    await advanceTime()

    expect(device.getState().isLoaded).toBe(true)
  })

  test("a change of role takes a new snapshot", async () => {
    const { server, waiter } = await openRestaurant()

    server.publish({ ...waiter.member, role: "counter" })
    await advanceTime()

    expect(selectRole(getSession(waiter))).toBe("counter")
    expect(server.listRequests("GET /sync").map(({ query }) => query)).toEqual([{}, {}])
  })

  test("a removed member leaves the outlet at once", async () => {
    const { server, waiter } = await openRestaurant()

    server.publish({ ...waiter.member, status: "removed" })
    await advanceTime()

    expect(getSession(waiter)).toMatchObject({ outletId: null, notice: "removedFromOutlet" })
  })

  test("a member who was removed while offline leaves the outlet on reconnecting", async () => {
    const { server, waiter } = await openRestaurant()
    await waiter.goOffline()
    server.publish({ ...waiter.member, status: "removed" })

    waiter.link.isConnected = true
    await advanceTime(2_000)

    expect(getStage(waiter)).toBe("choosingOutlet")
  })
})

describe("the end of a session", () => {
  test("a handshake that is refused for its token signs the user out", async () => {
    const { server, waiter } = await openRestaurant()
    server.sessions.clear()

    waiter.link.closeSockets()
    await advanceTime(2_000)

    expect(getSession(waiter)).toMatchObject({ user: null, notice: "sessionExpired" })
  })

  test("signing out offline deletes the token", async () => {
    const { waiter } = await openRestaurant()
    await waiter.goOffline()

    await waiter.services.session.signOut()

    expect(await waiter.adapters.tokenStorage.readToken()).toBeNull()
  })

  test("a 401 keeps the queue for the same user's next sign-in", async () => {
    const { server, waiter, listKots } = await openRestaurant()
    waiter.link.failNextRequests("POST /orders", "loseRequest")
    await sendItem(waiter, tea)
    server.sessions.clear()
    await advanceTime(2_000)
    expect(getStage(waiter)).toBe("signedOut")

    await signIn(waiter, waiter.member.email)

    expect(listKots()).toHaveLength(1)
  })

  test("a queue is not replayed as another user", async () => {
    const { server, waiter, listOrders } = await openRestaurant()
    server.publish(buildMember({ email: EMAIL }))
    await waiter.goOffline()
    await sendItem(waiter, tea)
    await waiter.services.session.signOut()
    waiter.link.isConnected = true

    await signIn(waiter, EMAIL)

    expect(getStage(waiter)).toBe("active")
    expect(listOrders()).toEqual([])
  })

  test("a queue is kept while its outlet is not selected", async () => {
    const { waiter, listKots } = await openRestaurant()
    await waiter.goOffline()
    await sendItem(waiter, tea)
    await waiter.services.session.selectOutlet(null)
    waiter.link.isConnected = true

    await waiter.services.session.selectOutlet(waiter.member.outletId)
    await advanceTime()

    expect(listKots()).toHaveLength(1)
  })
})
