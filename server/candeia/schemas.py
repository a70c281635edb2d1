"""Base classes and field types that every package's schemas share."""

import unicodedata
from enum import StrEnum
from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError


class ApiModel(BaseModel):
    """A response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """A request body. An unknown field is an error, so a misspelt one is never dropped."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)


class OptionalRequestModel(RequestModel):
    """A request body with no required field, which the OpenAPI document marks as optional."""

    model_config = ConfigDict(openapi_extra={"required": False})  # type: ignore[typeddict-unknown-key]


class QueryModel(ApiModel):
    """Query string or form parameters."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        # Cached because flask-openapi3 requests the schema of a query on every request.
        return super().model_json_schema(*args, **kwargs)


class IdPath(BaseModel):
    id: UUID


class Language(StrEnum):
    ENGLISH = "en"
    PORTUGUESE = "pt-BR"


def check_characters(value: str) -> None:
    """Reject what PostgreSQL cannot store: NUL and unpaired surrogates."""
    try:
        is_storable = b"\x00" not in value.encode()
    except UnicodeEncodeError:
        is_storable = False
    if not is_storable:
        raise PydanticCustomError("invalid_character", "text contains NUL or a lone surrogate")


def clean_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    check_characters(value)
    return unicodedata.normalize("NFC", value).replace("\r\n", "\n").replace("\r", "\n").strip()


def clean_line(value: object) -> object:
    text = clean_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


Text = Annotated[str, BeforeValidator(clean_text)]
"""Multi-line user text: NFC, LF line ends, trimmed."""

Line = Annotated[str, BeforeValidator(clean_line)]
"""Single-line user text: NFC, with each run of whitespace replaced by one space."""
