"""Reads the model-labelled accounts, phrases and words in `examples/`."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from candeia.library.terms import split_words
from candeia.records.models import Subject
from candeia.schemas import Language

EXAMPLES_DIRECTORY = Path(__file__).parent / "examples"


@dataclass(frozen=True)
class Example:
    text: str
    language: Language
    subject: Subject


def read_examples(language: Language) -> Iterator[Example]:
    """Each line of `LANGUAGE/SUBJECT.txt` is one account, or phrases separated by semicolons."""
    for subject in Subject:
        for text in _read_examples_file(language, subject).replace(";", "\n").splitlines():
            yield Example(text, language, subject)


@cache
def read_neutral_words(language: Language) -> frozenset[str]:
    """Words for who, when, where and how it went, which an account of any subject can hold."""
    return frozenset(split_words(_read_examples_file(language, "neutral")))


def is_school_word(folded_word: str, language: Language) -> bool:
    """Return whether the word alone is an example of a school subject, as "fractions" is."""
    return folded_word.removesuffix("s") in _read_school_words(language)


@cache
def _read_school_words(language: Language) -> frozenset[str]:
    phrases = (
        split_words(example.text)
        for example in read_examples(language)
        if example.subject is not Subject.OTHER
    )
    return frozenset(words[0].removesuffix("s") for words in phrases if len(words) == 1)


def _read_examples_file(language: Language, name: str) -> str:
    return (EXAMPLES_DIRECTORY / language / f"{name}.txt").read_text(encoding="utf-8")
