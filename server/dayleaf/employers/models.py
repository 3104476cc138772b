from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base


class Employer(Base):
    __tablename__ = "employers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    join_code: Mapped[str] = mapped_column(unique=True)
    active: Mapped[bool] = mapped_column(default=True)
