import escapeHtml from "escape-html"

import { createQrSvgPath } from "@/lib/qr"

import type { Block, PrintDocument, RowBlock, TextBlock } from "./document"

const STYLESHEET = `
  @page { margin: 14mm; }
  body { max-width: 120mm; margin: 0 auto; color: #000; font: 13px/1.35 system-ui, sans-serif; }
  p { display: flex; margin: 2px 0; break-inside: avoid; }
  hr { margin: 8px 0; border: 0; border-top: 1px dashed #777; }
  svg { display: block; width: 44mm; margin: 0 auto; break-inside: avoid; }
  .prefix { white-space: pre; }
  .text { flex: 1; white-space: pre-line; overflow-wrap: anywhere; }
  .value { padding-left: 16px; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .center { text-align: center; }
  .bold { font-weight: 700; }
  .tall { font-size: 19px; }
  .large { font-size: 26px; }
`

function renderSpan(className: string, text: string): string {
  return `<span class="${className}">${escapeHtml(text)}</span>`
}

function renderParagraph(block: TextBlock | RowBlock, contentHtml: string): string {
  const className = `${block.size ?? "normal"}${block.isBold ? " bold" : ""}`
  const prefixHtml = block.prefix ? renderSpan("prefix", block.prefix) : ""
  return `<p class="${className}">${prefixHtml}${contentHtml}</p>`
}

function renderBlock(block: Block): string {
  switch (block.type) {
    case "text":
      return renderParagraph(block, renderSpan(`text ${block.alignment ?? "left"}`, block.text))
    case "row":
      return renderParagraph(
        block,
        renderSpan("text", block.label) + renderSpan("value", block.value),
      )
    case "divider":
      return "<hr>"
    case "qr": {
      const { size, path } = createQrSvgPath(block.content)
      return `<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>`
    }
  }
}

/** Renders a self-contained page, from which the PDF copy is made. */
export function renderHtml(document: PrintDocument): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(document.title)}</title>
<style>${STYLESHEET}</style>
</head>
<body>
${document.blocks.map(renderBlock).join("\n")}
</body>
</html>`
}
