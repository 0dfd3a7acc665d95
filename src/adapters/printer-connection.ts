import type { OpenTcpConnection, TcpConnection, TcpConnectOptions } from "./tcp-connection"

/**
 * A promise-based TCP connection for one operation at a time. Closing it, from either side, rejects
 * the pending operation and every later one.
 */
export class PrinterConnection {
  private socket: TcpConnection | null = null
  private isConnected = false
  private isClosed = false
  private receivedBytes: number[] = []
  private onChange: (() => void) | null = null

  constructor(private readonly openTcpConnection: OpenTcpConnection) {}

  async connect(options: TcpConnectOptions): Promise<void> {
    this.socket = this.openTcpConnection(options, {
      onConnect: () => {
        this.isConnected = true
        this.onChange?.()
      },
      onData: (bytes) => {
        bytes.forEach((byte) => this.receivedBytes.push(byte))
        this.onChange?.()
      },
      onClose: () => this.close(),
    })
    await this.waitUntil(() => this.isConnected, options.connectTimeoutMs)
    if (!this.isConnected) {
      throw new Error(`No connection after connectTimeoutMs=${options.connectTimeoutMs}`)
    }
  }

  async write(bytes: Uint8Array): Promise<void> {
    // On Android, a write to a closed socket crashes the app.
    if (this.isClosed) throw new Error("Cannot write to a closed connection")
    let isWritten = false
    this.socket?.write(bytes, () => {
      isWritten = true
      this.onChange?.()
    })
    await this.waitUntil(() => isWritten)
  }

  /** Resolves to null if no byte arrives within `timeoutMs`. */
  async readByte(timeoutMs: number): Promise<number | null> {
    await this.waitUntil(() => this.receivedBytes.length > 0, timeoutMs)
    return this.receivedBytes.shift() ?? null
  }

  discardReceivedBytes(): void {
    this.receivedBytes = []
  }

  close(): void {
    if (this.isClosed) return
    this.isClosed = true
    this.socket?.close()
    this.onChange?.()
  }

  /** Resolves when `condition` holds or `timeoutMs` elapses. */
  private waitUntil(condition: () => boolean, timeoutMs?: number): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined
    return new Promise<void>((resolve, reject) => {
      if (timeoutMs !== undefined) timer = setTimeout(resolve, timeoutMs)
      this.onChange = () => {
        if (condition()) resolve()
        else if (this.isClosed) reject(new Error("The connection closed"))
      }
      this.onChange()
    }).finally(() => clearTimeout(timer))
  }
}
