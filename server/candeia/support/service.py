from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from candeia.accounts.models import User
from candeia.community.members import describe_member
from candeia.database import db
from candeia.errors import ApiError, NotFoundError
from candeia.mail.messages import MailContent
from candeia.mail.outbox import queue_mail
from candeia.notifications.models import NotificationType
from candeia.notifications.service import build_excerpt, create_notification
from candeia.pagination import PageQuery, paginate_rows
from candeia.rate_limits import check_member_rate_limit
from candeia.support.models import TicketMessageRow, TicketRow, TicketSender, TicketStatus
from candeia.support.schemas import (
    NewTicket,
    NewTicketMessage,
    StaffTicketReply,
    Ticket,
    TicketDetail,
    TicketMessage,
    TicketPage,
    TicketQueueQuery,
)
from candeia.support.wording import REPLY_FOOTERS, REPLY_SUBJECTS

MEMBER_MESSAGE_LIMIT = "60/hour"


def load_ticket(ticket_id: UUID, owner: User | None, *, lock: bool = False) -> TicketRow:
    """With `owner` None, as for staff, any member's ticket."""
    statement = select(TicketRow).filter_by(id=ticket_id)
    ticket = db.session.scalar(statement.with_for_update(of=TicketRow) if lock else statement)
    if ticket is None or (owner is not None and ticket.user_id != owner.id):
        raise NotFoundError("ticket", ticket_id)
    return ticket


def create_ticket(member: User, fields: NewTicket) -> TicketRow:
    statement = insert(TicketRow).values(
        **fields.model_dump(exclude={"text"}), user_id=member.id, excerpt=build_excerpt(fields.text)
    )
    db.session.execute(statement.on_conflict_do_nothing())
    ticket = load_ticket(fields.id, member, lock=True)
    add_member_message(ticket, fields)
    return ticket


def add_member_message(ticket: TicketRow, message: NewTicketMessage) -> None:
    if _insert_message(ticket, message, TicketSender.USER):
        check_member_rate_limit(ticket.user_id, "ticket-message", MEMBER_MESSAGE_LIMIT)
        ticket.status = TicketStatus.OPEN


def add_staff_reply(ticket: TicketRow, reply: StaffTicketReply) -> None:
    last_message_id = _list_messages(ticket)[-1].id
    if not _insert_message(ticket, reply, TicketSender.STAFF):
        return
    if reply.last_message_id not in (None, last_message_id):
        raise ApiError(409, "ticket_changed", f"the last message is {last_message_id}")
    ticket.status = TicketStatus.ANSWERED
    data = {"event": "ticket_answered"}
    path = f"/tickets/{ticket.id}"
    if create_notification(ticket.user_id, NotificationType.SUPPORT, path, data=data):
        _queue_reply_mail(ticket.user, reply.text)


def close_ticket(ticket: TicketRow) -> None:
    _check_not_closed(ticket)
    ticket.status = TicketStatus.CLOSED


def list_own_tickets(member: User, query: PageQuery) -> TicketPage:
    return _paginate_tickets(select(TicketRow).filter_by(user_id=member.id), query, descending=True)


def list_ticket_queue(query: TicketQueueQuery) -> TicketPage:
    statement = select(TicketRow).filter_by(status=query.status)
    if query.topic:
        statement = statement.filter_by(topic=query.topic)
    return _paginate_tickets(statement, query, descending=False)


def describe_ticket_detail(ticket: TicketRow) -> TicketDetail:
    messages = [
        TicketMessage.model_validate(
            {"id": row.id, "from": row.sender, "text": row.text, "at": row.created_at}
        )
        for row in _list_messages(ticket)
    ]
    return TicketDetail(**dict(_describe_ticket(ticket)), messages=messages)


def _insert_message(ticket: TicketRow, message: NewTicketMessage, sender: TicketSender) -> bool:
    """Return False for a retry of a stored message."""
    statement = insert(TicketMessageRow).values(
        id=message.id, ticket_id=ticket.id, sender=sender, text=message.text
    )
    if db.session.scalar(statement.on_conflict_do_nothing().returning(TicketMessageRow.id)):
        _check_not_closed(ticket)
        return True
    if db.session.get_one(TicketMessageRow, message.id).ticket_id != ticket.id:
        raise ApiError(409, "id_taken", f"id {message.id} belongs to another ticket's message")
    return False


def _queue_reply_mail(member: User, text: str) -> None:
    subject, footer = REPLY_SUBJECTS[member.language], REPLY_FOOTERS[member.language]
    queue_mail(member, MailContent(subject, [text], footer_paragraphs=[footer]))


def _check_not_closed(ticket: TicketRow) -> None:
    if ticket.status is TicketStatus.CLOSED:
        raise ApiError(409, "ticket_closed", f"ticket {ticket.id} is closed")


def _list_messages(ticket: TicketRow) -> list[TicketMessageRow]:
    statement = select(TicketMessageRow).filter_by(ticket_id=ticket.id)
    return list(db.session.scalars(statement.order_by(TicketMessageRow.created_at)))


def _paginate_tickets(
    statement: Select[TicketRow], query: PageQuery, *, descending: bool
) -> TicketPage:
    key_columns = (TicketRow.created_at, TicketRow.id)
    rows, next_cursor = paginate_rows(statement, key_columns, query, descending=descending)
    return TicketPage(items=list(map(_describe_ticket, rows)), next_cursor=next_cursor)


def _describe_ticket(ticket: TicketRow) -> Ticket:
    return Ticket(
        id=ticket.id,
        member=describe_member(ticket.user),
        topic=ticket.topic,
        status=ticket.status,
        excerpt=ticket.excerpt,
        app_version=ticket.app_version,
        unsent_change_count=ticket.unsent_change_count,
        created_at=ticket.created_at,
    )
