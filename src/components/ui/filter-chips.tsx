import { ScrollView, View } from "react-native"

import { RadioChips, type RadioChipsProps } from "@/components/ui/radio-chips"

/** One scrolling row that runs to the screen's edges. Render it outside padded content. */
export function FilterChips<Value>(props: RadioChipsProps<Value>) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4"
      >
        <RadioChips {...props} />
      </ScrollView>
    </View>
  )
}
