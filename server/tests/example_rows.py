"""One valid row per entity, with every field filled and MARKER in every free-text field.

The tests in tests/sync and tests/privacy run over this registry, and fail for an entity that is
missing from it.
"""

MARKER = "qzmarkerzq"
EXAMPLE_UUID = "7b0c9a52-3f1e-4d6a-9c38-5e2f8a1b4c70"

# Entity name: (id, data). Entities have separate tables, so they can all use EXAMPLE_UUID.
EXAMPLE_ROWS = {
    "profile": (
        "profile",
        {
            "name": MARKER,
            "birth_year": 1990,
            "units": "metric",
            "modules": ["mood", MARKER],
            "cycle_enabled": True,
            "theme": "dark",
            "disclaimer_accepted_at": "2026-03-01T08:00:00.000Z",
        },
    ),
    "mood_entry": (
        EXAMPLE_UUID,
        {
            "score": 4,
            "tags": [MARKER],
            "feelings": [MARKER],
            "journal": f'{MARKER} "quoted" \\ café 🌿\n',
            "at": "2026-03-01T09:30:00.250Z",
            "utc_offset_minutes": -480,
        },
    ),
}
