import { emailFormSchema, extractSignInCode, joinFormSchema } from "@/lib/account-forms"

test("an email address loses its case and surrounding spaces", () => {
  expect(emailFormSchema.parse({ email: " Owner@Example.com " }).email).toBe("owner@example.com")
})

test("a join code is accepted in lower case with a space", () => {
  expect(joinFormSchema.parse({ code: "ab3 k9z", displayName: "Ravi" }).code).toBe("AB3K9Z")
})

test.each([
  ["12", "12"],
  ["123 456", "123456"],
  ["1234567", "123456"],
  ["Valid for 10 minutes: 042917", "042917"],
])("extractSignInCode reads %j as %s", (text, expected) => {
  expect(extractSignInCode(text)).toBe(expected)
})
