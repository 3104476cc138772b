"""The registry of synced entities."""

from dayleaf.mood.entities import MOOD_ENTRY
from dayleaf.movement.entities import MOVEMENT_SETTINGS, STEP_DAY, WORKOUT
from dayleaf.profile.entities import PROFILE

# A parent precedes its children: a push is applied in this order.
ENTITIES = (
    PROFILE,
    MOOD_ENTRY,
    WORKOUT,
    STEP_DAY,
    MOVEMENT_SETTINGS,
)

ENTITIES_BY_NAME = {entity.name: entity for entity in ENTITIES}
