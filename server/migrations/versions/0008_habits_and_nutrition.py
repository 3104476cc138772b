"""Habits and their checks, meals, drinks and water goals."""

import sqlalchemy as sa
from alembic import op

from migrations.entity_tables import create_entity_table

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    create_entity_table("habits", sa.Uuid(), {"archived": sa.Boolean()})
    create_entity_table(
        "habit_checks",
        sa.Text(),
        {"habit_id": sa.Uuid(), "date": sa.Date()},
        parent=("habit_id", "habits"),
    )
    create_entity_table(
        "meal_entries",
        sa.Uuid(),
        {
            "meal": sa.Text(),
            "kcal": sa.SmallInteger(),
            "at": sa.DateTime(timezone=True),
            "utc_offset_minutes": sa.SmallInteger(),
        },
    )
    create_entity_table(
        "water_entries",
        sa.Uuid(),
        {
            "ml": sa.SmallInteger(),
            "at": sa.DateTime(timezone=True),
            "utc_offset_minutes": sa.SmallInteger(),
        },
    )
    create_entity_table(
        "water_goals", sa.Text(), {"effective_from": sa.Date(), "goal_ml": sa.SmallInteger()}
    )


def downgrade() -> None:
    op.execute("DROP TABLE water_goals, water_entries, meal_entries, habit_checks, habits")
