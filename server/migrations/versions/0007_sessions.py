"""Breathing and focus sessions."""

import sqlalchemy as sa
from alembic import op

from migrations.entity_tables import create_entity_table

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    create_entity_table(
        "sessions",
        sa.Uuid(),
        {
            "kind": sa.Text(),
            "pattern": sa.Text(),
            "minutes": sa.SmallInteger(),
            "started_at": sa.DateTime(timezone=True),
            "utc_offset_minutes": sa.SmallInteger(),
        },
    )


def downgrade() -> None:
    op.drop_table("sessions")
