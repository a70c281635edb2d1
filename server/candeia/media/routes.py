from flask import Response, request, send_file

from candeia.accounts.access import get_current_user
from candeia.errors import NotFoundError
from candeia.media import service
from candeia.media.schemas import MediaPath, MediaQuery, MediaUpload, UploadedMedia
from candeia.media.storage import get_photo_file
from candeia.media.visibility import can_view_photo
from candeia.rate_limits import check_member_rate_limit
from candeia.routing import ApiBlueprint

UPLOAD_LIMIT = "2000/day"
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = ApiBlueprint("media")


@blueprint.flask_blueprint.before_request
def check_declared_size() -> None:
    """Refuse an oversized upload from its Content-Length, before the body is read."""
    service.check_upload_size((request.content_length or 0) - MAX_MULTIPART_OVERHEAD_BYTES)
    request.max_content_length = service.MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media", status=201)
def upload_media(form: MediaUpload) -> UploadedMedia:
    owner_id = get_current_user().id
    check_member_rate_limit(owner_id, "upload", UPLOAD_LIMIT)
    return UploadedMedia(path=service.store_photo(owner_id, form.file.stream))


@blueprint.get("/media/<path>")
def get_media(path: MediaPath, query: MediaQuery) -> Response:
    file = get_photo_file(path.path, query.size)
    if not can_view_photo(get_current_user(), path.path) or not file.is_file():
        raise NotFoundError("media", path.path)
    return send_file(file, mimetype="image/jpeg")
