from candeia.accounts.models import User
from candeia.media.service import filter_owned_paths


def can_view_photo(viewer: User, path: str) -> bool:
    return path in filter_owned_paths(viewer.id, [path])
