import { execFileSync } from "node:child_process"

type ManifestElement = { $: Record<string, string> }

/** Runs the config plugins in memory, and returns the native files that a prebuild would write. */
function generateNativeConfig(serverUrl: string) {
  const output = execFileSync("node_modules/.bin/expo", ["config", "--type=introspect", "--json"], {
    encoding: "utf8",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  })
  const { android, ios } = JSON.parse(output)._internal.modResults
  return {
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  }
}

describe("with an https:// server", () => {
  const { manifest, infoPlist, entitlements } = generateNativeConfig("https://pos.example.com")

  test("the app's own manifest requests only the permissions in use", () => {
    const permissions = (manifest["uses-permission"] as ManifestElement[])
      .filter((element) => element.$["tools:node"] !== "remove")
      .map((element) => element.$["android:name"])

    expect(permissions.sort()).toEqual([
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.VIBRATE",
    ])
  })

  test("the local network is the only protected resource on iOS", () => {
    const purposeStrings = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    )

    expect(purposeStrings).toEqual([
      ["NSLocalNetworkUsageDescription", expect.stringContaining("printers")],
    ])
  })

  test("iOS may scan for each type of printer service", () => {
    expect(infoPlist.NSBonjourServices).toEqual(
      expect.arrayContaining(["_pdl-datastream._tcp", "_ipp._tcp", "_printer._tcp"]),
    )
  })

  test("iOS has no background mode", () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined()
  })

  test("iOS has no push entitlement", () => {
    expect(entitlements).not.toHaveProperty("aps-environment")
  })

  test("cleartext traffic is blocked", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("false")
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBeUndefined()
  })
})

test("an http:// server allows cleartext traffic", () => {
  const { manifest, infoPlist } = generateNativeConfig("http://pos.example.com")

  expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("true")
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true })
})
