from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from dayleaf.database import Base


def load_metadata() -> MetaData:
    """Import the entities and every dayleaf/<domain>/models.py; return all tables' metadata."""
    import_module("dayleaf.entities")
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"dayleaf.{path.parent.name}.models")
    return Base.metadata
