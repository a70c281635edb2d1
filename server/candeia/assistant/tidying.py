"""Turns a hurried message into the text of a record. It removes and respells; it adds nothing."""

import re

from candeia.library.terms import STOP_WORDS
from candeia.schemas import Language
from candeia.text import fold_text

_ABBREVIATIONS = {
    Language.ENGLISH: """
        i=I im=I'm ive=I've didnt=didn't dont=don't doesnt=doesn't couldnt=couldn't cant=can't
        wasnt=wasn't isnt=isn't wouldnt=wouldn't thats=that's hes=he's shes=she's abt=about
        bc=because cuz=because coz=because tho=though thru=through w/=with w/o=without rly=really
        mins=minutes hrs=hours 2day=today tmrw=tomorrow ppl=people
    """,
    Language.PORTUGUESE: """
        hj=hoje vc=você vcs=vocês tb=também tbm=também tambem=também pq=porque mt=muito mto=muito
        mta=muita qdo=quando qnd=quando dps=depois td=tudo tds=todos c/=com p/=para nao=não
        eh=é ja=já ate=até entao=então cmg=comigo msm=mesmo tava=estava agr=agora q=que
    """,
}
_SPELLINGS = {
    language: dict(pair.split("=") for pair in pairs.split())
    for language, pairs in _ABBREVIATIONS.items()
}
# A single letter after one of these words is the topic of the lesson, not an abbreviation.
_LETTER_CONTEXT = re.compile(
    r"\b(?:letters?|letras?|vowels?|vogal|vogais|sounds?|son?s|som|d?o|e|com|the|a)[ ,]+$", re.I
)
_OPENING = re.compile(
    r"""^(?:
        (?:so|ok|okay|hi|hello|hey|um+|oh|omg|anyway|well(?=,|\s+(?:today|we)\b)
          |ent[aã]o|oi|ol[aá]|gente|bom\s+dia|boa\s+(?:tarde|noite)|bom(?=,|\s+hoje)|olha(?=,)
          |today|yesterday|hoje|ontem(?!\s+[aà]\s))
        (?![\w'’])(?!\s+(?:was|is|far|many|much|foi|[eé]|de|morning|afternoon|evening|and)\b)
        [\s,!.:]*
    )+""",
    re.I | re.X,
)
# "Can you record that …" and "anota aí: …" address the assistant, not the record.
_REQUEST = re.compile(
    r"""^(?:please\s+|por\s+favor,?\s+)?
        (?:(?:can|could)\s+you\s+(?:please\s+)?|(?:voc[eê]\s+)?(?:pode|poderia|quero)\s+)?
        (?:record|log|note(?:\s+down)?|write\s+down|registr(?:a|e|ar)|anot(?:a|e|ar))
        (?:\s+(?:this|a[ií]|isso|p(?:a)?ra\s+mim|please|por\s+favor))*
        (?:\s*[:,]\s*|\s+(?:that|que)\s+)(?P<account>.+?)\??$
    """,
    re.I | re.X | re.S,
)
_LAUGHTER = re.compile(r"\b(?:k{3,}|(?:rs){1,}(?<!\bRS)|(?:ha){2,}h?|(?:he){2,}|lol|lmao|omg)\b")
_EMOJI = re.compile("[\U0001f300-\U0001faff\u2600-\u2668\u2670-\u27bf\ufe0f\u200d]+")
_SEQUENCE_WORD = re.compile(
    r"(?:,|(?<!\band)(?<!\be)(?<=\w))\s+(?=then (?:he|she|we|they)\b|depois (?:el[ea]s?|a gente)\b)"
)
_SENTENCE_START = re.compile(r"(^|(?<!\.\.)(?<!\betc)(?<!\bp)(?<!\bp[aá]g)[.!?] )([^\W\d_])")
_WORD = re.compile(r"[cpw]/o?(?=\s)|(?<![\w/'’-])\w+(?![\w'’-])")


def tidy_account(account: str, language: Language, child_names: list[str]) -> str:
    text = account.lower() if account.isupper() else account
    text = _respell_words(text, language, child_names)
    text = _EMOJI.sub(" ", _LAUGHTER.sub("", text))
    text = _OPENING.sub("", text.strip())
    text = _OPENING.sub("", _REQUEST.sub(r"\g<account>", text))
    lines = (_tidy_punctuation(line) for line in text.split("\n"))
    return "\n".join(line for line in lines if line)


def _respell_words(text: str, language: Language, child_names: list[str]) -> str:
    names = {
        fold_text(word): word[0].upper() + word[1:]
        for name in child_names
        for word in name.split()
        if fold_text(word) not in STOP_WORDS[language]
    }

    def respell_word(match: re.Match[str]) -> str:
        word = match[0]
        if len(word) == 1 and (
            word.isupper() or _LETTER_CONTEXT.search(text[: match.start()][-12:])
        ):
            return word
        return names.get(fold_text(word)) or _SPELLINGS[language].get(word.lower(), word)

    return _WORD.sub(respell_word, text)


def _tidy_punctuation(line: str) -> str:
    line = " ".join(line.split())
    line = re.sub(r" (?=[,.;!?](?!\d))", "", line)
    line = re.sub(r"[!?]*\?[!?]*", "?", line)
    line = re.sub(r"!{2,}|\.{2,}", ".", line)
    line = re.sub(r",+(?=[,.!?])", "", line)
    line = re.sub(r"(?<=[,;!?])(?=[^\W\d_])", " ", line)
    line = _SEQUENCE_WORD.sub(". ", line)
    line = re.sub(r"^(?:[ ,;:!?]|\.(?!\d))+|[ ,;]+$", "", line)
    line = _SENTENCE_START.sub(lambda match: match[1] + match[2].upper(), line)
    return f"{line}." if line[-1:].isalnum() else line
