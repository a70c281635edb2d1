"""Builds a record's title from the phrase of the account that says most about its subject."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from candeia.assistant.verbs import get_title_form, is_remark_verb
from candeia.library.terms import STOP_WORDS, split_words
from candeia.records.schemas import MAX_TITLE_LENGTH
from candeia.schemas import Language
from candeia.text import fold_text

MAX_PHRASE_WORD_COUNT = 8
MAX_ASIDE_WORD_COUNT = 3
# An account usually opens with its main activity, so the first phrase that is relevant wins.
MIN_SCORE_RATIO = 0.3
VERBLESS_PHRASE_WEIGHT = 0.6

_NEGATION = re.compile(r"nao|nem|nunca|ninguem|not|never|nobody|\w+n['’]t")
_GERUND = re.compile(r"(?!morning|evening)\w{2,}ing|(?!quando)\w+[aei]ndo")
# A comma inside a list, as in "Egypt, Kenya and Peru", ends no clause.
_CLAUSE_BOUNDARY = re.compile(r",(?!\d|(?: \w+,)* \w+ (?:and|e) )|[.:](?!\d)|[;!?\n()]|\s[-–—]\s")


@dataclass(frozen=True)
class _PhraseWords:
    """Each field is a list of words, in lower case and without accents."""

    endings: list[str]
    leading: list[str]
    articles: list[str]
    relative: list[str]
    duration_verbs: list[str]
    conjunction: str


_WORDS = {
    Language.ENGLISH: _PhraseWords(
        endings=split_words("""
            but because then so while when after before until since today yesterday again
            finally already himself herself themselves ourselves together is this
        """),
        leading=split_words("""
            about on to some more all of a an the him his her their our with through over up out at
            we he she they i and this morning afternoon day whole bit lot today yesterday was is
            finally really just also then
        """),
        articles=split_words("a an the some his her their our with of"),
        relative=split_words("we he she they i that"),
        duration_verbs=["spent"],
        conjunction="and",
    ),
    Language.PORTUGUESE: _PhraseWords(
        endings=split_words("""
            mas porque pois depois antes entao enquanto quando hoje ontem sozinho sozinha sozinhos
            juntos juntas finalmente ja ai estava ele ela eles elas pra
        """),
        leading=split_words("""
            sobre a o as os um uma uns umas de do da dos das no na ao com em mais pouco gente ele
            ela eles elas eu nos e dia manha tarde toda inteira hoje ontem finalmente so depois
        """),
        articles=split_words("o os um uma uns do dos no ao pelo"),
        relative=["que"],
        duration_verbs=split_words("ficou ficamos passamos"),
        conjunction="e",
    ),
}


@dataclass(frozen=True)
class _Phrase:
    text: str
    weight: float


def build_title(
    body: str, language: Language, child_names: list[str], score_phrase: Callable[[str], float]
) -> str:
    """`score_phrase` measures how strongly a phrase indicates the record's subject."""
    name_words = set(split_words(" ".join(child_names))) - STOP_WORDS[language]
    phrases = [
        phrase
        for clause in _CLAUSE_BOUNDARY.split(body)
        for phrase in _Clause(clause.split(), language, name_words).find_phrases()
    ]
    scores = [max(score_phrase(phrase.text), 0) * phrase.weight for phrase in phrases]
    title = next(
        (
            p.text
            for p, s in zip(phrases, scores, strict=True)
            if s >= MIN_SCORE_RATIO * max(scores)
        ),
        " ".join(body.split()[:MAX_PHRASE_WORD_COUNT]).rstrip(".,") or body,
    )
    return (title[:1].upper() + title[1:])[:MAX_TITLE_LENGTH]


class _Clause:
    def __init__(self, words: list[str], language: Language, name_words: set[str]) -> None:
        self._words = words
        self._folded_words = [fold_text(word) for word in words]
        self._language = language
        self._name_words = name_words
        self._phrase_words = _WORDS[language]
        self._verb_forms = {
            index: form
            for index, word in enumerate(words)
            if self._may_be_verb(index) and (form := get_title_form(word, language)) is not None
        }

    def find_phrases(self) -> list[_Phrase]:
        """Return the words that follow each activity verb, or else the clause's opening."""
        texts = [self._build_phrase(index + 1, form) for index, form in self._verb_forms.items()]
        if any(texts):
            return [_Phrase(text, 1) for text in texts if text]
        opening = self._build_phrase(0, "")
        return [_Phrase(opening, VERBLESS_PHRASE_WEIGHT)] if opening else []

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
            index += 1
        return index

    def _find_phrase_end(self, start: int) -> int:
        words = self._folded_words
        limit = min(len(words), start + MAX_PHRASE_WORD_COUNT)
        for index in range(start, limit):
            if self._begins_next_phrase(index):
                return index
        if limit == len(words):
            return limit
        # The phrase is too long, so it ends at a conjunction, or else before its last stop word.
        if self._phrase_words.conjunction in words[start + 3 : limit]:
            return words.index(self._phrase_words.conjunction, start + 3)
        stop_words = STOP_WORDS[self._language]
        return max(
            (i for i in range(start + 2, limit + 1) if words[i] in stop_words), default=limit
        )

    def _begins_next_phrase(self, index: int) -> bool:
        word = self._folded_words[index]
        previous_word = self._folded_words[index - 1] if index > 0 else ""
        if index in self._verb_forms or is_remark_verb(word, self._language):
            # "the beans we planted" is one phrase.
            return previous_word not in self._phrase_words.relative
        is_new_subject = word in self._phrase_words.relative or word in self._name_words
        follows_conjunction = previous_word == self._phrase_words.conjunction
        return word in self._phrase_words.endings or (is_new_subject and follows_conjunction)

    def _is_dangling(self, index: int) -> bool:
        word, folded_word = self._words[index], self._folded_words[index]
        is_letter_name = len(word) == 1 and (word.isupper() or folded_word not in "aeo")
        is_function_word = folded_word in STOP_WORDS[self._language]
        return folded_word in self._name_words or (is_function_word and not is_letter_name)
