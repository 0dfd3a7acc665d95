import compact from "lodash/compact"

import { type Block, type CopyFlags, DIVIDER, type TextSize } from "./document"

export function createHeading(text: string, size: TextSize): Block {
  return { type: "text", text, size, isBold: true, alignment: "center" }
}

export function layoutCopyHeadings(copyFlags: CopyFlags | undefined): Block[] {
  const headings = compact<Block>([
    copyFlags?.isReprint && createHeading("REPRINT", "large"),
    // At double width this heading would wrap on 58 mm paper.
    copyFlags?.mayHavePrinted && createHeading("POSSIBLE DUPLICATE", "tall"),
  ])
  return headings.length > 0 ? [...headings, DIVIDER] : []
}

export function createCaption(text: string): Block {
  return { type: "text", text, alignment: "center" }
}
