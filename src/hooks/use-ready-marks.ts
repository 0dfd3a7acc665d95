/** Floor marks a table whose food is ready until this device opens its order. */

import { useEffect } from "react"
import { z } from "zod"
import { useShallow } from "zustand/react/shallow"

import { type DeviceSetting, useDeviceSetting } from "@/hooks/use-device-setting"
import { useOutletStore } from "@/hooks/use-stores"
import { isFoodReady } from "@/store/kitchen-board"
import { selectKotViews } from "@/store/selectors"
import { isOrderActive } from "@/store/views"

const SEEN_KOTS_SETTING: DeviceSetting<string[]> = {
  name: "seenReadyKotIds",
  schema: z.array(z.string()),
  defaultValue: [],
}

function useReadyKots() {
  return useOutletStore(useShallow((state) => selectKotViews(state).filter(isFoodReady)))
}

export function useMarkedTableIds(): string[] {
  const [seenKotIds] = useDeviceSetting(SEEN_KOTS_SETTING)
  const unseenKots = useReadyKots().filter((kot) => !seenKotIds.includes(kot.id))
  return useOutletStore(
    useShallow((state) =>
      unseenKots
        .flatMap((kot) => state.orderViews[kot.orderId] ?? [])
        .filter((order) => isOrderActive(order) && order.lines.length > 0)
        .flatMap((order) => order.tableId ?? []),
    ),
  )
}

export function useClearReadyMark(orderId: string): void {
  const [seenKotIds, setSeenKotIds] = useDeviceSetting(SEEN_KOTS_SETTING)
  const readyKots = useReadyKots()

  useEffect(() => {
    const seenKots = readyKots.filter(
      (kot) => kot.orderId === orderId || seenKotIds.includes(kot.id),
    )
    const hasNewKot = seenKots.some((kot) => !seenKotIds.includes(kot.id))
    if (hasNewKot) setSeenKotIds(seenKots.map((kot) => kot.id))
  }, [orderId, readyKots, seenKotIds, setSeenKotIds])
}
