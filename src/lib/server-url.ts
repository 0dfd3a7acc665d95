const SERVER_URL_PATTERN = /^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/

/** Validates the value of EXPO_PUBLIC_SERVER_URL and removes its trailing slashes. */
export function parseServerUrl(value: string | undefined): string {
  if (!value || !SERVER_URL_PATTERN.test(value)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL=${JSON.stringify(value)} is not an http(s):// URL`)
  }
  return value.replace(/\/+$/, "")
}
