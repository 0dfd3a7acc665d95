import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"

const EXAMPLE_ROWS = [
  ["Name", "Price", "Category", "Veg"],
  ["Masala Dosa", "120", "Mains", "Yes"],
  ["Chicken 65", "240", "Starters", "No"],
]
const COLUMN_CLASS_NAMES = ["flex-[9]", "flex-[4]", "flex-[7]", "flex-[3]"]

export function ImportGuide() {
  return (
    <>
      <Card title="One item on each row">
        <Text className="text-muted">
          Use an Excel (.xlsx) or CSV file with the headings Name, Price and Category, in any order.
          Veg and Available are optional.
        </Text>
        <View className="mt-4 overflow-hidden rounded-lg border border-border">
          {EXAMPLE_ROWS.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              className={`flex-row gap-1 px-3 py-2 ${rowIndex === 0 ? "bg-subtle" : "border-t border-border"}`}
            >
              {cells.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  maxFontSizeMultiplier={1.2}
                  className={`text-sm ${COLUMN_CLASS_NAMES[columnIndex]} ${rowIndex === 0 ? "font-semibold" : ""}`}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </Card>
      <Notice
        tone="neutral"
        message="You see every change before it is saved. Items that aren't in the file stay on the menu."
      />
    </>
  )
}
