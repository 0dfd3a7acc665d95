import { getDocumentAsync } from "expo-document-picker"

import type { FilePicker } from "@/adapters/types"

export function createFilePicker(): FilePicker {
  return {
    async pickSpreadsheet() {
      // Apps label CSV files with many MIME types, so a type filter would hide valid files.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
      const asset = assets?.[0]
      if (!asset) return null

      // React Native's FormData streams a part of this shape from its URI.
      const formPart = {
        uri: asset.uri,
        name: asset.name,
        type: asset.mimeType ?? "application/octet-stream",
      }
      return {
        name: asset.name,
        sizeBytes: asset.size ?? null,
        appendToForm: (form, fieldName) => form.append(fieldName, formPart as unknown as Blob),
      }
    },
  }
}
