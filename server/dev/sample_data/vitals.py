"""A few readings of each type a week. Weight falls slowly over the year."""

from collections.abc import Iterator
from random import Random
from typing import Literal, NamedTuple

from dayleaf.vitals.entities import (
    LIMITS_BY_TYPE,
    VITAL_READING,
    VitalContext,
    VitalReadingData,
    VitalType,
)
from dev.sample_data.year import (
    SampleDay,
    SampleRow,
    SampleYear,
    generate_uuid,
    get_utc_offset_minutes,
)

CURRENT_WEIGHT_KG = 68.4
DAILY_WEIGHT_LOSS_KG = 0.011


class Measurement(NamedTuple):
    type: VitalType
    hours: float
    context: VitalContext
    value1: float
    value2: float | None = None
    source: Literal["manual", "camera"] = "manual"


def generate_measurements(day: SampleDay, random: Random) -> Iterator[Measurement]:
    if random.random() < 0.5:
        weight = random.gauss(CURRENT_WEIGHT_KG + DAILY_WEIGHT_LOSS_KG * day.days_ago, 0.2)
        yield Measurement("weight", 7.5, "after_waking", round(weight, 1))
    if day.days_ago == 0 or random.random() < 0.4:
        systolic = random.gauss(119 - 3 * day.wellbeing, 4)
        diastolic = random.gauss(0.64 * systolic, 2)
        yield Measurement("bp", 8.2, "resting", round(systolic), round(diastolic))
    if random.random() < 0.2:
        yield Measurement("glucose", 7.8, "fasting", round(random.gauss(5.1, 0.25), 1))
    if random.random() < 0.1:
        yield Measurement("glucose", 14.5, "after_meal", round(random.gauss(6.6, 0.4), 1))
    if random.random() < 0.4:
        heart_rate = round(random.gauss(64 - 2 * day.wellbeing, 3))
        is_estimate = random.random() < 0.6
        yield Measurement(
            "hr", 21, "resting", heart_rate, source="camera" if is_estimate else "manual"
        )


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    for day in year.days:
        for measurement in generate_measurements(day, random):
            local_time = year.get_local_time(day, measurement.hours + random.uniform(0, 0.3))
            data = VitalReadingData(
                type=measurement.type,
                value1=measurement.value1,
                value2=measurement.value2,
                unit=LIMITS_BY_TYPE[measurement.type].unit,
                context=measurement.context,
                source=measurement.source,
                at=local_time,
                utc_offset_minutes=get_utc_offset_minutes(local_time),
            )
            if local_time <= year.now:
                yield SampleRow(VITAL_READING, generate_uuid(random), data)
