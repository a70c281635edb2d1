import os
import sys

import pytest

from tests.support.library import (
    ILLUSTRATED_FILES,
    ILLUSTRATED_TEXT,
    IMAGE_BYTES,
    SEEDS_TEXT,
    build_lesson,
    import_files,
    import_illustrated_lesson,
    import_owned_files,
    import_sample_library,
)


def list_all_items(staff):
    return staff.get("/staff/library-items").json["items"]


def test_import_shows_progress_and_a_summary(app):
    result = import_files(app, {"a.md": build_lesson(), "b.md": build_lesson(title="Roots")})

    assert result.output.splitlines() == [
        "[1/2] a.md",
        "[2/2] b.md",
        "2 added, 0 updated, 0 unchanged, 0 stored but not in this directory",
    ]


def test_images_and_attachments_are_described(member):
    content = import_illustrated_lesson(member)

    assert [
        (f["kind"], f["title"], f["mediaType"], f["aspectRatio"]) for f in content["files"]
    ] == [
        ("image", "Beans", "image/jpeg", 1.6),
        ("attachment", "Growth chart", "application/pdf", None),
    ]


def test_title_heading_and_lone_attachment_link_are_removed_from_the_text(member):
    lesson = build_lesson(f"# How seeds grow\n\n{ILLUSTRATED_TEXT}")

    [item] = import_owned_files(member, {"a.md": lesson} | ILLUSTRATED_FILES)

    assert (
        member.get(item["contentPath"]).json["markdown"] == f"![Beans](beans.jpg)\n\n{SEEDS_TEXT}"
    )


def test_html_entities_are_decoded(member):
    [item] = import_owned_files(member, {"a.md": build_lesson("Caf&eacute; &amp; 2 &lt; 3")})

    assert member.get(item["contentPath"]).json["markdown"] == "Café & 2 \\< 3"


@pytest.mark.parametrize(
    "files",
    [
        {"a.md": build_lesson()},
        {"moved/b.md": build_lesson()},
        {"a.md": build_lesson("New text.")},
        {"a.md": build_lesson(title="Germination")},
        {"a.md": build_lesson(module="Botany")},
        {"a.md": build_lesson(stage="literacy")},
    ],
    ids=["unchanged", "file moved", "new text", "new title", "new module", "new stage"],
)
def test_second_import_keeps_the_id_and_its_entitlement(app, member, files):
    [item] = import_owned_files(member, {"a.md": build_lesson()})

    import_files(app, files)

    assert [owned["id"] for owned in member.get("/library/items").json["items"]] == [item["id"]]


def test_renumbered_files_keep_the_id_of_their_title(app, staff):
    import_files(app, {"1.md": build_lesson()})
    [item] = list_all_items(staff)

    import_files(app, {"1.md": build_lesson(title="Soil"), "2.md": build_lesson(order=2)})

    assert [i["lessonTitle"] for i in list_all_items(staff) if i["id"] == item["id"]] == [
        "How seeds grow"
    ]


def test_same_path_in_another_directory_is_another_lesson(app, staff):
    import_files(app, {"1.md": build_lesson()})

    import_files(app, {"1.md": build_lesson(module="Animals", title="Birds")})

    assert len(list_all_items(staff)) == 2


def test_prune_deletes_lessons_that_the_directory_lacks(app, staff):
    import_files(app, {"a.md": build_lesson(), "b.md": build_lesson(title="Roots")})

    import_files(app, {"a.md": build_lesson()}, "--prune")

    assert [item["lessonTitle"] for item in list_all_items(staff)] == ["How seeds grow"]


