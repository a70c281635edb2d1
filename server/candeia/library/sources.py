"""Reads lesson files, with their images and attachments, from a directory. Writes nothing."""

import hashlib
import mimetypes
import posixpath
import re
import unicodedata
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import unquote

from PIL import Image, ImageOps

from candeia.library.front_matter import FrontMatter, LessonError, split_front_matter
from candeia.library.markup import (
    FileReference,
    decode_entities,
    find_file_references,
    find_unsupported_html,
    remove_repeated_blocks,
)
from candeia.library.schemas import LessonFile, LessonFileKind
from candeia.schemas import clean_text
from candeia.text import fold_text

MAX_FILE_BYTES = 50 * 1024 * 1024
IMAGE_FORMATS = ("JPEG", "PNG", "GIF", "WEBP")


@dataclass(frozen=True)
class LessonSource:
    source_path: str
    front_matter: FrontMatter
    markdown: str
    files: list[tuple[LessonFile, Path]]


class SourceDirectory:
    def __init__(self, directory: Path) -> None:
        self._root = directory.resolve()
        paths = (path.relative_to(self._root) for path in self._root.rglob("*") if path.is_file())
        self._paths = {
            path.as_posix() for path in paths if not any(p.startswith(".") for p in path.parts)
        }
        # Windows and macOS ignore case in paths, so authors there never notice a difference.
        self._paths_by_key = {_get_path_key(path): path for path in sorted(self._paths)}

    def list_lesson_paths(self) -> list[str]:
        return sorted(
            path
            for path in self._paths
            if path.lower().endswith(".md") and posixpath.basename(path).lower() != "readme.md"
        )

    def read_lesson(self, source_path: str) -> LessonSource:
        if source_path != source_path.encode(errors="replace").decode():
            raise LessonError("the path is not UTF-8 text; rename the file or its directory")
        front_matter, markdown = split_front_matter(self._read_text(source_path))
        # Text pasted from a word processor can hold no other space, and would then never wrap.
        markdown = decode_entities(markdown).replace("\u00a0", " ")
        if markup := find_unsupported_html(markdown):
            raise LessonError(f"HTML is not supported; write {markup} as Markdown")
        references = [
            *find_file_references(markdown),
            *(FileReference(LessonFileKind.ATTACHMENT, p, "") for p in front_matter.attachments),
        ]
        if not markdown.strip() and not references:
            raise LessonError("the lesson has no text after its front matter")
        files: dict[tuple[LessonFileKind, str], tuple[LessonFile, Path]] = {}
        for reference in references:
            path = self._resolve_reference(source_path, reference)
            files.setdefault(
                (reference.kind, reference.destination), (_describe_file(reference, path), path)
            )
        markdown = remove_repeated_blocks(markdown, front_matter.title)
        return LessonSource(source_path, front_matter, markdown, list(files.values()))

    def _read_text(self, source_path: str) -> str:
        try:
            return str(clean_text((self._root / source_path).read_text(encoding="utf-8-sig")))
        except ValueError as error:
            raise LessonError(f"the file is not UTF-8 text; save it as UTF-8 ({error})") from error

    def _resolve_reference(self, source_path: str, reference: FileReference) -> Path:
        destination = unquote(reference.destination).replace("\\", "/")
        path = posixpath.normpath(posixpath.join(posixpath.dirname(source_path), destination))
        found_path = path if path in self._paths else self._paths_by_key.get(_get_path_key(path))
        if found_path is None or not (self._root / found_path).resolve().is_relative_to(self._root):
            raise LessonError(
                f"{reference.kind} {reference.destination} is not a file in the imported directory"
            )
        return self._root / found_path


def _get_path_key(path: str) -> str:
    return unicodedata.normalize("NFC", path).casefold()


def _describe_file(reference: FileReference, path: Path) -> LessonFile:
    byte_count = path.stat().st_size
    if byte_count > MAX_FILE_BYTES:
        raise LessonError(
            f"{reference.destination} has {byte_count} bytes; the limit is {MAX_FILE_BYTES}"
        )
    digest = hashlib.sha256(path.read_bytes()).hexdigest()[:16]
    stem = re.sub("[^a-z0-9]+", "-", fold_text(path.stem))[:60]
    suffix = re.sub("[^a-z0-9.]", "", path.suffix.lower())
    is_image = reference.kind is LessonFileKind.IMAGE
    return LessonFile(
        kind=reference.kind,
        reference=reference.destination,
        name=f"{stem}-{digest}{suffix}",
        title=reference.title or ("" if is_image else path.stem),
        media_type=mimetypes.guess_type(path.name)[0] or "application/octet-stream",
        byte_count=byte_count,
        aspect_ratio=_measure_aspect_ratio(reference, path) if is_image else None,
    )


def _measure_aspect_ratio(reference: FileReference, path: Path) -> float:
    try:
        with Image.open(path, formats=IMAGE_FORMATS) as image:
            upright_image = ImageOps.exif_transpose(image)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise LessonError(
            f"image {reference.destination} is damaged, or is not one of {', '.join(IMAGE_FORMATS)}"
        ) from error
    return round(upright_image.width / upright_image.height, 4)
