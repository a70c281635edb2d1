"""The `member` account's plan.

A lesson in plan.json is `[English, Portuguese, day offset?, step?]`. With an offset it is due on
that day, and done if an unlinked record of its child and subject has that date. Without one it
takes the unit's next weekday after today; a unit with no weekdays leaves it unscheduled. A lesson
with the title of a library lesson links to it.
"""

import json
from collections.abc import Iterator
from datetime import date
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import select

from candeia.database import db
from candeia.library.models import LibraryItemRow
from candeia.records.models import RecordRow
from candeia.sync.models import CollectionName
from dev.server.seed.context import SeedContext, create_entity

DAYS_OFF_OFFSETS = range(15, 18)
LAST_DAY_OFFSET = 60


def seed_plan(context: SeedContext) -> None:
    create_entity(
        context.users["member"],
        CollectionName.NON_SCHOOL_PERIODS,
        {
            "startDate": context.get_date(DAYS_OFF_OFFSETS[0]),
            "endDate": context.get_date(DAYS_OFF_OFFSETS[-1]),
        },
    )
    for unit in json.loads(Path(__file__).with_name("plan.json").read_text(encoding="utf-8")):
        _seed_unit(context, unit)


def _seed_unit(context: SeedContext, unit: dict[str, Any]) -> None:
    member = context.users["member"]
    child_id = context.child_ids[unit["child"]]
    subject = unit["subject"]
    unit_id = create_entity(
        member,
        CollectionName.UNITS,
        {"childId": child_id, "subject": subject, "title": context.choose_text(*unit["title"])},
    )
    future_dates = _iterate_future_dates(context, unit["weekdays"])
    for order, (english, portuguese, *timing) in enumerate(unit["lessons"]):
        title = context.choose_text(english, portuguese)
        library_item_id = db.session.scalar(select(LibraryItemRow.id).filter_by(lesson_title=title))
        lesson_id = create_entity(
            member,
            CollectionName.LESSONS,
            {"unitId": unit_id, "order": order, "title": title, "libraryItemId": library_item_id},
        )
        due_date = context.get_date(timing[0]) if timing else next(future_dates, None)
        if due_date is None:
            continue
        steps = (timing[1:] or unit["steps"][:1]) if timing else unit["steps"]
        for step in steps:
            item_id = create_entity(
                member,
                CollectionName.PLAN_ITEMS,
                {"childId": child_id, "lessonId": lesson_id, "step": step, "dueDate": due_date},
            )
            _link_record(item_id, child_id, subject, due_date)


def _iterate_future_dates(context: SeedContext, weekdays: list[int]) -> Iterator[date]:
    for offset in range(1, LAST_DAY_OFFSET):
        day = context.get_date(offset)
        if day.isoweekday() in weekdays and offset not in DAYS_OFF_OFFSETS:
            yield day


def _link_record(item_id: UUID, child_id: UUID, subject: str, due_date: date) -> None:
    record = db.session.scalar(
        select(RecordRow).filter_by(
            child_id=child_id, subject=subject, date=due_date, plan_item_id=None
        )
    )
    if record is not None:
        record.plan_item_id = item_id
