"""Notices about bookings and consultations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

from migrations.row_security import enable_row_security

revision = "0009"
down_revision = "0008"

KIND = ENUM(
    "visit_reminder",
    "booking_changed",
    "report_ready",
    "consultation_message",
    "consultation_closed",
    name="notice_kind",
)


def upgrade() -> None:
    op.create_table(
        "notices",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("kind", KIND, nullable=False),
        sa.Column("resource_id", sa.Uuid, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "resource_id", "kind"),
    )
    enable_row_security("notices")


def downgrade() -> None:
    op.execute("DROP TABLE notices")
    op.execute("DROP TYPE notice_kind")
