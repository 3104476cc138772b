"""Professionals, consultations and messages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

from migrations.row_security import CURRENT_USER_ID, enable_row_security, get_request_role

revision = "0014"
down_revision = "0013"

TIMESTAMP = sa.DateTime(timezone=True)
STATUS = ENUM("open", "closed", name="consultation_status")
CLOSE_REASON = ENUM("finished", "professional_left", "member_left", name="close_reason")
PARTY = ENUM("member", "professional", name="consultation_party")
KIND = ENUM("text", "summary", "withdrawn_summary", name="message_kind")
IS_ASSIGNED = (
    f"professional_id = (SELECT id FROM professionals WHERE account_id = {CURRENT_USER_ID})"
)


def create_tables() -> None:
    op.create_table(
        "professionals",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "account_id", sa.Uuid, sa.ForeignKey("accounts.id", ondelete="SET NULL"), unique=True
        ),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("specialty", sa.Text, nullable=False),
        sa.Column("bio", sa.Text, nullable=False),
        sa.Column("available", sa.Boolean, nullable=False),
    )
    op.create_table(
        "consultations",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid, primary_key=True, unique=True),
        sa.Column("professional_id", sa.Uuid, sa.ForeignKey("professionals.id"), nullable=False),
        sa.Column("status", STATUS, nullable=False),
        sa.Column("close_reason", CLOSE_REASON),
        sa.Column("encrypted_member_name", sa.LargeBinary, nullable=False),
        sa.Column("last_sequence", sa.Integer, nullable=False),
        sa.Column("member_read_sequence", sa.Integer, nullable=False),
        sa.Column("professional_read_sequence", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("last_activity_at", TIMESTAMP, nullable=False),
        sa.Column("closed_at", TIMESTAMP),
        sa.Column("waiting_since", TIMESTAMP),
        sa.Column("access_recorded_at", TIMESTAMP),
        sa.Column("notice_due_at", TIMESTAMP),
        sa.Column("notice_checked_sequence", sa.Integer, nullable=False),
        sa.Index(
            None,
            "user_id",
            "professional_id",
            unique=True,
            postgresql_where=sa.text("status = 'open'"),
        ),
        sa.Index(None, "professional_id", "status", "last_activity_at"),
        sa.Index(None, "notice_due_at", postgresql_where=sa.text("notice_due_at IS NOT NULL")),
    )
    op.create_table(
        "messages",
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("consultation_id", sa.Uuid, primary_key=True),
        sa.Column("sequence", sa.Integer, primary_key=True),
        sa.Column("id", sa.Uuid, nullable=False),
        sa.Column("client_id", sa.Uuid, nullable=False),
        sa.Column("sender", PARTY, nullable=False),
        sa.Column("kind", KIND, nullable=False),
        sa.Column("encrypted_content", sa.LargeBinary),
        sa.Column("sent_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "consultation_id"],
            ["consultations.user_id", "consultations.id"],
            ondelete="CASCADE",
        ),
        sa.UniqueConstraint("consultation_id", "sender", "client_id"),
        sa.Index(None, "user_id", "consultation_id", postgresql_where=sa.text("kind <> 'text'")),
    )


def create_policies() -> None:
    role = get_request_role()
    enable_row_security(
        "professionals", f"account_id = {CURRENT_USER_ID}", "SELECT, UPDATE (available)"
    )
    op.execute(
        f"CREATE POLICY directory ON professionals FOR SELECT TO {role}"
        f" USING ({CURRENT_USER_ID} IS NOT NULL)"
    )
    for table_name in ("consultations", "messages"):
        enable_row_security(table_name, privileges="SELECT, INSERT, UPDATE")
    op.execute(
        "ALTER POLICY request ON messages"
        f" WITH CHECK (user_id = {CURRENT_USER_ID} AND sender = 'member')"
    )
    for command in ("select", "update"):
        op.execute(
            f"CREATE POLICY professional_{command} ON consultations FOR {command} TO {role}"
            f" USING ({IS_ASSIGNED})"
        )
    is_in_assigned_thread = (
        "EXISTS (SELECT FROM consultations"
        f" WHERE consultations.id = messages.consultation_id AND {IS_ASSIGNED})"
    )
    op.execute(
        f"CREATE POLICY professional_select ON messages FOR SELECT TO {role}"
        f" USING ({is_in_assigned_thread})"
    )
    op.execute(
        f"CREATE POLICY professional_insert ON messages FOR INSERT TO {role}"
        f" WITH CHECK (sender = 'professional' AND {is_in_assigned_thread})"
    )
    # The wrapped key decrypts the thread. No other ciphertext is visible to a professional.
    op.execute(
        f"CREATE POLICY professional_select ON member_keys FOR SELECT TO {role} USING (EXISTS"
        " (SELECT FROM consultations"
        f" WHERE consultations.user_id = member_keys.user_id AND {IS_ASSIGNED}))"
    )


def create_session_trigger() -> None:
    """Publish a `session` event (dayleaf/chat/events.py), whichever code ends the session."""
    op.execute("""
        CREATE FUNCTION publish_session_event() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('dayleaf_chat', CAST(
                json_build_object('kind', 'session', 'user_ids', ARRAY[OLD.user_id]) AS text
            ));
            RETURN NULL;
        END $$
    """)
    op.execute(
        "CREATE TRIGGER publish_session_event AFTER UPDATE OF revoked_at OR DELETE"
        " ON device_sessions FOR EACH ROW EXECUTE FUNCTION publish_session_event()"
    )


def upgrade() -> None:
    create_tables()
    create_policies()
    create_session_trigger()


def downgrade() -> None:
    op.execute("DROP FUNCTION publish_session_event CASCADE")
    op.execute("DROP POLICY professional_select ON member_keys")
    op.execute("DROP TABLE messages, consultations, professionals")
    op.execute("DROP TYPE consultation_status, close_reason, consultation_party, message_kind")
