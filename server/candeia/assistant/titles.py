"""Builds a record's title from the phrase of the account that says most about its subject."""

import re
from collections.abc import Callable

from candeia.assistant.phrases import MAX_PHRASE_WORD_COUNT, Clause
from candeia.library.terms import STOP_WORDS, split_words
from candeia.records.schemas import MAX_TITLE_LENGTH
from candeia.schemas import Language

# An account usually opens with its main activity, so the first phrase that is relevant wins.
MIN_SCORE_RATIO = 0.3

# A comma inside a list, as in "Egypt, Kenya and Peru", ends no clause.
_CLAUSE_BOUNDARY = re.compile(
    r",(?!\d|(?: \w+,)* \w+ (?:and|e) )|[.:](?!\d)|[;!?\n()]|\s[-–—]\s| (?:but|mas) "
)
# "read them a fable" and "li pra eles uma fábula"
_LISTENER = re.compile(r" (?:them|him|me|us|(?:pra|para) el[ea]s?)(?= (?:an?|the|[oa]s?|uma?) )")


def build_title(
    body: str, language: Language, child_names: list[str], score_phrase: Callable[[str], float]
) -> str:
    """`score_phrase` measures how strongly a phrase indicates the record's subject."""
    name_words = set(split_words(" ".join(child_names))) - STOP_WORDS[language]
    phrases = [
        phrase
        for clause in _CLAUSE_BOUNDARY.split(_LISTENER.sub("", body))
        for phrase in Clause(clause.split(), language, name_words).find_phrases()
    ]
    scores = {phrase.text: max(score_phrase(phrase.text), 0) * phrase.weight for phrase in phrases}
    min_score = MIN_SCORE_RATIO * max(scores.values(), default=0)
    opening = " ".join(body.split()[:MAX_PHRASE_WORD_COUNT]).rstrip(".,") or body
    title = next((text for text, score in scores.items() if score >= min_score), opening)
    return (title[:1].upper() + title[1:])[:MAX_TITLE_LENGTH]
