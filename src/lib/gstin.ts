const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/
const RADIX = 36

/** Checks the format and the check digit, which is Luhn's algorithm in base 36. */
export function isValidGstin(gstin: string): boolean {
  if (!GSTIN_PATTERN.test(gstin)) return false

  const checksum = [...gstin].reduce((sum, character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2)
    return sum + Math.floor(product / RADIX) + (product % RADIX)
  }, 0)
  return checksum % RADIX === 0
}
