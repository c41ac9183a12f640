from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from outlap_server.database import Database
from outlap_server.errors import ApiError, ErrorCode
from outlap_server.photos.models import PhotoFile
from outlap_server.settings import Settings
from outlap_server.sync.kinds import WEAR_PHOTO
from outlap_server.sync.store import is_any_of, open_record_store


def write_photo(
    database: Database, settings: Settings, user_id: UUID, photo_id: str, content: bytes
) -> None:
    """Stores `content` unless `photo_id` already has bytes. Phones cache a photo by its id."""
    # The store's lock orders this against the record's deletion and against other uploads.
    with open_record_store(database, user_id) as store:
        record = store.read_record(WEAR_PHOTO, photo_id)
        if record is None or record.deleted:
            raise ApiError(ErrorCode.NOT_FOUND, "The photo's record is deleted or has not synced.")
        if not find_missing_photo_ids(store.db, user_id, [photo_id]):
            return
        max_bytes = settings.max_photo_bytes_per_account
        if count_photo_bytes(store.db, user_id) + len(content) > max_bytes:
            message = f"The account's photos would exceed {max_bytes} bytes."
            raise ApiError(ErrorCode.QUOTA_EXCEEDED, message)
        store.db.add(PhotoFile(user_id=user_id, photo_id=photo_id, content=content))


def read_photo(database: Database, user_id: UUID, photo_id: str) -> bytes:
    with database.begin() as db:
        photo = db.get(PhotoFile, (user_id, photo_id))
    if photo is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The photo is deleted or has not been uploaded.")
    return photo.content


def find_missing_photo_ids(db: Session, user_id: UUID, photo_ids: Collection[str]) -> list[str]:
    query = select(PhotoFile.photo_id).where(
        PhotoFile.user_id == user_id, is_any_of(PhotoFile.photo_id, photo_ids)
    )
    stored_ids = set(db.scalars(query))
    return [photo_id for photo_id in photo_ids if photo_id not in stored_ids]


def count_photo_bytes(db: Session, user_id: UUID) -> int:
    byte_count = func.sum(func.octet_length(PhotoFile.content))
    return db.scalar(select(byte_count).where(PhotoFile.user_id == user_id)) or 0
