import compact from "lodash/compact"

import { formatDateTime } from "@/lib/formatters"
import { formatOrderTitle } from "@/lib/order-title"
import type { Kot, KotLine } from "@/lib/records"

import { type Block, type CopyFlags, DIVIDER, type PrintDocument } from "./document"
import { createHeading, layoutCopyHeadings } from "./headings"

type PrintableKotLine = Pick<KotLine, "name" | "optionNames" | "qty" | "note">

/** A KOT from the server, or one that is printed offline and has no `number` yet. */
export type PrintableKot = Pick<Kot, "shortId" | "kind" | "header" | "createdAt"> & {
  number: number | null
  sentOfflineAt?: string | null
  lines: PrintableKotLine[]
}

function layoutLine({ name, optionNames, qty, note }: PrintableKotLine): Block[] {
  const prefix = `${qty} × `
  const indent = " ".repeat(prefix.length)
  const blocks: Block[] = [
    { type: "text", prefix, text: name, size: "tall", isBold: true },
    ...optionNames.map((text): Block => ({ type: "text", prefix: `${indent}+ `, text })),
  ]
  if (note) blocks.push({ type: "text", prefix: indent, text: `Note: ${note}`, isBold: true })
  return blocks
}

export function layoutKot(
  kot: PrintableKot,
  utcOffsetMinutes: number,
  copyFlags?: CopyFlags,
): PrintDocument {
  const { header } = kot
  const title = `KOT ${kot.number ?? "(offline)"}`
  const sentAt = formatDateTime(kot.sentOfflineAt ?? kot.createdAt, utcOffsetMinutes)
  const blocks = compact<Block>([
    ...layoutCopyHeadings(copyFlags),
    kot.kind === "cancel" && createHeading("CANCEL", "large"),
    createHeading(formatOrderTitle(header), "large"),
    header.customerName && createHeading(header.customerName, "large"),
    header.stationName && createHeading(header.stationName, "normal"),
    DIVIDER,
    { type: "row", label: title, value: `#${kot.shortId}`, isBold: true },
    { type: "row", label: header.waiterName, value: sentAt },
    header.originalKotNumber !== null && {
      type: "text",
      text: `From KOT ${header.originalKotNumber}`,
    },
    DIVIDER,
    ...kot.lines.flatMap(layoutLine),
    DIVIDER,
    header.cancelReason && { type: "text", text: `Reason: ${header.cancelReason}`, isBold: true },
  ])
  return { title, blocks }
}
