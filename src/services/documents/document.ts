import type { PrintJob } from "@/lib/records"

/** `tall` doubles the height of a character, and `large` doubles its height and width. */
export type TextSize = "normal" | "tall" | "large"

type TextStyle = {
  size?: TextSize
  isBold?: boolean
  /** Precedes the first line. Wrapped lines are indented by its width. */
  prefix?: string
}

export type TextBlock = TextStyle & { type: "text"; text: string; alignment?: "left" | "center" }

/** `label` wraps, and `value` stays unbroken at the right edge. */
export type RowBlock = TextStyle & { type: "row"; label: string; value: string }

export type Block = TextBlock | RowBlock | { type: "divider" } | { type: "qr"; content: string }

/** The content of a ticket, independent of paper width and output format. */
export type PrintDocument = { title: string; blocks: Block[] }

export type CopyFlags = Pick<PrintJob, "isReprint" | "mayHavePrinted">

export const DIVIDER: Block = { type: "divider" }
