import { type DayClose, formatPeriod } from "@/lib/day-close"
import { formatDateTime } from "@/lib/formatters"
import { formatAmount, formatMoney, toMinorUnits } from "@/lib/money"
import type { Currency, Schemas } from "@/lib/records"

import { type Block, DIVIDER, type PrintDocument } from "./document"
import { createCaption, createHeading } from "./headings"

export function layoutDayClose(dayClose: DayClose): PrintDocument {
  const { summary } = dayClose
  const noteBlocks = summary.notes.map((text): Block => ({ type: "text", prefix: "* ", text }))

  return {
    title: `Day close ${dayClose.number}`,
    blocks: [
      createHeading(summary.outletName, "tall"),
      createHeading(`DAY CLOSE ${dayClose.number}`, "normal"),
      createCaption(formatPeriod(dayClose)),
      ...summary.sections.flatMap((section) => layoutSection(section, summary.currency)),
      ...(noteBlocks.length > 0 ? [DIVIDER, ...noteBlocks] : []),
      DIVIDER,
      createCaption(`Closed by ${summary.closedByName}`),
      createCaption(formatDateTime(dayClose.closedAt, summary.utcOffsetMinutes)),
    ],
  }
}

function layoutSection({ title, rows }: Schemas["SummarySection"], currency: Currency): Block[] {
  return [
    DIVIDER,
    { type: "text", text: title.toUpperCase(), isBold: true },
    ...rows.map(({ label, amount, isTotal }): Block => {
      const formatValue = isTotal ? formatMoney : formatAmount
      return {
        type: "row",
        label,
        value: formatValue(toMinorUnits(amount), currency),
        isBold: isTotal,
      }
    }),
  ]
}
