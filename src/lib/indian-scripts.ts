/** The Unicode block of each script that tickets print as shaped text, keyed by its Noto name. */
const SCRIPT_PATTERNS = {
  Devanagari: /[\u0900-\u097f]/,
  Bengali: /[\u0980-\u09ff]/,
  Gurmukhi: /[\u0a00-\u0a7f]/,
  Gujarati: /[\u0a80-\u0aff]/,
  Oriya: /[\u0b00-\u0b7f]/,
  Tamil: /[\u0b80-\u0bff]/,
  Telugu: /[\u0c00-\u0c7f]/,
  Kannada: /[\u0c80-\u0cff]/,
  Malayalam: /[\u0d00-\u0d7f]/,
}

export type IndianScript = keyof typeof SCRIPT_PATTERNS

/** Matches a run of those scripts, with the zero-width joiners that select conjunct forms. */
export const INDIAN_SCRIPT_RUN = /([\u0900-\u0d7f](?:[\u0900-\u0d7f]|\u200c|\u200d)*)/

export function findIndianScripts(text: string): IndianScript[] {
  const scripts = Object.keys(SCRIPT_PATTERNS) as IndianScript[]
  return scripts.filter((script) => SCRIPT_PATTERNS[script].test(text))
}
