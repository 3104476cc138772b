from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.accounts.models import Account
from dayleaf.database import Base


class MemberKey(Base):
    __tablename__ = "member_keys"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    wrapped_key: Mapped[bytes]


class MasterKeyCheck(Base):
    """One row: an empty message encrypted under the current master key."""

    __tablename__ = "master_key_checks"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    ciphertext: Mapped[bytes]
