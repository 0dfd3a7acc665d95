import { View } from "react-native"

import { DeleteButton } from "@/components/editor/delete-button"
import { ItemFields } from "@/components/menu/item-fields"
import { ActionNotice } from "@/components/ui/action-notice"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { useItemForm } from "@/hooks/use-item-form"
import type { MenuItem } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"

type ItemSheetProps = { item: Partial<MenuItem>; onClose(): void }

export function ItemSheet({ item, onClose }: ItemSheetProps) {
  const { id, name = "" } = item
  const { directWrites } = useServices()
  const { form, save, lastAddedName, saveAndFinish, saveAndAddAnother } = useItemForm(item, onClose)
  const { isDirty } = form.formState
  const hasFinishedSeries = lastAddedName !== undefined && !isDirty

  function reportDeletion({ archived }: MenuItem) {
    showToast({ type: "success", title: `${name} ${archived ? "archived" : "deleted"}` })
    onClose()
  }

  return (
    <Sheet
      title={id ? "Edit item" : "Add item"}
      subtitle={lastAddedName && `${lastAddedName} added`}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          <ActionNotice action={save} />
          <View className="flex-row flex-wrap gap-2">
            {id === undefined && (
              <Button
                variant="outlined"
                label="Save and add next"
                className="grow"
                isDisabled={save.isDisabled || save.isPending}
                onPress={saveAndAddAnother}
              />
            )}
            <Button
              label={hasFinishedSeries ? "Done" : "Save"}
              className="grow"
              isLoading={save.isPending}
              isDisabled={save.isDisabled}
              onPress={hasFinishedSeries ? onClose : saveAndFinish}
            />
          </View>
        </>
      }
    >
      <ItemFields form={form} isNew={!id} />
      {id !== undefined && (
        <DeleteButton
          label="Delete item"
          recordName={name}
          message="If it was ever ordered, it is archived instead, and stays on orders, bills and reports."
          deleteRecord={() =>
            directWrites.delete("/menu-items/{item_id}", { path: { item_id: id } })
          }
          onDeleted={reportDeletion}
        />
      )}
    </Sheet>
  )
}
