import { Redirect } from "expo-router"

import { useAccessLevel } from "@/hooks/use-access-level"
import { HOME_PATHS } from "@/lib/route-access"

export function HomeRedirect() {
  return <Redirect href={HOME_PATHS[useAccessLevel()]} />
}
