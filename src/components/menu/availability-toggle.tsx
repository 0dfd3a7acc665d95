import { useState } from "react"

import { Toggle } from "@/components/ui/toggle"
import { useDirectWrite } from "@/hooks/use-direct-write"
import type { MenuItem } from "@/lib/records"
import { useServices } from "@/providers/services-provider"

type AvailabilityToggleProps = { item: MenuItem }

/** Holds the state of a request, so it needs `key={item.id}` in a recycled list row. */
export function AvailabilityToggle({ item }: AvailabilityToggleProps) {
  const { directWrites } = useServices()
  const [requestedValue, setRequestedValue] = useState(item.available)

  function saveAvailability(available: boolean) {
    setRequestedValue(available)
    return directWrites.put("/menu-items/{item_id}/availability", {
      path: { item_id: item.id },
      body: { available },
    })
  }
  const save = useDirectWrite(saveAvailability, { errorToastTitle: `Couldn't change ${item.name}` })

  return (
    <Toggle
      label={`${item.name} available`}
      value={save.isPending ? requestedValue : item.available}
      isDisabled={save.isDisabled}
      onChange={save.run}
    />
  )
}
