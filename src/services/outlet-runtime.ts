import type { SendWrite } from "@/services/api/operations"
import type { OutletContext } from "@/services/context"
import type { Spooler } from "@/services/printing/spooler"
import type { EventStream } from "@/services/sync/event-stream"
import type { Replica } from "@/services/sync/replica"
import type { WriteQueue } from "@/services/write-queue/write-queue"

/** The parts of an open outlet that actions and background tasks work with. */
export type OutletRuntime = OutletContext & {
  replica: Replica
  eventStream: EventStream
  queue: WriteQueue
  spooler: Spooler
  sendDirectWrite: SendWrite
}
