import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { type AddressInfo, createServer, type Server, type Socket } from "node:net"
import { setTimeout as sleep } from "node:timers/promises"

import type { ColumnCount } from "@/lib/printers"

import { parseCommands } from "./escpos-parser"
import { encodeStatus, isOffline, NO_FAULTS, type PrinterFaults } from "./faults"
import { decodeTicket, type TicketContent } from "./ticket-decoder"

const SLOW_READ_DELAY_MS = 700

export type Ticket = TicketContent & {
  id: string
  printedAt: string
  bytes: Uint8Array
  /** False if the connection ended before the cut command. */
  isComplete: boolean
}

type SimulatedPrinterOptions = {
  name: string
  host?: string
  port?: number
  columnCount?: ColumnCount
}

/** An ESC/POS network printer that records its tickets and has switchable faults. */
export class SimulatedPrinter {
  readonly host: string
  readonly port: number
  readonly tickets: Ticket[] = []
  faults = NO_FAULTS

  private readonly sockets = new Set<Socket>()
  private readonly bufferedTickets: Pick<Ticket, "bytes" | "isComplete">[] = []
  private lastConnection = Promise.resolve()

  constructor(
    readonly name: string,
    readonly columnCount: ColumnCount,
    private readonly server: Server,
  ) {
    const { address, port } = server.address() as AddressInfo
    this.host = address
    this.port = port
    server.on("connection", (socket) => this.acceptConnection(socket))
  }

  async setFaults(changes: Partial<PrinterFaults>): Promise<void> {
    this.faults = { ...this.faults, ...changes }
    this.printBufferedTickets()
    if (this.faults.isPoweredOff) await this.closeConnections()
  }

  getOpenConnectionCount(): number {
    return this.sockets.size
  }

  clearTickets(): void {
    this.tickets.length = 0
  }

  async stop(): Promise<void> {
    this.server.close()
    await this.closeConnections()
  }

  private async closeConnections(): Promise<void> {
    const closeSocket = (socket: Socket) =>
      new Promise((resolve) => socket.once("close", resolve).destroy())
    await Promise.all([...this.sockets].map(closeSocket))
  }

  private acceptConnection(socket: Socket): void {
    this.sockets.add(socket)
    socket.on("close", () => this.sockets.delete(socket))
    socket.on("error", () => socket.destroy())
    // The port stays bound while the power is off, so that no other process can take it.
    if (this.faults.isPoweredOff) {
      socket.resetAndDestroy()
      return
    }
    const previous = this.faults.isSingleConnection ? this.lastConnection : Promise.resolve()
    this.lastConnection = previous.then(() => this.serveConnection(socket))
  }

  private async serveConnection(socket: Socket): Promise<void> {
    let ticketChunks: Buffer[] = []
    for await (const [command, bytes] of this.readCommands(socket)) {
      if (command.type === "statusQuery") {
        if (this.faults.ignoresStatusQueries) continue
        socket.write(Uint8Array.of(encodeStatus(command.statusType, this.faults)))
      } else if (command.type !== "cut") {
        ticketChunks.push(bytes)
      } else if (this.faults.disconnectsMidTicket) {
        ticketChunks = ticketChunks.slice(0, ticketChunks.length / 2)
        socket.resetAndDestroy()
        break
      } else {
        this.receiveTicket(Buffer.concat([...ticketChunks, bytes]), true)
        ticketChunks = []
      }
    }
    const remainder = Buffer.concat(ticketChunks)
    const { lines, images } = decodeTicket(remainder)
    if (lines.length > 0 || images.length > 0) this.receiveTicket(remainder, false)
  }

  private async *readCommands(socket: Socket) {
    let unparsed = Buffer.alloc(0)
    try {
      for await (const chunk of socket) {
        if (this.faults.isSlow) await sleep(SLOW_READ_DELAY_MS)
        unparsed = Buffer.concat([unparsed, chunk])
        for (const [command, bytes] of parseCommands(unparsed)) {
          unparsed = unparsed.subarray(bytes.length)
          yield [command, bytes] as const
        }
      }
    } catch {
      // A reset ends the stream as a normal close does.
    }
  }

  private receiveTicket(bytes: Uint8Array, isComplete: boolean): void {
    this.bufferedTickets.push({ bytes, isComplete })
    this.printBufferedTickets()
  }

  private printBufferedTickets(): void {
    if (isOffline(this.faults)) return
    for (const ticket of this.bufferedTickets.splice(0)) {
      const printedAt = new Date().toISOString()
      this.tickets.push({ id: randomUUID(), printedAt, ...ticket, ...decodeTicket(ticket.bytes) })
    }
  }
}

export async function startSimulatedPrinter({
  name,
  host = "127.0.0.1",
  port = 0,
  columnCount = 48,
}: SimulatedPrinterOptions): Promise<SimulatedPrinter> {
  const server = createServer({ noDelay: true }).listen(port, host)
  await once(server, "listening")
  return new SimulatedPrinter(name, columnCount, server)
}
