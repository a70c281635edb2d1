"""Parses and validates the YAML block at the start of a lesson."""

import re
from collections import Counter
from collections.abc import Mapping
from difflib import get_close_matches
from enum import StrEnum
from typing import Any

import yaml
from frontmatter.default_handlers import YAMLHandler
from pydantic import BaseModel, Field, ValidationError, ValidationInfo, field_validator

from candeia.children.models import Stage
from candeia.plans.schemas import MAX_LESSON_ORDER
from candeia.records.models import Subject
from candeia.records.schemas import MAX_TITLE_LENGTH
from candeia.schemas import Language, Line
from candeia.text import fold_text

# Other spellings of each value, in lower case and without accents.
_ALIASES: dict[str, Mapping[str, StrEnum]] = {
    "stage": {
        "alfabetizacao": Stage.LITERACY,
        "fundamental": Stage.ELEMENTARY,
        "intermediaria": Stage.INTERMEDIATE,
        "elementar": Stage.ELEMENTARY,
        "intermediario": Stage.INTERMEDIATE,
        "composicao": Stage.COMPOSITION,
    },
    "subject": {
        "portugues": Subject.PORTUGUESE,
        "matematica": Subject.MATH,
        "ciencias": Subject.SCIENCE,
        "historia": Subject.HISTORY,
        "geografia": Subject.GEOGRAPHY,
        "arte": Subject.ART,
        "artes": Subject.ART,
        "outro": Subject.OTHER,
        "outra": Subject.OTHER,
    },
    "language": {
        "pt": Language.PORTUGUESE,
        "pt-br": Language.PORTUGUESE,
        "pt_br": Language.PORTUGUESE,
        "en-us": Language.ENGLISH,
        "en-gb": Language.ENGLISH,
    },
}


# YAML would read "title: Lesson #3" as "Lesson", followed by a comment.
_UNQUOTED_HASH = re.compile(r"""^\w+ *: +[^"'\s#].* #\S""", re.MULTILINE)
_FIELD_NAME = re.compile(r"^(\w+) *:", re.MULTILINE)


class LessonError(Exception):
    """The cause for which one lesson file cannot be imported."""


class FrontMatter(BaseModel):
    stage: Stage
    subject: Subject
    module: Line = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    title: Line = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    order: int = Field(ge=0, le=MAX_LESSON_ORDER)
    language: Language
    attachments: list[Line] = Field(default_factory=list)

    @field_validator("stage", "subject", "language", mode="before")
    @classmethod
    def normalize_choice(cls, value: object, info: ValidationInfo) -> object:
        if not isinstance(value, str):
            return value
        folded_value = fold_text(value).strip()
        return _ALIASES[str(info.field_name)].get(folded_value, folded_value)

    @field_validator("attachments", mode="before")
    @classmethod
    def wrap_single_path(cls, value: object) -> object:
        if isinstance(value, str):
            return [value] if value else []
        return value


def split_front_matter(text: str) -> tuple[FrontMatter, str]:
    """Return the front matter and the Markdown that follows it."""
    handler = YAMLHandler()
    if not handler.detect(text):
        raise LessonError("the file does not begin with front matter between two --- lines")
    try:
        block, markdown = handler.split(text)
    except ValueError as error:
        raise LessonError("the front matter has no closing --- line") from error
    try:
        return FrontMatter.model_validate(_parse_fields(block)), markdown.strip("\n")
    except ValidationError as error:
        raise LessonError("; ".join(map(_describe_field_error, error.errors()))) from error


def _parse_fields(block: str) -> dict[str, object]:
    # YAML takes neither a tab nor a no-break space as a separator.
    block = re.sub(r"[\t\u00a0]", " ", block)
    _check_no_value_is_dropped(block)
    try:
        # BaseLoader keeps every value as text: the default reads the title "3:30" as 210.
        fields = yaml.load(block, yaml.BaseLoader)
    except yaml.YAMLError as error:
        cause = " ".join(str(error).split())
        raise LessonError(
            f"the front matter is not valid YAML; quote a value that holds a colon ({cause})"
        ) from error
    if not isinstance(fields, dict):
        raise LessonError("the front matter is not a list of `name: value` lines")
    return {name.strip().lower(): value for name, value in fields.items()}


def _check_no_value_is_dropped(block: str) -> None:
    if match := _UNQUOTED_HASH.search(block):
        raise LessonError(f"quote the value that holds a # ({match[0]}…)")
    for name, count in Counter(_FIELD_NAME.findall(block.lower())).items():
        if count > 1:
            raise LessonError(f"{name} appears {count} times in the front matter")
        # Other unknown fields are ignored, and a misspelt required one is reported as missing.
        if name != "attachments" and get_close_matches(name, ["attachments"], cutoff=0.8):
            raise LessonError(f"{name} is not a field; write attachments")


def _describe_field_error(detail: Mapping[str, Any]) -> str:
    field_name = detail["loc"][0]
    if detail["type"] == "missing":
        return f"{field_name} is missing from the front matter"
    return f"{field_name} is {detail['input']!r}: {detail['msg']}"
