"""Weights the words of a question by how much they say about its topic."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from difflib import get_close_matches
from itertools import pairwise

from candeia.library.index import LanguageIndex
from candeia.library.terms import (
    extract_terms,
    split_content_words,
    split_ngrams,
    split_words,
    stem_word,
)
from candeia.schemas import Language

FRAMING_WEIGHT = 0.2
NGRAM_LENGTH = 4
MIN_CORRECTED_WORD_LENGTH = 7
MIN_CORRECTION_SIMILARITY = 0.9
CORRECTION_PREFIX_LENGTH = 3

# Words with which parents frame any teaching question, whatever its topic.
_FRAMING_WORDS = {
    Language.ENGLISH: """
        teach teaching taught learn explain help show introduce start begin practise practice make
        get give use need want know tell say mean work try keep go come take put let find think
        understand happen call called child children kid son daughter boy girl little one year old
        age aged good best better right way idea tip advice suggestion suggest activity please
        thanks hi hello simple easy easily fun really still always never ever every anything
        something someone thing hate dislike love like refuse struggle trouble difficulty
        difficult hard problem wrong worry worried normal ok okay able seem lesson homeschool home
        exactly actually already yet instead enough whenever during feel frustrated exhausted
        overwhelmed improve difference between example kind type purpose main reason constantly
        new older younger create build remember 4 5 6 7 8 9 10 11 12 13 14 two three four five six
        seven eight nine ten eleven twelve himself herself now bad awful terrible guilty experiment
        worth useful gentle per got everything early quickly tomorrow afterwards
    """,
    Language.PORTUGUESE: """
        ensinar ensino aprender explicar explico ajudar mostrar apresentar começar treinar
        praticar fazer faço faz dar usar precisar querer quero saber sei dizer diga fale significa
        funciona trabalhar tentar ficar fica vai vou ir achar entender acontece ocorre chama
        criança filho filha menino menina pequeno ano idade bom boa melhor certo jeito maneira
        forma ideia dica conselho sugestão atividade favor obrigada oi olá simples fácil divertido
        sempre nunca todo toda tudo algo alguém coisa odeia detesta adora gosta gostaria recusa
        dificuldade difícil problema errado preocupada normal consegue consigo parece lição aula
        casa lidar exatamente afinal gente bem vez serve existe durante enquanto sinto frustrada
        exausta desanimada novo melhorar diferença exemplo tipo objetivo finalidade utilidade
        principal motivo razão estamos vive hora criar montar lembrar 4 5 6 7 8 9 10 11 12 13 14
        dois duas três quatro cinco seis sete oito nove dez onze doze sozinho agora ruim péssima
        culpada experimento útil introduzir fez temos cedo rápido amanhã nenhum
    """,
}
FRAMING_TERMS = {
    language: frozenset(extract_terms(words, language))
    for language, words in _FRAMING_WORDS.items()
}
# Apart, its words are topics: "valley" and "feather".
_FRAMING_IDIOM = re.compile(r"\bvale a pena\b", re.IGNORECASE)

_ENGLISH_TEACHING_WORDS = """
    he she him his her they them son daughter child children kid kids boys girls teenager youngest
    eldest teach teaching explain study lesson lessons activity experiment
"""
_PORTUGUESE_TEACHING_WORDS = """
    ele ela dele dela eles filho filha filhos filhas criança crianças meninos meninas adolescente
    caçula ensinar ensino explicar explico estudar lição lições aula aulas atividade experimento
"""
_TEACHING_WORDS = {
    Language.ENGLISH: frozenset(split_words(_ENGLISH_TEACHING_WORDS)),
    Language.PORTUGUESE: frozenset(split_words(_PORTUGUESE_TEACHING_WORDS)),
}


@dataclass(frozen=True)
class QueryWord:
    text: str
    """Without case and accents."""
    ngrams: tuple[str, ...]
    weight: float


@dataclass(frozen=True)
class Query:
    words: dict[str, QueryWord]
    """By term."""
    term_weights: dict[str, float]
    topic_terms: frozenset[str]
    unknown_terms: frozenset[str]
    """Topic terms that no lesson holds."""
    term_pairs: frozenset[tuple[str, str]]
    mentions_teaching: bool
    """Whether the text refers to a child or a lesson."""

    def sum_weights(self, terms: Iterable[str]) -> float:
        return sum(self.term_weights[term] for term in terms)


def build_query(text: str, index: LanguageIndex) -> Query:
    typed_words = split_content_words(_FRAMING_IDIOM.sub("", text), index.language)
    words = [_correct_spelling(word, index) for word in typed_words]
    terms = [stem_word(word, index.language) for word in words]
    topic_terms = frozenset(terms) - FRAMING_TERMS[index.language]
    term_weights = {
        term: index.get_idf(term) * (1 if term in topic_terms else FRAMING_WEIGHT) for term in terms
    }
    query_words = {
        term: QueryWord(word, tuple(split_ngrams(word, NGRAM_LENGTH)), term_weights[term])
        for term, word in zip(terms, words, strict=True)
    }
    unknown_terms = frozenset(term for term in topic_terms if index.count_lessons(term) == 0)
    return Query(
        words=query_words,
        term_weights=term_weights,
        topic_terms=topic_terms,
        unknown_terms=unknown_terms,
        term_pairs=frozenset(pairwise(terms)),
        mentions_teaching=not _TEACHING_WORDS[index.language].isdisjoint(split_words(text)),
    )


def _correct_spelling(word: str, index: LanguageIndex) -> str:
    """Replace a long word that no lesson holds with one that differs by about one letter."""
    term = stem_word(word, index.language)
    is_known = index.count_lessons(term) > 0 or term in FRAMING_TERMS[index.language]
    if is_known or len(word) < MIN_CORRECTED_WORD_LENGTH:
        return word
    candidates = index.find_words(word[:CORRECTION_PREFIX_LENGTH])
    return next(iter(get_close_matches(word, candidates, 1, MIN_CORRECTION_SIMILARITY)), word)
