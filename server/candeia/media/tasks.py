from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, exists, or_, select, update

from candeia.clock import get_current_time
from candeia.community.models import PostRow
from candeia.database import commit_transaction, db
from candeia.jobs import retrying_task
from candeia.media.models import Media
from candeia.media.storage import delete_photo_files
from candeia.moderation.models import ReportRow, ReportStatus
from candeia.records.models import RecordRow

RETENTION_PERIOD = timedelta(days=30)
BATCH_SIZE = 1000

_IS_REFERENCED = or_(
    exists().where(RecordRow.photo_path == Media.path),
    exists().where(PostRow.photo_path == Media.path),
    exists().where(
        ReportRow.target_photo_path == Media.path, ReportRow.status == ReportStatus.OPEN
    ),
)


@retrying_task
def remove_unreferenced_media(last_path: str = "") -> None:
    """Process the batch after `last_path`, then queue the next, so other tasks run in between."""
    statement = select(Media.path).where(Media.path > last_path).order_by(Media.path)
    paths = db.session.scalars(statement.limit(BATCH_SIZE)).all()
    _update_marks(paths)
    _delete_expired_media(paths)
    commit_transaction()
    if len(paths) == BATCH_SIZE:
        remove_unreferenced_media.delay(paths[-1])


def _update_marks(paths: Sequence[str]) -> None:
    batch = update(Media).where(Media.path.in_(paths))
    is_marked = Media.unreferenced_since.is_not(None)
    db.session.execute(batch.where(is_marked, _IS_REFERENCED).values(unreferenced_since=None))
    db.session.execute(
        batch.where(~is_marked, ~_IS_REFERENCED).values(unreferenced_since=get_current_time())
    )


def _delete_expired_media(paths: Sequence[str]) -> None:
    """Files go before the commit, while the row locks hold back an upload of the same photo."""
    is_expired = Media.unreferenced_since <= get_current_time() - RETENTION_PERIOD
    statement = delete(Media).where(Media.path.in_(paths), is_expired).returning(Media.path)
    for path in db.session.scalars(statement):
        delete_photo_files(path)
