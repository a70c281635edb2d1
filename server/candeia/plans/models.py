from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from candeia.records.models import Subject
from candeia.sync.models import SyncedRow, declare_reference


class Step(StrEnum):
    THEORY = "theory"
    READING = "reading"
    EXERCISES = "exercises"
    HANDWRITING = "handwriting"
    WRITING = "writing"


class UnitRow(SyncedRow):
    __tablename__ = "units"

    child_id: Mapped[UUID] = declare_reference("children")
    title: Mapped[str]
    subject: Mapped[Subject]


class LessonRow(SyncedRow):
    __tablename__ = "lessons"

    unit_id: Mapped[UUID] = declare_reference("units")
    title: Mapped[str]
    order: Mapped[int]
    # Not a foreign key: a plan outlives the library lesson that it was made from.
    library_item_id: Mapped[UUID | None]


class PlanItemRow(SyncedRow):
    """Done while a record links to it; the status is derived, never stored."""

    __tablename__ = "plan_items"

    child_id: Mapped[UUID] = declare_reference("children")
    lesson_id: Mapped[UUID] = declare_reference("lessons")
    step: Mapped[Step]
    due_date: Mapped[date]


class NonSchoolPeriodRow(SyncedRow):
    """Days off for one child, or for the whole family when `child_id` is null."""

    __tablename__ = "non_school_periods"

    child_id: Mapped[UUID | None] = declare_reference("children")
    start_date: Mapped[date]
    end_date: Mapped[date]
