from pathlib import Path

from candeia.config import get_settings


def get_stored_file(name: str) -> Path:
    return get_settings().media_directory.resolve() / "library" / name
