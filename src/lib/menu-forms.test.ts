import { categorySchema, optionGroupSchema } from "@/lib/menu-forms"

const GROUP_VALUES = {
  name: "Portion",
  minChoices: "1",
  maxChoices: "1",
  options: [
    { optionId: null, name: "Half", price: "" },
    { optionId: null, name: "Full", price: "80" },
  ],
}

test("a blank option price adds nothing", () => {
  expect(optionGroupSchema.parse(GROUP_VALUES).options[0]?.price).toBe("0.00")
})

test.each([
  ["2", "1", "Can't be more than the maximum"],
  ["3", "3", "There aren't this many options"],
])("a minimum of %s with a maximum of %s is rejected", (minChoices, maxChoices, message) => {
  const { error } = optionGroupSchema.safeParse({ ...GROUP_VALUES, minChoices, maxChoices })

  expect(error?.issues).toMatchObject([{ path: ["minChoices"], message }])
})

test("a category's tax name requires a rate", () => {
  const values = { name: "Liquor", stationId: null, taxName: "VAT", taxRate: "" }

  expect(categorySchema.safeParse(values).error?.issues).toMatchObject([{ path: ["taxRate"] }])
})

test("a category's tax rate of 0 is kept", () => {
  const values = { name: "Water", stationId: null, taxName: "", taxRate: "0" }

  expect(categorySchema.parse(values).taxRate).toBe("0.00")
})
