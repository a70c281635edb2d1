from uuid import uuid4

import click
from flask.cli import AppGroup
from sqlalchemy import update

from candeia.database import commit_transaction, db
from candeia.sync.models import SyncEpoch

sync_group = AppGroup("sync", help="Manage offline synchronisation.")


@sync_group.command("rotate-epoch")
def rotate_epoch() -> None:
    """Run after restoring a backup, so that phones push the rows that the backup lacks."""
    epoch = uuid4()
    db.session.execute(update(SyncEpoch).values(value=epoch))
    commit_transaction()
    click.echo(f"syncEpoch is now {epoch}")
