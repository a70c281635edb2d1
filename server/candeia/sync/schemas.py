from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from candeia.children.schemas import Child
from candeia.plans.schemas import Lesson, NonSchoolPeriod, PlanItem, Unit
from candeia.records.schemas import LearningRecord
from candeia.schemas import ApiModel, QueryModel, RequestModel
from candeia.sync.models import CollectionName

MAX_MUTATION_COUNT = 200


class Operation(StrEnum):
    UPSERT = "upsert"
    DELETE = "delete"


class Mutation(RequestModel):
    id: UUID
    collection: CollectionName
    entity_id: UUID
    operation: Operation
    updated_at: AwareDatetime = Field(ge=datetime(1970, 1, 1, tzinfo=UTC))
    # Validated per mutation, so that one invalid mutation does not reject the batch.
    fields: dict[str, Any] = Field(default_factory=dict)


class PushRequest(RequestModel):
    mutations: list[Mutation] = Field(max_length=MAX_MUTATION_COUNT)


class MutationResult(ApiModel):
    id: UUID
    status: Literal["applied", "rejected"]
    code: str | None = None
    field_errors: dict[str, str] = Field(default_factory=dict)


class PushResponse(ApiModel):
    results: list[MutationResult]
    revision: int
    sync_epoch: UUID


class PullQuery(QueryModel):
    cursor: int = Field(default=0, ge=0, le=2**53)


class Deletion(ApiModel):
    collection: CollectionName
    entity_id: UUID


class PullResponse(ApiModel):
    children: list[Child]
    units: list[Unit]
    lessons: list[Lesson]
    plan_items: list[PlanItem]
    records: list[LearningRecord]
    non_school_periods: list[NonSchoolPeriod]
    deletions: list[Deletion]
    cursor: int
    has_more: bool
    sync_epoch: UUID
