"""The lab catalogue and schedule, bookings, payments, reports and visit reminders."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, ENUM, JSONB

from migrations.row_security import (
    CURRENT_LOOKUP_KEY,
    CURRENT_USER_ID,
    enable_row_security,
    get_request_role,
)

revision = "0012"
down_revision = "0011"

TIMESTAMP = sa.DateTime(timezone=True)
STAGES = ("confirmed", "sample_collected", "in_transit", "at_lab", "report_ready")
LABELS_BY_ENUM = {
    "booking_status": ("pending_payment", *STAGES, "cancelled"),
    "cancel_reason": (
        "travel",
        "schedule_conflict",
        "booked_by_mistake",
        "no_longer_needed",
        "other",
        "hold_expired",
        "account_deleted",
    ),
    "payment_status": ("pending", "processing", "failed", "succeeded", "unapplied"),
    "refund_status": ("none", "pending", "refunded", "failed"),
    "reminder_kind": ("habit", "medication", "visit", "checkin"),
}
IS_OPERATOR = f"(SELECT role FROM accounts WHERE accounts.id = {CURRENT_USER_ID}) = 'lab_operator'"


def get_enum(name: str) -> ENUM:
    return ENUM(*LABELS_BY_ENUM[name], name=name, create_type=False)


def create_required_columns(**types_by_name: Any) -> list[sa.Column[Any]]:
    return [sa.Column(name, type_, nullable=False) for name, type_ in types_by_name.items()]


def create_user_id_column() -> sa.Column[Any]:
    foreign_key = sa.ForeignKey("accounts.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid, foreign_key, primary_key=True)


def create_booking_key() -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["user_id", "booking_id"], ["bookings.user_id", "bookings.id"], ondelete="CASCADE"
    )


def create_payment_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("reference", sa.Text, nullable=False, unique=True),
        *create_required_columns(
            amount_minor=sa.Integer,
            currency=sa.Text,
            refund_minor=sa.Integer,
            refund_status=get_enum("refund_status"),
        ),
        sa.Column("refund_updated_at", TIMESTAMP),
    ]


def create_lab_tables() -> None:
    op.create_table(
        "lab_tests",
        sa.Column("id", sa.Uuid, primary_key=True),
        *create_required_columns(
            sort_index=sa.Integer,
            name=sa.Text,
            category=sa.Text,
            description=sa.Text,
            contents=ARRAY(sa.Text),
            included_test_ids=ARRAY(sa.Uuid),
            prep=sa.Text,
            price_minor=sa.Integer,
            currency=sa.Text,
            active=sa.Boolean,
        ),
    )
    op.create_table(
        "lab_schedules",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("document", JSONB, nullable=False),
        sa.CheckConstraint("id = 1", name="single_row"),
    )


def create_booking_tables() -> None:
    event_names = (*STAGES, "report_uploaded", "moved_by_lab", "cancelled")
    op.create_table(
        "bookings",
        create_user_id_column(),
        sa.Column("id", sa.Uuid, primary_key=True, unique=True),
        *create_required_columns(
            idempotency_key=sa.Uuid,
            request_hash=sa.Text,
            status=get_enum("booking_status"),
            encrypted_details=sa.LargeBinary,
            slot_start=TIMESTAMP,
            slot_end=TIMESTAMP,
            lab_time_zone=sa.Text,
            amount_minor=sa.Integer,
            currency=sa.Text,
            reschedule_count=sa.Integer,
            created_at=TIMESTAMP,
            hold_expires_at=TIMESTAMP,
        ),
        *(sa.Column(f"{name}_at", TIMESTAMP) for name in event_names),
        sa.Column("cancel_reason", get_enum("cancel_reason")),
        sa.UniqueConstraint("user_id", "idempotency_key"),
        sa.Index(None, "user_id", "slot_start", "id"),
        sa.Index(None, "slot_start", "id"),
        sa.Index(None, "hold_expires_at", postgresql_where=sa.text("status = 'pending_payment'")),
    )
    op.create_table(
        "booking_reports",
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("booking_id", sa.Uuid, primary_key=True),
        *create_required_columns(byte_count=sa.Integer, encrypted_content=sa.LargeBinary),
        create_booking_key(),
    )
    # Ciphertext does not compress.
    op.execute("ALTER TABLE booking_reports ALTER encrypted_content SET STORAGE EXTERNAL")


def create_payment_tables() -> None:
    is_refund_owed = sa.text("refund_status IN ('pending', 'failed')")
    op.create_table(
        "payments",
        sa.Column("user_id", sa.Uuid, primary_key=True),
        *create_payment_columns(),
        *create_required_columns(
            booking_id=sa.Uuid,
            status=get_enum("payment_status"),
            checkout_url=sa.Text,
            created_at=TIMESTAMP,
        ),
        sa.Column("paid_at", TIMESTAMP),
        create_booking_key(),
        sa.CheckConstraint("refund_minor BETWEEN 0 AND amount_minor", name="refund_within_amount"),
        sa.Index(None, "user_id", "booking_id"),
        sa.Index(None, "id"),
        sa.Index(None, "refund_updated_at", postgresql_where=is_refund_owed),
    )
    op.create_table(
        "retained_payments",
        *create_payment_columns(),
        sa.Column("paid_on", sa.Date, nullable=False),
    )


def create_reminder_tables() -> None:
    op.create_table(
        "reminders",
        create_user_id_column(),
        sa.Column("id", sa.Uuid, primary_key=True),
        *create_required_columns(
            kind=get_enum("reminder_kind"),
            ref_id=sa.Uuid,
            fire_at=TIMESTAMP,
            sent=sa.Boolean,
            scheduling_session_ids=ARRAY(sa.Uuid),
        ),
        sa.UniqueConstraint("user_id", "ref_id"),
        sa.Index(None, "fire_at", postgresql_where=sa.text("NOT sent")),
    )
    op.create_table(
        "visit_preferences",
        create_user_id_column(),
        sa.Column("time_zone", sa.Text),
        sa.Column("is_reminder_enabled", sa.Boolean, nullable=False),
    )


def create_policies() -> None:
    role = get_request_role()
    enable_row_security("lab_tests", "true", "SELECT")
    enable_row_security("lab_schedules", "true", "SELECT")
    enable_row_security("retained_payments", IS_OPERATOR, "SELECT, UPDATE")
    enable_row_security("reminders")
    for table_name in ("bookings", "payments", "booking_reports", "visit_preferences"):
        enable_row_security(table_name, privileges="SELECT, INSERT, UPDATE")
    for table_name in ("bookings", "payments"):
        for command in ("select", "update"):
            op.execute(
                f"CREATE POLICY operator_{command} ON {table_name} FOR {command} TO {role}"
                f" USING ({IS_OPERATOR})"
            )
    op.execute(
        f"CREATE POLICY lookup ON payments FOR SELECT TO {role}"
        f" USING (reference = {CURRENT_LOOKUP_KEY})"
    )
    # The wrapped key decrypts a booking's details. No other ciphertext is visible to an operator.
    op.execute(
        f"CREATE POLICY operator_select ON member_keys FOR SELECT TO {role} USING ({IS_OPERATOR}"
        " AND EXISTS (SELECT FROM bookings WHERE bookings.user_id = member_keys.user_id))"
    )


def create_count_function() -> None:
    """Let a request count every member's bookings in each slot, and learn nothing else."""
    op.execute("""
        CREATE FUNCTION count_slot_bookings(starts timestamptz[], ends timestamptz[])
        RETURNS bigint[] LANGUAGE plpgsql SECURITY DEFINER
        SET search_path = public, pg_temp AS $$
        DECLARE
            previous_setting text := coalesce(current_setting('dayleaf.maintenance', true), '');
            counts bigint[];
        BEGIN
            PERFORM set_config('dayleaf.maintenance', 'on', true);
            counts := ARRAY(
                SELECT (
                    SELECT count(*) FROM bookings
                    WHERE status <> 'cancelled'
                    AND slot_start < slot.ends_at AND slot_end > slot.starts_at
                    -- The longest slot, which bounds the index scan.
                    AND slot_start > slot.starts_at - interval '240 minutes'
                )
                FROM unnest(starts, ends) WITH ORDINALITY AS slot(starts_at, ends_at, slot_index)
                ORDER BY slot_index
            );
            PERFORM set_config('dayleaf.maintenance', previous_setting, true);
            RETURN counts;
        END $$
    """)
    op.execute("REVOKE ALL ON FUNCTION count_slot_bookings FROM PUBLIC")
    op.execute(f"GRANT EXECUTE ON FUNCTION count_slot_bookings TO {get_request_role()}")


def upgrade() -> None:
    for name in LABELS_BY_ENUM:
        get_enum(name).create(op.get_bind())
    create_lab_tables()
    create_booking_tables()
    create_payment_tables()
    create_reminder_tables()
    create_policies()
    create_count_function()


def downgrade() -> None:
    op.execute("DROP FUNCTION count_slot_bookings")
    op.execute("DROP POLICY operator_select ON member_keys")
    op.execute(
        "DROP TABLE visit_preferences, reminders, retained_payments, payments, booking_reports,"
        " bookings, lab_schedules, lab_tests"
    )
    op.execute(f"DROP TYPE {', '.join(LABELS_BY_ENUM)}")
