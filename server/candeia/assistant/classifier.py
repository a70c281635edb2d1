"""Predicts the subject of a day's account, from the bundled examples and the imported library."""

import re
from collections.abc import Iterator
from itertools import pairwise
from threading import Lock
from weakref import WeakKeyDictionary

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.naive_bayes import ComplementNB

from candeia.assistant.vocabulary import Example, read_examples, read_neutral_words
from candeia.library.index import LibraryIndex
from candeia.library.terms import split_content_words, split_ngrams, split_words, stem_word
from candeia.records.models import Subject
from candeia.schemas import Language
from candeia.threads import run_in_thread

NGRAM_LENGTH = 5
NGRAM_WEIGHT = 0.4
# A pair such as "space race" says more than its two words do.
PAIR_WEIGHT = 2
SMOOTHING = 0.3
# Meals, games and errands are also the setting of lessons, so they count for less.
OTHER_SUBJECT_WEIGHT = 0.85
# Bounds the training time, and keeps a large library from outweighing parents' own vocabulary.
MAX_LESSONS_PER_SUBJECT = 60
MAX_SENTENCES_PER_LESSON = 10

# In "we read about Rome", reading is the medium and not the subject.
_MEDIUM = re.compile(
    r"\b(?:read|reading|books?|chapters?|leu|lemos|leram|livros?|cap[ií]tulos?) (?:about|sobre)\b",
    re.IGNORECASE,
)
_SHAPES = {
    "number": re.compile(r"\d"),
    "two numbers": re.compile(r"\d\D+\d"),
    "operation": re.compile(r"\d ?[-+x*/=] ?\d|\d ?%"),
    "year": re.compile(r"\b1[4-9]\d\d\b"),
}


class SubjectClassifier:
    """Complement naive Bayes over TF-IDF of words, stems, stem pairs and character n-grams."""

    def __init__(self, examples: list[Example]) -> None:
        vectorizer = TfidfVectorizer(analyzer=list, binary=True)
        matrix = vectorizer.fit_transform(_extract_features(e.text, e.language) for e in examples)
        model = ComplementNB(alpha=SMOOTHING).fit(matrix, [e.subject.value for e in examples])
        self._subjects = [Subject(label) for label in model.classes_]
        self._feature_indexes: dict[str, int] = vectorizer.vocabulary_

        # Centring makes a weight the evidence for one subject against the typical one.
        weights = model.feature_log_prob_ - np.median(model.feature_log_prob_, axis=0)
        weights[self._subjects.index(Subject.OTHER)] *= OTHER_SUBJECT_WEIGHT
        feature_weights = [_get_feature_weight(name) for name in vectorizer.get_feature_names_out()]
        self._weights = (weights * vectorizer.idf_ * feature_weights).T

    def predict_subject(self, text: str, language: Language, child_names: list[str]) -> Subject:
        # A child named Rosa or Victoria says nothing about the subject.
        name_words = set(split_words(" ".join(child_names)))
        tokens = (token for token in text.split() if name_words.isdisjoint(split_words(token)))
        scores = self.score_subjects(" ".join(tokens), language)
        return max(scores, key=scores.__getitem__) if any(scores.values()) else Subject.OTHER

    def score_subjects(self, text: str, language: Language) -> dict[Subject, float]:
        indexes = {self._feature_indexes.get(name) for name in _extract_features(text, language)}
        scores = self._weights[sorted(index for index in indexes if index is not None)].sum(axis=0)
        return dict(zip(self._subjects, scores.tolist(), strict=True))


_classifiers: WeakKeyDictionary[LibraryIndex, SubjectClassifier] = WeakKeyDictionary()
_training_lock = Lock()


def load_classifier(index: LibraryIndex) -> SubjectClassifier:
    """Train once for each index. Reading a trained classifier takes no lock."""
    if index not in _classifiers:
        with _training_lock:
            if index not in _classifiers:
                examples = [example for language in Language for example in read_examples(language)]
                examples += _collect_library_examples(index)
                _classifiers[index] = run_in_thread(SubjectClassifier, examples)
    return _classifiers[index]


def _collect_library_examples(index: LibraryIndex) -> Iterator[Example]:
    for language_index in index.language_indexes:
        language = language_index.language
        for subject in Subject:
            lessons = [
                lesson
                for lesson in language_index.lessons
                if lesson.item.subject is subject and not lesson.is_home_method
            ]
            for lesson in lessons[:: len(lessons) // MAX_LESSONS_PER_SUBJECT + 1]:
                yield Example(f"{lesson.item.lesson_title} {lesson.item.module}", language, subject)
                sentences = lesson.sentences[:MAX_SENTENCES_PER_LESSON]
                yield Example(" ".join(sentence.text for sentence in sentences), language, subject)


def _get_feature_weight(name: str) -> float:
    return {"#": NGRAM_WEIGHT, "+": PAIR_WEIGHT}.get(name[0], 1)


def _extract_features(text: str, language: Language) -> list[str]:
    all_words = split_content_words(_MEDIUM.sub("", text), language)
    # Pairs keep neutral words, since "first world war" and "tell time" need theirs.
    all_stems = [stem_word(word, language) for word in all_words]
    pairs = [f"+{first} {second}" for first, second in pairwise(all_stems)]
    words = [word for word in all_words if word not in read_neutral_words(language)]
    ngrams = [f"#{ngram}" for word in words for ngram in split_ngrams(word, NGRAM_LENGTH)]
    shapes = [f"<{name}>" for name, pattern in _SHAPES.items() if pattern.search(text)]
    stems = [stem_word(word, language) for word in words]
    return [*stems, *(f"={word}" for word in words), *pairs, *ngrams, *shapes]
