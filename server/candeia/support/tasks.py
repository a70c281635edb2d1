from uuid import UUID

from candeia.database import db
from candeia.jobs import retrying_task
from candeia.mail import MailContent, send_mail
from candeia.schemas import Language
from candeia.support.models import TicketMessageRow, TicketRow

_SUBJECTS = {
    Language.ENGLISH: "Candeia support replied to you",
    Language.PORTUGUESE: "O suporte do Candeia respondeu",
}
_FOOTERS = {
    Language.ENGLISH: "To answer, open Candeia and go to More, then Support.",
    Language.PORTUGUESE: "Para responder, abra o Candeia e toque em Mais, depois em Suporte.",
}


@retrying_task
def send_reply_mail(message_id: str) -> None:
    message = db.session.get(TicketMessageRow, UUID(message_id))
    if message is None:
        return
    user = db.session.get_one(TicketRow, message.ticket_id).user
    content = MailContent(
        _SUBJECTS[user.language], [message.text], footer_paragraphs=[_FOOTERS[user.language]]
    )
    send_mail(user.email, user.language, content)
