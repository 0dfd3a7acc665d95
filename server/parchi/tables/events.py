from parchi.outlets.events import publish_record
from parchi.outlets.write_log import EventType
from parchi.tables.models import Table
from parchi.tables.schemas import TableResponse


def publish_table(table: Table) -> None:
    publish_record(EventType.TABLE_UPDATED, table, TableResponse)