@pytest.mark.parametrize(
    "text",
    [
        "\ufeff" + build_lesson().replace("\n", "\r\n"),
        build_lesson(stage="Elementary", subject="SCIENCE", language="EN"),
        build_lesson().replace("stage:", "Stage:").replace("title:", "TITLE:"),
        build_lesson(subject="Ciências", order="01"),
        build_lesson().replace("title: ", "title:\u00a0").replace("order: ", "order:\t"),
        build_lesson(attachments="", author="Rita", order="1 # the first"),
    ],
    ids=["Windows", "value case", "name case", "Portuguese value", "spaces", "unused fields"],
)
def test_other_spellings_of_a_file_import_the_same(app, text):
    import_files(app, {"a.md": build_lesson()})

    result = import_files(app, {"a.md": text})

    assert "0 added, 0 updated, 1 unchanged" in result.output


def test_windows_path_finds_an_image_in_another_case(member):
    files = {"a.md": build_lesson("![](Images\\Beans.JPG)"), "images/beans.jpg": IMAGE_BYTES}

    [item] = import_owned_files(member, files)

    assert member.get(item["contentPath"]).json["files"][0]["byteCount"] == len(IMAGE_BYTES)


@pytest.mark.parametrize("title", ["1822", "3:30", "No", "1.10"])
def test_title_that_yaml_could_read_as_another_type_stays_text(member, title):
    [item] = import_owned_files(member, {"a.md": build_lesson(title=title)})

    assert item["lessonTitle"] == title


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (build_lesson(stage=None), "stage is missing"),
        (build_lesson(subject="alchemy"), "subject is 'alchemy'"),
        (build_lesson(order="first"), "order is 'first'"),
        (build_lesson(title="Roots: a study"), "the front matter is not valid YAML"),
        (build_lesson(title="Lesson #3"), "quote the value that holds a #"),
        (build_lesson(Title="Roots"), "title appears 2 times"),
        (build_lesson(attachment="chart.pdf"), "attachment is not a field"),
        (build_lesson("", title="Empty"), "the lesson has no text"),
        (build_lesson("![](none.jpg)"), "image none.jpg is not a file"),
        (build_lesson("![](a.md)"), "image a.md is damaged"),
        (build_lesson("[Notes](../notes.pdf)"), "attachment ../notes.pdf is not a file"),
        (build_lesson("<table><tr><td>1</table>"), "HTML is not supported"),
        (build_lesson(title="Lição").encode("cp1252"), "the file is not UTF-8"),
        (build_lesson(), "has the same front matter as a.md"),
        ("Only text", "the file does not begin with front matter"),
        ("---\ntitle: Open", "the front matter has no closing"),
    ],
)
def test_wrong_file_is_named_with_its_cause_and_nothing_changes(
    app, staff, media_directory, content, cause
):
    files = {"a.md": build_lesson(ILLUSTRATED_TEXT), "b.md": content} | ILLUSTRATED_FILES

    result = import_files(app, files)

    assert result.exit_code == 1
    assert f"b.md: {cause}" in result.output
    assert list_all_items(staff) == []
    assert not media_directory.exists()


@pytest.mark.parametrize("language", ["en", "pt-BR"])
def test_sample_library_spans_every_stage_and_subject(member, language):
    items = import_sample_library(member, language)

    assert len(items) >= 24
    assert len({item["stage"] for item in items}) == 4
    assert len({item["subject"] for item in items}) == 7


def test_single_attachment_needs_no_list(member):
    files = {"a.md": build_lesson(attachments="chart.pdf")} | ILLUSTRATED_FILES

    [item] = import_owned_files(member, files)

    assert [file["title"] for file in member.get(item["contentPath"]).json["files"]] == ["chart"]


def test_malformed_web_link_is_not_an_attachment(member):
    [item] = import_owned_files(member, {"a.md": build_lesson("See [this](http://[site).")})

    assert member.get(item["contentPath"]).json["files"] == []


@pytest.mark.skipif(sys.platform != "linux", reason="other systems store only Unicode names")
def test_file_name_in_a_windows_code_page_is_refused_with_its_cause(app):
    result = import_files(app, {os.fsdecode("lição.md".encode("cp850")): build_lesson()})

    assert "li\ufffd\ufffdo.md: the path is not UTF-8" in result.output
