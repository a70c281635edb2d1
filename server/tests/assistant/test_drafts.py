import pytest
from hypothesis import given
from hypothesis import strategies as st

from candeia.assistant.tidying import tidy_account
from candeia.assistant.titles import build_title
from candeia.library.terms import split_words
from candeia.schemas import Language
from tests.support.assistant import describe_day, get_cited_titles
from tests.support.entities import create_entity
from tests.support.library import build_lesson, import_owned_files, import_sample_library

BEANS_ACCOUNT = (
    "so today bento measured the beans we planted, the one by the window is 9 cm already!! "
    "then he drew each stage and named the root and the stem"
)


def test_draft_has_a_title_a_subject_a_tidied_body_and_the_related_lesson(member):
    import_sample_library(member)
    create_entity(member, "children", name="Bento")

    reply = describe_day(member, BEANS_ACCOUNT).json

    assert reply["draft"] == {
        "title": "Measuring the beans we planted",
        "subject": "science",
        "body": "Bento measured the beans we planted, the one by the window is 9 cm already. "
        "Then he drew each stage and named the root and the stem.",
    }
    assert get_cited_titles(reply) == ["How seeds grow"]


def test_draft_saves_no_record(member):
    describe_day(member, BEANS_ACCOUNT)

    assert member.get("/records").json["items"] == []


def test_subject_is_learned_from_the_library(member):
    lesson = build_lesson("A berimbau has one string.", title="The berimbau", subject="art")
    import_owned_files(member, {"a.md": lesson})

    assert describe_day(member, "we tried the berimbau").json["draft"]["subject"] == "art"


@pytest.mark.parametrize("text", ["?! 😀", "Thanks!", "muito obrigada"])
def test_message_without_an_activity_gets_no_draft(member, text):
    assert describe_day(member, text).json["draft"] is None


@pytest.mark.parametrize(
    ("account", "language", "expected"),
    [
        ("hj o tomas leu mto bem kkkk 😍", "pt-BR", "O Tomás leu muito bem."),
        ("treinou a letra q e o p", "pt-BR", "Treinou a letra q e o p."),
        ("ok so i read ,then we drew", "en", "I read. Then we drew."),
        ("WE COUNTED TO 100!!!", "en", "We counted to 100."),
        ("it weighed 1.5 kg, cost 2,50", "en", "It weighed 1.5 kg, cost 2,50."),
        ("Hi! Can you record that we read a fable?", "en", "We read a fable."),
        ("anota aí: hj o tomas leu", "pt-BR", "O Tomás leu."),
        ("record players fascinate him", "en", "Record players fascinate him."),
        ("today was hard\n\nbut we read", "en", "Today was hard.\nBut we read."),
    ],
)
def test_account_is_tidied(account, language, expected):
    assert tidy_account(account, Language(language), ["Tomás"]) == expected


@pytest.mark.parametrize(
    ("body", "language", "expected"),
    [
        ("We studied long division with Tomás.", "en", "Long division"),
        ("She wrote a poem and he listened.", "en", "Writing a poem"),
        ("O Tomás mediu os feijões que plantamos.", "pt-BR", "Medindo os feijões que plantamos"),
        ("Não pintou o mapa.", "pt-BR", "Não pintou o mapa"),
        ("He spent ages watching the ants.", "en", "Watching the ants"),
        ("Li pra eles a fábula da cigarra.", "pt-BR", "Lendo a fábula da cigarra"),
        ("Conseguiu ler uma frase inteira.", "pt-BR", "Lendo uma frase inteira"),
        ("Terminamos A Ilha do Tesouro.", "pt-BR", "A Ilha do Tesouro"),
        ("Vimos a onça e o tamanduá.", "pt-BR", "A onça e o tamanduá"),
        ("Math: long division.", "en", "Long division"),
        ("We found out where Peru is.", "en", "Finding out where Peru is"),
        ("We read how children worked in mines.", "en", "Reading how children worked in mines"),
        ("We watched the film and Grandpa cried.", "en", "Watching the film"),
        ("She read the story of the lost sheep.", "en", "Reading the story of the lost sheep"),
        ("Fomos ao museu do café, foi ótimo.", "pt-BR", "Museu do café"),
    ],
)
def test_title_names_the_activity(body, language, expected):
    assert build_title(body, Language(language), ["Tomás"], lambda _phrase: 1) == expected


@given(st.lists(st.sampled_from([*BEANS_ACCOUNT.split(), "2,5", "...", "\n", "lol"]), max_size=30))
def test_tidying_adds_no_word(words):
    account = " ".join(words)

    assert set(split_words(tidy_account(account, Language.ENGLISH, []))) <= set(
        split_words(account)
    )


@given(text=st.text(min_size=1, max_size=300), mode=st.sampled_from(["record", "question"]))
def test_no_text_causes_a_server_error(member, text, mode):
    assert member.post("/assistant", {"mode": mode, "text": text}).status_code in (200, 422)


def test_account_that_outgrows_a_record_when_respelt_stays_as_typed(member):
    account = "bc " * 666 + "we"

    assert describe_day(member, account).json["draft"]["body"] == account
