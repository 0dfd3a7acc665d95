import { Card } from "@/components/ui/card"
import { RadioList } from "@/components/ui/radio-list"
import { type DayClosePreview, formatPeriod } from "@/lib/day-close"
import { addDaysToDate } from "@/lib/formatters"

type PeriodChoiceProps = { preview: DayClosePreview; onSelect(businessDate: string): void }

/** Asks whether to include today, when an earlier day was left open. */
export function PeriodChoice({ preview, onSelect }: PeriodChoiceProps) {
  const { startDate, businessDate, latestClosableDate: today } = preview
  if (today === null || startDate >= today) return null

  const earlierDate = businessDate < today ? businessDate : addDaysToDate(today, -1)
  const options = [
    {
      value: earlierDate,
      label: `Close ${formatPeriod({ startDate, businessDate: earlierDate })}`,
      description: "Today stays open. Leave today's cash out of the count.",
    },
    {
      value: today,
      label: `Close ${formatPeriod({ startDate, businessDate: today })}`,
      description: "One summary that includes today.",
    },
  ]

  return (
    <Card title="An earlier day is still open" className="border-accent pb-2">
      <RadioList label="Days to close" options={options} value={businessDate} onChange={onSelect} />
    </Card>
  )
}
