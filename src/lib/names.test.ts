import { isSameName } from "@/lib/names"

test.each(["CHEF'S PICKS", " Chef's  Picks ", "Chef’s Picks", "Chef's Picks."])(
  "%p is a spelling of the same name",
  (spelling) => {
    expect(isSameName(spelling, "Chef's Picks")).toBe(true)
  },
)

test("names that differ in a vowel sign are different", () => {
  expect(isSameName("दाल", "दिल")).toBe(false)
})
