"""Decides whether a lesson is about a question, or only shares words with it."""

import math
from itertools import pairwise

from candeia.assistant.queries import Query
from candeia.assistant.retrieval import RankedLesson

MIN_COVERAGE = 0.38
UNKNOWN_TERM_PENALTY = 0.5
# The credit that a term keeps in each case where its match may be chance.
DISTANT_TERM_CREDIT = 0.5
STEM_ONLY_CREDIT = 0.5
SINGLE_MENTION_CREDIT = 0.8
# For a lesson that shares one term, by how many of "repeated" and "exact" that term is.
SOLE_TERM_CREDITS = (0, 0.75, 1)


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
        is_exact = any(query.words[term].padded_text in s.folded_text for s in lesson.sentences)
        if term not in ranked.matched_terms:
            credits[term] *= DISTANT_TERM_CREDIT
        if not is_exact:
            credits[term] *= STEM_ONLY_CREDIT
        if not is_repeated and term not in paired_terms:
            credits[term] *= SINGLE_MENTION_CREDIT
        if len(shared_terms) == 1:
            credits[term] *= SOLE_TERM_CREDITS[is_repeated + is_exact]
    return credits
