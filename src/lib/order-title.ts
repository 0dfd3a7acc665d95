type OrderIdentity = { tableLabel: string | null; tokenNumber: number | null }

/** "Table T1", "Token 14", or "Takeaway" until the server has assigned a token. */
export function formatOrderTitle({ tableLabel, tokenNumber }: OrderIdentity): string {
  if (tableLabel !== null) return /^table\b/i.test(tableLabel) ? tableLabel : `Table ${tableLabel}`
  return tokenNumber === null ? "Takeaway" : `Token ${tokenNumber}`
}
