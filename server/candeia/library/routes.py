from flask import Response, send_file
from sqlalchemy import select

from candeia.accounts.access import Access, get_current_user
from candeia.accounts.service import get_user
from candeia.errors import NotFoundError
from candeia.library import service
from candeia.library.index_cache import load_owned_library
from candeia.library.models import LibraryItemRow
from candeia.library.schemas import (
    EntitlementUpdate,
    LessonContent,
    LessonFileKind,
    LessonFilePath,
    LibraryItemPage,
    LibraryMatchPage,
    LibraryPageQuery,
    LibrarySearchQuery,
    MemberEntitlements,
)
from candeia.library.search import search_lessons
from candeia.library.storage import get_stored_file
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath

blueprint = ApiBlueprint("library")


@blueprint.get("/library/items")
def list_library_items(query: LibraryPageQuery) -> LibraryItemPage:
    return service.list_items(service.select_owned_items(get_current_user().id), query)


@blueprint.get("/library/search")
def search_library(query: LibrarySearchQuery) -> LibraryMatchPage:
    """The best matches, in one page."""
    library = load_owned_library(get_current_user().id)
    return LibraryMatchPage(items=search_lessons(library, query.query), next_cursor=None)


@blueprint.get("/library/items/<uuid:id>/content")
def get_lesson_content(path: IdPath) -> LessonContent:
    return service.get_owned_content(get_current_user().id, path.id)


@blueprint.get("/library/items/<uuid:id>/files/<name>")
def get_lesson_file(path: LessonFilePath) -> Response:
    file = service.get_owned_file(get_current_user().id, path.id, path.name)
    stored_file = get_stored_file(file.name)
    if not stored_file.is_file():
        raise NotFoundError("library file", file.name)
    response = send_file(
        stored_file, file.media_type, as_attachment=file.kind is LessonFileKind.ATTACHMENT
    )
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


@blueprint.get("/staff/library-items", access=Access.STAFF)
def list_all_library_items(query: LibraryPageQuery) -> LibraryItemPage:
    return service.list_items(select(LibraryItemRow), query)


@blueprint.get("/staff/members/<uuid:id>/entitlements", access=Access.STAFF)
def get_member_entitlements(path: IdPath) -> MemberEntitlements:
    return service.describe_entitlements(get_user(path.id).id)


@blueprint.put("/staff/members/<uuid:id>/entitlements", access=Access.STAFF)
def set_member_entitlements(path: IdPath, body: EntitlementUpdate) -> MemberEntitlements:
    member = get_user(path.id)
    service.replace_entitlements(member.id, body.library_item_ids)
    return service.describe_entitlements(member.id)
