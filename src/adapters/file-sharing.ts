import { File, Paths } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"

import type { FileSharing } from "@/adapters/types"

const UNSAFE_FILE_NAME_PATTERN = /[^\w.-]+/g

/** The receiving app shows the file's own name, so a previous file of that name is replaced. */
function prepareCacheFile(name: string): File {
  const file = new File(Paths.cache, name.replace(UNSAFE_FILE_NAME_PATTERN, "-"))
  if (file.exists) file.delete()
  return file
}

export function createFileSharing(): FileSharing {
  return {
    async sharePdf({ name, html }) {
      const { uri } = await printToFileAsync({ html })
      const file = prepareCacheFile(name.endsWith(".pdf") ? name : `${name}.pdf`)
      new File(uri).move(file)
      await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" })
    },

    async shareFile({ name, mimeType, bytes }) {
      const file = prepareCacheFile(name)
      file.create()
      file.write(bytes)
      await shareAsync(file.uri, { mimeType })
    },
  }
}
