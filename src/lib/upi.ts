type UpiPayment = {
  upiId: string
  payeeName: string
  /** A decimal string in rupees, such as "252.00". */
  amount: string
  /** Null when the payment precedes the bill. */
  billNumber: number | null
}

export function createUpiLink({ upiId, payeeName, amount, billNumber }: UpiPayment): string {
  // URLSearchParams would encode a space as "+" and "@" as "%40", which not every UPI app decodes.
  const query = Object.entries({
    pa: upiId,
    pn: payeeName,
    am: amount,
    cu: "INR",
    ...(billNumber !== null && { tn: `Bill ${billNumber}` }),
  }).map(([name, value]) => `${name}=${encodeURIComponent(value).replaceAll("%40", "@")}`)
  return `upi://pay?${query.join("&")}`
}
