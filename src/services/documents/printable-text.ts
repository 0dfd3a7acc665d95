import anyAscii from "any-ascii"

import { INDIAN_SCRIPT_RUN } from "@/lib/indian-scripts"

/** Characters whose default transliteration would read badly on a ticket. */
const REPLACEMENTS: Record<string, string> = { "₹": "Rs.", "×": "x" }

function transliterateCharacter(character: string): string {
  // any-ascii names an emoji as ":hot_pepper:". It is kept because "no 🌶" is an instruction.
  const ascii = REPLACEMENTS[character] ?? anyAscii(character)
  return ascii.replace(/^:(\w+):$/, (_, name: string) => `(${name.replaceAll("_", " ")})`)
}

/**
 * Converts `text` to printable ASCII and line feeds, the only characters that every printer's code
 * page agrees on. Any other control character becomes a space, so none can start a command.
 */
export function convertToAscii(text: string): string {
  return text
    .replace(/(\d)([¼-¾⅐-⅞])/g, "$1 $2") // Otherwise "1½" becomes "11/2".
    .replace(/[\u0080-\u{10ffff}]/gu, transliterateCharacter)
    .replace(/[^\n -~]/g, " ")
}

/** Like `convertToAscii`, but keeps the Indian scripts, for which the rasterizer has fonts. */
export function convertToRasterText(text: string): string {
  return text
    .split(INDIAN_SCRIPT_RUN)
    .map((run) => (INDIAN_SCRIPT_RUN.test(run) ? run : convertToAscii(run)))
    .join("")
}

/** Splits `text` at line feeds, collapsing spaces and omitting blank lines. */
export function splitParagraphs(text: string): string[] {
  return text
    .split("\n")
    .map((paragraph) => paragraph.replace(/ +/g, " ").trim())
    .filter((paragraph) => paragraph !== "")
}
