import { screen } from "@testing-library/react-native"

import { createDevice, SIGN_IN_CODE } from "@test/device"
import { createApiError, createEventServer } from "@test/event-server"
import { renderApp } from "@test/render-app"
import { enterText, pressButton } from "@test/user-actions"

async function openSignIn() {
  const server = createEventServer()
  const device = await createDevice(server)
  await renderApp(device)
  return { server, device }
}

async function submitEmail(email: string) {
  await enterText("Email", email)
  await pressButton("Send code")
}

async function openCodeStep() {
  const context = await openSignIn()
  await submitEmail("ravi@example.com")
  await screen.findByText("Check your email")
  return context
}

function advanceClock(seconds: number) {
  const readClock = Date.now
  jest.spyOn(Date, "now").mockImplementation(() => readClock() + seconds * 1000)
}

afterEach(() => jest.spyOn(Date, "now").mockRestore())

test("an invalid address is explained and kept", async () => {
  await openSignIn()

  await submitEmail("ravi@example")

  expect(await screen.findByRole("alert")).toHaveTextContent(/Enter an email address/)
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ravi@example")
})

test("Retry requests the code after the server was unreachable", async () => {
  const { device } = await openSignIn()
  device.link.isConnected = false
  await submitEmail("ravi@example.com")
  await screen.findByText("Can't reach server")

  device.link.isConnected = true
  await pressButton("Retry")

  expect(await screen.findByText("Check your email")).toBeOnTheScreen()
})

test("the code field offers autofill", async () => {
  await openCodeStep()

  expect(screen.getByLabelText("Code")).toHaveProp("autoComplete", "one-time-code")
})

test("a pasted code signs in without a tap", async () => {
  await openCodeStep()

  await enterText("Code", `Your Parchi sign-in code is ${SIGN_IN_CODE}.`)

  expect(await screen.findByText("Welcome to Parchi")).toBeOnTheScreen()
})

test("a wrong code is explained", async () => {
  await openCodeStep()

  await enterText("Code", "000000")

  expect(await screen.findByRole("alert")).toHaveTextContent("That code is wrong or has expired.")
})

describe("after a lockout", () => {
  beforeEach(async () => {
    const { server } = await openCodeStep()
    server.handle("POST /auth/verify", () => {
      throw createApiError(429, "email_locked", { retryAfterSeconds: 899 })
    })
    await enterText("Code", "000000")
    await screen.findByText(/Too many wrong codes/)
  })

  test("the time left is shown", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(/Try again in 14:\d\d/)
  })

  test("signing in is disabled", () => {
    expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled()
  })

  test("the code field returns when the time is over", async () => {
    advanceClock(899)

    expect(await screen.findByLabelText("Code")).toBeOnTheScreen()
  })
})

test("a new code can be requested after 30 seconds", async () => {
  const { server } = await openCodeStep()

  advanceClock(30)
  await pressButton("Resend code")

  await screen.findByText("New code sent")
  expect(server.listRequests("POST /auth/request-code")).toHaveLength(2)
})

test("Change email returns to the typed address", async () => {
  await openCodeStep()

  await pressButton("Change email")

  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ravi@example.com")
})
