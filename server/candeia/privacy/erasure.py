from sqlalchemy import delete, exists, select, update

from candeia.accounts.models import User
from candeia.community.models import PostRow
from candeia.database import db
from candeia.media.models import Media
from candeia.media.storage import delete_photo_files
from candeia.moderation.models import ReportRow, ReportStatus
from candeia.notifications.models import NotificationRow
from candeia.notifications.service import delete_notifications
from candeia.staff.models import StaffActionRow
from candeia.villas.models import VillaRow, VillaStatus
from candeia.villas.service import close_villa


def erase_user(user: User) -> None:
    """Delete the account and all that it owns. Foreign keys cascade to every table not named here.

    Files go first: if the transaction then fails, the rows still list them for the next attempt.
    """
    for path in db.session.scalars(select(Media.path).filter_by(owner_id=user.id)):
        delete_photo_files(path)

    villas = select(VillaRow).filter_by(coordinator_id=user.id, status=VillaStatus.ACTIVE)
    for villa in db.session.scalars(villas.with_for_update()).all():
        close_villa(villa)
    # Deleted explicitly so that the recipients' badges are updated.
    delete_notifications(NotificationRow.actor_id == user.id)
    db.session.execute(update(StaffActionRow).filter_by(target_id=user.id).values(target_id=None))
    reported_ids = db.session.scalars(
        select(ReportRow.target_id).filter_by(reporter_id=user.id, status=ReportStatus.OPEN)
    ).all()
    db.session.execute(delete(User).filter_by(id=user.id))

    # A hidden post whose last open report has gone would never reach a reviewer.
    is_reported = exists().where(
        ReportRow.target_id == PostRow.id, ReportRow.status == ReportStatus.OPEN
    )
    db.session.execute(
        update(PostRow).where(PostRow.id.in_(reported_ids), ~is_reported).values(hidden_at=None)
    )
