import { parseServerUrl } from "@/lib/server-url"

test("a trailing slash is removed", () => {
  expect(parseServerUrl("https://pos.example.com/api/")).toBe("https://pos.example.com/api")
})

test.each([undefined, "", "pos.example.com", "ftp://pos.example.com"])(
  "%j is rejected with the setting's name",
  (value) => {
    expect(() => parseServerUrl(value)).toThrow("EXPO_PUBLIC_SERVER_URL")
  },
)
