from uuid import UUID

from sqlalchemy import exists, select

from candeia.children.models import ChildRow
from candeia.clock import get_current_time
from candeia.database import db
from candeia.records.models import RecordRow
from candeia.sync.collections import COLLECTIONS, OnDelete
from candeia.sync.models import CollectionName
from candeia.sync.working_set import WorkingSet


def delete_rows(working_set: WorkingSet, name: CollectionName, entity_ids: set[UUID]) -> None:
    """Delete rows, applying the `OnDelete` rule of each reference to them."""
    archived_ids: set[UUID] = set()
    for collection in COLLECTIONS.values():
        for reference in collection.references:
            if reference.target is not name:
                continue
            referring_rows = [
                row
                for row in working_set.rows[collection.name].values()
                if getattr(row, reference.attribute) in entity_ids
            ]
            if reference.on_delete is OnDelete.ARCHIVE_TARGET:
                archived_ids |= {getattr(row, reference.attribute) for row in referring_rows}
            elif reference.on_delete is OnDelete.SET_NULL:
                for row in referring_rows:
                    setattr(row, reference.attribute, None)
                    working_set.mark_changed(row)
            elif referring_rows:
                delete_rows(working_set, collection.name, {row.id for row in referring_rows})

    for entity_id in entity_ids:
        target = working_set.rows[name].get(entity_id)
        if entity_id in archived_ids and isinstance(target, ChildRow):
            target.archived_at = target.archived_at or get_current_time()
            working_set.mark_changed(target)
        elif (name, entity_id) not in working_set.deleted_keys:
            working_set.remove_row(name, entity_id)


def purge_archived_children(working_set: WorkingSet) -> None:
    """An archived child exists only to label its records, so it goes with the last of them."""
    children = db.session.scalars(
        select(ChildRow).where(
            ChildRow.owner_id == working_set.owner_id,
            ChildRow.archived_at.is_not(None),
            ~exists().where(RecordRow.child_id == ChildRow.id),
        )
    ).all()
    for child in children:
        working_set.rows[CollectionName.CHILDREN][child.id] = child
        working_set.remove_row(CollectionName.CHILDREN, child.id)
