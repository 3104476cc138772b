"""Append-only access records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

from migrations.row_security import CURRENT_USER_ID, enable_row_security

revision = "0003"
down_revision = "0002"

ACTION = ENUM("opened", "changed", name="access_action")
RESOURCE = ENUM("booking", "report", "consultation", name="access_resource")
IS_WRITTEN_BY_STAFF_CALLER = (
    f"staff_id = {CURRENT_USER_ID} AND staff_role <> 'member'"
    f" AND staff_role = (SELECT role FROM accounts WHERE accounts.id = {CURRENT_USER_ID})"
)


def create_append_only_triggers() -> None:
    """Stop the table's owner too, whom privileges and policies do not."""
    op.execute("""
        CREATE FUNCTION refuse_modification() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE insufficient_privilege USING MESSAGE = TG_TABLE_NAME || ' is append-only';
        END $$
    """)
    op.execute(
        "CREATE TRIGGER refuse_update BEFORE UPDATE OR TRUNCATE ON access_records"
        " EXECUTE FUNCTION refuse_modification()"
    )
    # The cascade from a deleted account runs inside the foreign key's trigger, at depth 1.
    op.execute(
        "CREATE TRIGGER refuse_delete BEFORE DELETE ON access_records FOR EACH ROW"
        " WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_modification()"
    )


def upgrade() -> None:
    op.create_table(
        "access_records",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("accessed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_id", sa.Uuid, nullable=False),
        sa.Column("staff_name", sa.Text, nullable=False),
        sa.Column("staff_role", ENUM(name="account_role", create_type=False), nullable=False),
        sa.Column("action", ACTION, nullable=False),
        sa.Column("resource", RESOURCE, nullable=False),
        sa.Column("resource_id", sa.Uuid, nullable=False),
        sa.Index(None, "user_id", "accessed_at", "id"),
    )
    enable_row_security("access_records", privileges="SELECT, INSERT")
    # The member reads their records, but only staff write them.
    op.execute(f"ALTER POLICY request ON access_records WITH CHECK ({IS_WRITTEN_BY_STAFF_CALLER})")
    create_append_only_triggers()


def downgrade() -> None:
    op.execute("DROP TABLE access_records")
    op.execute("DROP FUNCTION refuse_modification")
    op.execute("DROP TYPE access_action, access_resource")
