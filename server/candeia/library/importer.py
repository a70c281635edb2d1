import hashlib
from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from uuid import uuid4

from click import format_filename
from pydantic_core import to_json
from sqlalchemy import select, text
from sqlalchemy.dialects.postgresql import insert

from candeia.database import db
from candeia.library.front_matter import LessonError
from candeia.library.models import LibraryItemRow, LibraryRevision
from candeia.library.sources import LessonSource, SourceDirectory
from candeia.library.storage import get_stored_file
from candeia.media.storage import write_file
from candeia.text import fold_text

Columns = dict[str, Any]

# A file keeps a stored lesson's id when one of these column sets is equal; the strictest first.
# A path alone is not enough, since two imported directories can each hold a `01.md`.
_IDENTITY_COLUMNS = (
    ("language", "stage", "subject", "module", "lesson_title", "source_path"),
    ("language", "stage", "subject", "module", "lesson_title", "order"),
    ("language", "stage", "subject", "module", "lesson_title"),
    ("language", "source_path", "stage", "subject", "module"),
    ("language", "source_path", "lesson_title", "module"),
    ("language", "source_path", "lesson_title", "stage", "subject"),
)


class InvalidLibraryError(Exception):
    """Its message has one line for each file that cannot be imported."""


@dataclass
class ImportSummary:
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    absent_count: int = 0


def read_lessons(
    directory: Path, track_progress: Callable[[list[str]], Iterable[str]] = iter
) -> list[LessonSource]:
    source_directory = SourceDirectory(directory)
    paths = source_directory.list_lesson_paths()
    if not paths:
        raise InvalidLibraryError(f"{directory}: the directory holds no .md lesson")
    lessons = []
    problems = []
    first_paths: dict[str, str] = {}
    for path in track_progress(paths):
        try:
            lesson = source_directory.read_lesson(path)
        except (LessonError, OSError) as error:
            problems.append(f"{format_filename(path)}: {error}")
            continue
        lessons.append(lesson)
        first_path = first_paths.setdefault(fold_text(lesson.front_matter.model_dump_json()), path)
        if first_path != path:
            problems.append(f"{path}: has the same front matter as {first_path}")
    if problems:
        raise InvalidLibraryError("\n".join(problems))
    return lessons


def import_lessons(lessons: list[LessonSource], *, removes_absent: bool = False) -> ImportSummary:
    # Blocks another import, and no reader, until the transaction ends.
    db.session.execute(text("LOCK TABLE library_revision IN EXCLUSIVE MODE"))
    for lesson in lessons:
        for file, path in lesson.files:
            if not get_stored_file(file.name).is_file():
                write_file(get_stored_file(file.name), path.read_bytes())

    lesson_columns = _build_columns(lessons)
    stored_rows = list(db.session.scalars(select(LibraryItemRow).order_by(LibraryItemRow.order)))
    matched_rows = _match_stored_rows(lesson_columns, stored_rows)
    absent_rows = set(stored_rows).difference(matched_rows.values())
    summary = ImportSummary(absent_count=len(absent_rows))
    for index, columns in enumerate(lesson_columns):
        row = matched_rows.get(index)
        if row is None:
            db.session.add(LibraryItemRow(**columns))
            summary.added_count += 1
        elif row.version == columns["version"]:
            row.source_path = columns["source_path"]
            summary.unchanged_count += 1
        else:
            for name, value in columns.items():
                setattr(row, name, value)
            summary.updated_count += 1
    if removes_absent:
        for row in absent_rows:
            db.session.delete(row)
    if summary.added_count or summary.updated_count or (removes_absent and absent_rows):
        _replace_revision()
    return summary


def _build_columns(lessons: list[LessonSource]) -> list[Columns]:
    module_spellings: dict[tuple[str, ...], str] = {}
    lesson_columns = []
    for lesson in lessons:
        fields = lesson.front_matter
        # "Plants" and "PLANTS" are one module, spelt as in its first file.
        module_key = (fields.language, fields.stage, fields.subject, fields.module.casefold())
        columns: Columns = {
            "language": fields.language,
            "stage": fields.stage,
            "subject": fields.subject,
            "module": module_spellings.setdefault(module_key, fields.module),
            "lesson_title": fields.title,
            "order": fields.order,
            "markdown": lesson.markdown,
            "files": [file.model_dump(mode="json") for file, _ in lesson.files],
        }
        version = hashlib.sha256(to_json(columns)).hexdigest()[:16]
        lesson_columns.append(columns | {"version": version, "source_path": lesson.source_path})
    return lesson_columns


def _match_stored_rows(
    lesson_columns: list[Columns], stored_rows: list[LibraryItemRow]
) -> dict[int, LibraryItemRow]:
    """Return the stored row of each lesson that has one, by index into `lesson_columns`."""
    matched_rows: dict[int, LibraryItemRow] = {}
    for names in _IDENTITY_COLUMNS:
        used_rows = set(matched_rows.values())
        candidates = defaultdict(list)
        for row in stored_rows:
            if row not in used_rows:
                candidates[_build_key(getattr(row, name) for name in names)].append(row)
        for index, columns in enumerate(lesson_columns):
            rows = candidates[_build_key(columns[name] for name in names)]
            if rows and index not in matched_rows:
                matched_rows[index] = rows.pop(0)
    return matched_rows


def _build_key(values: Iterable[object]) -> tuple[str, ...]:
    return tuple(fold_text(str(value)) for value in values)


def _replace_revision() -> None:
    revision = {"value": uuid4()}
    db.session.execute(
        insert(LibraryRevision)
        .values(id=1, **revision)
        .on_conflict_do_update(index_elements=["id"], set_=revision)
    )
