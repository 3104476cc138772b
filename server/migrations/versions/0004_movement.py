"""Workouts, daily step counts and movement settings."""

import sqlalchemy as sa
from alembic import op

from migrations.entity_tables import create_entity_table

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_entity_table(
        "workouts",
        sa.Uuid(),
        {
            "type": sa.Text(),
            "minutes": sa.Integer(),
            "kcal": sa.SmallInteger(),
            "distance_m": sa.Double(),
            "started_at": sa.DateTime(timezone=True),
            "utc_offset_minutes": sa.SmallInteger(),
        },
    )
    create_entity_table(
        "step_days",
        sa.Text(),
        {"date": sa.Date(), "steps": sa.Integer(), "is_partial": sa.Boolean()},
    )
    create_entity_table(
        "movement_settings",
        sa.Text(),
        {"step_goal": sa.Integer(), "auto_pause": sa.Boolean(), "spoken_splits": sa.Boolean()},
    )


def downgrade() -> None:
    op.execute("DROP TABLE movement_settings, step_days, workouts")
