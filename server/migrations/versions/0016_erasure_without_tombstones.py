"""Let an erasure delete rows, and delete the tombstones that earlier erasures left."""

from alembic import op
from sqlalchemy import text

from migrations.row_security import get_request_role

revision = "0016"
down_revision = "0015"

TABLE_NAMES_BY_MODULE = {
    "calm": ["sessions"],
    "cycle": ["cycle_days", "pregnancies"],
    "habits": ["habit_checks", "habits"],
    "medications": ["dose_logs", "medications"],
    "mood": ["mood_entries", "mood_tags"],
    "movement": ["movement_settings", "step_days", "workouts"],
    "nutrition": ["meal_entries", "water_entries", "water_goals"],
    "sleep": ["sleep_entries"],
    "vitals": ["vital_readings", "vitals_settings"],
}
ENTITY_TABLE_NAMES = [
    "profiles",
    "reminder_settings",
    *(name for names in TABLE_NAMES_BY_MODULE.values() for name in names),
]


def delete_erasure_tombstones(module: str, table_name: str) -> None:
    # A device drops its rows up to erased_at. It needs the tombstone to drop a later row.
    op.execute(f"""
        DELETE FROM {table_name} USING module_erasures
        WHERE module_erasures.user_id = {table_name}.user_id AND module = '{module}'
            AND is_deleted AND updated_at <= erased_at
    """)


def close_sequence_gaps() -> None:
    """Renumber the rows of each member with an erasure, as dayleaf.erasure.modules does."""
    connection = op.get_bind()
    select_sequences = " UNION ALL ".join(
        f"SELECT sequence FROM {name} WHERE user_id = :user_id" for name in ENTITY_TABLE_NAMES
    )
    counters = connection.execute(
        text(
            "SELECT user_id, last_sequence FROM sync_counters"
            " WHERE user_id IN (SELECT user_id FROM module_erasures) FOR UPDATE"
        )
    )
    for user_id, last_sequence in counters.all():
        sequences = sorted(connection.scalars(text(select_sequences), {"user_id": user_id}))
        offset = last_sequence - len(sequences)
        for name in ENTITY_TABLE_NAMES:
            connection.execute(
                text(f"""
                    UPDATE {name}
                    SET sequence = :offset + width_bucket(sequence, CAST(:sequences AS bigint[]))
                    WHERE user_id = :user_id
                """),
                {"user_id": user_id, "sequences": sequences, "offset": offset},
            )


def upgrade() -> None:
    op.execute(f"GRANT DELETE ON {', '.join(ENTITY_TABLE_NAMES)} TO {get_request_role()}")
    for module, table_names in TABLE_NAMES_BY_MODULE.items():
        for table_name in table_names:
            delete_erasure_tombstones(module, table_name)
    close_sequence_gaps()


def downgrade() -> None:
    op.execute(f"REVOKE DELETE ON {', '.join(ENTITY_TABLE_NAMES)} FROM {get_request_role()}")
