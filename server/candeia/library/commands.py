from collections.abc import Iterator
from pathlib import Path

import click
from flask.cli import AppGroup

from candeia.database import commit_transaction
from candeia.errors import ApiError
from candeia.library.importer import InvalidLibraryError, import_lessons, read_lessons

library_group = AppGroup("library", help="Manage the publisher's library.")


def _print_progress(paths: list[str]) -> Iterator[str]:
    for number, path in enumerate(paths, start=1):
        click.echo(f"[{number}/{len(paths)}] {click.format_filename(path)}", err=True)
        yield path


@library_group.command("import")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--prune", is_flag=True, help="Delete stored lessons that DIRECTORY does not hold.")
def import_library(directory: Path, prune: bool) -> None:
    """Import the Markdown lessons under DIRECTORY: all of them, or none."""
    try:
        summary = import_lessons(read_lessons(directory, _print_progress), removes_absent=prune)
    except (InvalidLibraryError, ApiError) as error:
        raise click.ClickException(f"nothing was imported.\n{error}") from error
    commit_transaction()
    click.echo(
        f"{summary.added_count} added, {summary.updated_count} updated, "
        f"{summary.unchanged_count} unchanged, {summary.absent_count} "
        + ("deleted" if prune else "stored but not in this directory")
    )
