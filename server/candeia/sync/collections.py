"""What each synced collection stores and refers to."""

from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property

from pydantic.alias_generators import to_camel

from candeia.children.models import ChildRow
from candeia.children.schemas import Child, ChildFields
from candeia.plans import schemas as plan_schemas
from candeia.plans.models import LessonRow, NonSchoolPeriodRow, PlanItemRow, UnitRow
from candeia.records.models import RecordRow
from candeia.records.schemas import LearningRecord, LearningRecordFields
from candeia.schemas import RequestModel
from candeia.sync.entities import SyncedEntity
from candeia.sync.models import CollectionName, SyncedRow


class OnDelete(Enum):
    """What deleting a referenced row does."""

    CASCADE = auto()
    SET_NULL = auto()
    ARCHIVE_TARGET = auto()


@dataclass(frozen=True)
class Reference:
    attribute: str
    target: CollectionName
    on_delete: OnDelete

    @cached_property
    def field_name(self) -> str:
        return to_camel(self.attribute)


@dataclass(frozen=True)
class Collection:
    name: CollectionName
    model: type[SyncedRow]
    fields_schema: type[RequestModel]
    entity_schema: type[SyncedEntity]
    references: tuple[Reference, ...] = ()

    @cached_property
    def attributes_by_alias(self) -> dict[str, str]:
        fields = self.fields_schema.model_fields
        return {field.alias or attribute: attribute for attribute, field in fields.items()}

    @cached_property
    def required_aliases(self) -> set[str]:
        fields = self.fields_schema.model_fields
        return {field.alias or name for name, field in fields.items() if field.is_required()}


_OWNING_CHILD = Reference("child_id", CollectionName.CHILDREN, OnDelete.CASCADE)

# A collection follows every collection that it refers to.
COLLECTIONS = {
    collection.name: collection
    for collection in (
        Collection(CollectionName.CHILDREN, ChildRow, ChildFields, Child),
        Collection(
            CollectionName.UNITS,
            UnitRow,
            plan_schemas.UnitFields,
            plan_schemas.Unit,
            (_OWNING_CHILD,),
        ),
        Collection(
            CollectionName.LESSONS,
            LessonRow,
            plan_schemas.LessonFields,
            plan_schemas.Lesson,
            (Reference("unit_id", CollectionName.UNITS, OnDelete.CASCADE),),
        ),
        Collection(
            CollectionName.PLAN_ITEMS,
            PlanItemRow,
            plan_schemas.PlanItemFields,
            plan_schemas.PlanItem,
            (_OWNING_CHILD, Reference("lesson_id", CollectionName.LESSONS, OnDelete.CASCADE)),
        ),
        Collection(
            CollectionName.RECORDS,
            RecordRow,
            LearningRecordFields,
            LearningRecord,
            (
                Reference("child_id", CollectionName.CHILDREN, OnDelete.ARCHIVE_TARGET),
                Reference("plan_item_id", CollectionName.PLAN_ITEMS, OnDelete.SET_NULL),
            ),
        ),
        Collection(
            CollectionName.NON_SCHOOL_PERIODS,
            NonSchoolPeriodRow,
            plan_schemas.NonSchoolPeriodFields,
            plan_schemas.NonSchoolPeriod,
            (_OWNING_CHILD,),
        ),
    )
}
