export type TcpConnectOptions = { host: string; port: number; connectTimeoutMs: number }

type TcpListener = {
  onConnect(): void
  onData(bytes: Uint8Array): void
  /** The connection failed or the peer closed it. May be called more than once. */
  onClose(): void
}

export type TcpConnection = {
  /** Only valid while connected. `onWritten` is not called if the write fails or stalls. */
  write(bytes: Uint8Array, onWritten: () => void): void
  /** Closes the connection, also one that is still being established. */
  close(): void
}

export type OpenTcpConnection = (options: TcpConnectOptions, listener: TcpListener) => TcpConnection
