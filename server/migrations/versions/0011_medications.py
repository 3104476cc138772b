"""Medications and dose logs."""

import sqlalchemy as sa
from alembic import op

from migrations.entity_tables import create_entity_table

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    create_entity_table("medications", sa.Uuid(), {"start": sa.Date()})
    create_entity_table(
        "dose_logs",
        sa.Text(),
        {
            "medication_id": sa.Uuid(),
            "scheduled_at": sa.DateTime(timezone=True),
            "status": sa.Text(),
        },
        parent=("medication_id", "medications"),
    )


def downgrade() -> None:
    op.execute("DROP TABLE dose_logs, medications")
