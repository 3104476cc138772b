from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base


class LabTest(Base):
    """A single test, or a package when included_test_ids is not empty."""

    __tablename__ = "lab_tests"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sort_index: Mapped[int]
    name: Mapped[str]
    category: Mapped[str]
    description: Mapped[str]
    contents: Mapped[list[str]] = mapped_column(ARRAY(Text))
    included_test_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    prep: Mapped[str]
    price_minor: Mapped[int]
    currency: Mapped[str]
    active: Mapped[bool]


class StoredSchedule(Base):
    """One row, whose document is a LabSchedule."""

    __tablename__ = "lab_schedules"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    document: Mapped[dict[str, Any]] = mapped_column(JSONB)
