import { generateTableLabels } from "@/lib/table-forms"

test("numbering starts at 1", () => {
  expect(generateTableLabels({ prefix: "T", tableCount: 2 }, [])).toEqual(["T1", "T2"])
})

test("numbering continues after the highest number of the same prefix", () => {
  const existingLabels = ["T2", "t 10", "Patio 30", "Window"]

  expect(generateTableLabels({ prefix: "T", tableCount: 1 }, existingLabels)).toEqual(["T11"])
})

test.each([
  ["Patio", "Patio 1"],
  ["F1", "F1 1"],
  ["", "1"],
])("prefix %p gives the label %p", (prefix, expectedLabel) => {
  expect(generateTableLabels({ prefix, tableCount: 1 }, [])).toEqual([expectedLabel])
})
