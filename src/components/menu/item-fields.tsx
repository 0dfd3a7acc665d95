import type { UseFormReturn } from "react-hook-form"
import { View } from "react-native"

import { FormSuggestionField } from "@/components/editor/form-suggestion-field"
import { OptionGroupsField } from "@/components/menu/option-groups-field"
import { FormAmountField } from "@/components/ui/form-amount-field"
import { FormChoiceField } from "@/components/ui/form-choice-field"
import { FormSwitchField } from "@/components/ui/form-switch-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import type { ItemFormOutput, ItemFormValues } from "@/lib/menu-forms"
import { selectCategories } from "@/store/selectors"

const VEG_OPTIONS = [
  { value: true, label: "Veg" },
  { value: false, label: "Non-veg" },
]

type ItemFieldsProps = {
  form: UseFormReturn<ItemFormValues, unknown, ItemFormOutput>
  isNew: boolean
}

export function ItemFields({ form: { control, setFocus }, isNew }: ItemFieldsProps) {
  const { currency } = useOutlet()
  const categories = useOutletStore(selectCategories)
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={isNew}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("price")}
      />
      <View className="flex-row flex-wrap gap-4">
        <FormAmountField
          control={control}
          name="price"
          label="Price"
          currency={currency}
          className="min-w-32 flex-1"
        />
        <FormChoiceField control={control} name="isVeg" label="Food type" options={VEG_OPTIONS} />
      </View>
      <FormSuggestionField
        control={control}
        name="categoryName"
        label="Category"
        hint="Type a new name to create a category."
        suggestions={categories.map(({ name }) => name)}
      />
      <OptionGroupsField control={control} />
      <FormSwitchField
        control={control}
        name="available"
        label="Available"
        description="Switch off when it's sold out."
      />
    </>
  )
}
