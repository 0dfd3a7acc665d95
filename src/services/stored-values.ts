/** The envelope of every value in key-value storage. */

import type { z } from "zod"

import type { KeyValueStorage } from "@/adapters/types"

/** Increment it when a stored shape changes, and convert the older values in `parseStoredValue`. */
const FORMAT_VERSION = 1

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value })
}

/**
 * Returns null if `text` is absent, corrupt or in another format version.
 * The app wrote the value itself, so `schema` checks only its outline.
 */
export function parseStoredValue<T>(text: string | null, schema: z.ZodType): T | null {
  if (text === null) return null
  try {
    const { formatVersion, value } = JSON.parse(text) as { formatVersion: unknown; value: T }
    return formatVersion === FORMAT_VERSION && schema.safeParse(value).success ? value : null
  } catch {
    return null
  }
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys()
  return keys.filter((key) => key.startsWith(prefix))
}
