"""Accounts, employers, sign-in and rate limits."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

from migrations.row_security import (
    CURRENT_LOOKUP_KEY,
    CURRENT_USER_ID,
    create_request_role,
    enable_row_security,
    get_request_role,
)

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)
ROLE = ENUM("member", "professional", "lab_operator", name="account_role", create_type=False)
MAILBOX_KIND = ENUM("unknown", "work", "personal", name="mailbox_kind", create_type=False)
PLATFORM = ENUM("ios", "android", name="device_platform", create_type=False)
APPROVAL_STATUS = ENUM("pending", "approved", "denied", name="approval_status", create_type=False)
ENUM_TYPES = (ROLE, MAILBOX_KIND, PLATFORM, APPROVAL_STATUS)


def create_user_id_column() -> sa.Column[Any]:
    foreign_key = sa.ForeignKey("accounts.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid, foreign_key, primary_key=True)


def create_device_columns() -> list[sa.Column[Any]]:
    return [
        create_user_id_column(),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("device_id", sa.Uuid, nullable=False),
        sa.Column("device_name", sa.Text, nullable=False),
        sa.Column("platform", PLATFORM, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    ]


def create_mailed_code_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("failed_attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    ]


def create_tables() -> None:
    op.create_table(
        "employers",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("join_code", sa.Text, nullable=False, unique=True),
        sa.Column("active", sa.Boolean, nullable=False),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("role", ROLE, nullable=False),
        sa.Column(
            "employer_id", sa.Uuid, sa.ForeignKey("employers.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("mailbox_kind", MAILBOX_KIND, nullable=False),
        sa.Column("recovery_code_hash", sa.Text),
        sa.Column("unconfirmed_recovery_code_hash", sa.Text),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("deletion_requested_at", TIMESTAMP),
    )
    op.create_table(
        "email_changes",
        create_user_id_column(),
        sa.Column("new_email", sa.Text, nullable=False),
        sa.Column("is_personal", sa.Boolean, nullable=False),
        *create_mailed_code_columns(),
    )
    op.create_table(
        "sign_in_tokens",
        sa.Column("token_hash", sa.Text, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, index=True),
        *create_mailed_code_columns(),
    )
    op.create_table(
        "device_sessions",
        *create_device_columns(),
        sa.Column("renewed_at", TIMESTAMP, nullable=False),
        sa.Column("notices_read_at", TIMESTAMP, nullable=False),
        sa.Column("revoked_at", TIMESTAMP),
    )
    op.create_table(
        "device_approvals",
        *create_device_columns(),
        sa.Column("status", APPROVAL_STATUS, nullable=False),
        sa.Column("confirmation_code", sa.Text, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sa.Text, primary_key=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )


def upgrade() -> None:
    create_request_role()
    for enum_type in ENUM_TYPES:
        enum_type.create(op.get_bind())
    create_tables()

    enable_row_security("accounts", f"id = {CURRENT_USER_ID}", "SELECT, INSERT, UPDATE")
    op.execute(
        f"CREATE POLICY lookup ON accounts FOR SELECT TO {get_request_role()}"
        f" USING (email = {CURRENT_LOOKUP_KEY})"
    )
    enable_row_security(
        "employers",
        f"join_code = {CURRENT_LOOKUP_KEY}"
        f" OR id = (SELECT employer_id FROM accounts WHERE accounts.id = {CURRENT_USER_ID})",
        "SELECT",
    )
    enable_row_security("sign_in_tokens", f"{CURRENT_LOOKUP_KEY} IN (email, token_hash)")
    enable_row_security("rate_limit_windows", f"key_hash = {CURRENT_LOOKUP_KEY}")
    for table_name in ("email_changes", "device_sessions", "device_approvals"):
        enable_row_security(table_name)


def downgrade() -> None:
    # The request role stays: other databases of the same login may use it.
    op.execute(
        "DROP TABLE rate_limit_windows, device_approvals, device_sessions, sign_in_tokens,"
        " email_changes, accounts, employers"
    )
    for enum_type in ENUM_TYPES:
        enum_type.drop(op.get_bind())
