"""A shared summary. Every field is a number, a date or a fixed choice, so none can hold text."""

from datetime import timedelta
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from dayleaf.sleep.entities import DURATION_LIMIT_MINUTES
from dayleaf.sync.fields import CalendarDate, EntityData

MAX_PERIOD_DAYS = 366

Count = Annotated[int, Field(ge=0, le=1_000_000)]
Score = Annotated[float, Field(ge=1, le=5)]
# A day's sleep includes naps, and its first entry can begin on the day before.
SleepMinutes = Annotated[float, Field(ge=0, le=24 * 60 + DURATION_LIMIT_MINUTES)]
VitalValue = Annotated[float, Field(ge=0, le=400)]


class MoodFigures(EntityData):
    entry_count: Count
    average_score: Score
    lowest_score: Score
    highest_score: Score


class SleepFigures(EntityData):
    night_count: Count
    average_minutes: SleepMinutes
    shortest_minutes: SleepMinutes
    longest_minutes: SleepMinutes
    average_quality: Score


class VitalFigures(EntityData):
    reading_count: Count
    average: VitalValue
    lowest: VitalValue
    highest: VitalValue


class BloodPressureFigures(EntityData):
    reading_count: Count
    average_systolic: VitalValue
    average_diastolic: VitalValue


class VitalsFigures(EntityData):
    """In the stored units: kg, mmHg, mmol/L and bpm. A type without readings is null."""

    weight: VitalFigures | None
    bp: BloodPressureFigures | None
    glucose: VitalFigures | None
    hr: VitalFigures | None


class ActivityFigures(EntityData):
    workout_count: Count
    workout_minutes: int = Field(ge=0, le=10_000_000)
    distance_m: float | None = Field(ge=0, le=1_000_000_000)
    average_daily_steps: float | None = Field(ge=0, le=500_000)


class SharedSummary(EntityData):
    """A snapshot that the member's phone computed. A module that is not shared is null."""

    start_date: CalendarDate
    end_date: CalendarDate = Field(description="Inclusive. The period is at most 366 days.")
    units: Literal["metric", "imperial"] = Field(description="The units of the member's preview.")
    glucose_unit: Literal["mmol/L", "mg/dL"]
    mood: MoodFigures | None
    sleep: SleepFigures | None
    vitals: VitalsFigures | None
    activity: ActivityFigures | None

    @model_validator(mode="after")
    def check_contents(self) -> Self:
        if not timedelta() <= self.end_date - self.start_date < timedelta(days=MAX_PERIOD_DAYS):
            raise ValueError(f"start_date to end_date must span 1 to {MAX_PERIOD_DAYS} days")
        if not self.list_modules():
            raise ValueError("one of mood, sleep, vitals and activity must be set")
        return self

    def list_modules(self) -> list[str]:
        """Return the names of the modules whose records the figures come from."""
        figures_by_module = {
            "mood": self.mood,
            "sleep": self.sleep,
            "vitals": self.vitals,
            "movement": self.activity,
        }
        return [module for module, figures in figures_by_module.items() if figures]
