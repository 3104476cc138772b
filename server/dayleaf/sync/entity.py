"""The declaration from which an entity's table, sync, encryption, export and erasure follow."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    BigInteger,
    Boolean,
    Column,
    DateTime,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    LargeBinary,
    Table,
    Uuid,
)
from sqlalchemy.types import TypeEngine

from dayleaf.accounts.models import Account
from dayleaf.database import Base
from dayleaf.encryption.cipher import Cipher
from dayleaf.sync.fields import EntityData
from dayleaf.sync.keys import Key

ColumnType = TypeEngine[Any]


@dataclass(frozen=True)
class Parent:
    entity: "Entity"
    field_name: str


class Entity:
    """A kind of record that a member's devices sync.

    The fields of `data_model` that `columns` names are stored as typed, unencrypted columns, and
    so is the field that references `parent`. Every other field is encrypted. `module` is the
    tracking module whose erasure deletes the rows, or None if only account deletion does.
    `backfill_date_field` names the date of rows that a device refills from its system's history;
    an erasure also covers every earlier date that arrives after it.
    """

    def __init__(
        self,
        *,
        name: str,
        table_name: str,
        module: str | None,
        key: Key,
        data_model: type[EntityData],
        columns: Mapping[str, ColumnType],
        parent: Parent | None = None,
        backfill_date_field: str | None = None,
    ) -> None:
        # Rows are written through unnest(), which would flatten an array column.
        if any(isinstance(column_type, ARRAY) for column_type in columns.values()):
            raise ValueError(f"columns of {name} must be scalar; a list field needs no column")
        self.name = name
        self.module = module
        self.key = key
        self.data_model = data_model
        self.parent = parent
        self.backfill_date_field = backfill_date_field
        self.columns = dict(columns)
        if parent:
            self.columns[parent.field_name] = parent.entity.key.column_type
        self.table = self._create_table(table_name)
        self._adapter = TypeAdapter(data_model)
        self._column_names = set(self.columns)

    def _create_table(self, table_name: str) -> Table:
        table = Table(
            table_name,
            Base.metadata,
            Column("user_id", Uuid, ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True),
            Column("id", self.key.column_type, primary_key=True),
            Column("sequence", BigInteger, nullable=False),
            Column("updated_at", DateTime(timezone=True), nullable=False),
            Column("updated_by", Uuid, nullable=False),
            Column("is_deleted", Boolean, nullable=False),
            Column("encrypted_fields", LargeBinary),
            *(Column(name, column_type) for name, column_type in self.columns.items()),
            Index(f"ix_{table_name}_sequence", "user_id", "sequence"),
        )
        if self.parent:
            reference = [table.c.user_id, table.c[self.parent.field_name]]
            parent_key = list(self.parent.entity.table.primary_key)
            table.append_constraint(ForeignKeyConstraint(reference, parent_key, ondelete="CASCADE"))
            Index(f"ix_{table_name}_parent", *reference)
        return table

    def encrypt_fields(self, cipher: Cipher, row_id: str, data: EntityData) -> bytes:
        """Encrypt, as one JSON object, the fields of `data` that have no column."""
        plaintext = self._adapter.dump_json(data, exclude=self._column_names)
        return cipher.encrypt(plaintext, f"{self.name}/{row_id}")

    def decrypt_fields(self, cipher: Cipher, row_id: str, ciphertext: bytes) -> bytes:
        return cipher.decrypt(ciphertext, f"{self.name}/{row_id}")
