import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import type { z } from "zod"

import { DeleteButton } from "@/components/editor/delete-button"
import { EditorSheet } from "@/components/editor/editor-sheet"
import { FormTextField } from "@/components/ui/form-text-field"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { stationSchema } from "@/lib/menu-forms"
import type { Station } from "@/lib/records"
import { useServices } from "@/providers/services-provider"

type StationSheetProps = { station: Partial<Station>; onClose(): void }

export function StationSheet({ station: { id, name = "" }, onClose }: StationSheetProps) {
  const { directWrites } = useServices()
  const path = id ? { station_id: id } : null
  const form = useForm({ resolver: zodResolver(stationSchema), defaultValues: { name } })

  function saveStation(body: z.output<typeof stationSchema>) {
    return path
      ? directWrites.patch("/stations/{station_id}", { path, body })
      : directWrites.post("/stations", { body })
  }
  const save = useDirectWrite(saveStation, { form, onSuccess: onClose })

  return (
    <EditorSheet
      title={path ? "Edit station" : "Add station"}
      hasUnsavedChanges={form.formState.isDirty}
      save={save}
      onSave={form.handleSubmit(save.run)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Kitchen, Tandoor, Bar…"
        autoCapitalize="words"
        autoFocus={!path}
      />
      {path && (
        <DeleteButton
          label="Delete station"
          recordName={name}
          message="Its categories and printers are kept, without a station."
          deleteRecord={() => directWrites.delete("/stations/{station_id}", { path })}
          onDeleted={onClose}
        />
      )}
    </EditorSheet>
  )
}
