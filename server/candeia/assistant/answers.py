"""Chooses the sentences that answer a question, and the home method's guidance on it."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto

from candeia.assistant.coverage import measure_coverage, select_relevant_lessons
from candeia.assistant.queries import Query, build_query
from candeia.assistant.retrieval import RankedLesson, rank_lessons
from candeia.assistant.wording import WORDING
from candeia.library.index import IndexedLesson, LanguageIndex, Mask
from candeia.library.index_cache import OwnedLibrary
from candeia.library.terms import extract_terms

MAX_LESSON_COUNT = 3
MIN_CITED_SCORE_RATIO = 0.4
MIN_SENTENCE_SCORE_RATIO = 0.7
MAX_SENTENCE_COUNT = 4
MAX_GUIDANCE_SENTENCE_COUNT = 2
MAX_PASSAGE_LENGTH = 700


class PassageRole(Enum):
    ANSWER = auto()
    FURTHER_READING = auto()
    """Cited and given to a model server, but not quoted by the built-in answer."""
    GUIDANCE = auto()


@dataclass(frozen=True)
class Passage:
    lesson: IndexedLesson
    role: PassageRole
    text: str


def find_answer_passages(library: OwnedLibrary, question: str) -> list[Passage]:
    """Return passages of owned lessons, the best first; none if no lesson covers the question."""
    best_coverage, best_passages = 0.0, []
    for index, owned_mask in library.owned_masks.items():
        query = build_query(question, index)
        ranking = rank_lessons(index, owned_mask, query)[:MAX_LESSON_COUNT]
        ranking = select_relevant_lessons(ranking, query)
        coverage = max((measure_coverage(ranked, query) for ranked in ranking), default=0)
        if coverage > best_coverage:
            best_coverage = coverage
            best_passages = _select_passages(ranking, query)
            best_passages += _find_guidance(index, owned_mask, question, best_passages)
    return best_passages


def join_passages(passages: list[Passage]) -> str:
    paragraphs = [passage.text for passage in passages if passage.role is PassageRole.ANSWER]
    for passage in passages:
        if passage.role is PassageRole.GUIDANCE:
            lead = WORDING[passage.lesson.item.language].guidance_lead
            paragraphs.append(f"{lead} “{passage.text}”")
    return "\n\n".join(paragraphs)


def _select_passages(ranking: list[RankedLesson], query: Query) -> list[Passage]:
    best, *others = ranking
    title_terms = set(best.lesson.title_terms)
    # A question that only repeats the title is answered by the lesson's opening.
    topic_terms = query.topic_terms
    repeats_title = topic_terms <= title_terms and 2 * len(topic_terms) >= len(title_terms)
    text = (
        _quote_sentences(best.lesson, range(MAX_SENTENCE_COUNT))
        if repeats_title
        else quote_lesson(best, MAX_SENTENCE_COUNT)
    )
    return [
        Passage(best.lesson, PassageRole.ANSWER, text),
        *(
            Passage(ranked.lesson, PassageRole.FURTHER_READING, quote_lesson(ranked, 2))
            for ranked in others
            if ranked.score >= MIN_CITED_SCORE_RATIO * best.score
        ),
    ]


def _find_guidance(
    index: LanguageIndex, owned_mask: Mask, question: str, passages: list[Passage]
) -> list[Passage]:
    """Return what the method says on the question, or else on the subject of its answer."""
    lesson = passages[0].lesson
    if lesson.is_home_method:
        return []
    subject_words = WORDING[index.language].subject_words[lesson.item.subject]
    query = build_query(f"{question} {subject_words}", index)
    # One incidental word in common with the question does not make guidance relevant.
    key_terms = query.topic_terms & {
        *lesson.title_terms,
        *extract_terms(subject_words, index.language),
    }
    for ranked in rank_lessons(index, owned_mask & index.home_method_mask, query):
        topic_terms = ranked.matched_terms & query.topic_terms
        if len(topic_terms) > 1 or topic_terms & key_terms:
            text = quote_lesson(ranked, MAX_GUIDANCE_SENTENCE_COUNT)
            return [Passage(ranked.lesson, PassageRole.GUIDANCE, text)]
    return []


def quote_lesson(ranked: RankedLesson, max_sentence_count: int) -> str:
    """Return the best sentence, the one that continues it, and other close matches."""
    sentences, scores = ranked.lesson.sentences, ranked.sentence_scores
    best_index, *other_indexes = sorted(scores, key=lambda index: -scores[index])
    min_score = MIN_SENTENCE_SCORE_RATIO * scores[best_index]
    indexes = [best_index]
    following = sentences[best_index + 1 : best_index + 2]
    if following and following[0].heading_terms == sentences[best_index].heading_terms:
        indexes.append(best_index + 1)
    indexes += [index for index in other_indexes if scores[index] >= min_score]
    return _quote_sentences(ranked.lesson, list(dict.fromkeys(indexes))[:max_sentence_count])


def _quote_sentences(lesson: IndexedLesson, indexes: Iterable[int]) -> str:
    """Join, in the lesson's order, the first of `indexes` and the other statements that fit."""
    texts: dict[int, str] = {}
    for index in indexes:
        if index >= len(lesson.sentences):
            continue
        text = lesson.sentences[index].text
        is_statement = not text.endswith("?") and not lesson.sentences[index].is_table_row
        fits = sum(map(len, texts.values())) + len(text) <= MAX_PASSAGE_LENGTH
        if not texts or (fits and is_statement):
            texts[index] = f"{text}." if text[-1].isalnum() else text
    return " ".join(texts[index] for index in sorted(texts))
