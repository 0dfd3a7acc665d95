import { formatCount } from "@/lib/formatters"
import { isKotEntry, type QueueEntry } from "@/store/writes"

export function formatOfflineMessage(pendingWrites: readonly QueueEntry[]): string {
  const kotCount = pendingWrites.filter(isKotEntry).length
  if (kotCount > 0) return `Offline. ${formatCount(kotCount, "KOT")} will sync when you reconnect.`
  const hasChanges = pendingWrites.some((entry) => entry.write.kind !== "reportPrint")
  return hasChanges ? "Offline. Changes will sync when you reconnect." : "Offline. Reconnecting…"
}
