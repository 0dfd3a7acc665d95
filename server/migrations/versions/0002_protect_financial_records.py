"""Protect financial records"""

from alembic import op

revision = "0002"
down_revision = "0001"

REFUSED_OPERATIONS_BY_TABLE = {
    "bills": "DELETE OR TRUNCATE",
    "payments": "DELETE OR TRUNCATE",
    "audit_entries": "UPDATE OR DELETE OR TRUNCATE",
    "cash_movements": "UPDATE OR DELETE OR TRUNCATE",
    "day_closes": "UPDATE OR DELETE OR TRUNCATE",
}


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION refuse_operation() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation
                USING MESSAGE = TG_OP || ' is not permitted on table=' || TG_TABLE_NAME;
        END
        $$
        """
    )
    for table, operations in REFUSED_OPERATIONS_BY_TABLE.items():
        op.execute(
            f"CREATE TRIGGER protect_{table} BEFORE {operations} ON {table}"
            " FOR EACH STATEMENT EXECUTE FUNCTION refuse_operation()"
        )


def downgrade() -> None:
    for table in REFUSED_OPERATIONS_BY_TABLE:
        op.execute(f"DROP TRIGGER protect_{table} ON {table}")
    op.execute("DROP FUNCTION refuse_operation()")
