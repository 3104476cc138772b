from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from dayleaf.database import Base


def load_metadata() -> MetaData:
    """Import every dayleaf/<domain>/models.py and return the metadata of all tables."""
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"dayleaf.{path.parent.name}.models")
    return Base.metadata
