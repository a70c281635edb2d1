"""Turns English and Portuguese text into index terms. Case and accents never affect a term."""

import re
from functools import lru_cache

import snowballstemmer

from candeia.schemas import Language
from candeia.text import fold_text

_ENGLISH_STOP_WORDS = """
    a about after again all also am an and any are aren as at be because been before being but by
    can cannot could d did didn do does doesn doing don each for from had has have having he her
    here hers him his how i if in into is isn it its just ll m many may me might more most much
    must my no nor not of off on once only or other our ours out over own re s shall she should so
    some such t than that the their them then there these they this those through to today too
    until up us ve very was wasn we were what when where which while who whom whose why will with
    won would yesterday you your
"""
_PORTUGUESE_STOP_WORDS = """
    a ai ainda algum alguma algumas alguns ao aonde aos aquela aquele as ate cada com como da das
    de dela delas dele deles depois dessa desse desta deste deve devem devemos devo do dos e ela
    elas ele eles em entao entre era eram essa essas esse esses esta estao estas estava este estes
    estou eu foi for foram ha hj hoje isso isto ja la lhe mais mas me mesmo meu meus minha minhas
    muita muitas muito muitos na nao nas nem no nos nossa nosso num numa o onde ontem oq os ou
    para pela pelas pelo pelos pode podem podemos pois por porque posso pq pra pras pro pros q
    quais qual quando quanta quantas quanto quantos que quem sao se seja sem ser sera seria seu
    seus so sobre sua suas ta tambem te tem tenho ter teve tinha um uma umas uns vc voce
"""
STOP_WORDS = {
    Language.ENGLISH: frozenset(_ENGLISH_STOP_WORDS.split()),
    Language.PORTUGUESE: frozenset(_PORTUGUESE_STOP_WORDS.split()),
}

# Snowball needs the accents of these endings, and stems their plurals apart from the singular.
_PORTUGUESE_ENDINGS = [
    (re.compile(f"(?<=..)(?:{pattern})$"), ending)
    for pattern, ending in (
        ("cao|coes", "ção"),
        ("ao|aos|oes|aes", "ão"),
        ("encias?", "ência"),
        ("avel|aveis", "ável"),
        ("ivel|iveis", "ível"),
        ("ais", "al"),
        ("eis", "el"),
        ("ns", "m"),
    )
]
# Snowball leaves the plural of some short words whole, such as "erros" and "anos".
_SHORT_PLURAL_ENDING = re.compile("(?<=..[aeo])s$")
_STEMMER_NAMES = {Language.ENGLISH: "english", Language.PORTUGUESE: "portuguese"}
_WORD = re.compile(r"[^\W_]+")
_SENTENCE_BOUNDARY = re.compile(r"(?:(?<=[.!?…])|(?<=[.!?…][\"”)]))\s+(?=[\"“(]?[A-ZÀ-Ý0-9])")
_ABBREVIATION_END = re.compile(r"\b(?:[A-Z]|[Aa]rt|Dra?|Sra?|Mrs?|Ms|Profa?|St|[pn])\.$")


def split_words(text: str) -> list[str]:
    return _WORD.findall(fold_text(text))


def join_words(text: str) -> str:
    """Return the folded words with a space on both sides of each, for substring tests."""
    return f" {' '.join(split_words(text))} "


def split_ngrams(word: str, length: int) -> list[str]:
    padded_word = f" {word} "
    starts = range(max(len(padded_word) - length, 0) + 1)
    return [padded_word[start : start + length] for start in starts]


def split_sentences(text: str) -> list[str]:
    sentences: list[str] = []
    for part in _SENTENCE_BOUNDARY.split(text):
        if sentences and _ABBREVIATION_END.search(sentences[-1][-8:]):
            sentences[-1] += f" {part}"
        else:
            sentences.append(part)
    return sentences


def split_content_words(text: str, language: Language) -> list[str]:
    return [word for word in split_words(text) if word not in STOP_WORDS[language]]


def extract_terms(text: str, language: Language) -> list[str]:
    return [stem_word(word, language) for word in split_content_words(text, language)]


@lru_cache(maxsize=200_000)
def stem_word(folded_word: str, language: Language) -> str:
    word = folded_word
    if language is Language.PORTUGUESE:
        for pattern, ending in _PORTUGUESE_ENDINGS:
            word, replacement_count = pattern.subn(ending, word)
            if replacement_count:
                break
    # A stemmer holds state, so threads cannot share one.
    stem = fold_text(snowballstemmer.stemmer(_STEMMER_NAMES[language]).stemWord(word))
    return _SHORT_PLURAL_ENDING.sub("", stem) if language is Language.PORTUGUESE else stem


def detect_language(text: str, default: Language) -> Language:
    """Return the language with more stop words in `text`, or `default` on a tie."""
    words = split_words(text)
    counts = {
        language: sum(word in stop_words for word in words)
        for language, stop_words in STOP_WORDS.items()
    }
    return max(counts, key=lambda language: (counts[language], language is default))
