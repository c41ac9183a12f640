from io import BytesIO
from uuid import uuid4


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def post_photo(client, user, content, photo_id=None):
    return client.post(
        "/photos",
        data={"id": photo_id or str(uuid4())},
        files={"file": ("photo.jpg", content, "image/jpeg")},
        headers=user.auth_headers,
    )
