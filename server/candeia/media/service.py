import hashlib
from collections.abc import Collection
from typing import IO
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from candeia.clock import get_current_time
from candeia.database import db
from candeia.errors import ApiError
from candeia.media.images import render_photo_sizes
from candeia.media.models import Media
from candeia.media.storage import get_photo_file, write_file
from candeia.threads import run_in_thread

MAX_PHOTO_BYTES = 5 * 1024 * 1024


def check_upload_size(byte_count: int) -> None:
    if byte_count > MAX_PHOTO_BYTES:
        raise ApiError(413, "file_too_large", f"file exceeds {MAX_PHOTO_BYTES} bytes")


def store_photo(owner_id: UUID, stream: IO[bytes]) -> str:
    """Store an upload and return its path, which depends only on the owner and the bytes."""
    content = stream.read(MAX_PHOTO_BYTES + 1)
    check_upload_size(len(content))
    path = hashlib.sha256(owner_id.bytes + content).hexdigest()[:40] + ".jpg"
    encoded_sizes = run_in_thread(render_photo_sizes, content)
    # The row comes first, because its lock keeps the clean-up job away from the files.
    db.session.execute(
        insert(Media)
        .values(path=path, owner_id=owner_id)
        .on_conflict_do_update(
            index_elements=[Media.path],
            set_={"uploaded_at": get_current_time(), "unreferenced_since": None},
        )
    )
    for size, encoded in encoded_sizes.items():
        write_file(get_photo_file(path, size), encoded)
    return path


def retain_owned_paths(owner_id: UUID, paths: Collection[str]) -> set[str]:
    """Return the owner's uploads among `paths`, and restart their retention period."""
    if not paths:
        return set()
    statement = update(Media).where(Media.owner_id == owner_id, Media.path.in_(paths))
    return set(db.session.scalars(statement.values(unreferenced_since=None).returning(Media.path)))
