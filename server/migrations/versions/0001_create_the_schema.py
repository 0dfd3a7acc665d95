"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "outlets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "INR",
                "AED",
                "AUD",
                "BDT",
                "CAD",
                "EUR",
                "GBP",
                "LKR",
                "MYR",
                "NPR",
                "SGD",
                "USD",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tax_rate", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("bill_footer", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("day_start_hour", sa.Integer(), nullable=False),
        sa.Column("last_closed_business_date", sa.Date(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("fssai_number", sa.Text(), nullable=True),
        sa.Column("upi_id", sa.Text(), nullable=True),
        sa.Column("prices_include_tax", sa.Boolean(), nullable=False),
        sa.Column("round_total", sa.Boolean(), nullable=False),
        sa.Column("is_bill_of_supply", sa.Boolean(), nullable=False),
        sa.Column("staff_discount_limit_percent", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("bill_counter", sa.Integer(), nullable=False),
        sa.Column("kot_counter", sa.Integer(), nullable=False),
        sa.Column("token_counter", sa.Integer(), nullable=False),
        sa.Column("daily_counter_date", sa.Date(), nullable=True),
        sa.Column("cursor", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("tax_rate BETWEEN 0 AND 28", name=op.f("ck_outlets_tax_rate_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outlets")),
        sa.UniqueConstraint("join_code", name=op.f("uq_outlets_join_code")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_device_sessions_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "waiter", "kitchen", "counter", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "active", "removed", name="memberstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_members_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_members_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("outlet_id", "user_id", name=op.f("uq_members_outlet_id_user_id")),
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_table(
        "option_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("min_choices", sa.Integer(), nullable=False),
        sa.Column("max_choices", sa.Integer(), nullable=False),
        sa.Column("options", postgresql.JSONB(), nullable=False),
        sa.Column("removed_options", postgresql.JSONB(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_option_groups_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_option_groups")),
    )
    op.create_index(
        op.f("ix_option_groups_outlet_id"), "option_groups", ["outlet_id"], unique=False
    )
    op.create_table(
        "stations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_stations_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stations")),
    )
    op.create_index(op.f("ix_stations_outlet_id"), "stations", ["outlet_id"], unique=False)
    op.create_table(
        "tables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column("section", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("free", "occupied", "billed", name="tablestate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("min_base_cursor", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_tables_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tables")),
    )
    op.create_index(op.f("ix_tables_outlet_id"), "tables", ["outlet_id"], unique=False)
    op.create_table(
        "write_log",
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("cursor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("events", sa.JSON(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("response_status", sa.Integer(), nullable=False),
        sa.Column("response_body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_write_log_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("outlet_id", "cursor", name=op.f("pk_write_log")),
        sa.UniqueConstraint(
            "outlet_id",
            "user_id",
            "idempotency_key",
            name=op.f("uq_write_log_outlet_id_user_id_idempotency_key"),
        ),
    )
    op.create_index(op.f("ix_write_log_created_at"), "write_log", ["created_at"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "lineCancelled",
                "discountApplied",
                "billVoided",
                "billReopened",
                "billReprinted",
                "billWrittenOff",
                "paymentCorrected",
                "priceChanged",
                "roleChanged",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("old_value", sa.Text(), nullable=True),
        sa.Column("new_value", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_audit_entries_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_audit_entries_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_outlet_id_business_date_id"),
        "audit_entries",
        ["outlet_id", "business_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_outlet_id_id"), "audit_entries", ["outlet_id", "id"], unique=False
    )
    op.create_table(
        "cash_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="cashdirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_cash_movements_amount_positive")),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_cash_movements_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_cash_movements_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_movements")),
    )
    op.create_index(
        op.f("ix_cash_movements_outlet_id_business_date"),
        "cash_movements",
        ["outlet_id", "business_date"],
        unique=False,
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("station_id", sa.Uuid(), nullable=True),
        sa.Column("tax_name", sa.Text(), nullable=True),
        sa.Column("tax_rate", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_categories_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["station_id"],
            ["stations.id"],
            name=op.f("fk_categories_station_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(op.f("ix_categories_outlet_id"), "categories", ["outlet_id"], unique=False)
    op.create_table(
        "day_closes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=False),
        sa.Column("summary", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["closed_by"],
            ["members.id"],
            name=op.f("fk_day_closes_closed_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_day_closes_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_day_closes")),
        sa.UniqueConstraint("outlet_id", "number", name=op.f("uq_day_closes_outlet_id_number")),
    )
    op.create_table(
        "device_presences",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Uuid(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_device_presences_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("member_id", "session_id", name=op.f("pk_device_presences")),
    )
    op.create_index(
        op.f("ix_device_presences_socket_id"), "device_presences", ["socket_id"], unique=False
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("dineIn", "takeaway", name="ordertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "billed",
                "settled",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("table_id", sa.Uuid(), nullable=True),
        sa.Column("token_number", sa.Integer(), nullable=True),
        sa.Column("customer_name", sa.Text(), nullable=True),
        sa.Column("waiter_id", sa.Uuid(), nullable=False),
        sa.Column("waiter_name", sa.Text(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("parent_order_id", sa.Uuid(), nullable=True),
        sa.Column("merged_into_order_id", sa.Uuid(), nullable=True),
        sa.Column("alias_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("min_base_cursor", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["merged_into_order_id"],
            ["orders.id"],
            name=op.f("fk_orders_merged_into_order_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_orders_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["parent_order_id"],
            ["orders.id"],
            name=op.f("fk_orders_parent_order_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["table_id"],
            ["tables.id"],
            name=op.f("fk_orders_table_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["waiter_id"],
            ["members.id"],
            name=op.f("fk_orders_waiter_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        "ix_orders_active",
        "orders",
        ["outlet_id", "table_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'billed')"),
    )
    op.create_index(
        "uq_orders_active_table",
        "orders",
        ["table_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('open', 'billed') AND parent_order_id IS NULL"),
    )
    op.create_table(
        "printers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("host", sa.Text(), nullable=False),
        sa.Column("port", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("kitchen", "counter", name="printerrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("column_count", sa.Integer(), nullable=False),
        sa.Column("station_id", sa.Uuid(), nullable=True),
        sa.Column(
            "last_status",
            sa.Enum(
                "unknown",
                "ready",
                "paperLow",
                "paperOut",
                "coverOpen",
                "unreachable",
                "interrupted",
                "error",
                name="printerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_printers_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["station_id"],
            ["stations.id"],
            name=op.f("fk_printers_station_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_printers")),
    )
    op.create_index(op.f("ix_printers_outlet_id"), "printers", ["outlet_id"], unique=False)
    op.create_table(
        "bills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("unpaid", "settled", "void", name="billstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("live_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("header", postgresql.JSONB(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount_percent", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("discount_reason", sa.Text(), nullable=False),
        sa.Column("taxable_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("taxes", postgresql.JSONB(), nullable=False),
        sa.Column("tax", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("round_off", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("change_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by", sa.Uuid(), nullable=True),
        sa.Column("voided_by_name", sa.Text(), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=False),
        sa.Column("is_written_off", sa.Boolean(), nullable=False),
        sa.Column("refund_business_date", sa.Date(), nullable=True),
        sa.Column("print_jobs", postgresql.JSONB(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "LEAST(subtotal, discount, taxable_amount, tax, total, change_amount) >= 0",
            name=op.f("ck_bills_amounts_not_negative"),
        ),
        sa.CheckConstraint("discount <= subtotal", name=op.f("ck_bills_discount_within_subtotal")),
        sa.CheckConstraint(
            "total = taxable_amount + tax + round_off", name=op.f("ck_bills_total_equals_parts")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["members.id"],
            name=op.f("fk_bills_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["order_id"],
            ["orders.id"],
            name=op.f("fk_bills_order_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_bills_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["voided_by"],
            ["members.id"],
            name=op.f("fk_bills_voided_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bills")),
        sa.UniqueConstraint("outlet_id", "number", name=op.f("uq_bills_outlet_id_number")),
    )
    op.create_index(
        op.f("ix_bills_outlet_id_business_date_number"),
        "bills",
        ["outlet_id", "business_date", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bills_outlet_id_live_until"), "bills", ["outlet_id", "live_until"], unique=False
    )
    op.create_index(
        "ix_bills_refunded",
        "bills",
        ["outlet_id", "refund_business_date"],
        unique=False,
        postgresql_where=sa.text("refund_business_date IS NOT NULL"),
    )
    op.create_index(
        "ix_bills_void",
        "bills",
        ["outlet_id", "business_date"],
        unique=False,
        postgresql_where=sa.text("status = 'void'"),
    )
    op.create_index(
        "uq_bills_order",
        "bills",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'void'"),
    )
    op.create_table(
        "kots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("new", "cancel", name="kotkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("sent", "preparing", "ready", name="kotstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("station_id", sa.Uuid(), nullable=True),
        sa.Column("original_kot_id", sa.Uuid(), nullable=True),
        sa.Column("table_label", sa.Text(), nullable=True),
        sa.Column("header", postgresql.JSONB(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("sent_offline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("live_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("print_jobs", postgresql.JSONB(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["members.id"],
            name=op.f("fk_kots_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["order_id"],
            ["orders.id"],
            name=op.f("fk_kots_order_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["original_kot_id"],
            ["kots.id"],
            name=op.f("fk_kots_original_kot_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_kots_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["station_id"],
            ["stations.id"],
            name=op.f("fk_kots_station_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kots")),
        sa.UniqueConstraint(
            "outlet_id",
            "business_date",
            "number",
            name=op.f("uq_kots_outlet_id_business_date_number"),
        ),
    )
    op.create_index(
        op.f("ix_kots_outlet_id_live_until"), "kots", ["outlet_id", "live_until"], unique=False
    )
    op.create_table(
        "menu_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("is_veg", sa.Boolean(), nullable=False),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("option_group_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("was_ordered", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("price >= 0", name=op.f("ck_menu_items_price_not_negative")),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["categories.id"],
            name=op.f("fk_menu_items_category_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_menu_items_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_items")),
    )
    op.create_index(op.f("ix_menu_items_outlet_id"), "menu_items", ["outlet_id"], unique=False)
    op.create_table(
        "pending_summary_emails",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("day_close_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["day_close_id"],
            ["day_closes.id"],
            name=op.f("fk_pending_summary_emails_day_close_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_summary_emails")),
    )
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=False),
        sa.Column("name_snapshot", sa.Text(), nullable=False),
        sa.Column("price_snapshot", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("options", postgresql.JSONB(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("held", sa.Boolean(), nullable=False),
        sa.Column("kot_id", sa.Uuid(), nullable=True),
        sa.Column("kot_line_id", sa.Uuid(), nullable=True),
        sa.Column("cancelled", sa.Boolean(), nullable=False),
        sa.Column("cancel_reason", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("price_snapshot >= 0", name=op.f("ck_order_lines_price_not_negative")),
        sa.CheckConstraint("qty > 0", name=op.f("ck_order_lines_qty_positive")),
        sa.ForeignKeyConstraint(
            ["kot_id"],
            ["kots.id"],
            name=op.f("fk_order_lines_kot_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["menu_item_id"],
            ["menu_items.id"],
            name=op.f("fk_order_lines_menu_item_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["order_id"],
            ["orders.id"],
            name=op.f("fk_order_lines_order_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
    )
    op.create_index(op.f("ix_order_lines_kot_id"), "order_lines", ["kot_id"], unique=False)
    op.create_index(op.f("ix_order_lines_order_id"), "order_lines", ["order_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("upi", "card", "cash", name="paymentmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("reversal_business_date", sa.Date(), nullable=True),
        sa.Column("voided", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount_positive")),
        sa.ForeignKeyConstraint(
            ["bill_id"],
            ["bills.id"],
            name=op.f("fk_payments_bill_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["members.id"],
            name=op.f("fk_payments_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["outlet_id"],
            ["outlets.id"],
            name=op.f("fk_payments_outlet_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_bill_id"), "payments", ["bill_id"], unique=False)
    op.create_index(
        op.f("ix_payments_outlet_id_business_date"),
        "payments",
        ["outlet_id", "business_date"],
        unique=False,
    )
    op.create_index(
        "ix_payments_reversed",
        "payments",
        ["outlet_id", "reversal_business_date"],
        unique=False,
        postgresql_where=sa.text("reversal_business_date IS NOT NULL"),
    )
    op.create_table(
        "sale_lines",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("is_refund", sa.Boolean(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category_name", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["bill_id"],
            ["bills.id"],
            name=op.f("fk_sale_lines_bill_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sale_lines")),
    )
    op.create_index(
        op.f("ix_sale_lines_outlet_id_business_date"),
        "sale_lines",
        ["outlet_id", "business_date"],
        unique=False,
    )
    op.create_table(
        "sale_taxes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("is_refund", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rate", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("taxable_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["bill_id"],
            ["bills.id"],
            name=op.f("fk_sale_taxes_bill_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sale_taxes")),
    )
    op.create_index(
        op.f("ix_sale_taxes_outlet_id_business_date"),
        "sale_taxes",
        ["outlet_id", "business_date"],
        unique=False,
    )
    op.create_table(
        "sales",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("outlet_id", sa.Uuid(), nullable=False),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("is_refund", sa.Boolean(), nullable=False),
        sa.Column("local_hour", sa.Integer(), nullable=False),
        sa.Column("waiter_id", sa.Uuid(), nullable=False),
        sa.Column("waiter_name", sa.Text(), nullable=False),
        sa.Column(
            "order_type",
            sa.Enum("dineIn", "takeaway", name="ordertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_duration_seconds", sa.Integer(), nullable=True),
        sa.Column("subtotal", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("taxable_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("round_off", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["bill_id"],
            ["bills.id"],
            name=op.f("fk_sales_bill_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
    )
    op.create_index(
        op.f("ix_sales_outlet_id_business_date"),
        "sales",
        ["outlet_id", "business_date"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_sales_outlet_id_business_date"), table_name="sales")
    op.drop_table("sales")
    op.drop_index(op.f("ix_sale_taxes_outlet_id_business_date"), table_name="sale_taxes")
    op.drop_table("sale_taxes")
    op.drop_index(op.f("ix_sale_lines_outlet_id_business_date"), table_name="sale_lines")
    op.drop_table("sale_lines")
    op.drop_index(
        "ix_payments_reversed",
        table_name="payments",
        postgresql_where=sa.text("reversal_business_date IS NOT NULL"),
    )
    op.drop_index(op.f("ix_payments_outlet_id_business_date"), table_name="payments")
    op.drop_index(op.f("ix_payments_bill_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_order_lines_order_id"), table_name="order_lines")
    op.drop_index(op.f("ix_order_lines_kot_id"), table_name="order_lines")
    op.drop_table("order_lines")
    op.drop_table("pending_summary_emails")
    op.drop_index(op.f("ix_menu_items_outlet_id"), table_name="menu_items")
    op.drop_table("menu_items")
    op.drop_index(op.f("ix_kots_outlet_id_live_until"), table_name="kots")
    op.drop_table("kots")
    op.drop_index(
        "uq_bills_order", table_name="bills", postgresql_where=sa.text("status <> 'void'")
    )
    op.drop_index("ix_bills_void", table_name="bills", postgresql_where=sa.text("status = 'void'"))
    op.drop_index(
        "ix_bills_refunded",
        table_name="bills",
        postgresql_where=sa.text("refund_business_date IS NOT NULL"),
    )
    op.drop_index(op.f("ix_bills_outlet_id_live_until"), table_name="bills")
    op.drop_index(op.f("ix_bills_outlet_id_business_date_number"), table_name="bills")
    op.drop_table("bills")
    op.drop_index(op.f("ix_printers_outlet_id"), table_name="printers")
    op.drop_table("printers")
    op.drop_index(
        "uq_orders_active_table",
        table_name="orders",
        postgresql_where=sa.text("status IN ('open', 'billed') AND parent_order_id IS NULL"),
    )
    op.drop_index(
        "ix_orders_active",
        table_name="orders",
        postgresql_where=sa.text("status IN ('open', 'billed')"),
    )
    op.drop_table("orders")
    op.drop_index(op.f("ix_device_presences_socket_id"), table_name="device_presences")
    op.drop_table("device_presences")
    op.drop_table("day_closes")
    op.drop_index(op.f("ix_categories_outlet_id"), table_name="categories")
    op.drop_table("categories")
    op.drop_index(op.f("ix_cash_movements_outlet_id_business_date"), table_name="cash_movements")
    op.drop_table("cash_movements")
    op.drop_index(op.f("ix_audit_entries_outlet_id_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_outlet_id_business_date_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_write_log_created_at"), table_name="write_log")
    op.drop_table("write_log")
    op.drop_index(op.f("ix_tables_outlet_id"), table_name="tables")
    op.drop_table("tables")
    op.drop_index(op.f("ix_stations_outlet_id"), table_name="stations")
    op.drop_table("stations")
    op.drop_index(op.f("ix_option_groups_outlet_id"), table_name="option_groups")
    op.drop_table("option_groups")
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("outlets")
