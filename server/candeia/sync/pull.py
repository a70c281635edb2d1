from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select, union_all

from candeia.database import db
from candeia.sync.collections import COLLECTIONS
from candeia.sync.models import OwnerRevision, SyncEpoch, Tombstone
from candeia.sync.schemas import Deletion, PullResponse

PULL_PAGE_SIZE = 1000

# Response key -> (table model, response schema).
_SOURCES: dict[str, tuple[Any, Any]] = {
    **{name: (entry.model, entry.entity_schema) for name, entry in COLLECTIONS.items()},
    "deletions": (Tombstone, Deletion),
}
_ROW_STATEMENTS = {
    key: select(*(model.__table__.c[field_name] for field_name in schema.model_fields))
    .where(
        model.owner_id == bindparam("owner_id"),
        model.revision.between(bindparam("cursor") + 1, bindparam("last_revision")),
    )
    .order_by(model.revision)
    for key, (model, schema) in _SOURCES.items()
}
_PAGE_END_STATEMENT = (
    union_all(
        *(
            select(model.revision)
            .where(model.owner_id == bindparam("owner_id"), model.revision > bindparam("cursor"))
            .order_by(model.revision)
            .limit(PULL_PAGE_SIZE)
            for model, _ in _SOURCES.values()
        )
    )
    .order_by("revision")
    .offset(PULL_PAGE_SIZE - 1)
    .limit(1)
)


def get_sync_epoch() -> UUID:
    return db.session.scalars(select(SyncEpoch.value)).one()


def load_changes(owner_id: UUID, cursor: int) -> PullResponse:
    """Return the first page of rows and deletions whose revision is above `cursor`."""
    # The shared lock excludes this owner's writes, so the tables are read at one revision.
    revision_statement = select(OwnerRevision.revision).where(OwnerRevision.owner_id == owner_id)
    owner_revision = db.session.scalar(revision_statement.with_for_update(read=True)) or 0
    parameters = {"owner_id": owner_id, "cursor": cursor, "last_revision": owner_revision}
    last_revision = owner_revision
    if owner_revision - cursor > PULL_PAGE_SIZE:
        last_revision = db.session.scalar(_PAGE_END_STATEMENT, parameters) or owner_revision

    rows_by_key: dict[str, list[dict[str, Any]]] = {key: [] for key in _SOURCES}
    if last_revision > cursor:
        for key, statement in _ROW_STATEMENTS.items():
            result = db.session.execute(statement, parameters | {"last_revision": last_revision})
            column_names = list(result.keys())
            rows_by_key[key] = [dict(zip(column_names, row, strict=True)) for row in result]
    return PullResponse.model_validate(
        {
            **rows_by_key,
            "cursor": last_revision,
            "hasMore": last_revision < owner_revision,
            "syncEpoch": get_sync_epoch(),
        }
    )
