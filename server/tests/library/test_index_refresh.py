import pytest

from candeia.assistant import classifier
from candeia.index_refresh import refresh_index
from candeia.library import index_cache
from tests.support.assistant import describe_day
from tests.support.library import build_lesson, import_owned_files, search_titles
from tests.support.outages import simulate_outage

TADPOLE_FILES = {"a.md": build_lesson("A tadpole becomes a frog.")}


@pytest.fixture(autouse=True)
def empty_cache(app, member, monkeypatch):
    monkeypatch.setitem(app.extensions, "index_cache", index_cache.IndexCache())
    import_owned_files(member, {"a.md": build_lesson()})


def test_request_uses_the_previous_index_until_a_refresh(app, member):
    refresh_index(app)

    import_owned_files(member, TADPOLE_FILES)

    assert search_titles(member, "sprouts") == ["How seeds grow"]


def test_refresh_follows_an_import(app, member):
    refresh_index(app)
    import_owned_files(member, TADPOLE_FILES)

    refresh_index(app)

    assert search_titles(member, "tadpole") == ["How seeds grow"]


def test_draft_after_a_refresh_trains_no_classifier(app, member):
    refresh_index(app)

    with simulate_outage(classifier, "SubjectClassifier"):
        assert describe_day(member, "We planted beans").status_code == 200


def test_request_builds_the_index_when_the_first_refresh_failed(app, member):
    with simulate_outage(index_cache, "build_index"):
        refresh_index(app)

    assert search_titles(member, "sprouts") == ["How seeds grow"]
