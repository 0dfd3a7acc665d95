import groupBy from "lodash/groupBy"
import sortBy from "lodash/sortBy"

import type { Evidence } from "./evidence"

function* findFirstWrongNumber(sequenceName: string, records: { number: number }[]) {
  const numbers = sortBy(records.map(({ number }) => number))
  const wrongIndex = numbers.findIndex((number, index) => number !== index + 1)
  if (wrongIndex >= 0) {
    yield `${sequenceName} have number=${numbers[wrongIndex]} in place of ${wrongIndex + 1}`
  }
}

export function* findWrongNumbers({ kots, bills }: Evidence) {
  for (const [date, dayKots] of Object.entries(groupBy(kots, (kot) => kot.businessDate))) {
    yield* findFirstWrongNumber(`KOTs of businessDate=${date}`, dayKots)
  }
  yield* findFirstWrongNumber("bills", bills)
}
