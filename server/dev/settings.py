"""Settings for development, tests and benchmarks. ProductionSettings refuses these secrets."""

import base64
import os
from typing import Any

from dayleaf.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/dayleaf_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_dev_settings(**overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": get_database_url(),
        "public_url": "http://localhost:8000",
        "session_secret": "insecure-development-session-secret",
        "master_key": base64.b64encode(b"insecure-development-master-key!").decode(),
    }
    return Settings(**(values | overrides))
