import { useQuery, useQueryClient } from "@tanstack/react-query"
import { useCallback } from "react"
import type { z } from "zod"

import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"
import { parseStoredValue, serializeValue } from "@/services/stored-values"

export type DeviceSetting<Value> = { name: string; schema: z.ZodType<Value>; defaultValue: Value }

/** Like `useState`, for a value that this device keeps across restarts and shares between screens. */
export function useDeviceSetting<Value>({ name, schema, defaultValue }: DeviceSetting<Value>) {
  const { keyValueStorage } = useAdapters()
  const { events } = useServices()
  const queryClient = useQueryClient()
  const storageKey = `parchi:setting:${name}`

  const { data } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => parseStoredValue<Value>(await keyValueStorage.getItem(storageKey), schema),
    staleTime: "static",
  })

  const setValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData([storageKey], value)
      keyValueStorage
        .setItem(storageKey, serializeValue(value))
        .catch((error: unknown) => events.emit("storageFailed", error))
    },
    [events, keyValueStorage, queryClient, storageKey],
  )
  return [data ?? defaultValue, setValue] as const
}
