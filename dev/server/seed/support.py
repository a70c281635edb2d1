from datetime import timedelta
from uuid import uuid4

from candeia.clock import get_current_time
from candeia.database import db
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
    db.session.add(
        DeletionRequestRow(
            user=context.users["paulo"], requested_at=get_current_time() - timedelta(days=9)
        )
    )
