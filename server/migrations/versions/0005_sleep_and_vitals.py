"""Sleep entries, vital readings and vitals settings."""

import sqlalchemy as sa
from alembic import op

from migrations.entity_tables import create_entity_table

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_entity_table(
        "sleep_entries",
        sa.Uuid(),
        {
            "bed_at": sa.DateTime(timezone=True),
            "wake_at": sa.DateTime(timezone=True),
            "quality": sa.SmallInteger(),
            "bed_utc_offset_minutes": sa.SmallInteger(),
            "utc_offset_minutes": sa.SmallInteger(),
        },
    )
    create_entity_table(
        "vital_readings",
        sa.Uuid(),
        {
            "type": sa.Text(),
            "value1": sa.Double(),
            "value2": sa.Double(),
            "unit": sa.Text(),
            "context": sa.Text(),
            "source": sa.Text(),
            "at": sa.DateTime(timezone=True),
            "utc_offset_minutes": sa.SmallInteger(),
        },
    )
    create_entity_table("vitals_settings", sa.Text(), {"glucose_unit": sa.Text()})


def downgrade() -> None:
    op.execute("DROP TABLE vitals_settings, vital_readings, sleep_entries")
