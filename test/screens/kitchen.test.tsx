import { act, screen } from "@testing-library/react-native"

import { startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import { buildKot, buildKotLine, buildPrintJob, buildStation } from "@test/factories"
import { renderApp } from "@test/render-app"
import { pressButton, selectRadio } from "@test/user-actions"

function getPastTimestamp(minuteCount) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString()
}

async function openBoard(...records) {
  const server = createEventServer({ records })
  const device = await startDevice(server, { role: "kitchen" })
  await renderApp(device, "/kitchen")

  async function receiveKot(fields = {}) {
    await act(async () => server.publish(buildKot({ tableLabel: "T9", ...fields })))
    await screen.findByText("T9")
  }
  return { ...device.adapters, receiveKot }
}

test("cards are ordered oldest first", async () => {
  await openBoard(
    buildKot({ tableLabel: "T1", createdAt: getPastTimestamp(2) }),
    buildKot({ tableLabel: "T2", createdAt: getPastTimestamp(9) }),
  )

  const titles = await screen.findAllByText(/^T\d$/)

  expect(titles.map((title) => title.props.children)).toEqual(["T2", "T1"])
})

test.each([
  [10, 0],
  [16, 1],
])("a card that is %i minutes old has %i late labels", async (minuteCount, expectedCount) => {
  await openBoard(buildKot({ createdAt: getPastTimestamp(minuteCount) }))

  await screen.findByText("T1")

  expect(screen.queryAllByText(/Late/)).toHaveLength(expectedCount)
})

test("a job that nobody printed for a minute shows as failed", async () => {
  await openBoard(buildKot({ printJobs: [buildPrintJob({ queuedAt: getPastTimestamp(2) })] }))

  expect(await screen.findByText("Print failed")).toBeOnTheScreen()
})

test("a partly cancelled line shows what remains to cook", async () => {
  await openBoard(buildKot({ lines: [buildKotLine({ name: "Thali", qty: 3, cancelledQty: 2 })] }))

  expect(await screen.findByText("1 × Thali")).toBeOnTheScreen()
  expect(screen.getByText("2 × Thali Don’t make")).toBeOnTheScreen()
})

test("a ready card leaves the list", async () => {
  await openBoard(buildKot({ status: "preparing" }))

  await pressButton(/Ready$/)

  expect(await screen.findByText("Nothing to cook")).toBeOnTheScreen()
})

test("Undo returns a ready card to the list", async () => {
  await openBoard(buildKot({ status: "ready" }))
  await selectRadio("Ready (1)")

  await pressButton(/Undo$/)

  expect(await screen.findByRole("radio", { name: "To cook (1)" })).toBeOnTheScreen()
})

test("a station's board shows its KOTs and those without a station", async () => {
  const [bar, tandoor] = [buildStation({ name: "Bar" }), buildStation({ name: "Tandoor" })]
  await openBoard(
    bar,
    tandoor,
    buildKot({ tableLabel: "T1", stationId: bar.id }),
    buildKot({ tableLabel: "T2", stationId: tandoor.id }),
    buildKot({ tableLabel: "T3", stationId: null }),
  )

  await pressButton("Choose station")
  await selectRadio("Bar")

  await screen.findByRole("radio", { name: "To cook (2)" })
  expect(screen.queryByText("T2")).not.toBeOnTheScreen()
})

test("a new KOT plays the sound", async () => {
  const { receiveKot, soundPlayer } = await openBoard()

  await receiveKot()

  expect(soundPlayer.playNewKotSound).toHaveBeenCalledTimes(1)
})

test("a muted board plays no sound", async () => {
  const { receiveKot, soundPlayer } = await openBoard()
  await pressButton("Turn sound off")
  await screen.findByRole("button", { name: "Turn sound on" })

  await receiveKot()

  expect(soundPlayer.playNewKotSound).not.toHaveBeenCalled()
})

test("a new KOT's notification names the table and the dishes", async () => {
  const { receiveKot, notifier } = await openBoard()

  await receiveKot({ number: 42 })

  expect(notifier.showNotification).toHaveBeenCalledWith({
    title: "New KOT 42 · Table T9",
    body: "2 × Masala Dosa",
  })
})

test("a refused notification permission is reported", async () => {
  const device = await startDevice(createEventServer(), { role: "kitchen" })
  device.adapters.notifier.requestPermission.mockResolvedValue("denied")

  await renderApp(device, "/kitchen")

  expect(await screen.findByText("Notifications are off")).toBeOnTheScreen()
})

test("the board keeps the screen awake", async () => {
  const { wakeLock } = await openBoard()

  expect(wakeLock.keepScreenAwake).toHaveBeenCalled()
})
