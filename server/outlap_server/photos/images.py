"""Validates an uploaded image and re-encodes it as an upright JPEG with no metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from outlap_server.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SIDE_PIXELS = 1600
JPEG_QUALITY = 90

# What Pillow's decoders raise for a truncated or corrupt file.
DECODE_ERRORS = (OSError, SyntaxError, ValueError)


def create_size_error() -> ApiError:
    message = f"file: the image exceeds {MAX_SIDE_PIXELS} pixels on a side."
    return ApiError(ErrorCode.INVALID_REQUEST, message)


def decode_upload(file: BinaryIO) -> Image.Image:
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        # `open` has read only the header, so a decompression bomb is refused before it is decoded.
        if max(image.size) > MAX_SIDE_PIXELS:
            raise create_size_error()
        return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise create_size_error() from error
    except DECODE_ERRORS as error:
        message = "file: expected a complete JPEG, PNG or WebP image."
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from error


def normalize_upload(file: BinaryIO) -> bytes:
    image = decode_upload(file)
    # The encoder would copy a comment from `info`.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
