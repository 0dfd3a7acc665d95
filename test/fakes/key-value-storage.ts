import type { KeyValueStorage } from "@/adapters/types"

export function createFakeKeyValueStorage() {
  const values = new Map<string, string>()

  const storage = {
    values,
    /** Every key that has been written, in order. */
    writtenKeys: [] as string[],
    /** A write fails if it takes the total length of the values past this. */
    maxLength: Infinity,
    /** Called before and after each key is written or removed. */
    onWriteBoundary: () => {},

    getLength: () => [...values.values()].join("").length,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string): Promise<void> => storage.multiSet([[key, value]]),
    removeItem: (key: string): Promise<void> => storage.multiRemove([key]),
    multiGet: async (keys: readonly string[]) =>
      keys.map((key) => [key, values.get(key) ?? null] as const),

    async multiSet(entries: [string, string][]): Promise<void> {
      for (const [key, value] of entries) {
        const addedLength = value.length - (values.get(key)?.length ?? 0)
        if (storage.maxLength < Infinity && storage.getLength() + addedLength > storage.maxLength) {
          throw new Error(`key=${key} exceeds maxLength=${storage.maxLength}`)
        }
        storage.onWriteBoundary()
        values.set(key, value)
        storage.writtenKeys.push(key)
        storage.onWriteBoundary()
      }
    },

    async multiRemove(keys: readonly string[]): Promise<void> {
      for (const key of keys) {
        storage.onWriteBoundary()
        values.delete(key)
        storage.onWriteBoundary()
      }
    },
  }
  return storage satisfies KeyValueStorage
}
