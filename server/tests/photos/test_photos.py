import struct
import zlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dev.sample_records import build_session, build_wear_photo
from tests.helpers import get_error, run_concurrently
from tests.photos.helpers import encode_image, post_photo, post_photo_bytes

PHOTO_ID = "0b9f6f0e-7c1d-4e55-9a3b-2f6d1c8e4a70"
TOMBSTONE = {"deleted": True, "updatedAt": "2025-06-15T12:00:00.000Z"}
IMAGE = Image.new("RGB", (40, 30), "gray")
JPEG = encode_image(IMAGE)


def get_photo(client, user):
    return client.get(f"/photos/{PHOTO_ID}", headers=user.auth_headers)


def download_image(client, user):
    return Image.open(BytesIO(get_photo(client, user).content))


def create_png_with_declared_size(side):
    content = encode_image(IMAGE, "PNG")
    header = b"IHDR" + struct.pack(">II", side, side) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_is_served_as_jpeg(client, user, image_format):
    post_photo(client, user, encode_image(IMAGE, image_format), PHOTO_ID)

    image = download_image(client, user)

    assert (image.format, image.size) == ("JPEG", (40, 30))


def test_upload_accepts_1600_pixels(client, user):
    content = encode_image(Image.new("L", (1600, 1600)))

    assert post_photo(client, user, content).status_code == 204


def test_upload_applies_exif_rotation(client, user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    post_photo(client, user, encode_image(IMAGE, exif=exif), PHOTO_ID)

    assert download_image(client, user).size == (30, 40)


def test_upload_strips_metadata(client, user):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    metadata = {"exif": exif, "comment": "private", "xmp": b"private", "icc_profile": b"private"}
    post_photo(client, user, encode_image(IMAGE, **metadata), PHOTO_ID)

    response = get_photo(client, user)

    assert (response.status_code, b"private" in response.content) == (200, False)


@pytest.mark.parametrize(
    "content",
    [
        encode_image(Image.new("L", (1601, 10))),
        create_png_with_declared_size(5000),
        create_png_with_declared_size(100_000),
    ],
    ids=["1601 pixels", "large header", "decompression bomb"],
)
def test_upload_refuses_too_many_pixels(client, user, content):
    assert post_photo(client, user, content).json() == {
        "code": "invalid_request",
        "message": "file: the image exceeds 1600 pixels on a side.",
    }


@pytest.mark.parametrize(
    "content",
    [b"", b"text", JPEG[:-20], encode_image(IMAGE, "GIF")],
    ids=["empty", "text", "truncated", "GIF"],
)
def test_upload_refuses_other_content(client, user, content):
    assert get_error(post_photo(client, user, content)) == (422, "invalid_request")


def test_upload_refuses_more_than_4_mib(client, user):
    assert get_error(post_photo(client, user, bytes(4 * 1024**2))) == (413, "body_too_large")


def test_upload_refuses_an_id_that_is_no_uuid(client, user):
    assert get_error(post_photo(client, user, JPEG, "photo-1")) == (422, "invalid_request")


def test_upload_past_the_quota_is_refused(create_client, user):
    client = create_client(max_photo_bytes_per_account=1000)
    post_photo(client, user, JPEG)

    assert get_error(post_photo(client, user, JPEG)) == (403, "quota_exceeded")


def test_retried_upload_succeeds_at_the_quota(create_client, user):
    client = create_client(max_photo_bytes_per_account=1000)
    post_photo(client, user, JPEG, PHOTO_ID)

    assert post_photo(client, user, JPEG, PHOTO_ID).status_code == 204


def test_uploads_are_rate_limited(create_client, user):
    client = create_client(photo_uploads_per_account_per_hour=1)
    post_photo(client, user, JPEG)

    assert get_error(post_photo(client, user, JPEG)) == (429, "rate_limited")


def test_concurrent_uploads_store_one_file(client, user, execute_sql):
    responses = run_concurrently(lambda _: post_photo(client, user, JPEG, PHOTO_ID), 4)

    assert [response.status_code for response in responses] == [204, 204, 204, 204]
    assert execute_sql("SELECT count(*) FROM photo_files") == [(1,)]


def test_get_photo_returns_404_for_another_user(client, user, create_user):
    post_photo(client, user, JPEG, PHOTO_ID)

    assert get_error(get_photo(client, create_user())) == (404, "not_found")


def test_another_user_with_the_same_id_gets_their_own_photo(client, user, create_user):
    other_user = create_user()
    post_photo(client, user, JPEG, PHOTO_ID)
    post_photo(client, other_user, encode_image(Image.new("L", (8, 8))), PHOTO_ID)

    assert download_image(client, other_user).size == (8, 8)


def test_record_round_trips_through_sync(sync):
    photo = build_wear_photo()
    sync(wearPhoto=[photo])

    assert sync()["records"]["wearPhoto"] == [photo]


def test_upload_before_its_record_is_refused(client, user):
    assert get_error(post_photo_bytes(client, user, JPEG, PHOTO_ID)) == (404, "not_found")


def test_upload_for_a_deleted_record_is_refused(client, user, sync):
    sync(wearPhoto=[build_wear_photo(id=PHOTO_ID, deleted=True)])

    assert get_error(post_photo(client, user, JPEG, PHOTO_ID)) == (404, "not_found")


def test_deleting_the_record_deletes_the_bytes(client, user, sync):
    post_photo(client, user, JPEG, PHOTO_ID)

    sync(wearPhoto=[build_wear_photo(id=PHOTO_ID, deleted=True)])

    assert get_error(get_photo(client, user)) == (404, "not_found")


def test_deleting_the_session_deletes_the_bytes(client, user, sync):
    session = build_session()
    sync(session=[session], wearPhoto=[build_wear_photo(id=PHOTO_ID, sessionId=session["id"])])
    post_photo(client, user, JPEG, PHOTO_ID)

    sync(session=[session | TOMBSTONE])

    assert get_error(get_photo(client, user)) == (404, "not_found")


def test_deletion_that_loses_to_a_stored_edit_keeps_the_bytes(client, user, sync):
    session = build_session(updatedAt="2025-06-15T13:00:00.000Z")
    photo = build_wear_photo(id=PHOTO_ID, sessionId=session["id"])
    sync(session=[session], wearPhoto=[photo])
    post_photo(client, user, JPEG, PHOTO_ID)

    sync(session=[session | TOMBSTONE], wearPhoto=[photo | TOMBSTONE])

    assert get_photo(client, user).status_code == 200
