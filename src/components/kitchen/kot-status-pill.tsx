import { StatusPill, type StatusPillProps } from "@/components/ui/status-pill"
import type { KotStatus } from "@/lib/records"
import { hasRemainingLines } from "@/store/kitchen-board"
import type { KotView } from "@/store/views"

const PILL_BY_STATUS: Record<KotStatus, StatusPillProps> = {
  sent: { label: "New", tone: "warning" },
  preparing: { label: "Preparing", tone: "info" },
  ready: { label: "Ready", tone: "success" },
}

type KotStatusPillProps = { kot: KotView }

export function KotStatusPill({ kot }: KotStatusPillProps) {
  if (kot.isQueued) return <StatusPill label="Queued" icon="cloud-upload-outline" />
  if (kot.kind === "cancel" || !hasRemainingLines(kot)) {
    return <StatusPill label="Cancelled" tone="danger" icon="close-circle" />
  }
  return <StatusPill {...PILL_BY_STATUS[kot.status]} />
}
