import { DeleteButton } from "@/components/editor/delete-button"
import { EditorSheet } from "@/components/editor/editor-sheet"
import { ItemFields } from "@/components/menu/item-fields"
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
    <EditorSheet
      title={id ? "Edit item" : "Add item"}
      subtitle={lastAddedName && `${lastAddedName} added`}
      hasUnsavedChanges={isDirty}
      save={save}
      saveLabel={hasFinishedSeries ? "Done" : "Save"}
      secondaryAction={id ? undefined : { label: "Save and add next", onPress: saveAndAddAnother }}
      onSave={hasFinishedSeries ? onClose : saveAndFinish}
      onClose={onClose}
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
    </EditorSheet>
  )
}
