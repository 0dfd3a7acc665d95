import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import type { z } from "zod"

import { DeleteButton } from "@/components/editor/delete-button"
import { FormChoiceField } from "@/components/ui/form-choice-field"
import { FormSheet } from "@/components/ui/form-sheet"
import { FormTextField } from "@/components/ui/form-text-field"
import { Text } from "@/components/ui/text"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { formatPercent } from "@/lib/formatters"
import { categorySchema, toCategoryFormValues } from "@/lib/menu-forms"
import type { Category } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { selectStations } from "@/store/selectors"

type CategorySheetProps = { category: Partial<Category>; onClose(): void }

export function CategorySheet({ category, onClose }: CategorySheetProps) {
  const { directWrites } = useServices()
  const outlet = useOutlet()
  const stations = useOutletStore(selectStations)
  const path = category.id ? { category_id: category.id } : null
  const form = useForm({
    resolver: zodResolver(categorySchema),
    defaultValues: toCategoryFormValues(category),
  })

  function saveCategory(body: z.output<typeof categorySchema>) {
    return path
      ? directWrites.patch("/categories/{category_id}", { path, body })
      : directWrites.post("/categories", { body })
  }

  return (
    <FormSheet
      title={path ? "Edit category" : "Add category"}
      form={form}
      saveValues={saveCategory}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!path}
      />
      {stations.length > 0 && (
        <FormChoiceField
          control={form.control}
          name="stationId"
          label="Station"
          options={[
            { value: null, label: "No station" },
            ...stations.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <FormTextField
            control={form.control}
            name="taxName"
            label="Tax name"
            autoCapitalize="characters"
            className="flex-1"
          />
          <FormTextField
            control={form.control}
            name="taxRate"
            label="Tax rate"
            suffix="%"
            inputMode="decimal"
            className="flex-1"
          />
        </View>
        <Text className="text-sm text-muted">
          For a different tax, such as VAT on liquor. Leave both empty to charge the outlet’s{" "}
          {formatPercent(outlet.taxRate)}.
        </Text>
      </View>
      {path && (
        <DeleteButton
          label="Delete category"
          recordName={category.name ?? ""}
          message="Only a category without items can be deleted."
          deleteRecord={() => directWrites.delete("/categories/{category_id}", { path })}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  )
}
