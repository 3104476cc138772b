"""Reminder settings."""

import sqlalchemy as sa
from alembic import op

from migrations.entity_tables import create_entity_table

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    create_entity_table("reminder_settings", sa.Text(), {})


def downgrade() -> None:
    op.drop_table("reminder_settings")
