"""Search as the member types: any word matches, and an unfinished word matches its completions."""

import numpy as np

from candeia.library.index import IndexedLesson, LanguageIndex, Mask, find_top_indexes
from candeia.library.index_cache import OwnedLibrary
from candeia.library.schemas import LibraryMatch
from candeia.library.terms import join_words, split_content_words, split_words, stem_word

MAX_MATCH_COUNT = 30
MAX_COMPLETION_COUNT = 50
MAX_EXCERPT_LENGTH = 400
COMPLETION_WEIGHT = 0.5
# Both exceed any BM25 score: a title match ranks first, then lessons with more of the words.
MATCHED_WORD_SCORE = 1_000
TITLE_MATCH_SCORE = 1_000_000


def search_lessons(library: OwnedLibrary, query: str) -> list[LibraryMatch]:
    scored_matches = [
        scored_match
        for index, owned_mask in library.owned_masks.items()
        for scored_match in _search_language(index, owned_mask, query)
    ]
    scored_matches.sort(key=lambda scored_match: -scored_match[0])
    return [match for _, match in scored_matches[:MAX_MATCH_COUNT]]


def _search_language(
    index: LanguageIndex, owned_mask: Mask, query: str
) -> list[tuple[float, LibraryMatch]]:
    words = split_words(query)
    if not words:
        return []
    phrase = join_words(query).rstrip()
    scores = np.array([phrase in title for title in index.folded_titles]) * float(TITLE_MATCH_SCORE)
    query_terms: set[str] = set()
    for word in split_content_words(query, index.language):
        term_weights = _expand_word(index, word, is_unfinished=word == words[-1])
        word_scores = index.score_lessons(term_weights)
        scores += word_scores + MATCHED_WORD_SCORE * (word_scores > 0)
        query_terms.update(term_weights)
    return [
        (float(scores[lesson_index]), _build_match(index.lessons[lesson_index], query_terms))
        for lesson_index in find_top_indexes(scores * owned_mask, MAX_MATCH_COUNT)
    ]


def _expand_word(index: LanguageIndex, word: str, *, is_unfinished: bool) -> dict[str, float]:
    term_weights = {}
    if is_unfinished:
        for completion in index.find_words(word)[:MAX_COMPLETION_COUNT]:
            term = stem_word(completion, index.language)
            term_weights[term] = COMPLETION_WEIGHT * index.get_idf(term)
    term = stem_word(word, index.language)
    return term_weights | {term: index.get_idf(term)}


def _build_match(lesson: IndexedLesson, query_terms: set[str]) -> LibraryMatch:
    sentence = max(
        lesson.sentences, key=lambda entry: len(query_terms.intersection(entry.terms)), default=None
    )
    excerpt = sentence.text[:MAX_EXCERPT_LENGTH] if sentence else ""
    return LibraryMatch(item=lesson.item, excerpt=excerpt)
