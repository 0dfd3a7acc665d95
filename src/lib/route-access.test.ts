import { readdirSync } from "node:fs"

import { ROUTE_ACCESS } from "@/lib/route-access"

const UNGUARDED_FILE_NAMES = ["_layout", "index", "+not-found"]

test("ROUTE_ACCESS lists exactly the routes of the root stack", () => {
  const routeNames = readdirSync("src/app", { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".tsx"))
    .map((path) => (path.startsWith("(tabs)") ? "(tabs)" : path.replace(/\.tsx$/, "")))
    .filter((name) => !UNGUARDED_FILE_NAMES.includes(name))

  expect(new Set(Object.keys(ROUTE_ACCESS))).toEqual(new Set(routeNames))
})
