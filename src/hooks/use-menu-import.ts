import { useState } from "react"

import type { PickedFile } from "@/adapters/types"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { formatImportFileError } from "@/lib/menu-import-messages"
import type { Schemas } from "@/lib/records"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"
import { ActionError } from "@/services/api/errors"

const MAX_UPLOAD_BYTES = 2 * 1024 * 1024
// Covers the upload of the largest file on a slow connection.
const IMPORT_TIMEOUT_MS = 60_000

type ImportSummary = Schemas["ImportMenuResponse"]

function createUpload(file: PickedFile) {
  const body = new FormData()
  file.appendToForm(body, "file")
  return { body, timeoutMs: IMPORT_TIMEOUT_MS }
}

/** The two steps of an import: choose a file to get its preview, then confirm it. */
export function useMenuImport(onImported: (summary: ImportSummary) => void) {
  const { api, directWrites } = useServices()
  const { filePicker } = useAdapters()
  const [preview, setPreview] = useState<{ file: PickedFile; summary: ImportSummary } | null>(null)

  async function previewFile() {
    const file = await filePicker.pickSpreadsheet()
    if (!file) return
    setPreview(null)
    confirmation.reset()
    // The server may close the connection during an oversized upload, which hides its answer.
    if ((file.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) {
      const message = `sizeBytes=${file.sizeBytes} exceeds limit=${MAX_UPLOAD_BYTES}`
      throw new ActionError("body_too_large", message)
    }
    const query = { dryRun: true }
    const summary = await api.post("/menu-items/import", { query, ...createUpload(file) })
    setPreview({ file, summary })
  }

  function importFile({ file, defaultIsVeg }: { file: PickedFile; defaultIsVeg: boolean }) {
    const query = { defaultIsVeg }
    return directWrites.post("/menu-items/import", { query, ...createUpload(file) })
  }

  const confirmation = useDirectWrite(importFile, { onSuccess: onImported })
  const selection = useDirectWrite(previewFile)
  const errorMessage =
    formatImportFileError(selection.error) ?? selection.errorMessage ?? confirmation.errorMessage
  return { preview, selection, confirmation, errorMessage }
}
