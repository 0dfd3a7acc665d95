import { getDocumentAsync } from "expo-document-picker"

import type { FilePicker, FileSharing } from "@/adapters/types"

import type { SharedFile } from "./test-interface"

function downloadFile(name: string, content: Blob) {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(content)
  link.download = name
  link.click()
  URL.revokeObjectURL(link.href)
}

/** Downloads each file in place of the share sheet. A PDF is downloaded as its HTML source. */
export function createBrowserFileSharing(sharedFiles: SharedFile[]): FileSharing {
  return {
    async sharePdf(file) {
      sharedFiles.push(file)
      downloadFile(`${file.name}.html`, new Blob([file.html], { type: "text/html" }))
    },

    async shareFile(file) {
      sharedFiles.push(file)
      downloadFile(file.name, new Blob([new Uint8Array(file.bytes)], { type: file.mimeType }))
    },
  }
}

export const browserFilePicker: FilePicker = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ base64: false })
    const file = assets?.[0]?.file
    if (!file) return null
    return {
      name: file.name,
      sizeBytes: file.size,
      appendToForm: (form, fieldName) => form.append(fieldName, file),
    }
  },
}
