"""Cycle days and pregnancies."""

import sqlalchemy as sa
from alembic import op

from migrations.entity_tables import create_entity_table

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    create_entity_table("cycle_days", sa.Text(), {"date": sa.Date()})
    create_entity_table("pregnancies", sa.Uuid(), {"active": sa.Boolean()})


def downgrade() -> None:
    op.execute("DROP TABLE pregnancies, cycle_days")
