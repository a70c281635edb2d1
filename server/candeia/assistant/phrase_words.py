"""The function words that begin, continue and end a phrase."""

from dataclasses import dataclass

from candeia.library.terms import split_words
from candeia.schemas import Language


@dataclass(frozen=True)
class PhraseWords:
    """Each field is a list of words, in lower case and without accents."""

    endings: list[str]
    leading: list[str]
    articles: list[str]
    """A word after one of these is a noun."""
    definite_articles: list[str]
    relative: list[str]
    question_words: list[str]
    """They open a clause that belongs to the phrase, as in "why ships float"."""
    duration_verbs: list[str]
    conjunction: str


PHRASE_WORDS = {
    Language.ENGLISH: PhraseWords(
        endings=split_words("""
            because then so while when after before until since today yesterday again finally
            already himself herself themselves ourselves together this except see
        """),
        leading=split_words("""
            know about on to some more all of a an the him his her their our with through over up
            out at we he she they i and this morning afternoon day whole bit lot today yesterday was
            is finally really just also then after in end
        """),
        articles=split_words("a an the some his her their our with of"),
        definite_articles=["the"],
        relative=split_words("we he she they i that"),
        question_words=split_words("how why where what which who whether"),
        duration_verbs=["spent"],
        conjunction="and",
    ),
    Language.PORTUGUESE: PhraseWords(
        endings=split_words("""
            porque pois depois antes entao enquanto quando hoje ontem sozinho sozinha sozinhos
            juntos juntas finalmente ja ai estava ele ela eles elas pra
        """),
        leading=split_words("""
            saber sobre a o as os um uma uns umas de do da dos das no na ao com em mais pouco gente
            ele ela eles elas eu nos e dia manha tarde toda inteira hoje ontem finalmente so depois
            fim
        """),
        articles=split_words("o os um uma uns do dos no ao pelo"),
        definite_articles=split_words("o a os as"),
        relative=["que"],
        question_words=split_words("como onde qual quais quem quanto quantos quantas"),
        duration_verbs=split_words("ficou ficamos passamos"),
        conjunction="e",
    ),
}
