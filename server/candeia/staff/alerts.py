"""Mail to every staff account about work that cannot wait. It holds no member's data."""

from enum import StrEnum

from sqlalchemy import select

from candeia.accounts.models import Role, User
from candeia.database import db
from candeia.mail.messages import MailContent
from candeia.mail.outbox import queue_mail
from candeia.schemas import Language


class StaffAlert(StrEnum):
    POST_HIDDEN = "post_hidden"
    DELETION_DUE = "deletion_due"


_CONTENTS = {
    (StaffAlert.POST_HIDDEN, Language.ENGLISH): MailContent(
        "A post was hidden and needs review",
        ["Three members reported a post. Open the staff console and go to Reports."],
    ),
    (StaffAlert.POST_HIDDEN, Language.PORTUGUESE): MailContent(
        "Uma publicação foi ocultada e precisa de revisão",
        ["Três membros denunciaram uma publicação. Abra o painel da equipe, em Denúncias."],
    ),
    (StaffAlert.DELETION_DUE, Language.ENGLISH): MailContent(
        "A data deletion is due within 7 days",
        ["Open the staff console and go to Deletions to complete it."],
    ),
    (StaffAlert.DELETION_DUE, Language.PORTUGUESE): MailContent(
        "Uma exclusão de dados vence em até 7 dias",
        ["Abra o painel da equipe, em Exclusões, para concluí-la."],
    ),
}


def alert_staff(alert: StaffAlert) -> None:
    for staff in db.session.scalars(select(User).filter_by(role=Role.STAFF)):
        queue_mail(staff, _CONTENTS[alert, staff.language])
