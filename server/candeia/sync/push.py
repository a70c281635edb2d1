from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert, select

from candeia.clock import get_current_time
from candeia.database import db
from candeia.errors import ApiError
from candeia.sync.deletions import delete_rows, purge_archived_children
from candeia.sync.models import AppliedMutation, CollectionName
from candeia.sync.schemas import Mutation, Operation
from candeia.sync.signals import batch_applied
from candeia.sync.upserts import apply_upsert
from candeia.sync.working_set import WorkingSet


@dataclass(frozen=True)
class BatchOutcome:
    errors: list[ApiError | None]
    """One entry per mutation; `None` means applied."""
    revision: int


def apply_mutations(owner_id: UUID, mutations: Sequence[Mutation]) -> BatchOutcome:
    """Apply `mutations` in order. A replay changes nothing, and a rejection stops nothing."""
    working_set = WorkingSet(owner_id, mutations)
    replayed_ids = _load_applied_ids(owner_id, mutations)
    current_time = get_current_time()
    applied: dict[UUID, Mutation] = {}
    errors: list[ApiError | None] = []
    for mutation in mutations:
        try:
            if mutation.id not in replayed_ids and mutation.id not in applied:
                _apply_mutation(working_set, mutation, current_time)
                applied[mutation.id] = mutation
            errors.append(None)
        except ApiError as error:
            errors.append(error)
    if applied:
        _store_batch(working_set, list(applied.values()))
    return BatchOutcome(errors, working_set.revision)


def _load_applied_ids(owner_id: UUID, mutations: Sequence[Mutation]) -> set[UUID]:
    statement = select(AppliedMutation.mutation_id).where(
        AppliedMutation.owner_id == owner_id,
        AppliedMutation.mutation_id.in_([mutation.id for mutation in mutations]),
    )
    return set(db.session.scalars(statement))


def _apply_mutation(working_set: WorkingSet, mutation: Mutation, current_time: datetime) -> None:
    if mutation.entity_id in working_set.foreign_ids:
        message = f"{mutation.collection} {mutation.entity_id} does not exist"
        raise ApiError(404, "entity_not_found", message)
    if mutation.operation is Operation.DELETE:
        delete_rows(working_set, mutation.collection, {mutation.entity_id})
        return
    write_time = min(mutation.updated_at, current_time)
    # Phones hold milliseconds, and an edit stamped with a row's own time must tie with it.
    write_time = write_time.replace(microsecond=write_time.microsecond // 1000 * 1000)
    apply_upsert(working_set, mutation, write_time)


def _store_batch(working_set: WorkingSet, applied: Sequence[Mutation]) -> None:
    owner_id = working_set.owner_id
    collections = {mutation.collection for mutation in applied}
    if CollectionName.RECORDS in collections:
        purge_archived_children(working_set)
    working_set.flush()
    db.session.execute(
        insert(AppliedMutation).returning(AppliedMutation.mutation_id),
        [{"owner_id": owner_id, "mutation_id": mutation.id} for mutation in applied],
    )
    batch_applied.send(owner_id, collections=collections, revision=working_set.revision)
