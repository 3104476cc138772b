"""Cycles of 26 to 31 days, with temperatures in the last two. Today is day 17."""

from collections.abc import Iterator
from datetime import date, timedelta
from random import Random

from dayleaf.cycle.entities import CYCLE_DAY, CycleDayData, Flow
from dev.sample_data.year import SampleRow, SampleYear

CURRENT_CYCLE_DAY = 17
LUTEAL_DAY_COUNT = 14
TEMPERATURE_DAY_COUNT = 46
FLOWS: tuple[Flow, ...] = ("medium", "heavy", "medium", "light", "light")
SYMPTOMS = ("Cramps", "Tiredness", "Headache", "Bloating")


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    start = year.today - timedelta(days=CURRENT_CYCLE_DAY - 1)
    length = 28
    while start >= year.days[0].date:
        for index in range(min(length, (year.today - start).days + 1)):
            data = generate_day(year, start + timedelta(days=index), index, length, random)
            if data.flow or data.bbt_c:
                yield SampleRow(CYCLE_DAY, data.date.isoformat(), data)
        length = random.randint(26, 31)
        start -= timedelta(days=length)


def generate_day(
    year: SampleYear, day: date, index: int, length: int, random: Random
) -> CycleDayData:
    days_after_ovulation = index - (length - LUTEAL_DAY_COUNT)
    temperature = random.gauss(36.75 if days_after_ovulation > 0 else 36.38, 0.05)
    has_temperature = (year.today - day).days < TEMPERATURE_DAY_COUNT
    return CycleDayData(
        date=day,
        flow=FLOWS[index] if index < len(FLOWS) else None,
        symptoms=random.sample(SYMPTOMS, 2) if index < 2 else [],
        bbt_c=round(temperature, 2) if has_temperature else None,
        ovulation_test="positive" if has_temperature and days_after_ovulation == -1 else None,
    )
