"""Finds the phrases of one clause that could title a record."""

import re
from dataclasses import dataclass

from candeia.assistant.phrase_words import PHRASE_WORDS
from candeia.assistant.verbs import convert_infinitive, get_title_form, is_remark_verb
from candeia.library.terms import STOP_WORDS
from candeia.schemas import Language
from candeia.text import fold_text

MAX_PHRASE_WORD_COUNT = 11
MIN_SHORTENED_WORD_COUNT = 3
MAX_ASIDE_WORD_COUNT = 3
MAX_SUBJECT_WORD_COUNT = 2
VERBLESS_PHRASE_WEIGHT = 0.6
# For a label, as in "Math: long division".
VERBLESS_WORD_WEIGHT = 0.12

_COPULAS = ("is", "was")
_NEGATION = re.compile(r"nao|nem|nunca|ninguem|not|never|nobody|\w+n['’]t")
_GERUND = re.compile(r"(?!morning|evening)\w{2,}ing|(?!quando)\w+[aei]ndo")


@dataclass(frozen=True)
class Phrase:
    text: str
    weight: float


class Clause:
    def __init__(self, words: list[str], language: Language, name_words: set[str]) -> None:
        self._words = words
        self._folded_words = [fold_text(word) for word in words]
        self._language = language
        self._name_words = name_words
        self._phrase_words = PHRASE_WORDS[language]
        self._verb_forms = {
            index: form
            for index in range(len(words))
            if self._may_be_verb(index) and (form := self._get_verb_form(index)) is not None
        }

    def find_phrases(self) -> list[Phrase]:
        """Return the words that follow each activity verb, or else the clause's opening."""
        texts = [self._build_phrase(index + 1, form) for index, form in self._verb_forms.items()]
        if any(texts):
            return [Phrase(text, 1) for text in texts if text]
        opening = self._build_phrase(0, "")
        weight = VERBLESS_PHRASE_WEIGHT if " " in opening else VERBLESS_WORD_WEIGHT
        return [Phrase(opening, weight)] if opening else []

    def _get_verb_form(self, index: int) -> str | None:
        word, previous_word = self._words[index], self._words[index - 1] if index > 0 else ""
        gerund = convert_infinitive(word, previous_word, self._language)
        return gerund or get_title_form(word, self._language)

    def _build_phrase(self, start: int, verb_form: str) -> str:
        if not verb_form:
            start = self._skip_leading_words(self._find_topic_start(start) if start else start)
        end = self._find_phrase_end(start)
        while end > start and self._is_dangling(end - 1):
            end -= 1
        return " ".join([verb_form, *self._words[start:end]]).strip(" ,") if end > start else ""

    def _find_topic_start(self, start: int) -> int:
        """Skip the aside in "talked with Dad about Rome" and in "spent ages watching ants"."""
        for index in range(start, min(start + MAX_ASIDE_WORD_COUNT + 1, len(self._words))):
            word = self._folded_words[index]
            is_aside = self._folded_words[start] in ("with", "com", "to")
            follows_duration = self._folded_words[start - 1] in self._phrase_words.duration_verbs
            if (is_aside and word in ("about", "sobre")) or (
                follows_duration and _GERUND.fullmatch(word)
            ):
                return index
        return start

    def _may_be_verb(self, index: int) -> bool:
        if self._folded_words[index] in self._name_words:
            return False
        return index == 0 or (
            self._words[index].islower()
            and self._folded_words[index - 1] not in self._phrase_words.articles
            # A gerund would drop the negation, and title what did not happen.
            and not _NEGATION.fullmatch(self._folded_words[index - 1])
        )

    def _skip_leading_words(self, index: int) -> int:
        skipped_words = self._name_words.union(self._phrase_words.leading)
        while index < len(self._words) and (
            self._folded_words[index] in skipped_words
            or is_remark_verb(self._words[index], self._language)
        ):
            if self._is_needed_article(index):
                break
            index += 1
        return index

    def _is_needed_article(self, index: int) -> bool:
        """True in "finished The Hobbit", "saw the jaguar and the anteater" and "o que"."""
        word = self._folded_words[index]
        if index == 0 or word not in self._phrase_words.definite_articles:
            return False
        conjunction, next_word = [*self._folded_words[index + 2 : index + 4], "", ""][:2]
        is_paired = (
            conjunction == self._phrase_words.conjunction
            and next_word in self._phrase_words.definite_articles
            and self._folded_words[index + 1] not in self._name_words
        )
        precedes_que = self._folded_words[index + 1 : index + 2] == ["que"]
        return is_paired or precedes_que or self._words[index].istitle()

    def _find_phrase_end(self, start: int) -> int:
        limit = min(len(self._words), start + MAX_PHRASE_WORD_COUNT)
        for index in range(start, limit):
            if self._begins_next_phrase(start, index):
                return self._find_subject_start(start, index) if self._is_verb(index) else index
        return limit if limit == len(self._words) else self._find_shorter_end(start, limit)

    def _find_subject_start(self, start: int, verb_index: int) -> int:
        """In "the film and Grandpa said", the words from "and" on belong to the verb."""
        indexes = range(max(start + 1, verb_index - MAX_SUBJECT_WORD_COUNT - 1), verb_index)
        conjunction = self._phrase_words.conjunction
        return max((i for i in indexes if self._folded_words[i] == conjunction), default=verb_index)

    def _find_shorter_end(self, start: int, limit: int) -> int:
        """End a phrase that is too long before its last inner clause, or else last stop word."""
        words = self._phrase_words
        indexes = range(start + MIN_SHORTENED_WORD_COUNT, limit + 1)
        clause_openers = {words.conjunction, *words.question_words, *words.relative}
        for boundary_words in (clause_openers, STOP_WORDS[self._language]):
            if ends := [i for i in indexes if self._folded_words[i] in boundary_words]:
                return ends[-1]
        return limit

    def _is_verb(self, index: int) -> bool:
        is_remark = is_remark_verb(self._words[index], self._language) and self._may_be_verb(index)
        return is_remark or index in self._verb_forms

    def _begins_next_phrase(self, start: int, index: int) -> bool:
        word = self._folded_words[index]
        previous_word = self._folded_words[index - 1] if index > 0 else ""
        follows_conjunction = previous_word == self._phrase_words.conjunction
        if self._is_verb(index) or word in _COPULAS:
            earlier_words = self._folded_words[start:index]
            is_in_question = any(w in self._phrase_words.question_words for w in earlier_words)
            # "the beans we planted" and "how children worked" are each one phrase.
            is_subordinate = is_in_question or previous_word in self._phrase_words.relative
            return follows_conjunction or not is_subordinate
        is_new_subject = word in self._phrase_words.relative or word in self._name_words
        return word in self._phrase_words.endings or (is_new_subject and follows_conjunction)

    def _is_dangling(self, index: int) -> bool:
        word, folded_word = self._words[index], self._folded_words[index]
        is_letter_name = len(word) == 1 and (word.isupper() or folded_word not in "aeo")
        # A copula stays, as in "where Peru is".
        is_function_word = folded_word in STOP_WORDS[self._language] and folded_word not in _COPULAS
        return folded_word in self._name_words or (is_function_word and not is_letter_name)
