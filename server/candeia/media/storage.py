from pathlib import Path
from uuid import uuid4

from flask import current_app

from candeia.config import get_settings
from candeia.errors import ApiError
from candeia.media.schemas import PhotoSize


def get_photo_file(path: str, size: PhotoSize) -> Path:
    return get_settings().media_directory.resolve() / "photos" / path[:2] / f"{size}-{path}"


def delete_photo_files(path: str) -> None:
    for size in PhotoSize:
        get_photo_file(path, size).unlink(missing_ok=True)


def write_file(file: Path, content: bytes) -> None:
    """Write through a rename, so that a reader never sees a partial file."""
    temporary_file = file.with_name(f"{uuid4()}.tmp")
    try:
        file.parent.mkdir(parents=True, exist_ok=True)
        temporary_file.write_bytes(content)
        temporary_file.replace(file)
    except OSError as error:
        message = f"media directory is not writable: {error.strerror}"
        current_app.logger.error(message)
        raise ApiError(503, "service_unavailable", message) from error
