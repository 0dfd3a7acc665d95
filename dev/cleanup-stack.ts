type Stoppable = { stop(): Promise<unknown> }

/** Collects running resources and stops them in reverse order. */
export function createCleanupStack() {
  const resources: Stoppable[] = []

  async function stop(): Promise<void> {
    const resource = resources.pop()
    if (!resource) return
    try {
      await resource.stop()
    } finally {
      await stop()
    }
  }

  function add<Resource extends Stoppable>(resource: Resource): Resource {
    resources.push(resource)
    return resource
  }

  return { add, stop }
}
