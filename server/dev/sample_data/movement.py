"""Daily steps, a typed workout most weeks, and two runs a week that get slowly faster."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from dayleaf.movement.entities import STEP_DAY, WORKOUT, StepDayData, WorkoutData, WorkoutType
from dev.sample_data.routes import LONG_LOOPS, SHORT_LOOPS, generate_route, project_loop
from dev.sample_data.year import (
    SampleDay,
    SampleRow,
    SampleYear,
    generate_uuid,
    get_utc_offset_minutes,
)

DEVICE_ID = UUID("5a3c1e0e-6f1b-4c55-9a47-0d6b2f8e7c11")
STEPS_PER_METER = 0.85
FIRST_SECONDS_PER_KM = 385
LAST_SECONDS_PER_KM = 335
# The latest short run is the fastest, so that Recent always shows a record.
RECORD_SECONDS_PER_KM = 318
SKIP_PROBABILITY = 0.25
UNSKIPPED_DAY_COUNT = 14
# Days before today, modulo 7.
SHORT_RUN_OFFSET, TYPED_WORKOUT_OFFSET, LONG_RUN_OFFSET = 1, 3, 4
# Type, minutes and kcal per minute.
TYPED_WORKOUTS: tuple[tuple[WorkoutType, int, float], ...] = (
    ("strength", 40, 6.5),
    ("strength", 45, 6.5),
    ("yoga", 30, 3.5),
    ("swim", 35, 8),
)


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    for day in year.days:
        workout = generate_workout(year, day, random)
        if workout:
            yield SampleRow(WORKOUT, generate_uuid(random), workout)
        steps = max(1500, random.gauss(6300 + 1400 * day.wellbeing + 900 * day.is_weekend, 1700))
        if workout and workout.distance_m:
            steps += workout.distance_m * STEPS_PER_METER
        if day.date == year.today:
            steps *= 0.3 + 0.7 * ((year.now - year.get_local_time(day, 0)) / timedelta(hours=25))
        data = StepDayData(date=day.date, device_id=DEVICE_ID, steps=round(steps), is_partial=False)
        yield SampleRow(STEP_DAY, f"{day.date}:{DEVICE_ID}", data)


def generate_workout(year: SampleYear, day: SampleDay, random: Random) -> WorkoutData | None:
    days_ago = day.days_ago
    if days_ago > UNSKIPPED_DAY_COUNT and random.random() < SKIP_PROBABILITY:
        return None
    start = year.get_local_time(day, random.choice((7.0, 7.5, 8.5, 18.0)) + random.random() / 2)
    if days_ago % 7 == TYPED_WORKOUT_OFFSET:
        return generate_typed_workout(start, random)
    if days_ago % 7 not in (SHORT_RUN_OFFSET, LONG_RUN_OFFSET):
        return None
    improvement = (FIRST_SECONDS_PER_KM - LAST_SECONDS_PER_KM) * (1 - days_ago / len(year.days))
    pace = FIRST_SECONDS_PER_KM - improvement + random.uniform(0, 22)
    if days_ago == SHORT_RUN_OFFSET:
        return generate_run(start, project_loop(SHORT_LOOPS[0]), RECORD_SECONDS_PER_KM, random)
    if days_ago % 14 == LONG_RUN_OFFSET:
        run = generate_run(start, project_loop(random.choice(LONG_LOOPS)), pace + 20, random)
        return run.model_copy(update={"name": "Long run"})
    return generate_run(start, project_loop(random.choice(SHORT_LOOPS)), pace, random)


def generate_typed_workout(start: datetime, random: Random) -> WorkoutData:
    workout_type, minutes, kcal_per_minute = random.choice(TYPED_WORKOUTS)
    return WorkoutData(
        type=workout_type,
        name=None,
        minutes=minutes,
        kcal=round(minutes * kcal_per_minute / 10) * 10,
        distance_m=None,
        started_at=start,
        utc_offset_minutes=get_utc_offset_minutes(start),
        route_summary=None,
        route=None,
    )


def generate_run(
    start: datetime, line: list[tuple[float, float]], seconds_per_km: float, random: Random
) -> WorkoutData:
    start_time = round(start.timestamp() * 1000)
    route, summary, meters = generate_route(line, start_time, seconds_per_km, random)
    return WorkoutData(
        type="run",
        name=None,
        minutes=round(summary.moving_seconds / 60),
        kcal=None,
        distance_m=meters,
        started_at=start,
        utc_offset_minutes=get_utc_offset_minutes(start),
        route_summary=summary,
        route=route,
    )
