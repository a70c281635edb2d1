"""The in-memory index of the library, which search and the assistant share."""

import math
import re
from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

from candeia.library.markup import extract_paragraphs
from candeia.library.schemas import LibraryItem
from candeia.library.terms import (
    STOP_WORDS,
    extract_terms,
    join_words,
    split_sentences,
    split_words,
)
from candeia.schemas import Language
from candeia.text import fold_text

BM25_K1 = 1.2
BM25_B = 0.75
TITLE_REPEAT_COUNT = 2

Mask = NDArray[np.bool_]
Scores = NDArray[np.float64]


@dataclass(frozen=True, slots=True)
class Sentence:
    text: str
    folded_text: str
    """From `join_words`."""
    terms: tuple[str, ...]
    heading_terms: tuple[str, ...]
    is_table_row: bool


@dataclass(frozen=True, slots=True)
class IndexedLesson:
    item: LibraryItem
    is_home_method: bool
    title_terms: tuple[str, ...]
    """Of the lesson's title and its module's name."""
    sentences: tuple[Sentence, ...]

    def count_terms(self) -> Counter[str]:
        counts = Counter(self.title_terms * TITLE_REPEAT_COUNT)
        for heading_terms in {sentence.heading_terms for sentence in self.sentences}:
            counts.update(heading_terms)
        counts.update(term for sentence in self.sentences for term in sentence.terms)
        return counts


class LanguageIndex:
    """BM25 over the lessons of one language. Masks and scores align with `lessons`."""

    def __init__(self, language: Language, lessons: list[IndexedLesson]) -> None:
        self.language = language
        self.lessons = lessons
        self.item_ids = [str(lesson.item.id) for lesson in lessons]
        self.home_method_mask: Mask = np.array([lesson.is_home_method for lesson in lessons])
        self.folded_titles = [join_words(lesson.item.lesson_title) for lesson in lessons]
        self._sorted_words = _collect_words(lessons, language)

        term_counts = [lesson.count_terms() for lesson in lessons]
        lengths = np.array([counts.total() for counts in term_counts])
        length_factors = 1 - BM25_B + BM25_B * lengths / max(lengths.mean(), 1)
        occurrences = defaultdict(list)
        for lesson_index, counts in enumerate(term_counts):
            for term, count in counts.items():
                occurrences[term].append((lesson_index, count))
        self._postings: dict[str, tuple[NDArray[np.int64], Scores]] = {}
        for term, pairs in occurrences.items():
            indexes, frequencies = np.array(pairs).T
            saturation = frequencies + BM25_K1 * length_factors[indexes]
            self._postings[term] = (indexes, frequencies * (BM25_K1 + 1) / saturation)

    def find_words(self, prefix: str) -> list[str]:
        start = bisect_left(self._sorted_words, prefix)
        return self._sorted_words[start : bisect_left(self._sorted_words, f"{prefix}\uffff")]

    def count_lessons(self, term: str) -> int:
        return len(self._postings[term][0]) if term in self._postings else 0

    def get_idf(self, term: str) -> float:
        lesson_count = self.count_lessons(term)
        return math.log(1 + (len(self.lessons) - lesson_count + 0.5) / (lesson_count + 0.5))

    def score_lessons(self, term_weights: Mapping[str, float]) -> Scores:
        scores = np.zeros(len(self.lessons))
        for term, weight in term_weights.items():
            if term in self._postings:
                indexes, saturated_frequencies = self._postings[term]
                scores[indexes] += weight * saturated_frequencies
        return scores


@dataclass(frozen=True, eq=False)
class LibraryIndex:
    revision: UUID | None
    language_indexes: list[LanguageIndex]


def find_top_indexes(scores: Scores, count: int) -> list[int]:
    """Return the indexes of the highest positive scores, highest first."""
    return [int(index) for index in np.argsort(-scores, kind="stable")[:count] if scores[index] > 0]


def build_index(
    revision: UUID | None,
    documents: Iterable[tuple[LibraryItem, str]],
    home_method_pattern: re.Pattern[str],
) -> LibraryIndex:
    """`documents` holds each lesson with its Markdown."""
    lessons_by_language = defaultdict(list)
    for item, markdown in documents:
        is_home_method = bool(home_method_pattern.search(fold_text(item.module)))
        lessons_by_language[item.language].append(_index_lesson(item, markdown, is_home_method))
    return LibraryIndex(revision, [LanguageIndex(*entry) for entry in lessons_by_language.items()])


def _index_lesson(item: LibraryItem, markdown: str, is_home_method: bool) -> IndexedLesson:
    sentences = []
    for paragraph in extract_paragraphs(markdown):
        heading_terms = tuple(extract_terms(paragraph.heading, item.language))
        for text in split_sentences(paragraph.text):
            terms = tuple(extract_terms(text, item.language))
            sentences.append(
                Sentence(text, join_words(text), terms, heading_terms, paragraph.is_table_row)
            )
    title_terms = tuple(extract_terms(f"{item.lesson_title} {item.module}", item.language))
    return IndexedLesson(item, is_home_method, title_terms, tuple(sentences))


def _collect_words(lessons: list[IndexedLesson], language: Language) -> list[str]:
    words: set[str] = set()
    for lesson in lessons:
        words.update(split_words(f"{lesson.item.lesson_title} {lesson.item.module}"))
        for sentence in lesson.sentences:
            words.update(sentence.folded_text.split())
    return sorted(words - STOP_WORDS[language])
