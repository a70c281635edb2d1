from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import select

from candeia.database import db
from candeia.library.models import LibraryItemRow
from candeia.library.service import replace_entitlements

DEV_DIRECTORY = Path(__file__).parents[3] / "dev"
IMAGE_BYTES = (DEV_DIRECTORY / "photos" / "beans.jpg").read_bytes()
DEFAULT_FRONT_MATTER = {
    "stage": "elementary",
    "subject": "science",
    "module": "Plants",
    "title": "How seeds grow",
    "order": 1,
    "language": "en",
}
SEEDS_TEXT = "A seed holds a tiny plant. With water it sprouts, and the root comes out first."
ILLUSTRATED_FILES = {"beans.jpg": IMAGE_BYTES, "chart.pdf": b"%PDF-1.4 chart"}
ILLUSTRATED_TEXT = f"![Beans](beans.jpg)\n\n{SEEDS_TEXT}\n\n[Growth chart](chart.pdf)"


def build_lesson(body=SEEDS_TEXT, **fields):
    """Return a lesson file's text. A field set to None is omitted."""
    lines = [
        f"{name}: {value}"
        for name, value in (DEFAULT_FRONT_MATTER | fields).items()
        if value is not None
    ]
    return "\n".join(["---", *lines, "---", "", body, ""])


def import_directory(app, directory, *options):
    return app.test_cli_runner().invoke(args=["library", "import", str(directory), *options])


def import_files(app, files, *options):
    """Run the import command on a directory of `files`, which maps paths to text or bytes."""
    with TemporaryDirectory() as directory:
        for name, content in files.items():
            path = Path(directory, name)
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(content.encode() if isinstance(content, str) else content)
        return import_directory(app, directory, *options)


def grant_lessons(member, *titles):
    """Give `member` the lessons with `titles`, or every lesson, and return the owned items."""
    statement = select(LibraryItemRow.id)
    if titles:
        statement = statement.where(LibraryItemRow.lesson_title.in_(titles))
    with member.app.app_context():
        replace_entitlements(UUID(member.id), list(db.session.scalars(statement)))
        db.session.commit()
    return member.get("/library/items").json["items"]


def import_owned_files(member, files):
    result = import_files(member.app, files)
    assert result.exit_code == 0, result.output
    return grant_lessons(member)


def import_illustrated_lesson(member):
    """Return the lesson's content as `member` gets it."""
    [item] = import_owned_files(
        member, {"a.md": build_lesson(ILLUSTRATED_TEXT)} | ILLUSTRATED_FILES
    )
    return member.get(item["contentPath"]).json


def import_sample_library(member, language="en"):
    result = import_directory(member.app, DEV_DIRECTORY / "library" / language)
    assert result.exit_code == 0, result.output
    return grant_lessons(member)


def build_file_url(content, file_index):
    return f"/library/items/{content['item']['id']}/files/{content['files'][file_index]['name']}"


def search_lessons(member, query):
    return member.get("/library/search", query_string={"query": query}).json["items"]


def search_titles(member, query):
    return [match["item"]["lessonTitle"] for match in search_lessons(member, query)]
