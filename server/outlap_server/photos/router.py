from typing import Annotated

from fastapi import APIRouter, Form, Path, Response, UploadFile, status

from outlap_server.auth.dependencies import CurrentUserId, TokenCheckedRoute
from outlap_server.database import DatabaseDependency
from outlap_server.errors import ErrorCode, declare_errors
from outlap_server.photos import service
from outlap_server.photos.images import normalize_upload
from outlap_server.rate_limits.service import HOUR, RateLimit, enforce_rate_limit
from outlap_server.settings import SettingsDependency
from outlap_server.sync.record_fields import RecordId

MAX_UPLOAD_BYTES = 4 * 1024**2
JPEG_MEDIA_TYPE = "image/jpeg"
JPEG_RESPONSE = {"content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}

router = APIRouter(
    prefix="/photos", tags=["photos"], max_body_size=MAX_UPLOAD_BYTES, route_class=TokenCheckedRoute
)


@router.post(
    "",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND, ErrorCode.QUOTA_EXCEEDED),
)
def upload_photo(
    photo_id: Annotated[RecordId, Form(alias="id")],
    file: UploadFile,
    user_id: CurrentUserId,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> None:
    """Stores the bytes of the `wearPhoto` record `id`, which must have synced.

    A second upload with the same id changes nothing.
    """
    limit = RateLimit("photo uploads", settings.photo_uploads_per_account_per_hour, HOUR)
    enforce_rate_limit(database, settings, limit, str(user_id))
    service.write_photo(database, settings, user_id, photo_id, normalize_upload(file.file))


@router.get(
    "/{id}",
    response_class=Response,
    responses={200: JPEG_RESPONSE, **declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND)},
)
def get_photo(
    photo_id: Annotated[RecordId, Path(alias="id")],
    user_id: CurrentUserId,
    database: DatabaseDependency,
) -> Response:
    content = service.read_photo(database, user_id, photo_id)
    return Response(content, media_type=JPEG_MEDIA_TYPE, headers={"Cache-Control": "no-store"})
