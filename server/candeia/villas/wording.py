"""User-facing text of the decision mails."""

from candeia.schemas import Language
from candeia.villas.events import VillaEvent

DECISION_SUBJECTS = {
    Language.ENGLISH: {
        VillaEvent.JOIN_APPROVED: "Welcome to {name}",
        VillaEvent.JOIN_DECLINED: "Your request to join {name} was declined",
        VillaEvent.MEMBER_REMOVED: "You are no longer a member of {name}",
        VillaEvent.VILLA_CLOSED: "{name} has closed",
        VillaEvent.APPLICATION_APPROVED: "You are now the coordinator of {name}",
        VillaEvent.APPLICATION_REJECTED: "Your application for {name} was not approved",
    },
    Language.PORTUGUESE: {
        VillaEvent.JOIN_APPROVED: "Boas-vindas a {name}",
        VillaEvent.JOIN_DECLINED: "Seu pedido para participar de {name} foi recusado",
        VillaEvent.MEMBER_REMOVED: "Você não faz mais parte de {name}",
        VillaEvent.VILLA_CLOSED: "{name} encerrou as atividades",
        VillaEvent.APPLICATION_APPROVED: "Agora você coordena {name}",
        VillaEvent.APPLICATION_REJECTED: "Sua candidatura para {name} não foi aprovada",
    },
}

DECISION_BODIES = {
    Language.ENGLISH: "Open Candeia and go to More, then Villas, to see what comes next.",
    Language.PORTUGUESE: "Abra o Candeia e toque em Mais, depois em Villas, para ver como seguir.",
}
