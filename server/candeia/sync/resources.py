"""The REST view of a synced collection: each write is a batch of one mutation."""

from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select

from candeia.accounts.access import get_current_user
from candeia.clock import get_current_time
from candeia.database import db
from candeia.pagination import Page, PageQuery, paginate_rows
from candeia.schemas import RequestModel
from candeia.sync.collections import COLLECTIONS
from candeia.sync.entities import SyncedEntity
from candeia.sync.models import CollectionName
from candeia.sync.push import apply_mutations
from candeia.sync.schemas import Mutation, Operation

Entity = TypeVar("Entity", bound=SyncedEntity)
EntityPage = TypeVar("EntityPage", bound=Page[Any])


def list_entities(
    name: CollectionName, query: PageQuery, page_schema: type[EntityPage]
) -> EntityPage:
    model = COLLECTIONS[name].model
    statement = select(model).where(model.owner_id == get_current_user().id)
    rows, next_cursor = paginate_rows(statement, [model.created_at, model.id], query)
    return page_schema.model_validate({"items": rows, "nextCursor": next_cursor})


def put_entity(
    name: CollectionName, entity_id: UUID, fields: RequestModel, entity_schema: type[Entity]
) -> Entity:
    _apply_operation(name, entity_id, Operation.UPSERT, fields.model_dump(by_alias=True))
    return entity_schema.model_validate(db.session.get_one(COLLECTIONS[name].model, entity_id))


def delete_entity(name: CollectionName, entity_id: UUID) -> None:
    _apply_operation(name, entity_id, Operation.DELETE, {})


def _apply_operation(
    name: CollectionName, entity_id: UUID, operation: Operation, fields: dict[str, Any]
) -> None:
    mutation = Mutation(
        id=uuid4(),
        collection=name,
        entity_id=entity_id,
        operation=operation,
        updated_at=get_current_time(),
        fields=fields,
    )
    [error] = apply_mutations(get_current_user().id, [mutation]).errors
    if error is not None:
        raise error
