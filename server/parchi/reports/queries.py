"""Turns a report's definition into the queries for its rows and its totals."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Label, Select, SQLColumnExpression

from parchi.extensions import db
from parchi.reports.schemas import ReportColumnType
from parchi.spreadsheets import CsvCell

EXPORT_BATCH_SIZE = 1_000


class ReportScope(NamedTuple):
    outlet_id: UUID
    start_date: date
    end_date: date


@dataclass(frozen=True)
class Column:
    """`total` is an aggregate over all of the report's source rows."""

    key: str
    title: str
    type: ReportColumnType
    value: SQLColumnExpression[Any]
    total: SQLColumnExpression[Any] | None = None


@dataclass(frozen=True)
class Report:
    """`select_source` supplies FROM and WHERE. `order_by` must be unique, to keep pages stable."""

    select_source: Callable[[ReportScope], Select[Any]]
    columns: Sequence[Column]
    order_by: Sequence[SQLColumnExpression[Any]]
    group_by: Sequence[SQLColumnExpression[Any]] = ()


def select_rows(report: Report, scope: ReportScope) -> Select[*tuple[Any, ...]]:
    values: list[Label[Any]] = [column.value.label(column.key) for column in report.columns]
    query = report.select_source(scope).with_only_columns(*values, maintain_column_froms=True)
    return query.group_by(*report.group_by).order_by(*report.order_by)


def list_rows(
    report: Report, scope: ReportScope, *, offset: int = 0, limit: int | None = None
) -> list[dict[str, Any]]:
    query = select_rows(report, scope).offset(offset).limit(limit)
    return [row._asdict() for row in db.session.execute(query)]


def get_totals(report: Report, scope: ReportScope) -> dict[str, Any]:
    totals: list[Label[Any]] = [
        column.total.label(column.key) for column in report.columns if column.total is not None
    ]
    query = report.select_source(scope).with_only_columns(*totals, maintain_column_froms=True)
    return db.session.execute(query).one()._asdict()


def generate_export_rows(report: Report, scope: ReportScope) -> Iterator[Sequence[CsvCell]]:
    """Yield the titles and then every row, through a server-side cursor."""
    yield [
        f"{column.title} (seconds)" if column.type is ReportColumnType.SECONDS else column.title
        for column in report.columns
    ]
    query = select_rows(report, scope).execution_options(yield_per=EXPORT_BATCH_SIZE)
    yield from db.session.execute(query)
