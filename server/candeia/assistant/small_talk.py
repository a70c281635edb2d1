"""Recognises a message that greets, thanks or asks about the assistant, and holds nothing else."""

import re

from candeia.library.terms import join_words

# In the form of `join_words`: lower case, without accents or punctuation.
_PHRASES = (
    "hi|hello|hey|there|good (?:morning|afternoon|evening|night)|how are you|bye",
    "ok|okay|great|perfect|thanks|thank you|(?:so|very) much|help",
    "who are you|what (?:is|s) your name|what (?:can|do) you do",
    "oi+e?|ola|bom dia|boa (?:tarde|noite)|tudo (?:bem|bom)|como vai|tchau",
    "otimo|perfeito|entendi|muito|obrigad[ao]|valeu|ajuda",
    "quem e voce|qual (?:e )?(?:o )?seu nome|o que voce (?:faz|pode fazer|sabe fazer)",
)
_SMALL_TALK = re.compile(f" (?:(?:{'|'.join(_PHRASES)}) )+")


def is_small_talk(text: str) -> bool:
    return _SMALL_TALK.fullmatch(join_words(text)) is not None
