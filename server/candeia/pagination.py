from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Select, tuple_
from sqlalchemy.orm import QueryableAttribute

from candeia.database import db
from candeia.errors import FieldError
from candeia.schemas import ApiModel, QueryModel, check_characters

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")
KeyColumn = QueryableAttribute[Any] | Label[Any]


class PageQuery(QueryModel):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def paginate_rows(
    statement: Select[Item],
    key_columns: Sequence[KeyColumn],
    query: PageQuery,
    *,
    descending: bool = True,
) -> tuple[Sequence[Item], str | None]:
    """Return one keyset page and the next cursor. `key_columns` must be unique together."""
    if query.cursor:
        key = tuple_(*key_columns)
        last_key = _decode_cursor(query.cursor, key_columns)
        statement = statement.where(key < last_key if descending else key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in key_columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).all()
    if len(rows) <= query.limit:
        return rows, None
    last_values = [getattr(rows[query.limit - 1], str(column.key)) for column in key_columns]
    return rows[: query.limit], urlsafe_b64encode(to_json(last_values)).decode()


@cache
def _get_key_adapter(key_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[key_types])  # type: ignore[valid-type]


def _decode_cursor(cursor: str, key_columns: Sequence[KeyColumn]) -> tuple[Any, ...]:
    key_types: tuple[type, ...] = tuple(column.type.python_type for column in key_columns)
    adapter = _get_key_adapter(key_types)
    try:
        values = adapter.validate_json(urlsafe_b64decode(cursor))
        for value in values:
            check_characters(str(value))
    except ValueError as error:
        raise FieldError("cursor", "invalid", "not a nextCursor of this list") from error
    return values
