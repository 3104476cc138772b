"""Indexes in the order of the inbox's two lists, so that a page reads no other thread."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.drop_index("ix_consultations_professional_id_status_last_activity_at")
    op.create_index(None, "consultations", ["professional_id", "last_activity_at"])
    op.create_index(
        None,
        "consultations",
        ["professional_id", "waiting_since"],
        postgresql_where=sa.text("status = 'open'"),
    )


def downgrade() -> None:
    op.drop_index("ix_consultations_professional_id_waiting_since")
    op.drop_index("ix_consultations_professional_id_last_activity_at")
    op.create_index(None, "consultations", ["professional_id", "status", "last_activity_at"])
