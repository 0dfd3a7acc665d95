import { type FieldValues, useController } from "react-hook-form"
import { View } from "react-native"

import { FilterChips } from "@/components/ui/filter-chips"
import { FormTextField, type FormTextFieldProps } from "@/components/ui/form-text-field"
import { isSameName } from "@/lib/names"

type FormSuggestionFieldProps<Values extends FieldValues, Output> = FormTextFieldProps<
  Values,
  Output
> & { suggestions: string[] }

/** A name that is either typed or picked from the existing ones. */
export function FormSuggestionField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: FormSuggestionFieldProps<Values, Output>) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name })
  return (
    <View className="gap-1">
      <FormTextField autoCapitalize="words" selectTextOnFocus {...fieldProps} />
      {suggestions.length > 0 && (
        <View className="-mx-4">
          <FilterChips
            label={`${fieldProps.label} suggestions`}
            options={suggestions.map((name) => ({ value: name, label: name }))}
            value={suggestions.find((name) => isSameName(name, field.value))}
            onChange={field.onChange}
          />
        </View>
      )}
    </View>
  )
}
