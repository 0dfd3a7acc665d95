import type { Table } from "@/lib/records"

type TableStyle = { label: string; tileClassName: string; textClassName: string }

export const TABLE_STYLES: Record<Table["state"], TableStyle> = {
  free: { label: "Free", tileClassName: "border-border bg-card", textClassName: "text-muted" },
  occupied: {
    label: "Occupied",
    tileClassName: "border-accent bg-secondary",
    textClassName: "text-on-secondary",
  },
  billed: {
    label: "Billed",
    tileClassName: "border-on-info bg-info",
    textClassName: "text-on-info",
  },
}
