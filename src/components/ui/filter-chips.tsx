import noop from "lodash/noop"
import { useRef } from "react"
import { FlatList, type ListRenderItemInfo, View } from "react-native"

import {
  type ChoiceOption,
  type RadioChipsProps,
  renderRadioChip,
} from "@/components/ui/radio-chips"

/** In screen widths. A large menu has a hundred categories. */
const RENDERED_WINDOW_SIZE = 5

/** One scrolling row that runs to the screen's edges. Render it outside padded content. */
export function FilterChips<Value>(props: RadioChipsProps<Value>) {
  const listRef = useRef<FlatList<ChoiceOption<Value>>>(null)

  function renderChip({ item, index }: ListRenderItemInfo<ChoiceOption<Value>>) {
    function selectValue(value: Value) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5 })
      props.onChange(value)
    }
    return (
      <View className="px-1">{renderRadioChip(item, { ...props, onChange: selectValue })}</View>
    )
  }

  return (
    <View role="radiogroup" aria-label={props.label}>
      <FlatList
        ref={listRef}
        horizontal
        data={props.options}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderChip}
        // A chip that has not been measured yet stays where it is.
        onScrollToIndexFailed={noop}
        windowSize={RENDERED_WINDOW_SIZE}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-3"
      />
    </View>
  )
}
