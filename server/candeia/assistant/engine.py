"""Composes a reply. Retrieval is always built in; a configured model server rewrites the text."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from candeia.assistant import model_writer
from candeia.assistant.answers import find_answer_passages, join_passages
from candeia.assistant.classifier import load_classifier
from candeia.assistant.models import AssistantMode
from candeia.assistant.retrieval import find_related_lesson
from candeia.assistant.schemas import AssistantDraft, AssistantRequest
from candeia.assistant.small_talk import is_small_talk
from candeia.assistant.tidying import tidy_account
from candeia.assistant.titles import build_title
from candeia.assistant.wording import WORDING
from candeia.children.models import ChildRow
from candeia.config import get_settings
from candeia.database import db
from candeia.library.index_cache import OwnedLibrary, load_owned_library
from candeia.library.terms import detect_language, split_words
from candeia.records.schemas import MAX_BODY_LENGTH
from candeia.schemas import Language


@dataclass(frozen=True)
class Reply:
    text: str
    draft: AssistantDraft | None = None
    cited_item_ids: list[UUID] = field(default_factory=list)


def compose_reply(owner_id: UUID, request: AssistantRequest, app_language: Language) -> Reply:
    library = load_owned_library(owner_id)
    language = detect_language(request.text, app_language)
    if request.mode is AssistantMode.QUESTION:
        return _compose_answer(library, request.text, language)
    child_names = db.session.scalars(select(ChildRow.name).where(ChildRow.owner_id == owner_id))
    return _compose_draft(library, request.text, language, list(child_names))


def _compose_answer(library: OwnedLibrary, question: str, language: Language) -> Reply:
    if is_small_talk(question):
        return Reply(WORDING[language].nothing_to_answer)
    passages = find_answer_passages(library, question)
    if not passages:
        return Reply(WORDING[language].no_lesson)
    text = join_passages(passages)
    if get_settings().assistant_model_url:
        text = model_writer.write_answer(question, passages, language) or text
    return Reply(text, cited_item_ids=list(dict.fromkeys(p.lesson.item.id for p in passages)))


def _compose_draft(
    library: OwnedLibrary, account: str, language: Language, child_names: list[str]
) -> Reply:
    body = tidy_account(account, language, child_names)
    if not split_words(body) or is_small_talk(account):
        return Reply(WORDING[language].nothing_to_draft)
    if len(body) > MAX_BODY_LENGTH:
        body = account
    classifier = load_classifier(library.index)
    subject = classifier.predict_subject(body, language, child_names)
    title = build_title(
        body, language, child_names, lambda text: classifier.score_subjects(text, language)[subject]
    )
    draft = AssistantDraft(title=title, subject=subject, body=body)
    related = find_related_lesson(library, body, language, subject)
    if get_settings().assistant_model_url:
        draft = model_writer.write_draft(account, draft, related, language) or draft
    cited_item_ids = [related.lesson.item.id] if related else []
    return Reply(WORDING[language].draft_ready, draft, cited_item_ids)
