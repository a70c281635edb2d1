"""The assistant's own sentences. Everything else in a reply comes from the member or a lesson."""

from dataclasses import dataclass

from candeia.records.models import Subject
from candeia.schemas import Language


@dataclass(frozen=True)
class Wording:
    draft_ready: str
    nothing_to_draft: str
    nothing_to_answer: str
    no_lesson: str
    guidance_lead: str
    subject_words: dict[Subject, str]
    """What the home method calls each subject, for finding its guidance."""


WORDING = {
    Language.ENGLISH: Wording(
        draft_ready="Here is a draft. Nothing is saved until you say so.",
        nothing_to_draft="Tell me what your child did, in a sentence or two, and I will draft it.",
        nothing_to_answer=(
            "I am here to help. Ask me about a subject or about teaching at home, "
            "and I will look in your library."
        ),
        no_lesson=(
            "I found no lesson in your library about this, and I would rather not guess. "
            "Try naming the topic in other words, or ask the other families."
        ),
        guidance_lead="In the home method:",
        subject_words={
            Subject.PORTUGUESE: "language",
            Subject.MATH: "math mathematics",
            Subject.SCIENCE: "science",
            Subject.HISTORY: "history",
            Subject.GEOGRAPHY: "geography",
            Subject.ART: "art",
            Subject.OTHER: "",
        },
    ),
    Language.PORTUGUESE: Wording(
        draft_ready="Aqui está um rascunho. Nada é salvo até você confirmar.",
        nothing_to_draft="Conte em uma ou duas frases o que a criança fez, e eu monto o rascunho.",
        nothing_to_answer=(
            "Estou aqui para ajudar. Pergunte sobre uma matéria ou sobre o ensino em casa, "
            "e eu procuro na sua biblioteca."
        ),
        no_lesson=(
            "Não encontrei na sua biblioteca uma lição sobre isso, e prefiro não arriscar. "
            "Tente dizer o assunto com outras palavras, ou pergunte às outras famílias."
        ),
        guidance_lead="No método em casa:",
        subject_words={
            Subject.PORTUGUESE: "português",
            Subject.MATH: "matemática",
            Subject.SCIENCE: "ciências",
            Subject.HISTORY: "história",
            Subject.GEOGRAPHY: "geografia",
            Subject.ART: "arte",
            Subject.OTHER: "",
        },
    ),
}
