export const NO_FAULTS = {
  isPoweredOff: false,
  isOutOfPaper: false,
  isPaperLow: false,
  isCoverOpen: false,
  isSingleConnection: false,
  ignoresStatusQueries: false,
  isSlow: false,
  disconnectsMidTicket: false,
}

export type PrinterFaults = typeof NO_FAULTS

export const FAULT_LABELS: Record<keyof PrinterFaults, string> = {
  isPoweredOff: "Powered off",
  isOutOfPaper: "No paper",
  isPaperLow: "Paper low",
  isCoverOpen: "Cover open",
  isSingleConnection: "One connection at a time",
  ignoresStatusQueries: "Silent on status",
  isSlow: "Slow",
  disconnectsMidTicket: "Disconnects mid-ticket",
}

/** An offline printer accepts data and buffers it until the fault is cleared. */
export function isOffline(faults: PrinterFaults): boolean {
  return faults.isOutOfPaper || faults.isCoverOpen
}

/** Returns the response to `DLE EOT statusType`. */
export function encodeStatus(statusType: number, faults: PrinterFaults): number {
  const fixedBits = 0x12
  switch (statusType) {
    case 1:
      return fixedBits | (isOffline(faults) ? 0x08 : 0)
    case 2:
      return fixedBits | (faults.isCoverOpen ? 0x04 : 0) | (faults.isOutOfPaper ? 0x20 : 0)
    case 4:
      return fixedBits | (faults.isPaperLow ? 0x0c : 0) | (faults.isOutOfPaper ? 0x60 : 0)
    default:
      return fixedBits
  }
}
