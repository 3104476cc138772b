from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.accounts.models import Account
from dayleaf.database import Base


class Professional(Base):
    """An entry in the directory, which every signed-in account can read."""

    __tablename__ = "professionals"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null once revoked. The row stays, because members' closed threads show its name.
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), unique=True
    )
    name: Mapped[str]
    specialty: Mapped[str]
    bio: Mapped[str]
    available: Mapped[bool] = mapped_column(default=True)
