from candeia.pagination import PageQuery
from candeia.plans.schemas import (
    Lesson,
    LessonFields,
    LessonPage,
    NonSchoolPeriod,
    NonSchoolPeriodFields,
    NonSchoolPeriodPage,
    PlanItem,
    PlanItemFields,
    PlanItemPage,
    Unit,
    UnitFields,
    UnitPage,
)
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath
from candeia.sync.models import CollectionName
from candeia.sync.resources import delete_entity, list_entities, put_entity

blueprint = ApiBlueprint("plans")


@blueprint.get("/units")
def list_units(query: PageQuery) -> UnitPage:
    return list_entities(CollectionName.UNITS, query, UnitPage)


@blueprint.put("/units/<uuid:id>")
def put_unit(path: IdPath, body: UnitFields) -> Unit:
    return put_entity(CollectionName.UNITS, path.id, body, Unit)


@blueprint.delete("/units/<uuid:id>")
def delete_unit(path: IdPath) -> None:
    delete_entity(CollectionName.UNITS, path.id)


@blueprint.get("/lessons")
def list_lessons(query: PageQuery) -> LessonPage:
    return list_entities(CollectionName.LESSONS, query, LessonPage)


@blueprint.put("/lessons/<uuid:id>")
def put_lesson(path: IdPath, body: LessonFields) -> Lesson:
    return put_entity(CollectionName.LESSONS, path.id, body, Lesson)


@blueprint.delete("/lessons/<uuid:id>")
def delete_lesson(path: IdPath) -> None:
    delete_entity(CollectionName.LESSONS, path.id)


@blueprint.get("/plan-items")
def list_plan_items(query: PageQuery) -> PlanItemPage:
    return list_entities(CollectionName.PLAN_ITEMS, query, PlanItemPage)


@blueprint.put("/plan-items/<uuid:id>")
def put_plan_item(path: IdPath, body: PlanItemFields) -> PlanItem:
    return put_entity(CollectionName.PLAN_ITEMS, path.id, body, PlanItem)


@blueprint.delete("/plan-items/<uuid:id>")
def delete_plan_item(path: IdPath) -> None:
    delete_entity(CollectionName.PLAN_ITEMS, path.id)


@blueprint.get("/non-school-periods")
def list_non_school_periods(query: PageQuery) -> NonSchoolPeriodPage:
    return list_entities(CollectionName.NON_SCHOOL_PERIODS, query, NonSchoolPeriodPage)


@blueprint.put("/non-school-periods/<uuid:id>")
def put_non_school_period(path: IdPath, body: NonSchoolPeriodFields) -> NonSchoolPeriod:
    return put_entity(CollectionName.NON_SCHOOL_PERIODS, path.id, body, NonSchoolPeriod)


@blueprint.delete("/non-school-periods/<uuid:id>")
def delete_non_school_period(path: IdPath) -> None:
    delete_entity(CollectionName.NON_SCHOOL_PERIODS, path.id)
