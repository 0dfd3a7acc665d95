import { getDocumentAsync } from "expo-document-picker"

import { createFilePicker } from "@/adapters/file-picker"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

const NativeFormData = jest.requireActual("react-native/Libraries/Network/FormData").default

test("cancelling the picker returns null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await createFilePicker().pickSpreadsheet()).toBeNull()
})

test("a file of unknown type becomes a form part with the content type that Android requires", async () => {
  const asset = { uri: "file:///cache/1.csv", name: "menu.csv", lastModified: 0 }
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] })
  const form = new NativeFormData()

  const file = await createFilePicker().pickSpreadsheet()
  file?.appendToForm(form, "file")

  expect(form.getParts()).toMatchObject([
    {
      fieldName: "file",
      uri: asset.uri,
      name: "menu.csv",
      headers: { "content-type": "application/octet-stream" },
    },
  ])
})
