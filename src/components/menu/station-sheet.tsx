import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import type { z } from "zod"

import { DeleteButton } from "@/components/editor/delete-button"
import { FormSheet } from "@/components/ui/form-sheet"
import { FormTextField } from "@/components/ui/form-text-field"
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

  return (
    <FormSheet
      title={path ? "Edit station" : "Add station"}
      form={form}
      saveValues={saveStation}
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
    </FormSheet>
  )
}
