"""Constructors for the kinds of column that several reports have."""

from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import SQLColumnExpression, func

from parchi.money import ZERO
from parchi.reports.queries import Column
from parchi.reports.schemas import ReportColumnType


def create_text_column(key: str, title: str, value: SQLColumnExpression[Any]) -> Column:
    return Column(key, title, ReportColumnType.TEXT, value)


def create_date_column(value: SQLColumnExpression[date]) -> Column:
    return Column("date", "Date", ReportColumnType.DATE, value)


def create_count_column(key: str, title: str, aggregate: SQLColumnExpression[int]) -> Column:
    return Column(key, title, ReportColumnType.COUNT, aggregate, total=aggregate)


def create_sum_column(key: str, title: str, amount: SQLColumnExpression[Decimal]) -> Column:
    """Sum `amount` in a report that groups its source rows."""
    return Column(key, title, ReportColumnType.MONEY, sum_amount(amount), total=sum_amount(amount))


def create_amount_column(key: str, title: str, amount: SQLColumnExpression[Decimal]) -> Column:
    """Show `amount` in a report that lists its source rows."""
    return Column(key, title, ReportColumnType.MONEY, amount, total=sum_amount(amount))


def sum_amount(amount: SQLColumnExpression[Decimal]) -> SQLColumnExpression[Decimal]:
    return func.coalesce(func.sum(amount), ZERO)
