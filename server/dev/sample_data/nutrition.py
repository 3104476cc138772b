"""Meals and drinks on most days of the last four months. The water goal rises once."""

from collections.abc import Iterator
from datetime import timedelta
from random import Random

from dayleaf.nutrition.entities import (
    MEAL_ENTRY,
    WATER_ENTRY,
    WATER_GOAL,
    MealEntryData,
    MealType,
    WaterEntryData,
    WaterGoalData,
)
from dev.sample_data.year import (
    SampleDay,
    SampleRow,
    SampleYear,
    generate_uuid,
    get_utc_offset_minutes,
)

LOGGED_DAY_COUNT = 120
UNLOGGED_DAY_PROBABILITY = 0.06
GOAL_ML_BY_AGE = {LOGGED_DAY_COUNT: 1750, 45: 2000}
DRINK_HOURS = (7.0, 21.5)

# Meal type: (start hour, end hour, probability of being logged).
MEAL_TIMES: dict[MealType, tuple[float, float, float]] = {
    "breakfast": (7.0, 8.5, 0.9),
    "lunch": (12.0, 13.5, 0.95),
    "snack": (15.0, 16.5, 0.6),
    "dinner": (18.25, 20.0, 0.95),
}
KCAL_BY_TEXT: dict[MealType, dict[str, int | None]] = {
    "breakfast": {"Porridge with berries": 340, "Eggs on toast": 420, "Yoghurt and granola": 380},
    "lunch": {
        "Lentil soup and bread": 520,
        "Chicken salad wrap": 560,
        "Falafel bowl": 640,
        "Last night's leftovers": None,
    },
    "snack": {"Apple and almonds": 190, "Flat white": 120, "Dark chocolate": 150},
    "dinner": {
        "Salmon, rice and greens": 690,
        "Vegetable curry": 620,
        "Pasta with pesto": 740,
        "Tofu stir-fry": 580,
    },
}


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    for age, goal_ml in GOAL_ML_BY_AGE.items():
        goal = WaterGoalData(effective_from=year.today - timedelta(days=age), goal_ml=goal_ml)
        yield SampleRow(WATER_GOAL, goal.effective_from.isoformat(), goal)
    for day in year.days[-LOGGED_DAY_COUNT:]:
        if day.date != year.today and random.random() < UNLOGGED_DAY_PROBABILITY:
            continue
        for meal in generate_meals(year, day, random):
            if meal.at <= year.now:
                yield SampleRow(MEAL_ENTRY, generate_uuid(random), meal)
        for drink in generate_drinks(year, day, random):
            if drink.at <= year.now:
                yield SampleRow(WATER_ENTRY, generate_uuid(random), drink)


def generate_meals(year: SampleYear, day: SampleDay, random: Random) -> Iterator[MealEntryData]:
    for meal, (start_hour, end_hour, probability) in MEAL_TIMES.items():
        if random.random() < probability:
            text, kcal = random.choice(list(KCAL_BY_TEXT[meal].items()))
            at = year.get_local_time(day, random.uniform(start_hour, end_hour))
            offset = get_utc_offset_minutes(at)
            yield MealEntryData(meal=meal, text=text, kcal=kcal, at=at, utc_offset_minutes=offset)


def generate_drinks(year: SampleYear, day: SampleDay, random: Random) -> Iterator[WaterEntryData]:
    for _ in range(random.randint(4, 7)):
        at = year.get_local_time(day, random.uniform(*DRINK_HOURS))
        ml = random.choice((250, 250, 500))
        yield WaterEntryData(ml=ml, at=at, utc_offset_minutes=get_utc_offset_minutes(at))
