from datetime import date
from enum import StrEnum
from typing import Annotated

from pydantic import Field, WithJsonSchema

from parchi.billing.schemas import SalesTotalsResponse
from parchi.schemas import ApiModel, DecimalString, ListResponse, PageQuery
from parchi.spreadsheets import CsvCell

TODAY_DEFAULT_DESCRIPTION = "Defaults to today's business date, even if it is closed."


class ReportName(StrEnum):
    SALES_BY_DAY = "sales-by-day"
    SALES_BY_ITEM = "sales-by-item"
    SALES_BY_CATEGORY = "sales-by-category"
    SALES_BY_WAITER = "sales-by-waiter"
    PAYMENTS = "payments"
    TAXES = "taxes"
    DISCOUNTS = "discounts"
    CANCELLATIONS = "cancellations"
    VOIDS = "voids"
    TABLE_TURNOVER = "table-turnover"
    KITCHEN_TIME = "kitchen-time"


class ReportColumnType(StrEnum):
    """`count` and `seconds` cells are integers; `money` and `percent` cells are decimal strings."""

    TEXT = "text"
    DATE = "date"
    COUNT = "count"
    MONEY = "money"
    PERCENT = "percent"
    SECONDS = "seconds"


class ReportPath(ApiModel):
    name: ReportName


class DateRangeQuery(ApiModel):
    """Both business dates are inclusive."""

    start_date: date | None = Field(default=None, description="Defaults to endDate.")
    end_date: date | None = Field(default=None, description=TODAY_DEFAULT_DESCRIPTION)


class SalesSummaryQuery(ApiModel):
    business_date: date | None = Field(default=None, description=TODAY_DEFAULT_DESCRIPTION)


class ReportQuery(DateRangeQuery, PageQuery):
    pass


class ReportColumn(ApiModel):
    key: str
    title: str
    type: ReportColumnType


ReportCell = Annotated[CsvCell, WithJsonSchema({"type": ["string", "integer", "null"]})]
ReportRow = dict[str, ReportCell]


class ReportResponse(ListResponse[ReportRow]):
    """Each row maps a column's key to its cell."""

    columns: list[ReportColumn] = Field(
        description="The first column names a row, and the last is its main figure."
    )
    totals: ReportRow = Field(description="Covers every page. Omits columns without a total.")


class HourlySales(ApiModel):
    hour: int = Field(description="0 to 23, in the outlet's time zone.")
    net_sales: DecimalString


class SalesSummaryResponse(SalesTotalsResponse):
    business_date: date
    average_bill: DecimalString
    hourly_sales: list[HourlySales] = Field(
        description="Every hour of the business day from its first sale to its last."
    )
    table_turnover_seconds: int | None
    kitchen_time_seconds: int | None
