"""Normalizes a photo, so that later measures depend on neither its size nor its exposure."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps
from skimage.filters import gaussian

FloatImage = NDArray[np.floating]
Mask = NDArray[np.bool_]

# The short side of every analyzed frame. All lengths in this package are pixels of that frame.
FRAME_SIZE = 448
MAX_ASPECT_RATIO = 1.5
# Added before the logarithm, as a share of the median, so that noise in black areas stays small.
SHADOW_FLOOR_SHARE = 0.1


@dataclass(frozen=True)
class Surface:
    rgb: FloatImage
    """Color values from 0 to 1."""
    luminance: FloatImage
    log_luminance: FloatImage
    """A difference of 0.1 here is a contrast of about 10%, at any exposure."""


def create_surface(photo: Image.Image) -> Surface:
    """Crops `photo` to at most `MAX_ASPECT_RATIO` and scales its short side to `FRAME_SIZE`."""
    width, height = (
        round(FRAME_SIZE * min(side / min(photo.size), MAX_ASPECT_RATIO)) for side in photo.size
    )
    frame = ImageOps.fit(photo.convert("RGB"), (width, height), Image.Resampling.LANCZOS)
    rgb = np.asarray(frame, dtype=np.float32) / np.float32(255)
    luminance = rgb.mean(axis=2)
    shadow_floor = SHADOW_FLOOR_SHARE * max(float(np.median(luminance)), 1 / 255)
    return Surface(rgb, luminance, np.log(luminance + shadow_floor))


def blur_image(image: FloatImage, sigma: float) -> FloatImage:
    blurred: FloatImage = gaussian(image, sigma, mode="reflect", truncate=3)
    return blurred


def blur_within(image: FloatImage, mask: Mask, sigma: float) -> FloatImage:
    """Blurs `image` using only the pixels in `mask`, which also fills the gaps in `mask`."""
    weights = mask.astype(np.float32)
    return blur_image(image * weights, sigma) / np.maximum(blur_image(weights, sigma), 1e-3)


def create_square_footprint(size: int) -> NDArray[np.uint8]:
    return np.ones((size, size), dtype=np.uint8)
