import pytest

from tests.support.assistant import ask_question, get_cited_titles, get_history
from tests.support.library import build_lesson, grant_lessons, import_owned_files

FILES = {
    "seeds.md": build_lesson(
        "Seeds come in many sizes.\n\n## Sprouting\n\nA seed sprouts when it gets water and "
        "warmth. The root comes out first.\n\n## Try it\n\nPlant three beans in cups."
    ),
    "moon.md": build_lesson("The Moon circles the Earth.", title="The Moon", module="Sky"),
    "method.md": build_lesson(
        "## Science\n\nIn science, we observe before we explain.\n\n## Art\n\nWe praise effort.",
        title="Observe first",
        subject="other",
        module="The home method",
    ),
}


def test_answer_quotes_the_relevant_sentences_then_the_method(member):
    import_owned_files(member, FILES)

    reply = ask_question(member, "What does a seed need to sprout?").json

    assert reply["text"] == (
        "A seed sprouts when it gets water and warmth. The root comes out first.\n\n"
        "In the home method: “In science, we observe before we explain.”"
    )
    assert get_cited_titles(reply) == ["How seeds grow", "Observe first"]


def test_question_that_no_lesson_covers_is_told_so(member):
    import_owned_files(member, FILES)

    reply = ask_question(member, "How do I fix a leaking water tap?").json

    assert reply["text"].startswith("I found no lesson in your library about this")
    assert (reply["citations"], reply["draft"]) == ([], None)


def test_school_word_in_a_long_question_finds_its_lesson(member):
    import_owned_files(member, FILES)

    reply = ask_question(
        member, "Grandma posted a parcel of seeds from her farm, any project?"
    ).json

    assert get_cited_titles(reply)[0] == "How seeds grow"


def test_everyday_word_in_a_long_question_finds_no_lesson(member):
    import_owned_files(member, FILES)

    reply = ask_question(member, "Grandma posted a parcel of cups from her farm, any project?").json

    assert reply["citations"] == []


def test_two_words_of_a_title_find_its_lesson(member):
    lesson = build_lesson("She could not reach them.", title="The fox and the grapes")
    import_owned_files(member, {"a.md": lesson})

    reply = ask_question(member, "Fox and grapes on Monday, forgot to print a quiz, panic!").json

    assert get_cited_titles(reply) == ["The fox and the grapes"]


@pytest.mark.parametrize("question", ["What is a quilombo?", "What is a colony?"])
def test_singular_matches_a_lesson_that_has_the_plural(member, question):
    import_owned_files(member, {"a.md": build_lesson("The colonies had quilombos.")})

    assert ask_question(member, question).json["text"] == "The colonies had quilombos."


def test_reply_is_in_the_language_of_the_question(member):
    reply = ask_question(member, "Como faço para trocar um pneu?").json

    assert reply["text"].startswith("Não encontrei")


def test_unowned_lesson_is_not_cited(member):
    import_owned_files(member, FILES)
    grant_lessons(member, "The Moon")

    assert ask_question(member, "What does a seed need to sprout?").json["citations"] == []


def test_unowned_method_lesson_gives_no_guidance(member):
    import_owned_files(member, FILES)
    grant_lessons(member, "How seeds grow")

    assert "observe" not in ask_question(member, "What does a seed need to sprout?").json["text"]


def test_history_drops_the_citation_of_a_revoked_lesson(member):
    import_owned_files(member, FILES)
    ask_question(member, "What does a seed need to sprout?")

    grant_lessons(member, "Observe first")

    assert get_cited_titles(get_history(member)["items"][0]) == ["Observe first"]


@pytest.mark.parametrize("text", ["Hi, how are you?", "What is your name?", "thank you so much"])
def test_small_talk_gets_an_invitation_to_ask(member, text):
    assert ask_question(member, text).json["text"].startswith("I am here to help.")


def test_question_after_a_greeting_is_answered(member):
    import_owned_files(member, FILES)

    reply = ask_question(member, "Hi! What does a seed need to sprout?").json

    assert get_cited_titles(reply)[0] == "How seeds grow"


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("What is a noun?", "A noun names a thing."),
        ("What about the fox?", "Noun: fox; Verb: jumped."),
    ],
)
def test_table_row_is_quoted_only_as_the_best_match(member, question, expected_text):
    body = "A noun names a thing.\n\n| Noun | Verb |\n| - | - |\n| fox | jumped |"
    import_owned_files(member, {"a.md": build_lesson(body)})

    assert ask_question(member, question).json["text"] == expected_text
