"""Reads the structure of a lesson's Markdown."""

import html
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from markdown_it import MarkdownIt
from markdown_it.token import Token

from candeia.library.schemas import LessonFileKind
from candeia.text import fold_text


class _Parser(MarkdownIt):
    def normalizeLink(self, url: str) -> str:  # noqa: N802
        """Keep destinations as written, because the app finds a file by that text."""
        return url


_parser = _Parser("commonmark").enable(["table", "strikethrough"])
# A scheme of one letter is a Windows drive.
_WEB_ADDRESS = re.compile(r"[a-z][a-z0-9+.-]+:|//", re.I)
_ENTITY = re.compile(r"&#?\w+;")
_HARMLESS_HTML = re.compile(r"<!--.*?-->|<br\s*/?>", re.I | re.S)


@dataclass(frozen=True)
class FileReference:
    kind: LessonFileKind
    destination: str
    title: str


@dataclass(frozen=True)
class Paragraph:
    heading: str
    text: str
    is_table_row: bool = False


def find_file_references(markdown: str) -> Iterator[FileReference]:
    for block in _parser.parse(markdown):
        tokens = block.children or []
        for index, token in enumerate(tokens):
            if token.type == "image":
                yield FileReference(LessonFileKind.IMAGE, str(token.attrs["src"]), token.content)
            elif _is_attachment_link(token):
                title = _extract_text(tokens[index : _find_link_end(tokens, index)])
                yield FileReference(LessonFileKind.ATTACHMENT, str(token.attrs["href"]), title)


def find_unsupported_html(markdown: str) -> str | None:
    """Return the first HTML whose content the app would not show: a block or an image."""
    for block in _parser.parse(markdown):
        if block.type == "html_block" and _HARMLESS_HTML.sub("", block.content).strip():
            return block.content.splitlines()[0]
        for token in block.children or []:
            if token.type == "html_inline" and token.content.lower().startswith("<img"):
                return token.content
    return None


def decode_entities(markdown: str) -> str:
    """Replace `&eacute;` and the like, which the app's lexer leaves as they are."""
    return _ENTITY.sub(
        lambda match: re.sub("[<>*_]", r"\\\g<0>", html.unescape(match[0])), markdown
    )


def remove_repeated_blocks(markdown: str, title: str) -> str:
    """Remove what the app draws itself: an opening title, and links that only list attachments."""
    lines = markdown.split("\n")
    removed_indexes: set[int] = set()
    for index, (opening, block) in enumerate(pairwise(_parser.parse(markdown))):
        tokens = block.children
        if not tokens or opening.map is None:
            continue
        is_title = (
            index == 0
            and opening.type == "heading_open"
            and fold_text(_extract_text(tokens)) == fold_text(title)
        )
        is_lone_link = (
            opening.type == "paragraph_open"
            and _is_attachment_link(tokens[0])
            and _find_link_end(tokens, 0) == len(tokens) - 1
            and all(token.type != "image" for token in tokens)
        )
        if is_title or is_lone_link:
            removed_indexes.update(range(*opening.map))
    kept_lines = (line for index, line in enumerate(lines) if index not in removed_indexes)
    return "\n".join(kept_lines).strip("\n")


def extract_paragraphs(markdown: str) -> Iterator[Paragraph]:
    """Yield the plain text of each paragraph and list item, and each table row with its labels."""
    heading = ""
    labels: list[str] = []
    cells: list[str] = []
    for opening, block in pairwise(_parser.parse(markdown)):
        text = _extract_text(block.children or [])
        if opening.type == "heading_open":
            heading = text
        elif block.type == "table_open":
            labels = []
        elif opening.type == "th_open":
            labels.append(text)
        elif opening.type == "td_open":
            cells.append(": ".join(filter(None, (labels[len(cells)], text))) if text else "")
        elif block.type == "tr_close":
            if any(cells):
                yield Paragraph(heading, "; ".join(filter(None, cells)), is_table_row=True)
            cells = []
        elif text:
            yield Paragraph(heading, text)


def _is_attachment_link(token: Token) -> bool:
    if token.type != "link_open":
        return False
    destination = str(token.attrs["href"])
    path = re.split("[?#]", destination)[0]
    return not _WEB_ADDRESS.match(destination) and path.lower()[-3:] not in ("", ".md")


def _find_link_end(tokens: list[Token], start_index: int) -> int:
    return next(i for i in range(start_index, len(tokens)) if tokens[i].type == "link_close")


def _extract_text(tokens: list[Token]) -> str:
    parts = (
        " " if token.type in ("softbreak", "hardbreak") else token.content
        for token in tokens
        if token.type not in ("image", "html_inline")
    )
    return " ".join("".join(parts).split())
