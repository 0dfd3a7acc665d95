import { act, screen, waitFor } from "@testing-library/react-native"

import { createDevice, SIGN_IN_CODE } from "@test/device"
import { createEventServer } from "@test/event-server"
import { buildOutlet } from "@test/factories"
import { getPathname, renderApp } from "@test/render-app"
import { enterText, pressButton, selectRadio } from "@test/user-actions"

async function signInWithoutOutlet() {
  const server = createEventServer({ outlet: buildOutlet({ joinCode: "AB3K9Z" }) })
  const device = await createDevice(server)
  await device.services.session.verifyCode("meera@example.com", SIGN_IN_CODE)
  await renderApp(device)
  return server
}

async function fillOutletSetup() {
  await pressButton(/Create an outlet/)
  await enterText("Your name", "Meera")
  await enterText("Outlet name", "Chai Corner")
}

async function requestToJoin(code: string) {
  await pressButton(/Join an outlet/)
  await enterText("Join code", code)
  await enterText("Your name", "Meera")
  await pressButton("Ask to join")
}

test("outlet setup leads to the menu editor", async () => {
  await signInWithoutOutlet()
  await fillOutletSetup()

  await pressButton("Create outlet")

  await waitFor(() => expect(getPathname()).toBe("/settings/menu"))
})

test("the currency suggests the time zone", async () => {
  await signInWithoutOutlet()
  await fillOutletSetup()

  await pressButton(/^Currency/)
  await selectRadio("UAE dirham (AED)")

  expect(screen.getByRole("button", { name: "Time zone: United Arab Emirates" })).toBeOnTheScreen()
})

test("a tax rate over 28 is explained", async () => {
  await signInWithoutOutlet()
  await fillOutletSetup()

  await enterText("Tax rate", "30")
  await pressButton("Create outlet")

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter a percentage from 0 to 28")
})

test("an unknown join code is explained and kept", async () => {
  await signInWithoutOutlet()

  await requestToJoin("ZZZZZZ")

  expect(await screen.findByRole("alert")).toHaveTextContent(/No outlet has this code/)
  expect(screen.getByLabelText("Join code")).toHaveDisplayValue("ZZZZZZ")
})

test("the waiting screen opens the outlet at approval", async () => {
  const server = await signInWithoutOutlet()
  await requestToJoin("ab3k9z")
  await screen.findByText("Waiting for approval")
  const [member] = Object.values(server.records.members)

  await act(async () => server.publish({ ...member!, status: "active", role: "waiter" }))

  await waitFor(() => expect(getPathname()).toBe("/floor"))
})

test("withdrawing a request returns to the list of outlets", async () => {
  const server = await signInWithoutOutlet()
  server.handle("DELETE /memberships/{member_id}", ({ session }) =>
    server.publish({ ...session.member, status: "removed" }),
  )
  await requestToJoin("AB3K9Z")

  await pressButton("Withdraw request")

  expect(await screen.findByText("Welcome to Parchi")).toBeOnTheScreen()
})
