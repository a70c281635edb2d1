from datetime import timedelta
from uuid import uuid4

from candeia.clock import get_current_time
from candeia.community.posts import create_post
from candeia.community.schemas import NewPost
from candeia.database import db
from candeia.moderation.models import ReportTargetType
from candeia.moderation.reports import create_report
from candeia.moderation.schemas import NewReport
from candeia.privacy.models import DeletionRequestRow
from candeia.support.models import TicketTopic
from candeia.support.schemas import NewTicket, StaffTicketReply
from candeia.support.service import add_staff_reply, create_ticket
from dev.server.seed.context import SeedContext

# member, topic, English text, Portuguese text
_TICKETS = (
    (
        "member",
        TicketTopic.MATERIALS,
        "We bought the Plants module last week. Where do I find its growth chart?",
        "Compramos o módulo Plantas na semana passada. Onde encontro a tabela de crescimento?",
    ),
    (
        "marina",
        TicketTopic.PLAN,
        "Can I renew my plan before it ends without losing the remaining days?",
        "Posso renovar a assinatura antes do fim sem perder os dias que restam?",
    ),
    (
        "davi",
        TicketTopic.APP_PROBLEM,
        "Two records have been waiting to sync since we came back from the farm.",
        "Dois registros estão aguardando envio desde que voltamos do sítio.",
    ),
)


def seed_support(context: SeedContext) -> None:
    tickets = [
        create_ticket(
            context.users[key],
            NewTicket(
                id=uuid4(),
                topic=topic,
                text=context.choose_text(english, portuguese),
                app_version="1.0.0",
                unsent_change_count=2 if topic is TicketTopic.APP_PROBLEM else 0,
            ),
        )
        for key, topic, english, portuguese in _TICKETS
    ]
    reply = context.choose_text(
        "Hello, Ana! It is at the end of the lesson on seeds, as a PDF that you can print.",
        "Olá, Ana! Ela fica no fim da lição sobre sementes, em um PDF para imprimir.",
    )
    add_staff_reply(tickets[0], StaffTicketReply(id=uuid4(), text=reply))
    _add_reported_post(context)
    db.session.add(
        DeletionRequestRow(
            user=context.users["paulo"], requested_at=get_current_time() - timedelta(days=9)
        )
    )


def _add_reported_post(context: SeedContext) -> None:
    text = context.choose_text(
        "Selling copies of all the workbooks, message me for prices.",
        "Vendo cópias de todas as apostilas, me chamem para saber os preços.",
    )
    post = NewPost(id=uuid4(), text=text)
    create_post(context.users["paulo"], post)
    for key, reason in (("marina", "spam"), ("teresa", "spam"), ("davi", "inappropriate")):
        report = NewReport(target_type=ReportTargetType.POST, target_id=post.id, reason=reason)
        create_report(context.users[key].id, report)
