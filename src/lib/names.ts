/** Follows the server's comparison, which ignores case, spacing and typographic variants. */
function normalizeName(name: string): string {
  return name
    .normalize("NFKC")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/\.$/, "")
    .toLowerCase()
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second)
}
