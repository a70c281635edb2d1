"""Ranks lessons: BM25 selects candidates, then their best sentences and word pairs reorder them."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from candeia.assistant.queries import Query, build_query
from candeia.library.index import IndexedLesson, LanguageIndex, Mask, Sentence, find_top_indexes
from candeia.library.index_cache import OwnedLibrary
from candeia.records.models import Subject
from candeia.schemas import Language

CANDIDATE_COUNT = 15
SCORED_SENTENCE_COUNT = 5
# The weights of a sentence's signals, relative to its lesson's BM25 score.
TERM_WEIGHT = 1.2
PAIR_WEIGHT = 1.1
NGRAM_WEIGHT = 2.5
EXACT_WORD_WEIGHT = 1.0
CONTEXT_WEIGHT = 1.0
OPENING_TERM_WEIGHT = 1.0
LENGTH_PENALTY = 0.3
TYPICAL_TERM_COUNT = 15
MIN_RELATED_TERM_COUNT = 3


@dataclass(frozen=True)
class RankedLesson:
    lesson: IndexedLesson
    score: float
    sentence_scores: dict[int, float]
    """Of the closest sentences, by index."""
    matched_terms: frozenset[str]
    """The query's terms in the best sentence, its neighbours, its heading and the title."""


def rank_lessons(index: LanguageIndex, mask: Mask, query: Query) -> list[RankedLesson]:
    scores = index.score_lessons(query.term_weights) * mask
    candidates = [
        _rerank_lesson(index.lessons[lesson_index], float(scores[lesson_index]), query)
        for lesson_index in find_top_indexes(scores, CANDIDATE_COUNT)
        if index.lessons[lesson_index].sentences
    ]
    return sorted(candidates, key=lambda candidate: -candidate.score)


def find_related_lesson(
    library: OwnedLibrary, account: str, language: Language, subject: Subject
) -> RankedLesson | None:
    """Return the owned lesson of `subject` that a day's account is about, if there is one."""
    for index, owned_mask in library.owned_masks.items():
        if index.language is not language:
            continue
        query = build_query(account, index)
        subject_mask = np.array([lesson.item.subject is subject for lesson in index.lessons])
        mask = owned_mask & subject_mask & ~index.home_method_mask
        for ranked in rank_lessons(index, mask, query)[:1]:
            topic_terms = ranked.matched_terms & query.topic_terms
            names_title = not topic_terms.isdisjoint(ranked.lesson.title_terms)
            if len(topic_terms) + names_title >= MIN_RELATED_TERM_COUNT:
                return ranked
    return None


def _rerank_lesson(lesson: IndexedLesson, bm25_score: float, query: Query) -> RankedLesson:
    query_terms = frozenset(query.term_weights)
    matches = [query_terms.intersection(sentence.terms) for sentence in lesson.sentences]
    match_weights = [query.sum_weights(terms) for terms in matches]
    indexes = sorted(range(len(matches)), key=lambda index: -match_weights[index])
    sentence_scores = {}
    context_terms = {}
    for index in indexes[:SCORED_SENTENCE_COUNT]:
        sentence = lesson.sentences[index]
        context_terms[index] = query_terms.intersection(
            lesson.title_terms + sentence.heading_terms
        ).union(*matches[max(index - 1, 0) : index + 2])
        context_weight = query.sum_weights(context_terms[index] - matches[index])
        sentence_scores[index] = _score_sentence(sentence, query) + CONTEXT_WEIGHT * context_weight
    best_index = max(sentence_scores, key=sentence_scores.__getitem__)
    score = bm25_score + sentence_scores[best_index]
    return RankedLesson(lesson, score, sentence_scores, context_terms[best_index])


def _score_sentence(sentence: Sentence, query: Query) -> float:
    terms = query.term_weights.keys() & sentence.terms
    length_factor = 1 - LENGTH_PENALTY + LENGTH_PENALTY * len(sentence.terms) / TYPICAL_TERM_COUNT
    score = TERM_WEIGHT * query.sum_weights(terms) / length_factor
    for pair in query.term_pairs.intersection(pairwise(sentence.terms)):
        score += PAIR_WEIGHT * query.sum_weights(pair)
    # A sentence is usually about its first term: "In history, …", "A noun names …".
    score += OPENING_TERM_WEIGHT * query.sum_weights(
        query.topic_terms.intersection(sentence.terms[:1])
    )
    text = sentence.folded_text
    for word in query.words.values():
        ngram_share = sum(ngram in text for ngram in word.ngrams) / len(word.ngrams)
        is_exact = f" {word.text} " in text
        score += word.weight * (NGRAM_WEIGHT * ngram_share + EXACT_WORD_WEIGHT * is_exact)
    return score
