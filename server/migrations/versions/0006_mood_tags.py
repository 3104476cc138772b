"""Mood tags."""

import sqlalchemy as sa
from alembic import op

from migrations.entity_tables import create_entity_table

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_entity_table("mood_tags", sa.Uuid(), {})


def downgrade() -> None:
    op.drop_table("mood_tags")
