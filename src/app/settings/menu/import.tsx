import { useState } from "react"
import { View } from "react-native"

import { ImportGuide } from "@/components/menu/import-guide"
import { ImportPreview } from "@/components/menu/import-preview"
import { ActionNotice } from "@/components/ui/action-notice"
import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { navigateBack } from "@/components/ui/screen-header"
import { useMenuImport } from "@/hooks/use-menu-import"
import { formatCount } from "@/lib/formatters"
import type { Schemas } from "@/lib/records"
import { showToast } from "@/providers/toast"

function countSavedItems({ additions, changes }: Schemas["ImportMenuResponse"]): number {
  return additions.length + changes.length
}

function reportImport(summary: Schemas["ImportMenuResponse"]) {
  showToast({ type: "success", title: `${formatCount(countSavedItems(summary), "item")} imported` })
  navigateBack()
}

export default function ImportMenuScreen() {
  const { preview, selection, confirmation, errorMessage } = useMenuImport(reportImport)
  const [defaultIsVeg, setDefaultIsVeg] = useState(false)
  const canImport =
    preview !== null && preview.summary.errors.length === 0 && countSavedItems(preview.summary) > 0

  return (
    <Screen
      title="Import menu"
      subtitle={preview?.file.name}
      isScrollable={!preview}
      footer={
        <>
          <ActionNotice action={{ ...selection, errorMessage }} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant={canImport ? "outlined" : "primary"}
              label="Choose file"
              className="grow"
              isLoading={selection.isPending}
              isDisabled={selection.isDisabled || confirmation.isPending}
              onPress={() => selection.run()}
            />
            {canImport && (
              <Button
                label="Import"
                className="grow-[3]"
                isLoading={confirmation.isPending}
                isDisabled={confirmation.isDisabled}
                onPress={() => confirmation.run({ file: preview.file, defaultIsVeg })}
              />
            )}
          </View>
        </>
      }
    >
      {preview ? (
        <ImportPreview
          summary={preview.summary}
          defaultIsVeg={defaultIsVeg}
          onChangeDefaultIsVeg={setDefaultIsVeg}
        />
      ) : (
        <ImportGuide />
      )}
    </Screen>
  )
}
