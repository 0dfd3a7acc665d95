"""Reports on how long tables are occupied and how long the kitchen takes."""

from typing import Any

from sqlalchemy import Integer, Select, SQLColumnExpression, cast, func, select

from parchi.billing.models import Sale
from parchi.kots.models import Kot
from parchi.kots.schemas import KotKind
from parchi.orders.schemas import OrderType
from parchi.reports.columns import create_count_column, create_date_column
from parchi.reports.queries import Column, Report, ReportScope
from parchi.reports.sales_reports import select_sales
from parchi.reports.schemas import ReportColumnType


def select_dine_in_sales(scope: ReportScope) -> Select[Sale]:
    return select_sales(scope).where(Sale.order_type == OrderType.DINE_IN, ~Sale.is_refund)


def select_ready_kots(scope: ReportScope) -> Select[Kot]:
    return select(Kot).where(
        Kot.outlet_id == scope.outlet_id,
        Kot.business_date.between(scope.start_date, scope.end_date),
        Kot.kind == KotKind.NEW,
        Kot.ready_at.is_not(None),
        # The kitchen starts an offline KOT from paper, before the server has its card.
        Kot.sent_offline_at.is_(None),
    )


def create_duration_columns(seconds: SQLColumnExpression[Any]) -> list[Column]:
    longest = cast(func.max(seconds), Integer)
    average = cast(func.avg(seconds), Integer)
    return [
        Column("longest", "Longest", ReportColumnType.SECONDS, longest, total=longest),
        Column("average", "Average", ReportColumnType.SECONDS, average, total=average),
    ]


TABLE_TURNOVER = Report(
    select_dine_in_sales,
    columns=[
        create_date_column(Sale.business_date),
        create_count_column("billCount", "Dine-in bills", func.count()),
        *create_duration_columns(Sale.order_duration_seconds),
    ],
    group_by=[Sale.business_date],
    order_by=[Sale.business_date.desc()],
)

KITCHEN_TIME = Report(
    select_ready_kots,
    columns=[
        create_date_column(Kot.business_date),
        create_count_column("kotCount", "KOTs", func.count()),
        *create_duration_columns(func.date_part("epoch", Kot.ready_at - Kot.created_at)),
    ],
    group_by=[Kot.business_date],
    order_by=[Kot.business_date.desc()],
)
