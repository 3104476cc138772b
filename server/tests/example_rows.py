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
            "quiet_start": "22:00",
            "quiet_end": "07:00",
            "disclaimer_accepted_at": "2026-03-01T08:00:00.000Z",
        },
    ),
    "mood_tag": (
        EXAMPLE_UUID,
        {"key": MARKER, "name": MARKER, "icon": MARKER, "position": 3, "is_archived": True},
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
    "sleep_entry": (
        EXAMPLE_UUID,
        {
            "bed_at": "2026-02-28T22:30:00.000Z",
            "wake_at": "2026-03-01T06:00:00.000Z",
            "quality": 4,
            "bed_utc_offset_minutes": 60,
            "utc_offset_minutes": 60,
        },
    ),
    "vital_reading": (
        EXAMPLE_UUID,
        {
            "type": "bp",
            "value1": 118,
            "value2": 76,
            "unit": "mmHg",
            "context": "resting",
            "source": "manual",
            "at": "2026-03-01T06:12:00.000Z",
            "utc_offset_minutes": 60,
        },
    ),
    "vitals_settings": ("vitals_settings", {"glucose_unit": "mg/dL"}),
    "workout": (
        EXAMPLE_UUID,
        {
            "type": "run",
            "name": MARKER,
            "minutes": 5,
            "kcal": 70,
            "distance_m": 1000.8,
            "started_at": "2026-03-01T07:00:00.000Z",
            "utc_offset_minutes": 60,
            "route_summary": {
                "moving_seconds": 300.0,
                "elapsed_seconds": 360.0,
                "outline": [[50, 100], [50, 0]],
                "best_efforts": {"one_km": 300.0},
                "has_estimated_times": False,
            },
            "route": [
                {"lat": 52.5, "lng": 13.4, "t": 1772348400000, "alt": 34.5},
                {"lat": 52.509, "lng": 13.4, "t": 1772348700000},
                {"lat": 52.51, "lng": 13.4, "t": 1772348760000, "segment_start": True},
            ],
        },
    ),
    "step_day": (
        f"2026-03-01:{EXAMPLE_UUID}",
        {"date": "2026-03-01", "device_id": EXAMPLE_UUID, "steps": 6240, "is_partial": False},
    ),
    "movement_settings": (
        "movement_settings",
        {"step_goal": 8000, "auto_pause": True, "spoken_splits": False},
    ),
    "session": (
        EXAMPLE_UUID,
        {
            "kind": "breath",
            "pattern": "box",
            "minutes": 5,
            "started_at": "2026-03-01T07:00:00.000Z",
            "utc_offset_minutes": 60,
        },
    ),
    "meal_entry": (
        EXAMPLE_UUID,
        {
            "meal": "lunch",
            "text": MARKER,
            "kcal": 520,
            "at": "2026-03-01T12:30:00.000Z",
            "utc_offset_minutes": 60,
        },
    ),
    "water_entry": (
        EXAMPLE_UUID,
        {"ml": 250, "at": "2026-03-01T09:00:00.000Z", "utc_offset_minutes": 60},
    ),
    "water_goal": ("2026-03-01", {"effective_from": "2026-03-01", "goal_ml": 2500}),
    "habit": (
        EXAMPLE_UUID,
        {
            "name": MARKER,
            "weekdays": [1, 3, 5],
            "remind_at": "07:30",
            "archived": False,
            "schedules": [
                {"effective_from": "2026-02-01", "weekdays": [6, 7]},
                {"effective_from": "2026-03-02", "weekdays": [1, 3, 5]},
            ],
        },
    ),
    "habit_check": (f"{EXAMPLE_UUID}:2026-03-01", {"habit_id": EXAMPLE_UUID, "date": "2026-03-01"}),
    "cycle_day": (
        "2026-03-01",
        {
            "date": "2026-03-01",
            "flow": "light",
            "symptoms": [MARKER],
            "bbt_c": 36.55,
            "ovulation_test": "negative",
        },
    ),
    "pregnancy": (
        EXAMPLE_UUID,
        {"due_date": "2026-03-01", "active": False, "ended_on": "2026-03-04"},
    ),
    "medication": (
        EXAMPLE_UUID,
        {
            "name": MARKER,
            "dose": MARKER,
            "times": ["08:00", "20:00"],
            "start": "2026-02-01",
            "end": "2026-04-01",
            "created_at": "2026-02-01T07:00:00.000Z",
            "past_schedules": [{"until": "2026-02-10", "dose": MARKER, "times": ["09:00"]}],
        },
    ),
    "dose_log": (
        f"{EXAMPLE_UUID}:2026-03-01:08:00",
        {
            "medication_id": EXAMPLE_UUID,
            "date": "2026-03-01",
            "time": "08:00",
            "scheduled_at": "2026-03-01T07:00:00.000Z",
            "status": "taken",
        },
    ),
    "reminder_settings": (
        "reminder_settings",
        {
            "habit": True,
            "medication": True,
            "visit": False,
            "checkin": True,
            "checkin_time": "20:00",
            "shows_names": False,
        },
    ),
}
