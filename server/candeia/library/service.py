from uuid import UUID

from sqlalchemy import Select, String, Uuid, any_, cast, delete, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import undefer

from candeia.accounts.models import User
from candeia.database import db
from candeia.errors import FieldError, NotFoundError
from candeia.library.models import Entitlement, LibraryItemRow
from candeia.library.schemas import (
    LessonContent,
    LessonFile,
    LibraryItem,
    LibraryItemPage,
    LibraryPageQuery,
    MemberEntitlements,
)
from candeia.pagination import paginate_rows


def select_owned_items(user_id: UUID) -> Select[LibraryItemRow]:
    return select(LibraryItemRow).join(Entitlement).where(Entitlement.user_id == user_id)


def load_owned_ids(user_id: UUID) -> list[str]:
    """Return ids as text in one row, which is several times faster than a UUID per row."""
    joined_ids = db.session.scalar(
        select(func.string_agg(cast(Entitlement.library_item_id, String), " ")).where(
            Entitlement.user_id == user_id
        )
    )
    return (joined_ids or "").split()


def list_items(statement: Select[LibraryItemRow], query: LibraryPageQuery) -> LibraryItemPage:
    key_columns = [LibraryItemRow.module, LibraryItemRow.order, LibraryItemRow.id]
    rows, next_cursor = paginate_rows(statement, key_columns, query, descending=False)
    items = [LibraryItem.model_validate(row) for row in rows]
    return LibraryItemPage(items=items, next_cursor=next_cursor)


def get_owned_content(user_id: UUID, item_id: UUID) -> LessonContent:
    row = db.session.scalar(
        select_owned_items(user_id).where(LibraryItemRow.id == item_id).options(undefer("*"))
    )
    if row is None:
        raise NotFoundError("library item", item_id)
    return LessonContent(
        item=LibraryItem.model_validate(row),
        markdown=row.markdown,
        files=[LessonFile.model_validate(file) for file in row.files],
    )


def get_owned_file(user_id: UUID, item_id: UUID, name: str) -> LessonFile:
    for file in get_owned_content(user_id, item_id).files:
        if file.name == name:
            return file
    raise NotFoundError("library file", name)


def describe_entitlements(user_id: UUID) -> MemberEntitlements:
    item_ids = [UUID(item_id) for item_id in sorted(load_owned_ids(user_id))]
    return MemberEntitlements(user_id=user_id, library_item_ids=item_ids)


def replace_entitlements(user_id: UUID, item_ids: list[UUID]) -> None:
    # The lock makes concurrent replacements apply one after the other instead of merging.
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    is_requested = LibraryItemRow.id == any_(literal(item_ids, ARRAY(Uuid)))
    unknown_ids = set(item_ids).difference(
        db.session.scalars(select(LibraryItemRow.id).where(is_requested))
    )
    if unknown_ids:
        message = f"library item {min(unknown_ids)} does not exist"
        raise FieldError("libraryItemIds", "unknown_library_item", message)
    db.session.execute(delete(Entitlement).where(Entitlement.user_id == user_id))
    db.session.execute(
        insert(Entitlement).from_select(
            ["user_id", "library_item_id"],
            select(literal(user_id), LibraryItemRow.id).where(is_requested),
        )
    )
