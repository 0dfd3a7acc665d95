import max from "lodash/max"

import { addDaysToDate, getBusinessDate, getCalendarDate } from "@/lib/formatters"
import type { OutletStore } from "@/store/outlet-store"

export type Clock = ReturnType<typeof createClock>

/** A phone's clock may be wrong, so times are corrected by the offset from the last GET /sync. */
export function createClock(outletStore: OutletStore, getDeviceTime: () => number) {
  function getServerTime(): number {
    return getDeviceTime() + outletStore.getState().clockOffsetMs
  }

  return {
    /** In epoch milliseconds. */
    getServerTime,

    getTimestamp: () => new Date(getServerTime()).toISOString(),

    /** As on the server, closing a day starts the next one, and the date never moves backwards. */
    getBusinessDate(): string {
      const { outlet, syncedBusinessDate } = outletStore.getState()
      if (!outlet) return getCalendarDate(getServerTime(), 0)
      const clockDate = getBusinessDate(getServerTime(), outlet)
      const closedDate = outlet.lastClosedBusinessDate
      const firstOpenDate = closedDate && addDaysToDate(closedDate, 1)
      return max([clockDate, syncedBusinessDate, firstOpenDate]) ?? clockDate
    },
  }
}
