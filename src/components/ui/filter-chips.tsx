import { FlatList, View } from "react-native"

import { type RadioChipsProps, renderRadioChip } from "@/components/ui/radio-chips"

/** In screen widths. A large menu has a hundred categories. */
const RENDERED_WINDOW_SIZE = 5

/** One scrolling row that runs to the screen's edges. Render it outside padded content. */
export function FilterChips<Value>(props: RadioChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label}>
      <FlatList
        horizontal
        data={props.options}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => <View className="px-1">{renderRadioChip(item, props)}</View>}
        windowSize={RENDERED_WINDOW_SIZE}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-3"
      />
    </View>
  )
}
