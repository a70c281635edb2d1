import os
import subprocess
import sys
import unicodedata

import pytest

from tests.support.library import (
    DEV_DIRECTORY,
    build_lesson,
    grant_lessons,
    import_owned_files,
    search_lessons,
    search_titles,
)

FILES = {
    "a.md": build_lesson("Corte um bolo. Cada fatia é uma fração.", title="Metades", language="pt"),
    "b.md": build_lesson("Dobre o papel.", title="Frações equivalentes", language="pt"),
    "c.md": build_lesson(),
}


@pytest.mark.parametrize(
    "query", ["frações", "FRACOES", "fração", "frac", unicodedata.normalize("NFD", "frações")]
)
def test_search_ignores_accents_and_endings_and_ranks_titles_first(member, query):
    import_owned_files(member, FILES)

    assert search_titles(member, query) == ["Frações equivalentes", "Metades"]


def test_excerpt_is_the_matching_sentence(member):
    import_owned_files(member, FILES)

    assert search_lessons(member, "fatia")[0]["excerpt"] == "Cada fatia é uma fração."


@pytest.mark.parametrize("query", ["%", "volcano", "' OR 1=1"])
def test_query_without_a_known_word_matches_nothing(member, query):
    import_owned_files(member, FILES)

    assert search_titles(member, query) == []


def test_unowned_lesson_is_not_searched(member):
    import_owned_files(member, FILES)
    grant_lessons(member, "Metades")

    assert search_titles(member, "frações") == ["Metades"]


def test_index_follows_an_import_by_another_process(app, member, media_directory, tmp_path):
    import_owned_files(member, {"a.md": build_lesson()})
    assert search_titles(member, "tadpole") == []
    (tmp_path / "a.md").write_text(build_lesson("A tadpole becomes a frog."))
    environment = {
        "DATABASE_URL": app.extensions["settings"].database_url,
        "MEDIA_DIRECTORY": str(media_directory),
        "PUBLIC_URL": "http://localhost",
        "PYTHONPATH": os.pathsep.join(str(DEV_DIRECTORY.parent / name) for name in (".", "server")),
        "FLASK_APP": "dev.server.app:create_development_app",
    }

    command = [sys.executable, "-m", "flask", "library", "import", tmp_path]
    subprocess.run(command, env=os.environ | environment, check=True, capture_output=True)

    assert search_titles(member, "tadpole") == ["How seeds grow"]


def test_plural_of_a_short_word_finds_its_singular(member):
    import_owned_files(member, {"a.md": build_lesson("Marque um erro.", language="pt")})

    assert search_titles(member, "erros") == ["How seeds grow"]
