import { useServerTime } from "@/hooks/use-server-time"
import { useOutlet } from "@/hooks/use-stores"
import { getBusinessDate } from "@/lib/formatters"

/** Returns the business date by the clock. Unlike `useBusinessDate`, it ignores day close. */
export function useToday(): string {
  return getBusinessDate(useServerTime(), useOutlet())
}
