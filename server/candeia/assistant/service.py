from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import Select, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from candeia.assistant import quota
from candeia.assistant.engine import Reply, compose_reply
from candeia.assistant.models import AssistantMessage, AssistantMode, AssistantRole
from candeia.assistant.schemas import (
    AssistantDraft,
    AssistantExchange,
    AssistantHistoryQuery,
    AssistantRequest,
    Citation,
)
from candeia.database import commit_transaction, db
from candeia.library.models import LibraryItemRow
from candeia.library.service import select_owned_items
from candeia.pagination import paginate_rows
from candeia.schemas import Language

_REQUEST_TEXTS = select(AssistantMessage.request_id, AssistantMessage.text).where(
    AssistantMessage.owner_id == bindparam("owner_id"),
    AssistantMessage.role == AssistantRole.USER,
    AssistantMessage.request_id.in_(bindparam("request_ids")),
)


def answer_request(
    owner_id: UUID, request: AssistantRequest, app_language: Language
) -> AssistantExchange:
    """Commits, because the quota must be refunded when the commit fails."""
    request_id = request.id or uuid4()
    reply_statement = _select_messages(owner_id, AssistantRole.ASSISTANT).where(
        AssistantMessage.request_id == request_id
    )
    if db.session.scalar(reply_statement) is None:
        counter = quota.deduct_request()
        is_counted = False
        try:
            reply = compose_reply(owner_id, request, app_language)
            is_stored = _store_exchange(owner_id, request_id, request, reply)
            commit_transaction()
            is_counted = is_stored
        finally:
            if not is_counted:
                quota.refund_request(counter)
    return _describe_exchanges(owner_id, [db.session.scalars(reply_statement).one()])[0]


def list_exchanges(
    owner_id: UUID, query: AssistantHistoryQuery
) -> tuple[list[AssistantExchange], str | None]:
    statement = _select_messages(owner_id, AssistantRole.ASSISTANT)
    if query.mode:
        statement = statement.where(AssistantMessage.mode == query.mode)
    key_columns = [AssistantMessage.created_at, AssistantMessage.id]
    replies, next_cursor = paginate_rows(statement, key_columns, query)
    return _describe_exchanges(owner_id, replies), next_cursor


def delete_history(owner_id: UUID, mode: AssistantMode) -> None:
    db.session.execute(
        delete(AssistantMessage).where(
            AssistantMessage.owner_id == owner_id, AssistantMessage.mode == mode
        )
    )


def delete_exchange(message_id: UUID) -> None:
    """Delete a reply together with its request."""
    reply = db.session.get(AssistantMessage, message_id)
    if reply is not None:
        db.session.execute(
            delete(AssistantMessage).filter_by(owner_id=reply.owner_id, request_id=reply.request_id)
        )


def _select_messages(owner_id: UUID, role: AssistantRole) -> Select[AssistantMessage]:
    return select(AssistantMessage).where(
        AssistantMessage.owner_id == owner_id, AssistantMessage.role == role
    )


def _store_exchange(
    owner_id: UUID, request_id: UUID, request: AssistantRequest, reply: Reply
) -> bool:
    """Return False if a concurrent request with the same `request_id` stored its reply first."""
    columns = {"owner_id": owner_id, "request_id": request_id, "mode": request.mode}
    request_row = insert(AssistantMessage).values(
        role=AssistantRole.USER, text=request.text, **columns
    )
    statement = request_row.on_conflict_do_nothing().returning(AssistantMessage.id)
    if db.session.scalar(statement) is None:
        return False
    db.session.add(
        AssistantMessage(
            role=AssistantRole.ASSISTANT,
            text=reply.text,
            draft=reply.draft.model_dump(mode="json") if reply.draft else None,
            cited_item_ids=reply.cited_item_ids,
            **columns,
        )
    )
    return True


def _describe_exchanges(
    owner_id: UUID, replies: Sequence[AssistantMessage]
) -> list[AssistantExchange]:
    requests = db.session.execute(
        _REQUEST_TEXTS,
        {"owner_id": owner_id, "request_ids": [reply.request_id for reply in replies]},
    )
    request_texts = {request.request_id: request.text for request in requests}
    citations = _load_citations(owner_id, replies)
    return [
        AssistantExchange(
            message_id=reply.id,
            request_id=reply.request_id,
            mode=reply.mode,
            request_text=request_texts[reply.request_id],
            text=reply.text,
            draft=AssistantDraft.model_validate(reply.draft) if reply.draft else None,
            citations=[citations[id] for id in reply.cited_item_ids if id in citations],
            created_at=reply.created_at,
        )
        for reply in replies
        if reply.request_id in request_texts
    ]


def _load_citations(owner_id: UUID, replies: Sequence[AssistantMessage]) -> dict[UUID, Citation]:
    """A lesson that the member no longer owns is omitted."""
    item_ids = {item_id for reply in replies for item_id in reply.cited_item_ids}
    rows = db.session.scalars(select_owned_items(owner_id).where(LibraryItemRow.id.in_(item_ids)))
    return {
        row.id: Citation(
            library_item_id=row.id,
            lesson_title=row.lesson_title,
            stage=row.stage,
            subject=row.subject,
            module=row.module,
        )
        for row in rows
    }
