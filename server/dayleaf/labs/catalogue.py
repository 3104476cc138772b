"""The catalogue file's format, its import, and the selection of tests for a booking."""

from collections.abc import Sequence
from typing import Annotated, Self
from uuid import UUID, uuid5

from babel.numbers import is_currency
from pydantic import BaseModel, Field, StringConstraints, model_validator
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.labs.models import LabTest

# A test's id is derived from its code, so that a repeated import updates the same row.
TEST_ID_NAMESPACE = UUID("7c1d5c0e-6a0f-4b56-9a53-0d8f4f1b2e77")
# The total of 20 tests fits a 32-bit column.
MAX_PRICE_MINOR = 100_000_000

Label = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]


class CatalogueEntry(BaseModel, extra="forbid"):
    code: Label
    name: Label
    category: Label
    description: str = Field(default="", max_length=1000)
    contents: list[Label] = Field(default=[], max_length=100)
    includes: list[Label] = Field(default=[], max_length=100)
    prep: str = Field(default="", max_length=1000)
    price_minor: int = Field(gt=0, le=MAX_PRICE_MINOR, strict=True)


class Catalogue(BaseModel, extra="forbid"):
    currency: str
    tests: list[CatalogueEntry] = Field(min_length=1, max_length=5000)

    @model_validator(mode="after")
    def check_references(self) -> Self:
        if not is_currency(self.currency):
            raise ValueError(f"currency {self.currency} is not an ISO 4217 code")
        if len({entry.code for entry in self.tests}) < len(self.tests):
            raise ValueError("a code is repeated in tests")
        single_codes = {entry.code for entry in self.tests if not entry.includes}
        for entry in self.tests:
            if unknown_codes := sorted(set(entry.includes) - single_codes):
                raise ValueError(f"{entry.code} includes {unknown_codes[0]}, not a single test")
        return self


def get_test_id(code: str) -> UUID:
    return uuid5(TEST_ID_NAMESPACE, code)


async def import_catalogue(session: AsyncSession, catalogue: Catalogue) -> None:
    """Replace the catalogue. A test that the file omits becomes inactive."""
    await session.execute(update(LabTest).values(active=False))
    entries_by_code = {entry.code: entry for entry in catalogue.tests}
    for sort_index, entry in enumerate(catalogue.tests):
        included = [entries_by_code[code] for code in entry.includes]
        included_preps = dict.fromkeys(test.prep for test in included if test.prep)
        await session.merge(
            LabTest(
                id=get_test_id(entry.code),
                sort_index=sort_index,
                name=entry.name,
                category=entry.category,
                description=entry.description,
                contents=entry.contents or [test.name for test in included],
                included_test_ids=[get_test_id(code) for code in entry.includes],
                prep=entry.prep or " ".join(included_preps),
                price_minor=entry.price_minor,
                currency=catalogue.currency,
                active=True,
            )
        )


async def list_active_tests(session: AsyncSession) -> Sequence[LabTest]:
    query = select(LabTest).where(LabTest.active).order_by(LabTest.sort_index)
    return (await session.scalars(query)).all()


async def load_selected_tests(session: AsyncSession, test_ids: Sequence[UUID]) -> list[LabTest]:
    rows = await session.scalars(select(LabTest).where(LabTest.active, LabTest.id.in_(test_ids)))
    tests_by_id = {test.id: test for test in rows}
    if not tests_by_id.keys() >= set(test_ids):
        raise ApiError(ErrorCode.TEST_UNAVAILABLE, "test_ids holds an unknown or inactive test.")
    included_ids = {id_ for test in tests_by_id.values() for id_ in test.included_test_ids}
    if len(tests_by_id) < len(test_ids) or included_ids & tests_by_id.keys():
        message = "test_ids repeats a test, or holds both a package and one of its tests."
        raise ApiError(ErrorCode.TEST_REPEATED, message)
    return [tests_by_id[test_id] for test_id in test_ids]
