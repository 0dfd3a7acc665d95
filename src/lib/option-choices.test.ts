import { findUnsatisfiedGroup, formatChoiceRule, toggleOption } from "@/lib/option-choices"

function buildGroup(optionIds, minChoices, maxChoices) {
  return { options: optionIds.map((id) => ({ id })), minChoices, maxChoices }
}

const sizes = buildGroup(["half", "full"], 1, 1)
const extras = buildGroup(["cheese", "egg", "raita"], 0, 2)

test("a single choice replaces the previous choice of its own group only", () => {
  expect(toggleOption(sizes, ["half", "egg"], "full")).toEqual(["egg", "full"])
})

test("a required single choice cannot be cleared", () => {
  expect(toggleOption(sizes, ["half"], "half")).toEqual(["half"])
})

test("an optional choice can be cleared", () => {
  expect(toggleOption(extras, ["egg"], "egg")).toEqual([])
})

test("a choice beyond the maximum is ignored", () => {
  expect(toggleOption(extras, ["cheese", "egg"], "raita")).toEqual(["cheese", "egg"])
})

test("a required group without a choice is unsatisfied", () => {
  expect(findUnsatisfiedGroup([extras, sizes], ["egg"])).toBe(sizes)
})

test.each([
  [0, 2, "Optional, up to 2"],
  [1, 1, "Choose 1"],
  [1, 3, "Choose 1 to 3"],
])("minChoices=%i and maxChoices=%i read as %s", (minChoices, maxChoices, expectedText) => {
  expect(formatChoiceRule({ minChoices, maxChoices })).toBe(expectedText)
})
