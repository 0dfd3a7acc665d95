import { useDirectWrite } from "@/hooks/use-direct-write"
import { useAdapters } from "@/providers/adapters-provider"

/** An action that downloads a CSV file and opens the system's share sheet. */
export function useCsvSharing(fileName: string, downloadFile: () => Promise<Uint8Array>) {
  const { fileSharing } = useAdapters()

  async function shareCsv() {
    const bytes = await downloadFile()
    await fileSharing.shareFile({ name: fileName, mimeType: "text/csv", bytes })
  }
  return useDirectWrite(shareCsv, { errorToastTitle: "Couldn't share the file" })
}
