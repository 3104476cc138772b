"""Four current habits, one of which changed its days, and an archived one."""

from collections.abc import Iterator
from datetime import timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from dayleaf.habits.entities import HABIT, HABIT_CHECK, HabitCheckData, HabitData, HabitSchedule
from dev.sample_data.year import SampleDay, SampleRow, SampleYear, generate_uuid

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]
# The change in the probability of a check per point of wellbeing.
WELLBEING_EFFECT = 0.12


class SampleHabit(NamedTuple):
    name: str
    remind_at: str | None
    # Weekdays by the number of days ago on which they took effect, oldest first.
    weekdays_by_age: dict[int, list[int]]
    check_probability: float
    # Every scheduled day is checked for this many days before today.
    unbroken_day_count: int
    is_checked_today: bool


HABITS = (
    SampleHabit("Stretch", "07:15", {330: EVERY_DAY}, 0.8, 11, True),
    SampleHabit("Lunchtime walk", "12:30", {300: [1, 3, 5], 90: [1, 2, 3, 4, 5]}, 0.72, 6, True),
    SampleHabit("Read ten pages", "21:30", {210: EVERY_DAY}, 0.7, 4, False),
    SampleHabit("Water the plants", None, {150: [3, 7]}, 0.85, 21, False),
    SampleHabit("Practise Spanish", "18:00", {360: [2, 4, 6], 170: []}, 0.6, 0, False),
)


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    for habit in HABITS:
        habit_id = generate_uuid(random)
        schedules = [
            HabitSchedule(effective_from=year.today - timedelta(days=age), weekdays=weekdays)
            for age, weekdays in habit.weekdays_by_age.items()
        ]
        data = HabitData(
            name=habit.name,
            weekdays=[schedule.weekdays for schedule in schedules if schedule.weekdays][-1],
            remind_at=habit.remind_at,
            archived=not schedules[-1].weekdays,
            schedules=schedules,
        )
        yield SampleRow(HABIT, habit_id, data)
        for day in year.days:
            if is_scheduled(schedules, day) and decide_check(habit, day, random):
                check = HabitCheckData(habit_id=UUID(habit_id), date=day.date)
                yield SampleRow(HABIT_CHECK, f"{habit_id}:{day.date}", check)


def is_scheduled(schedules: list[HabitSchedule], day: SampleDay) -> bool:
    started = [schedule for schedule in schedules if schedule.effective_from <= day.date]
    return bool(started) and day.date.isoweekday() in started[-1].weekdays


def decide_check(habit: SampleHabit, day: SampleDay, random: Random) -> bool:
    if day.days_ago == 0:
        return habit.is_checked_today
    probability = habit.check_probability + WELLBEING_EFFECT * day.wellbeing
    return day.days_ago <= habit.unbroken_day_count or random.random() < probability
