import { View } from "react-native"

import { CardAction, type CardActionProps } from "@/components/kitchen/card-action"
import { useAction } from "@/hooks/use-action"
import { useReprintKot } from "@/hooks/use-reprint-kot"
import { usePrinters } from "@/hooks/use-stores"
import type { KotStatus } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { hasRemainingLines } from "@/store/kitchen-board"
import type { KotView } from "@/store/views"

type Transition = Omit<CardActionProps, "onPress"> & { status: KotStatus }

function getNextTransition(kot: KotView): Transition {
  const needsCooking = kot.kind === "new" && hasRemainingLines(kot)
  if (kot.status === "ready") {
    const status = needsCooking ? "preparing" : "sent"
    return { status, label: "Undo", icon: "arrow-undo-outline", tone: "neutral" }
  }
  if (!needsCooking) return { status: "ready", label: "Got it", icon: "checkmark", tone: "danger" }
  return kot.status === "sent"
    ? { status: "preparing", label: "Preparing", icon: "flame-outline", tone: "info" }
    : { status: "ready", label: "Ready", icon: "checkmark-circle-outline", tone: "success" }
}

type KotCardFooterProps = { kot: KotView }

export function KotCardFooter({ kot }: KotCardFooterProps) {
  const { orders } = useServices()
  const hasPrinter = usePrinters("kitchen").length > 0
  const reprint = useReprintKot()
  const setStatus = useAction((status: KotStatus) => orders.setKotStatus(kot.id, status), {
    errorToastTitle: "Couldn't update the ticket",
  })
  const { status, ...actionProps } = getNextTransition(kot)

  return (
    <View className="flex-row border-t border-border">
      {hasPrinter && (
        <CardAction label="Reprint" icon="print-outline" onPress={() => reprint.run(kot.id)} />
      )}
      <CardAction {...actionProps} onPress={() => setStatus.run(status)} />
    </View>
  )
}
