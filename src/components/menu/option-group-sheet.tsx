import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { View } from "react-native"

import { DeleteButton } from "@/components/editor/delete-button"
import { OptionFields } from "@/components/menu/option-fields"
import { FormSheet } from "@/components/ui/form-sheet"
import { FormTextField } from "@/components/ui/form-text-field"
import {
  type OptionGroupFormOutput,
  optionGroupSchema,
  toOptionGroupFormValues,
} from "@/lib/menu-forms"
import type { OptionGroup } from "@/lib/records"
import { useServices } from "@/providers/services-provider"

type OptionGroupSheetProps = { group: Partial<OptionGroup>; onClose(): void }

export function OptionGroupSheet({ group, onClose }: OptionGroupSheetProps) {
  const { directWrites } = useServices()
  const path = group.id ? { group_id: group.id } : null
  const form = useForm({
    resolver: zodResolver(optionGroupSchema),
    defaultValues: toOptionGroupFormValues(group),
  })

  function saveGroup(body: OptionGroupFormOutput) {
    return path
      ? directWrites.patch("/option-groups/{group_id}", { path, body })
      : directWrites.post("/option-groups", { body })
  }

  return (
    <FormSheet
      title={path ? "Edit group" : "Add group"}
      form={form}
      saveValues={saveGroup}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Group name"
        placeholder="Portion, Size, Extras…"
        autoCapitalize="words"
        autoFocus={!path}
      />
      <OptionFields control={form.control} />
      <View className="flex-row gap-3">
        <FormTextField
          control={form.control}
          name="minChoices"
          label="Minimum choices"
          hint="0 makes it optional."
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
        <FormTextField
          control={form.control}
          name="maxChoices"
          label="Maximum choices"
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
      {path && (
        <DeleteButton
          label="Delete group"
          recordName={group.name ?? ""}
          message="It is removed from every item. Orders already taken don't change."
          deleteRecord={() => directWrites.delete("/option-groups/{group_id}", { path })}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  )
}
