from sqlalchemy import exists, or_, select

from candeia.accounts.models import Role, User
from candeia.community.models import PostRow
from candeia.community.visibility import is_post_visible
from candeia.database import db
from candeia.media.models import Media
from candeia.moderation.models import ReportRow, ReportStatus


def can_view_photo(viewer: User, path: str) -> bool:
    """Its owner can; others through a post that they can see, and staff through an open report."""
    if db.session.scalar(select(Media.owner_id).filter_by(path=path)) == viewer.id:
        return True
    grants = [exists().where(PostRow.photo_path == path, is_post_visible(viewer.id))]
    if viewer.role is Role.STAFF:
        is_open = ReportRow.status == ReportStatus.OPEN
        grants.append(exists().where(ReportRow.target_photo_path == path, is_open))
    return bool(db.session.scalar(select(or_(*grants))))
