// Lets this file import TypeScript modules.
import "tsx/cjs"

import type { ExpoConfig } from "expo/config"
import { withEntitlementsPlist } from "expo/config-plugins"

import { version } from "./package.json"
import { DARK_COLORS, LIGHT_COLORS } from "./src/lib/theme"

const APPLICATION_ID = "app.parchi.pos"

const usesCleartextTraffic = process.env.EXPO_PUBLIC_SERVER_URL?.startsWith("http://") ?? false

const config: ExpoConfig = {
  name: "Parchi",
  slug: "parchi",
  scheme: "parchi",
  version,
  platforms: ["android", "ios"],
  icon: "./assets/images/icon.png",
  primaryColor: LIGHT_COLORS.primary,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Parchi finds your kitchen and counter printers on this Wi-Fi, and sends them KOTs and bills.",
      NSBonjourServices: ["_pdl-datastream._tcp", "_ipp._tcp", "_printer._tcp"],
      // iOS ignores NSAllowsArbitraryLoads when NSAllowsLocalNetworking is also present.
      NSAppTransportSecurity: usesCleartextTraffic
        ? { NSAllowsArbitraryLoads: true }
        : { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would copy this device's id and write queue to another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: LIGHT_COLORS.primary,
    },
    // Expo's template and the libraries request these for features that the app does not use.
    blockedPermissions: [
      "android.permission.CHANGE_NETWORK_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: LIGHT_COLORS.primary },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/logo.png",
        imageWidth: 120,
        backgroundColor: LIGHT_COLORS.background,
        dark: { backgroundColor: DARK_COLORS.background },
      },
    ],
    ["expo-build-properties", { android: { usesCleartextTraffic } }],
  ],
}

// expo-notifications adds the push entitlement, which local notifications do not need.
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults["aps-environment"]
  return entitlementsConfig
})
