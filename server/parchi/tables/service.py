"""Table administration."""

from collections.abc import Sequence
from uuid import UUID

from parchi import limits
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError
from parchi.extensions import db
from parchi.outlets.access import get_current_member, get_outlet_record, select_outlet_records
from parchi.record_rules import check_name_unique, check_record_count
from parchi.tables.events import publish_table
from parchi.tables.models import Table
from parchi.tables.schemas import CreateTableRequest, TableState, UpdateTableRequest

TABLES_QUERY = select_outlet_records(Table).where(~Table.deleted).order_by(Table.label)


def list_tables() -> list[Table]:
    return list(db.session.scalars(TABLES_QUERY))


def create_tables(requests: Sequence[CreateTableRequest]) -> list[Table]:
    """Labels are unique across sections, because a ticket shows only the label."""
    labels = [table.label for table in list_tables()]
    check_record_count(len(labels) + len(requests), limits.MAX_TABLES_PER_OUTLET, field="label")
    tables = []
    for request in requests:
        check_name_unique(request.label, labels, field="label")
        labels.append(request.label)
        table = Table(outlet_id=get_current_member().outlet_id, **dict(request))
        db.session.add(table)
        publish_table(table)
        tables.append(table)
    return tables


def update_table(table_id: UUID, request: UpdateTableRequest) -> Table:
    table = get_outlet_record(Table, table_id)
    other_labels = [other.label for other in list_tables() if other is not table]
    request.apply_changes(table)
    check_name_unique(table.label, other_labels, field="label")
    publish_table(table)
    return table


def delete_table(table_id: UUID) -> Table:
    table = get_outlet_record(Table, table_id)
    if table.state is not TableState.FREE:
        message = f"table_id={table_id} has state={table.state}"
        raise ConflictError(ErrorCode.TABLE_HAS_ORDER, message)
    table.deleted = True
    publish_table(table)
    return table
