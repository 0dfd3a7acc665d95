import logging

from alembic import context

from parchi.extensions import db
from parchi.models import JsonDocument


def render_item(item_type, item, autogen_context):
    """Write JsonDocument columns as JSONB, so that a migration imports no application code."""
    if item_type == "type" and isinstance(item, JsonDocument):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
