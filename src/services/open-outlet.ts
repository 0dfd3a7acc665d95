import noop from "lodash/noop"

import { runOnAbort } from "@/services/abortable"
import type { OutletContext } from "@/services/context"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { startJobDispatcher } from "@/services/printing/job-dispatcher"
import { watchLocalNetwork } from "@/services/printing/local-network"
import { startOfflinePrinting } from "@/services/printing/offline-printing"
import type { Spooler } from "@/services/printing/spooler"
import type { SessionService } from "@/services/session/session-service"
import { maintainConnection } from "@/services/sync/connection"
import { createDirectWriteSender } from "@/services/sync/direct-writes"
import { createEventStream } from "@/services/sync/event-stream"
import { startEviction } from "@/services/sync/eviction"
import { createRecordCache } from "@/services/sync/record-cache"
import { createReplica } from "@/services/sync/replica"
import { createQueueStorage } from "@/services/write-queue/queue-storage"
import { startSender } from "@/services/write-queue/sender"
import { createWriteQueue } from "@/services/write-queue/write-queue"

/** Loads the cache and the queue, then starts the tasks that run until `context.signal` aborts. */
export async function openOutlet(
  context: OutletContext,
  session: SessionService,
  spooler: Spooler,
): Promise<OutletRuntime> {
  const { adapters, membership, signal } = context
  const cache = createRecordCache(adapters.keyValueStorage, `${membership.id}:${membership.role}`)
  const replica = createReplica(context, cache)
  const eventStream = createEventStream(context, replica)
  const queue = createWriteQueue(context, createQueueStorage(context, cache))
  const sendDirectWrite = createDirectWriteSender(context, replica, eventStream)
  const runtime = { ...context, replica, eventStream, queue, spooler, sendDirectWrite }

  watchLocalNetwork(context)
  const cachedState = await cache.loadState()
  // The queue needs the cached aliases, and the screens must not act before it has loaded.
  context.updateState({ ...cachedState })
  await queue.loadEntries()
  context.updateState({ isLoaded: cachedState !== null })
  if (signal.aborted) return runtime

  startOfflinePrinting(runtime)
  startSender(runtime)
  startJobDispatcher(runtime)
  startEviction(context, replica, eventStream)
  watchOwnMember(context, session)
  maintainConnection(context, { ...eventStream, checkAccess: session.actions.refreshMemberships })
  return runtime
}

/** A pending member may not sync, but their socket receives the owner's decision. */
export function waitForApproval(context: OutletContext, session: SessionService): void {
  const { refreshMemberships } = session.actions
  maintainConnection(context, {
    catchUp: refreshMemberships,
    checkAccess: refreshMemberships,
    async handleMessage(message) {
      if (message.type === "events" && message.events.length > 0) await refreshMemberships()
    },
  })
}

function watchOwnMember(
  { membership, outletStore, signal }: OutletContext,
  session: SessionService,
) {
  const unsubscribe = outletStore.subscribe(({ members, outlet }, previous) => {
    const member = members[membership.id]
    if (member === previous.members[membership.id] && outlet === previous.outlet) return
    if (member && outlet) void session.applyOwnMember(member, outlet.name)
    else session.actions.refreshMemberships().catch(noop)
  })
  runOnAbort(signal, unsubscribe)
}
