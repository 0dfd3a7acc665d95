import { screen, waitFor } from "@testing-library/react-native"
import { Share } from "react-native"

import type { Member } from "@/lib/records"
import { startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import { buildMember, buildOutlet } from "@test/factories"
import { renderApp } from "@test/render-app"
import { pressButton, selectRadio } from "@test/user-actions"

/** Opens Staff with one other member, and returns a function that lists the updates sent. */
async function openStaff(status: Member["status"]) {
  const member = buildMember({ displayName: "Imran", role: "waiter", status })
  const server = createEventServer({
    outlet: buildOutlet({ joinCode: "AB3K9Z" }),
    records: [member],
  })
  server.handle<Partial<Member>>("PATCH /members/{member_id}", ({ body }) =>
    server.publish({ ...member, ...body }),
  )
  await renderApp(
    await startDevice(server, { role: "owner", displayName: "Meera" }),
    "/settings/staff",
  )
  return () => server.listRequests("PATCH /members/{member_id}").map(({ body }) => body)
}

test("a request is approved with the chosen role", async () => {
  const listUpdates = await openStaff("pending")

  await pressButton("Imran")
  await selectRadio("Kitchen")
  await pressButton("Approve as kitchen")

  await screen.findByText("2 people")
  expect(listUpdates()).toEqual([{ role: "kitchen", status: "active" }])
})

test("a changed role appears in the list", async () => {
  await openStaff("active")

  await pressButton("Imran")
  await selectRadio("Counter")
  await pressButton("Change role")

  expect(await screen.findByRole("button", { name: "Imran" })).toHaveTextContent(/Counter/)
})

test("a removed member leaves the list", async () => {
  await openStaff("active")

  await pressButton("Imran")
  await pressButton("Remove from outlet")
  await pressButton("Remove")

  await screen.findByText("1 person")
  expect(screen.queryByText("Imran")).toBeNull()
})

test("cancelling a removal sends nothing", async () => {
  const listUpdates = await openStaff("active")

  await pressButton("Imran")
  await pressButton("Remove from outlet")
  await pressButton("Cancel")

  expect(listUpdates()).toEqual([])
})

test("the shared message contains the join code", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })
  await openStaff("active")

  await pressButton("Share code")

  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("AB3K9Z") }),
  )
})
