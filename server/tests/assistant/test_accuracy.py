"""Floors on the model-labelled sets in `data/`; docs/assistant.md has the measured figures.

Never read the misses of a set named `held_out_*` or `unseen_*`, or add examples for them.
"""

from pathlib import Path

import pytest

from candeia.assistant.engine import compose_reply
from candeia.assistant.schemas import AssistantRequest
from candeia.schemas import Language
from candeia.text import fold_text
from tests.support.library import import_sample_library

pytestmark = pytest.mark.parametrize("language", ["en", "pt-BR"])


def read_cases(name, language):
    lines = (Path(__file__).parent / "data" / f"{name}.tsv").read_text("utf-8").splitlines()
    return [row for row in (line.split("\t") for line in lines) if language in row]


def measure_share(results):
    print(f"{sum(results)} of {len(results)}")
    return sum(results) / len(results)


def compose_replies(member, mode, texts, language):
    """Calls the engine directly, since the sets are larger than the daily limit."""
    with member.app.app_context():
        return [
            compose_reply(member.id, AssistantRequest(mode=mode, text=text), Language(language))
            for text in texts
        ]


@pytest.mark.parametrize(
    ("name", "floor"),
    [
        ("informal_days", 0.9),
        ("oblique_days", 0.85),
        ("held_out_days", 0.85),
        ("everyday_days", 0.85),
        ("unseen_indirect_days", 0.65),
    ],
)
@pytest.mark.parametrize("transform", [str, fold_text], ids=["as typed", "without accents"])
def test_subject_accuracy_stays_above_its_floor(member, language, transform, name, floor):
    import_sample_library(member, language)
    subjects, _, texts = zip(*read_cases(name, language), strict=True)

    replies = compose_replies(member, "record", map(transform, texts), language)

    results = [reply.draft.subject == s for reply, s in zip(replies, subjects, strict=True)]
    assert measure_share(results) >= floor


@pytest.mark.parametrize("name", ["off_topic_questions", "held_out_off_topic_questions"])
def test_90_percent_of_off_topic_questions_get_no_citation(member, language, name):
    import_sample_library(member, language)
    _, questions = zip(*read_cases(name, language), strict=True)

    replies = compose_replies(member, "question", questions, language)

    assert measure_share([not reply.cited_item_ids for reply in replies]) >= 0.9


@pytest.mark.parametrize(
    ("name", "floor"),
    [
        ("teaching_questions", 0.85),
        ("short_teaching_questions", 0.85),
        ("held_out_teaching_questions", 0.65),
    ],
)
def test_teaching_questions_cite_the_expected_lesson(member, language, name, floor):
    ids = {item["lessonTitle"]: item["id"] for item in import_sample_library(member, language)}
    _, questions, titles = zip(*read_cases(name, language), strict=True)

    replies = compose_replies(member, "question", questions, language)

    results = [
        ids[title] in map(str, reply.cited_item_ids)
        for reply, title in zip(replies, titles, strict=True)
    ]
    assert measure_share(results) >= floor
