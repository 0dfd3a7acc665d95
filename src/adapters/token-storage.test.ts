import { createTokenStorage } from "@/adapters/token-storage"

const mockKeychain = new Map<string, string>()

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}))

beforeEach(() => createTokenStorage().saveToken("secret-token"))

test("a token is readable after a restart", async () => {
  expect(await createTokenStorage().readToken()).toBe("secret-token")
})

test("deleteToken empties the keychain", async () => {
  await createTokenStorage().deleteToken()

  expect(mockKeychain.size).toBe(0)
})
