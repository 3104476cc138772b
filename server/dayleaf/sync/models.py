from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.accounts.models import Account
from dayleaf.database import Base


class SyncCounter(Base):
    """The source of a member's row sequences. Every writer locks it until it commits."""

    __tablename__ = "sync_counters"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    last_sequence: Mapped[int] = mapped_column(BigInteger)


class ModuleErasure(Base):
    """The latest erasure of a module. A write stamped at or before it is not stored."""

    __tablename__ = "module_erasures"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    module: Mapped[str] = mapped_column(primary_key=True)
    erased_at: Mapped[datetime]
