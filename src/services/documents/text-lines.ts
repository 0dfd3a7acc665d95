import type { RowBlock, TextBlock } from "./document"
import { convertToAscii, splitParagraphs } from "./printable-text"

/** With fewer columns left for the label, a row's value moves to a line of its own. */
const MIN_LABEL_COLUMNS = 8

/** Wraps at spaces. Only a word longer than `columnCount` is broken. */
function wrapText(text: string, columnCount: number): string[] {
  const linePattern = new RegExp(`\\S.{0,${columnCount - 1}}(?= |$)|\\S{${columnCount}}`, "g")
  return splitParagraphs(text).flatMap((paragraph) => paragraph.match(linePattern) ?? [])
}

function wrapWithPrefix(prefix: string, text: string, columnCount: number): string[] {
  const indent = " ".repeat(prefix.length)
  return wrapText(text, columnCount - prefix.length).map(
    (line, index) => (index === 0 ? prefix : indent) + line,
  )
}

function formatRow(prefix: string, label: string, value: string, columnCount: number): string[] {
  const labelColumnCount = columnCount - value.length - 1
  if (labelColumnCount - prefix.length < MIN_LABEL_COLUMNS) {
    const valueLines = wrapText(value, columnCount).map((line) => line.padStart(columnCount))
    return [...wrapWithPrefix(prefix, label, columnCount), ...valueLines]
  }
  const [firstLine = prefix, ...otherLines] = wrapWithPrefix(prefix, label, labelColumnCount)
  return [`${firstLine.padEnd(labelColumnCount)} ${value}`, ...otherLines]
}

/** Formats `block` as ASCII lines of at most `columnCount` characters. */
export function formatTextLines(block: TextBlock | RowBlock, columnCount: number): string[] {
  const prefix = convertToAscii(block.prefix ?? "")
  return block.type === "text"
    ? wrapWithPrefix(prefix, convertToAscii(block.text), columnCount)
    : formatRow(prefix, convertToAscii(block.label), convertToAscii(block.value), columnCount)
}
