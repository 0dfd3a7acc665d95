import uniq from "lodash/uniq"

import { Notice } from "@/components/ui/notice"
import type { DayClosePreview } from "@/lib/day-close"
import { formatCount } from "@/lib/formatters"

type CloseWarningsProps = { preview: DayClosePreview }

export function CloseWarnings({ preview: { openOrderCount, offlineDevices } }: CloseWarningsProps) {
  const offlineNames = uniq(offlineDevices.map((device) => device.displayName)).join(", ")

  return (
    <>
      {openOrderCount > 0 && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={`${formatCount(openOrderCount, "order is", "orders are")} still open. Bills settled after closing count on the next day.`}
        />
      )}
      {offlineDevices.length > 0 && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={`Offline: ${offlineNames}. Ask them to open Parchi, in case they have orders to sync.`}
        />
      )}
    </>
  )
}
