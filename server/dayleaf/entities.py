"""The registry of synced entities."""

from dayleaf.calm.entities import SESSION
from dayleaf.cycle.entities import CYCLE_DAY, PREGNANCY
from dayleaf.habits.entities import HABIT, HABIT_CHECK
from dayleaf.medications.entities import DOSE_LOG, MEDICATION
from dayleaf.mood.entities import MOOD_ENTRY, MOOD_TAG
from dayleaf.movement.entities import MOVEMENT_SETTINGS, STEP_DAY, WORKOUT
from dayleaf.nutrition.entities import MEAL_ENTRY, WATER_ENTRY, WATER_GOAL
from dayleaf.profile.entities import PROFILE, REMINDER_SETTINGS
from dayleaf.sleep.entities import SLEEP_ENTRY
from dayleaf.vitals.entities import VITAL_READING, VITALS_SETTINGS

# A parent precedes its children: a push is applied in this order.
ENTITIES = (
    PROFILE,
    MOOD_TAG,
    MOOD_ENTRY,
    WORKOUT,
    STEP_DAY,
    MOVEMENT_SETTINGS,
    SLEEP_ENTRY,
    VITAL_READING,
    VITALS_SETTINGS,
    SESSION,
    MEAL_ENTRY,
    WATER_ENTRY,
    WATER_GOAL,
    HABIT,
    HABIT_CHECK,
    CYCLE_DAY,
    PREGNANCY,
    MEDICATION,
    DOSE_LOG,
    REMINDER_SETTINGS,
)

ENTITIES_BY_NAME = {entity.name: entity for entity in ENTITIES}
ENTITIES_BY_MODULE = {
    module: [entity for entity in ENTITIES if entity.module == module]
    for module in sorted({entity.module for entity in ENTITIES if entity.module})
}
