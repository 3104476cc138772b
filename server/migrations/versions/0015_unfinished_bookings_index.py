"""An index of the bookings that still need work, for the console's lists by status."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

INDEX_NAME = "ix_bookings_unfinished"


def upgrade() -> None:
    op.create_index(
        INDEX_NAME,
        "bookings",
        ["slot_start", "id"],
        postgresql_where=sa.text(
            "status <> 'cancelled' AND (status <> 'report_ready' OR report_uploaded_at IS NULL)"
        ),
    )


def downgrade() -> None:
    op.drop_index(INDEX_NAME)
