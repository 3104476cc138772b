"""One to three check-ins on most days. Outdoors is the only tag with an effect on the score."""

from collections.abc import Iterator
from random import Random

from dayleaf.mood.entities import MOOD_ENTRY, MoodEntryData
from dev.sample_data.year import (
    SampleDay,
    SampleRow,
    SampleYear,
    generate_uuid,
    get_utc_offset_minutes,
)

USUAL_SCORE = 3.3
OUTDOORS_EFFECT = 0.8
UNLOGGED_DAY_PROBABILITY = 0.1
JOURNAL_PROBABILITY = 0.45
# Start and end hours of the morning, afternoon and evening check-ins.
CHECK_IN_HOURS = ((7.0, 9.5), (12.5, 16.0), (19.0, 22.5))

# Tag: (probability on a weekday, probability on a weekend).
TAG_PROBABILITIES = {
    "Outdoors": (0.3, 0.45),
    "Work": (0.7, 0.05),
    "Friends": (0.15, 0.4),
    "Exercise": (0.3, 0.35),
    "Reading": (0.25, 0.3),
    "Coffee": (0.45, 0.4),
    "Family": (0.15, 0.45),
}
FEELINGS_BY_SCORE = {
    1: ("Overwhelmed", "Exhausted", "Hopeless"),
    2: ("Tired", "Stressed", "Anxious", "Lonely"),
    3: ("Steady", "Thoughtful", "Distracted"),
    4: ("Calm", "Content", "Hopeful", "Grateful"),
    5: ("Joyful", "Energised", "Proud", "Excited"),
}
SENTENCES_BY_TAG = {
    "Outdoors": (
        "Took the long way round, through the park.",
        "Walked by the river and left my phone in my pocket.",
        "Sat on the bench by the pond for a while.",
        "Got caught in the rain and didn't really mind.",
        "Found a footpath I'd never noticed before.",
        "Spent an hour in the garden pulling weeds.",
    ),
    "Work": (
        "Back-to-back meetings on the calendar.",
        "Finally sent the draft I'd been sitting on.",
        "The deadline moved again.",
        "Two quiet hours of proper focus.",
        "Mostly answering e-mails.",
    ),
    "Friends": (
        "Caught up with an old friend on the phone.",
        "Made plans with the quiz team.",
        "The group chat is planning a weekend away.",
        "A neighbour dropped by and stayed for a chat.",
    ),
    "Exercise": (
        "Easy run, no watch.",
        "Swam twenty lengths.",
        "Legs still sore from the gym.",
        "Managed a short yoga session on the living room floor.",
    ),
    "Reading": (
        "Three more chapters, and I think I've guessed the ending.",
        "Picked up my library reservation.",
        "Read on the train instead of scrolling.",
        "Finished my book. Not sure what to start next.",
    ),
    "Coffee": (
        "Tried the new café on the corner.",
        "Probably one coffee too many.",
        "Made a proper pot of coffee and drank it slowly.",
    ),
    "Family": (
        "Long call with my sister.",
        "Went through old photos with my parents.",
        "Made my grandmother's soup recipe.",
        "Helped my nephew with his homework.",
    ),
}
SENTENCES_BY_SCORE = {
    1: ("Everything feels heavy.", "A hard one. Just trying to get through it."),
    2: (
        "Can't seem to settle.",
        "Running on empty, and short with everyone.",
        "Keep replaying the same worry.",
        "Not my best. I need an early night.",
    ),
    3: (
        "Nothing special, nothing wrong.",
        "A bit flat, but getting on with things.",
        "Up and down, mostly fine.",
        "Head is busy. Writing it down helps.",
        "An ordinary day, and that's all right.",
    ),
    4: (
        "Feeling more like myself.",
        "Head feels clear.",
        "Small things are going right.",
        "Unhurried, for once.",
        "Glad I made the time.",
    ),
    5: (
        "One of those days I want to remember.",
        "Laughed until my face hurt.",
        "So much energy.",
        "Wouldn't change a thing.",
    ),
}


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    for day in year.days:
        if day.date != year.today and random.random() < UNLOGGED_DAY_PROBABILITY:
            continue
        for data in generate_check_ins(year, day, random):
            if data.at <= year.now:
                yield SampleRow(MOOD_ENTRY, generate_uuid(random), data)


def generate_check_ins(year: SampleYear, day: SampleDay, random: Random) -> Iterator[MoodEntryData]:
    day_tags = [
        tag
        for tag, probabilities in TAG_PROBABILITIES.items()
        if random.random() < probabilities[day.is_weekend]
    ]
    random.shuffle(day_tags)
    day_mood = USUAL_SCORE + day.wellbeing + OUTDOORS_EFFECT * ("Outdoors" in day_tags)
    entry_count = random.choice((1, 1, 2, 2, 3))
    for index, hours in enumerate(sorted(random.sample(CHECK_IN_HOURS, entry_count))):
        score = min(5, max(1, round(random.gauss(day_mood, 0.45))))
        tags = day_tags[index::entry_count]
        has_journal = random.random() < JOURNAL_PROBABILITY
        local_time = year.get_local_time(day, random.uniform(*hours))
        yield MoodEntryData(
            score=score,
            tags=tags,
            feelings=random.sample(FEELINGS_BY_SCORE[score], random.randint(0, 2)),
            journal=compose_journal(score, tags, random) if has_journal else None,
            at=local_time,
            utc_offset_minutes=get_utc_offset_minutes(local_time),
        )


def compose_journal(score: int, tags: list[str], random: Random) -> str:
    sentences = [random.choice(SENTENCES_BY_TAG[tag]) for tag in tags[:2]]
    return " ".join([*sentences, random.choice(SENTENCES_BY_SCORE[score])])
