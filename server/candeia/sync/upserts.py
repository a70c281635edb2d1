from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from candeia.children.models import ChildRow
from candeia.errors import ApiError, convert_validation_error
from candeia.sync.collections import COLLECTIONS, Collection, OnDelete
from candeia.sync.models import CollectionName, SyncedRow
from candeia.sync.schemas import Mutation
from candeia.sync.working_set import WorkingSet


def apply_upsert(working_set: WorkingSet, mutation: Mutation, write_time: datetime) -> None:
    """Create or update one row. Raises `ApiError` before changing anything."""
    collection = COLLECTIONS[mutation.collection]
    if _is_deleted(working_set, collection.name, mutation.entity_id):
        raise ApiError(409, "entity_deleted", f"{collection.name} {mutation.entity_id} is deleted")
    row = working_set.rows[collection.name].get(mutation.entity_id)
    if row is None:
        _create_row(working_set, collection, mutation, write_time)
    else:
        _update_row(working_set, collection, row, mutation.fields, write_time)


def _create_row(
    working_set: WorkingSet, collection: Collection, mutation: Mutation, write_time: datetime
) -> None:
    if not collection.required_aliases <= mutation.fields.keys():
        message = f"{collection.name} {mutation.entity_id} does not exist, and fields is partial"
        raise ApiError(404, "entity_not_found", message)
    values = _validate_fields(collection, mutation.fields)
    _resolve_references(working_set, collection, values)
    row = collection.model(
        id=mutation.entity_id,
        owner_id=working_set.owner_id,
        created_at=write_time,
        updated_at=write_time,
        field_write_times={},
        **values,
    )
    working_set.add_row(collection.name, row)


def _update_row(
    working_set: WorkingSet,
    collection: Collection,
    row: SyncedRow,
    fields: dict[str, Any],
    write_time: datetime,
) -> None:
    write_ms = _convert_to_milliseconds(write_time)
    creation_ms = _convert_to_milliseconds(row.created_at)
    winning_fields = {
        alias: value
        for alias, value in fields.items()
        if write_ms >= row.field_write_times.get(alias, creation_ms)
    }
    attributes = collection.attributes_by_alias
    stored_fields = {alias: getattr(row, attribute) for alias, attribute in attributes.items()}
    values = _validate_fields(collection, stored_fields | winning_fields)
    changes = {name: value for name, value in values.items() if value != getattr(row, name)}
    _resolve_references(working_set, collection, changes)

    for attribute, value in changes.items():
        setattr(row, attribute, value)
    row.field_write_times = row.field_write_times | dict.fromkeys(winning_fields, write_ms)
    row.updated_at = max(row.updated_at, write_time)
    working_set.mark_changed(row)


def _validate_fields(collection: Collection, fields: dict[str, Any]) -> dict[str, Any]:
    try:
        return dict(collection.fields_schema.model_validate(fields, by_name=False))
    except ValidationError as error:
        raise convert_validation_error(error) from error


def _resolve_references(
    working_set: WorkingSet, collection: Collection, values: dict[str, Any]
) -> None:
    """Check what `values` refers to, and clear each optional link whose target is gone."""
    for reference in collection.references:
        target_id = values.get(reference.attribute)
        if target_id is None:
            continue
        is_deleted = _is_deleted(working_set, reference.target, target_id)
        if not is_deleted and target_id in working_set.rows[reference.target]:
            continue
        if reference.on_delete is OnDelete.SET_NULL:
            values[reference.attribute] = None
            continue
        code = "parent_deleted" if is_deleted else "parent_not_found"
        message = f"{reference.field_name} {target_id} is not one of the owner's {reference.target}"
        raise ApiError(409 if is_deleted else 404, code, message, {reference.field_name: code})

    photo_path = values.get("photo_path")
    if photo_path is not None and photo_path not in working_set.owned_photo_paths:
        raise ApiError(422, "media_not_found", f"photoPath {photo_path} is not the owner's upload")


def _is_deleted(working_set: WorkingSet, name: CollectionName, entity_id: UUID) -> bool:
    row = working_set.rows[name].get(entity_id)
    is_archived = isinstance(row, ChildRow) and row.archived_at is not None
    return is_archived or (name, entity_id) in working_set.deleted_keys


def _convert_to_milliseconds(time: datetime) -> int:
    return round(time.timestamp() * 1000)
