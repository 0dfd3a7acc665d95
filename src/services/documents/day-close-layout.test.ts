import { printLines, printTicket } from "@test/print-ticket"
import { buildDayClose } from "@test/reports"

import { layoutDayClose } from "./day-close-layout"

test("the ticket has the date, the sections and who closed the day", async () => {
  expect(await printLines(layoutDayClose(buildDayClose()))).toEqual([
    "Spice Route",
    "DAY CLOSE 3",
    "8 Jan 2027",
    "SALES",
    "1 bill | 252.00",
    "Net sales | Rs.252.00",
    "Closed by Anita",
    "8 Jan 2027, 11:05 pm",
  ])
})

test("a close of several days prints their range", async () => {
  const dayClose = { ...buildDayClose(), startDate: "2027-01-06" }

  expect(await printLines(layoutDayClose(dayClose))).toContain("6 Jan - 8 Jan 2027")
})

test("notes are printed", async () => {
  const dayClose = buildDayClose({ notes: ["Not included: 1 open order."] })

  expect(await printLines(layoutDayClose(dayClose))).toContain("* Not included: 1 open order.")
})

test("a long reason leaves its amount unbroken on 58 mm paper", async () => {
  const label = "Cash out: Vegetables, milk and two gas cylinders"
  const sections = [
    { title: "Cash drawer", rows: [{ label, amount: "-123456.00", isTotal: false }] },
  ]

  const { lines } = await printTicket(layoutDayClose(buildDayClose({ sections })), {
    columnCount: 32,
  })

  expect(lines).toContainEqual(expect.stringContaining("-1,23,456.00"))
})
