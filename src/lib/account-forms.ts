import { z } from "zod"

import { identifierRule, labelRule } from "@/lib/form-rules"

export const SIGN_IN_CODE_LENGTH = 6

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email("Enter an email address like name@example.com")),
})

export const codeFormSchema = z.object({
  code: z.string().length(SIGN_IN_CODE_LENGTH, "Enter all 6 digits"),
})

/** Finds the code in typed or pasted `text`, such as "123 456" or a whole email. */
export function extractSignInCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH)
}

export const displayNameFormSchema = z.object({ displayName: labelRule })

export const joinFormSchema = displayNameFormSchema.extend({
  code: identifierRule.regex(/^[A-Z0-9]{6}$/, "A join code has 6 letters and digits"),
})
