"""The table layout that every synced entity shares."""

from collections.abc import Mapping

import sqlalchemy as sa
from alembic import op

from dayleaf.sync.entity import ColumnType
from migrations.row_security import enable_row_security


def create_entity_table(
    table_name: str,
    id_type: ColumnType,
    columns: Mapping[str, ColumnType],
    parent: tuple[str, str] | None = None,
) -> None:
    """Create an entity's table, with forced row-level security.

    `parent` is (a name in `columns`, the table that it references). The columns are nullable,
    because a tombstone holds no value.
    """
    data_column_names = ", ".join(f'"{name}"' for name in ["encrypted_fields", *columns])
    op.create_table(
        table_name,
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", id_type, primary_key=True),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid, nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("encrypted_fields", sa.LargeBinary),
        *(sa.Column(name, column_type) for name, column_type in columns.items()),
        sa.CheckConstraint(
            f"is_deleted = (num_nonnulls({data_column_names}) = 0)", name="tombstone_is_empty"
        ),
        sa.Index(f"ix_{table_name}_sequence", "user_id", "sequence"),
    )
    if parent:
        column_name, parent_table_name = parent
        reference = ["user_id", column_name]
        op.create_foreign_key(
            None, table_name, parent_table_name, reference, ["user_id", "id"], ondelete="CASCADE"
        )
        op.create_index(f"ix_{table_name}_parent", table_name, reference)
    enable_row_security(table_name)
