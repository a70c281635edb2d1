from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import inspect, or_, select
from sqlalchemy.dialects.postgresql import insert

from candeia.database import db
from candeia.media.service import retain_owned_paths
from candeia.sync.collections import COLLECTIONS, OnDelete
from candeia.sync.models import CollectionName, OwnerRevision, SyncedRow, Tombstone
from candeia.sync.schemas import Mutation, Operation


class WorkingSet:
    """The rows that a batch can touch: loaded once under the owner's lock, and flushed once."""

    def __init__(self, owner_id: UUID, mutations: Sequence[Mutation]) -> None:
        self.owner_id = owner_id
        self._counter = _lock_owner_revision(owner_id)
        self.revision = self._counter.revision
        self.rows: dict[CollectionName, dict[UUID, SyncedRow]] = {name: {} for name in COLLECTIONS}
        self.foreign_ids: set[UUID] = set()
        self.owned_photo_paths = retain_owned_paths(owner_id, _collect_photo_paths(mutations))
        self._new_tombstones: list[dict[str, object]] = []

        ids_by_collection = _collect_ids(mutations)
        self._load_rows(ids_by_collection, mutations)
        tombstones = db.session.execute(
            select(Tombstone.collection, Tombstone.entity_id).where(
                Tombstone.owner_id == owner_id,
                Tombstone.entity_id.in_(set().union(*ids_by_collection.values())),
            )
        )
        self.deleted_keys = {(collection, entity_id) for collection, entity_id in tombstones}

    def _load_rows(
        self, ids_by_collection: dict[CollectionName, set[UUID]], mutations: Sequence[Mutation]
    ) -> None:
        """Load the named rows, and every row that a deletion in the batch can reach."""
        deletable_ids: dict[CollectionName, set[UUID]] = defaultdict(set)
        for mutation in mutations:
            if mutation.operation is Operation.DELETE:
                deletable_ids[mutation.collection].add(mutation.entity_id)

        for name, collection in COLLECTIONS.items():
            model = collection.model
            affected = [ref for ref in collection.references if deletable_ids[ref.target]]
            if not affected and not ids_by_collection[name]:
                continue
            conditions = [
                getattr(model, ref.attribute).in_(deletable_ids[ref.target]) for ref in affected
            ]
            statement = select(model).where(or_(model.id.in_(ids_by_collection[name]), *conditions))
            for row in db.session.scalars(statement):
                if row.owner_id == self.owner_id:
                    self.rows[name][row.id] = row
                else:
                    self.foreign_ids.add(row.id)
            # A mutation can move any loaded row under a deleted parent, so all of them count.
            if any(ref.on_delete is OnDelete.CASCADE for ref in affected):
                deletable_ids[name] |= self.rows[name].keys()

    def mark_changed(self, row: SyncedRow) -> None:
        self.revision += 1
        row.revision = self.revision

    def add_row(self, name: CollectionName, row: SyncedRow) -> None:
        self.rows[name][row.id] = row
        self.mark_changed(row)
        db.session.add(row)

    def remove_row(self, name: CollectionName, entity_id: UUID) -> None:
        row = self.rows[name].pop(entity_id, None)
        if row is not None and inspect(row).pending:
            db.session.expunge(row)
        elif row is not None:
            db.session.delete(row)
        self.revision += 1
        self.deleted_keys.add((name, entity_id))
        self._new_tombstones.append(
            {
                "owner_id": self.owner_id,
                "collection": name,
                "entity_id": entity_id,
                "revision": self.revision,
            }
        )

    def flush(self) -> None:
        self._counter.revision = self.revision
        db.session.flush()
        if self._new_tombstones:
            db.session.execute(insert(Tombstone), self._new_tombstones)
            self._new_tombstones = []


def _lock_owner_revision(owner_id: UUID) -> OwnerRevision:
    statement = (
        insert(OwnerRevision)
        .values(owner_id=owner_id, revision=0)
        .on_conflict_do_update(index_elements=["owner_id"], set_={"owner_id": owner_id})
        .returning(OwnerRevision)
    )
    return db.session.scalars(statement, execution_options={"populate_existing": True}).one()


def _collect_ids(mutations: Sequence[Mutation]) -> dict[CollectionName, set[UUID]]:
    ids: dict[CollectionName, set[UUID]] = {name: set() for name in COLLECTIONS}
    for mutation in mutations:
        ids[mutation.collection].add(mutation.entity_id)
        for reference in COLLECTIONS[mutation.collection].references:
            # An absent or malformed id is reported when its mutation is validated.
            with suppress(ValueError):
                ids[reference.target].add(UUID(str(mutation.fields.get(reference.field_name))))
    return ids


def _collect_photo_paths(mutations: Sequence[Mutation]) -> set[str]:
    paths = (mutation.fields.get("photoPath") for mutation in mutations)
    return {path for path in paths if isinstance(path, str) and path.isprintable()}
