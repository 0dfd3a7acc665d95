import AsyncStorage from "@react-native-async-storage/async-storage"
import * as SecureStore from "expo-secure-store"

import type { TokenStorage } from "@/adapters/types"

const TOKEN_KEY = "session-token"
// The iOS keychain survives a reinstall and AsyncStorage does not, so a token without this marker
// belongs to an earlier installation.
const INSTALLATION_MARKER_KEY = "has-session-token"

const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export function createTokenStorage(): TokenStorage {
  return {
    async readToken() {
      if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) return null
      return SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS)
    },

    async saveToken(token) {
      await SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS)
      await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, "true")
    },

    async deleteToken() {
      await AsyncStorage.removeItem(INSTALLATION_MARKER_KEY)
      await SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS)
    },
  }
}
