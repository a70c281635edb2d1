"""Recognises the verb of an activity in an account, and gives the form that a title uses."""

import re
from dataclasses import dataclass

from candeia.schemas import Language
from candeia.text import fold_text


@dataclass(frozen=True)
class _VerbRules:
    topic_verbs: frozenset[str]
    """Their object alone names the activity: "studied fractions" is titled "Fractions"."""
    remark_verbs: frozenset[str]
    """They report a mood or an aside, never the activity."""
    false_verbs: frozenset[str]
    """Other words that end as a past tense does."""
    irregular_gerunds: dict[str, str]
    gerund_endings: tuple[tuple[str, str], ...]


def _parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


def _parse_pairs(text: str) -> dict[str, str]:
    return dict(pair.split("=") for pair in text.split())


_RULES = {
    Language.ENGLISH: _VerbRules(
        topic_verbs=_parse_words("""
            did do doing studied studying worked working had started began finished continued
            covered talked discussed went spent tried saw
        """),
        remark_verbs=_parse_words("""
            loved liked hated enjoyed wanted needed cried complained seemed decided managed asked
            happened turned ended laughed struggled refused stayed got said left lost forgot kept
            keeps knew thought tripped missed understood remembered felt fell
        """),
        false_verbs=_parse_words("""
            hundred speed indeed sacred tired bored excited amazed surprised frustrated interested
            called united
        """),
        irregular_gerunds=_parse_pairs("""
            read=reading wrote=writing drew=drawing made=making built=building sang=singing
            ran=running swam=swimming found=finding took=taking told=telling
            retold=retelling grew=growing cut=cutting put=putting dug=digging caught=catching
            rode=riding fed=feeding wove=weaving spelt=spelling froze=freezing flew=flying
            bought=buying sold=selling paid=paying tied=tying dyed=dyeing split=splitting
            rewrote=rewriting dealt=dealing held=holding shone=shining
            heard=hearing hid=hiding spun=spinning tore=tearing threw=throwing
            gave=giving taught=teaching lit=lighting chose=choosing met=meeting ate=eating
            learnt=learning learning=learning used=using set=setting swept=sweeping
        """),
        gerund_endings=((r"(?<=..)ied$", "ying"), (r"(?<=...)ed$", "ing")),
    ),
    Language.PORTUGUESE: _VerbRules(
        topic_verbs=_parse_words("""
            estudou estudamos estudaram estudando trabalhou trabalhamos trabalharam comecou
            comecamos comecaram terminou terminamos terminaram continuou continuamos falamos
            conversou conversamos tivemos teve vimos fomos conseguiu conseguimos conseguiram tentou
            tentamos passamos viu viram ficou ficamos fez fizemos fizeram fiz
        """),
        remark_verbs=_parse_words("""
            adorou adoramos adoraram adorei amou amamos amaram amei gostou gostamos gostaram chorou
            reclamou pediu quis cansou acordou demorou decidimos estamos vamos temos somos estou
            vou podemos queremos estavamos aproveitamos aproveitou acabou acabamos deu disse foi
            foram errou travou esqueceu perdeu perguntou rimos achei fiquei vieram chegou chegaram
            entendeu entenderam lembrou acertou caiu saiu saimos choveu acordamos
        """),
        false_verbs=_parse_words("""
            museu europeu pneu chapeu judeu hebreu trofeu primos ultimos proximos minimos maximos
            decimos centesimos extremos volei ponei
        """),
        irregular_gerunds=_parse_pairs("""
            leu=lendo lemos=lendo leram=lendo li=lendo pos=pondo
            pusemos=pondo compos=compondo construimos=construindo aprendendo=aprendendo
        """),
        gerund_endings=(
            (r"quei$", "cando"),
            (r"guei$", "gando"),
            (r"cei$", "çando"),
            (r"(?<=...)(?:ou|ei)$|(?<=..)(?:amos|aram)$|(?<=^us)ou$", "ando"),
            (r"(?<=..)(?:eu|emos|eram)$", "endo"),
            (r"(?<=..)(?:iu|imos|iram)$", "indo"),
        ),
    ),
}


_PORTUGUESE_AUXILIARY = re.compile(r"consegui(?:u|mos|ram)|tent(?:ou|amos|aram)|foi|fomos|foram")


def is_remark_verb(word: str, language: Language) -> bool:
    return fold_text(word) in _RULES[language].remark_verbs


def get_title_form(word: str, language: Language) -> str | None:
    """Return the verb's gerund, "" for a verb that a title omits, or None for any other word."""
    rules = _RULES[language]
    folded_word = fold_text(word)
    if folded_word in rules.topic_verbs:
        return ""
    if folded_word in rules.irregular_gerunds:
        return rules.irregular_gerunds[folded_word]
    if folded_word not in rules.remark_verbs | rules.false_verbs:
        for pattern, ending in rules.gerund_endings:
            gerund, replacement_count = re.subn(pattern, ending, word.lower())
            if replacement_count:
                return gerund
    return None


def convert_infinitive(word: str, previous_word: str, language: Language) -> str | None:
    """Return the gerund of the Portuguese infinitive in "conseguiu ler" or "fomos pescar"."""
    follows_auxiliary = _PORTUGUESE_AUXILIARY.fullmatch(fold_text(previous_word))
    if language is Language.PORTUGUESE and follows_auxiliary and re.fullmatch(r"\w*[aei]r", word):
        return f"{word[:-1]}ndo"
    return None
