import { shareAsync } from "expo-sharing"

import { createFileSharing } from "@/adapters/file-sharing"

const mockFiles = new Map<string, unknown>()

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("expo-print", () => ({
  async printToFileAsync({ html }: { html: string }) {
    mockFiles.set("cache/Print/random.pdf", html)
    return { uri: "cache/Print/random.pdf" }
  },
}))
jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  File: class {
    uri: string
    constructor(...segments: string[]) {
      this.uri = segments.join("/")
    }
    get exists() {
      return mockFiles.has(this.uri)
    }
    create() {
      if (this.exists) throw new Error(`uri=${this.uri} already exists`)
      this.write("")
    }
    write(content: unknown) {
      mockFiles.set(this.uri, content)
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error(`uri=${this.uri} does not exist`)
    }
    move(destination: this) {
      destination.create()
      destination.write(mockFiles.get(this.uri))
      this.delete()
    }
  },
}))

function getSharedFile() {
  const uri = jest.mocked(shareAsync).mock.lastCall?.[0] ?? ""
  return { uri, content: mockFiles.get(uri) }
}

const CSV_FILE = { name: "sales.csv", mimeType: "text/csv", bytes: new Uint8Array([65, 66]) }

beforeEach(() => mockFiles.clear())

test("a PDF is shared under its own name", async () => {
  await createFileSharing().sharePdf({ name: "Bill 12", html: "<p>252.00</p>" })

  expect(getSharedFile()).toEqual({ uri: "cache/Bill-12.pdf", content: "<p>252.00</p>" })
})

test("a second PDF with the same name replaces the first", async () => {
  await createFileSharing().sharePdf({ name: "bill.pdf", html: "Unpaid" })
  await createFileSharing().sharePdf({ name: "bill.pdf", html: "Paid" })

  expect(getSharedFile()).toEqual({ uri: "cache/bill.pdf", content: "Paid" })
})

test("a file is shared with its bytes", async () => {
  await createFileSharing().shareFile(CSV_FILE)

  expect(getSharedFile()).toEqual({ uri: "cache/sales.csv", content: CSV_FILE.bytes })
})

test("a slash in a name does not leave the cache directory", async () => {
  await createFileSharing().shareFile({ ...CSV_FILE, name: "../sales.csv" })

  expect(getSharedFile().uri).toBe("cache/..-sales.csv")
})
