"""The index that this process holds, and the part of it that a member owns."""

from collections.abc import Callable
from dataclasses import dataclass
from threading import Lock
from uuid import UUID

import numpy as np
from flask import current_app
from sqlalchemy import select
from sqlalchemy.orm import undefer

from candeia.config import get_settings
from candeia.database import db
from candeia.library.index import LanguageIndex, LibraryIndex, Mask, build_index
from candeia.library.models import LibraryItemRow, LibraryRevision
from candeia.library.schemas import LibraryItem
from candeia.library.service import load_owned_ids
from candeia.threads import run_in_thread


@dataclass(frozen=True)
class OwnedLibrary:
    index: LibraryIndex
    owned_masks: dict[LanguageIndex, Mask]


class IndexCache:
    def __init__(self) -> None:
        self.is_refreshed_in_background = False
        self._index: LibraryIndex | None = None
        self._rebuild_lock = Lock()

    def load_index(self) -> LibraryIndex:
        if self._index is not None and self.is_refreshed_in_background:
            return self._index
        return self.refresh_index()

    def refresh_index(
        self, prepare_index: Callable[[LibraryIndex], object] | None = None
    ) -> LibraryIndex:
        """Rebuild the index if any process has imported since it was built.

        `prepare_index` runs on a new index before it replaces the old one.
        """
        if self._index is not None and self._index.revision == _load_revision():
            return self._index
        # Ending the transaction returns its connection, so waiting requests cannot empty the pool.
        db.session.commit()
        with self._rebuild_lock:
            # Read before the rows: an import between the two reads then causes another rebuild.
            revision = _load_revision()
            if self._index is None or self._index.revision != revision:
                index = _build_stored_index(revision)
                if prepare_index is not None:
                    prepare_index(index)
                self._index = index
            return self._index


def get_index_cache() -> IndexCache:
    cache: IndexCache = current_app.extensions["index_cache"]
    return cache


def load_owned_library(user_id: UUID) -> OwnedLibrary:
    index = get_index_cache().load_index()
    owned_ids = set(load_owned_ids(user_id))
    owned_masks = {
        language_index: np.array([item_id in owned_ids for item_id in language_index.item_ids])
        for language_index in index.language_indexes
    }
    return OwnedLibrary(index, owned_masks)


def _load_revision() -> UUID | None:
    return db.session.scalar(select(LibraryRevision.value))


def _build_stored_index(revision: UUID | None) -> LibraryIndex:
    statement = select(LibraryItemRow).options(undefer(LibraryItemRow.markdown))
    rows = db.session.scalars(statement.order_by(LibraryItemRow.order, LibraryItemRow.id))
    documents = [(LibraryItem.model_validate(row), row.markdown) for row in rows]
    db.session.commit()
    return run_in_thread(
        build_index, revision, documents, get_settings().home_method_module_pattern
    )
