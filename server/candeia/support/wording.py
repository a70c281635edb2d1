"""User-facing text of the reply mail."""

from candeia.schemas import Language

REPLY_SUBJECTS = {
    Language.ENGLISH: "Candeia support replied to you",
    Language.PORTUGUESE: "O suporte do Candeia respondeu",
}
REPLY_FOOTERS = {
    Language.ENGLISH: "To answer, open Candeia and go to More, then Support.",
    Language.PORTUGUESE: "Para responder, abra o Candeia e toque em Mais, depois em Suporte.",
}
