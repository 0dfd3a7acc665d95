import { readFileSync } from "node:fs"

import * as limits from "@/lib/limits"

const serverLines = readFileSync("server/parchi/limits.py", "utf8").split("\n")

test.each(Object.entries(limits))("%s equals the server's limit", (name, value) => {
  const pythonLiteral = typeof value === "string" ? `Decimal("${value}")` : value

  expect(serverLines).toContain(`${name} = ${pythonLiteral}`)
})
