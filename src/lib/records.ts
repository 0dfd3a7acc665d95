/** Short names for the types generated from server/openapi.json. */

import type { components } from "@/lib/api-schema.generated"

export type Schemas = components["schemas"]

export type Outlet = Schemas["OutletResponse"]
export type Currency = Schemas["Currency"]
export type Member = Schemas["MemberResponse"]
export type Role = Schemas["Role"]

export type Station = Schemas["StationResponse"]
export type Category = Schemas["CategoryResponse"]
export type OptionGroup = Schemas["OptionGroupResponse"]
export type MenuItem = Schemas["MenuItemResponse"]
export type Table = Schemas["TableResponse"]

export type Order = Schemas["OrderResponse"]
export type OrderLine = Schemas["OrderLineResponse"]
export type Kot = Schemas["KotResponse"]
export type KotLine = Schemas["KotLine"]
export type KotStatus = Schemas["KotStatus"]

export type Bill = Schemas["BillResponse"]
export type Payment = Schemas["PaymentResponse"]
export type PaymentMode = Schemas["PaymentMode"]

export type Printer = Schemas["PrinterResponse"]
export type PrinterStatus = Schemas["PrinterStatus"]
export type PrintJob = Schemas["PrintJob"]
export type PrintOutcome = Schemas["PrintOutcome"]
export type PrintResult = Schemas["PrintResult"]

export type SyncEvent = Schemas["SyncEvent"]
export type ErrorCode = Schemas["ErrorCode"]
