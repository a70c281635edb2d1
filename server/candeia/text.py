import re
import unicodedata

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` in lower case without accents, for matching."""
    return _COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text.lower()))
