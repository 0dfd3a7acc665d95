import AsyncStorage from "@react-native-async-storage/async-storage"

import { createTokenStorage } from "@/adapters/token-storage"

const mockKeychain = new Map<string, string>()

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}))

beforeEach(() => createTokenStorage().saveToken("secret-token"))

test("a token is readable after a restart", async () => {
  expect(await createTokenStorage().readToken()).toBe("secret-token")
})

test("the token is not written to AsyncStorage", async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())

  expect(JSON.stringify(entries)).not.toContain("secret-token")
})

test("a token that survived a reinstall is ignored", async () => {
  await AsyncStorage.clear()

  expect(await createTokenStorage().readToken()).toBeNull()
})

test("deleteToken empties the keychain", async () => {
  await createTokenStorage().deleteToken()

  expect(mockKeychain.size).toBe(0)
})
