from io import BytesIO
from uuid import uuid4

from dev.sample_records import build_wear_photo

# Earlier than any version that a test pushes, so the test's version wins.
RECORD_UPDATED_AT = "2020-01-01T00:00:00.000Z"


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def post_photo_bytes(client, user, content, photo_id):
    return client.post(
        "/photos",
        data={"id": photo_id},
        files={"file": ("photo.jpg", content, "image/jpeg")},
        headers=user.auth_headers,
    )


def post_photo(client, user, content, photo_id=None):
    """Pushes the photo's record, then uploads `content`."""
    record = build_wear_photo(id=photo_id or str(uuid4()), updatedAt=RECORD_UPDATED_AT)
    body = {"cursor": 0, "records": {"wearPhoto": [record]}}
    client.post("/sync", json=body, headers=user.auth_headers)
    return post_photo_bytes(client, user, content, record["id"])
