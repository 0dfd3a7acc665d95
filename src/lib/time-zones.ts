import type { Currency } from "@/lib/records"

type TimeZoneOption = { value: string; label: string; currency: Currency }

/** The zones of the countries that use an offered currency. A currency's first is its default. */
const TIME_ZONES: TimeZoneOption[] = [
  { value: "Asia/Kolkata", label: "India", currency: "INR" },
  { value: "Asia/Dubai", label: "United Arab Emirates", currency: "AED" },
  { value: "Australia/Sydney", label: "Australia, Sydney and Melbourne", currency: "AUD" },
  { value: "Australia/Brisbane", label: "Australia, Brisbane", currency: "AUD" },
  { value: "Australia/Adelaide", label: "Australia, Adelaide", currency: "AUD" },
  { value: "Australia/Darwin", label: "Australia, Darwin", currency: "AUD" },
  { value: "Australia/Perth", label: "Australia, Perth", currency: "AUD" },
  { value: "Asia/Dhaka", label: "Bangladesh", currency: "BDT" },
  { value: "America/Toronto", label: "Canada, Eastern", currency: "CAD" },
  { value: "America/St_Johns", label: "Canada, Newfoundland", currency: "CAD" },
  { value: "America/Halifax", label: "Canada, Atlantic", currency: "CAD" },
  { value: "America/Winnipeg", label: "Canada, Central", currency: "CAD" },
  { value: "America/Regina", label: "Canada, Saskatchewan", currency: "CAD" },
  { value: "America/Edmonton", label: "Canada, Mountain", currency: "CAD" },
  { value: "America/Vancouver", label: "Canada, Pacific", currency: "CAD" },
  { value: "Europe/Berlin", label: "Central Europe", currency: "EUR" },
  { value: "Europe/Athens", label: "Eastern Europe", currency: "EUR" },
  { value: "Europe/Lisbon", label: "Ireland and Portugal", currency: "EUR" },
  { value: "Europe/London", label: "United Kingdom", currency: "GBP" },
  { value: "Asia/Colombo", label: "Sri Lanka", currency: "LKR" },
  { value: "Asia/Kuala_Lumpur", label: "Malaysia", currency: "MYR" },
  { value: "Asia/Kathmandu", label: "Nepal", currency: "NPR" },
  { value: "Asia/Singapore", label: "Singapore", currency: "SGD" },
  { value: "America/New_York", label: "United States, Eastern", currency: "USD" },
  { value: "America/Chicago", label: "United States, Central", currency: "USD" },
  { value: "America/Denver", label: "United States, Mountain", currency: "USD" },
  { value: "America/Phoenix", label: "United States, Arizona", currency: "USD" },
  { value: "America/Los_Angeles", label: "United States, Pacific", currency: "USD" },
  { value: "America/Anchorage", label: "United States, Alaska", currency: "USD" },
  { value: "Pacific/Honolulu", label: "United States, Hawaii", currency: "USD" },
]

export function getDefaultTimeZone(currency: Currency): string {
  return TIME_ZONES.find((zone) => zone.currency === currency)?.value ?? "UTC"
}

/** Includes `currentTimeZone`, because the API accepts any IANA name. */
export function listTimeZoneOptions(currentTimeZone: string): { value: string; label: string }[] {
  const isListed = TIME_ZONES.some((zone) => zone.value === currentTimeZone)
  return isListed ? TIME_ZONES : [{ value: currentTimeZone, label: currentTimeZone }, ...TIME_ZONES]
}
