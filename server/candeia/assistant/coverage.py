"""Decides whether a lesson is about a question, or only shares words with it."""

import math
import re
from itertools import pairwise

from candeia.assistant.queries import Query, QueryWord
from candeia.assistant.retrieval import RankedLesson
from candeia.assistant.vocabulary import is_school_word
from candeia.library.index import IndexedLesson
from candeia.library.terms import join_words

MIN_COVERAGE = 0.4
# Refusing a teaching question is a worse error than citing a lesson for an off-topic one.
MIN_TEACHING_COVERAGE = 0.28
LONG_QUESTION_TERM_COUNT = 5
UNKNOWN_TERM_PENALTY = 0.5
# The credit that a term keeps in each case where its match may be chance.
DISTANT_TERM_CREDIT = 0.5
STEM_ONLY_CREDIT = 0.5
SINGLE_MENTION_CREDIT = 0.8
SOLE_TERM_CREDIT = 0.75


def select_relevant_lessons(ranking: list[RankedLesson], query: Query) -> list[RankedLesson]:
    """Return the part of `ranking` that can answer the question, in the same order."""
    min_coverage = MIN_TEACHING_COVERAGE if query.mentions_teaching else MIN_COVERAGE
    if any(measure_coverage(ranked, query) > min_coverage for ranked in ranking):
        return ranking
    return [ranked for ranked in ranking if _is_named_by_question(ranked, query)]


def measure_coverage(ranked: RankedLesson, query: Query) -> float:
    """Return the share of the question's topic that the lesson holds, from 0 to 1."""
    if ranked.matched_terms.isdisjoint(query.topic_terms):
        return 0
    # The root keeps one rare word from outweighing all the others.
    weights = {term: math.sqrt(query.term_weights[term]) for term in query.topic_terms}
    total_weight = sum(weights.values())
    total_weight += UNKNOWN_TERM_PENALTY * sum(weights[term] for term in query.unknown_terms)
    credits = _calculate_credits(ranked, query)
    return sum(weights[term] * credit for term, credit in credits.items()) / total_weight


def _is_named_by_question(ranked: RankedLesson, query: Query) -> bool:
    """Return whether the question names the lesson's topic among words about something else.

    No lesson covers most of "Grandma brought a bag of clay from her trip, any project?".
    """
    lesson = ranked.lesson
    matched_terms = ranked.matched_terms & query.topic_terms
    terms = {term for term in matched_terms if _holds_word(lesson, query.words[term])}
    title_terms = terms.intersection(lesson.title_terms)
    if len(title_terms) > 1:
        return True
    school_terms = {t for t in terms if is_school_word(query.words[t].text, lesson.item.language)}
    if query.mentions_teaching:
        return bool(school_terms)
    return len(query.topic_terms) >= LONG_QUESTION_TERM_COUNT and bool(school_terms & title_terms)


def _holds_word(lesson: IndexedLesson, word: QueryWord) -> bool:
    """Return whether the lesson has the word or its plural, and not only its stem."""
    singular = word.text.removesuffix("s")
    forms = {singular, f"{singular}s", re.sub("y$", "ies", singular)}
    texts = [join_words(lesson.item.lesson_title), *(s.folded_text for s in lesson.sentences)]
    return any(f" {form} " in text for form in forms for text in texts)


def _calculate_credits(ranked: RankedLesson, query: Query) -> dict[str, float]:
    lesson = ranked.lesson
    term_counts = lesson.count_terms()
    paired_terms = {
        term
        for sentence in lesson.sentences
        for pair in query.term_pairs.intersection(pairwise(sentence.terms))
        for term in pair
    }
    shared_terms = query.topic_terms & term_counts.keys()
    credits = dict.fromkeys(shared_terms, 1.0)
    for term in shared_terms.difference(lesson.title_terms):
        is_repeated = term_counts[term] > 1
        is_exact = _holds_word(lesson, query.words[term])
        if term not in ranked.matched_terms:
            credits[term] *= DISTANT_TERM_CREDIT
        if not is_exact:
            credits[term] *= STEM_ONLY_CREDIT
        if not is_repeated and term not in paired_terms:
            credits[term] *= SINGLE_MENTION_CREDIT
        if len(shared_terms) == 1 and not (is_repeated and is_exact):
            credits[term] *= SOLE_TERM_CREDIT
    return credits
