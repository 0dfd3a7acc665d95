import { buildOutlet } from "@test/factories"
import { advanceTime, openRestaurant } from "@test/restaurant"

const wrongClock = { options: { now: () => Date.now() - 3_600_000 } }

test("a wrong device clock is corrected, also after an offline restart", async () => {
  const { waiter } = await openRestaurant(wrongClock)
  await waiter.goOffline()

  await waiter.restart()

  expect(waiter.services.clock.getServerTime()).toBe(Date.now())
})

test.each([
  ["2027-01-09T00:45:00+05:30", "2027-01-08"],
  ["2027-01-09T04:00:00+05:30", "2027-01-09"],
])("at %s the business date is %s", async (time, expectedDate) => {
  const { waiter } = await openRestaurant()

  jest.setSystemTime(Date.parse(time))

  expect(waiter.services.clock.getBusinessDate()).toBe(expectedDate)
})

test("closing the day starts the next business date", async () => {
  const { server, waiter } = await openRestaurant()

  server.publish(buildOutlet({ lastClosedBusinessDate: "2027-01-08" }))
  await advanceTime()

  expect(waiter.services.clock.getBusinessDate()).toBe("2027-01-09")
})
