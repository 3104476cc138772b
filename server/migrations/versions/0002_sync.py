"""Member keys, sync state, profiles and mood entries."""

from typing import Any

import sqlalchemy as sa
from alembic import op

from migrations.entity_tables import create_entity_table
from migrations.row_security import enable_row_security

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def create_member_table(table_name: str, *columns: sa.Column[Any], privileges: str) -> None:
    foreign_key = sa.ForeignKey("accounts.id", ondelete="CASCADE")
    user_id = sa.Column("user_id", sa.Uuid, foreign_key, primary_key=True)
    op.create_table(table_name, user_id, *columns)
    enable_row_security(table_name, privileges=privileges)


def upgrade() -> None:
    op.create_table(
        "master_key_checks",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("ciphertext", sa.LargeBinary, nullable=False),
        sa.CheckConstraint("id = 1", name="single_row"),
    )
    enable_row_security("master_key_checks", "true", "SELECT, INSERT")
    create_member_table(
        "member_keys",
        sa.Column("wrapped_key", sa.LargeBinary, nullable=False),
        privileges="SELECT, INSERT",
    )
    create_member_table(
        "sync_counters",
        sa.Column("last_sequence", sa.BigInteger, nullable=False),
        privileges="SELECT, INSERT, UPDATE",
    )
    create_member_table(
        "module_erasures",
        sa.Column("module", sa.Text, primary_key=True),
        sa.Column("erased_at", TIMESTAMP, nullable=False),
        privileges="SELECT, INSERT, UPDATE",
    )
    create_entity_table(
        "profiles",
        sa.Text(),
        {
            "birth_year": sa.SmallInteger(),
            "units": sa.Text(),
            "theme": sa.Text(),
            "disclaimer_accepted_at": TIMESTAMP,
        },
    )
    create_entity_table(
        "mood_entries",
        sa.Uuid(),
        {"score": sa.SmallInteger(), "at": TIMESTAMP, "utc_offset_minutes": sa.SmallInteger()},
    )


def downgrade() -> None:
    op.execute(
        "DROP TABLE mood_entries, profiles, module_erasures, sync_counters, member_keys,"
        " master_key_checks"
    )
