import * as SecureStore from "expo-secure-store"

import type { TokenStorage } from "@/adapters/types"

const TOKEN_KEY = "session-token"
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export function createTokenStorage(): TokenStorage {
  return {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
    saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
  }
}
