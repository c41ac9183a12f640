"""Rejects photos that cannot be read, naming the cause so that the rider can retake them."""

import numpy as np

from outlap_server.analysis.conditions import PhotoProblem
from outlap_server.analysis.vision.measurements import Measurements
from outlap_server.analysis.vision.surface import FloatImage, Surface, blur_image

MIN_MEDIAN_LUMINANCE = 0.08
CLIPPED_LUMINANCE = 0.95
MAX_CLIPPED_SHARE = 0.1
# Rounding to 8 bits leaves steps of one level in a photo that has no detail at all.
QUANTIZATION_STEP = 1 / 255
PEAK_PERCENTILE = 99.9
MIN_SHARPNESS_RATIO = 1.5
# Rubber is gray, but open shade tints it blue and a low sun tints it orange.
MAX_RUBBER_SATURATION = 0.4
MAX_NEUTRAL_SATURATION = 0.12
MAX_DARK_RUBBER_LUMINANCE = 0.4
MIN_CURVATURE_SHADING = 0.25
MIN_GROOVED_CONTRAST_SHARE = 0.3
MIN_RIPPLE_ALIGNMENT = 0.5
# A band narrower than this has smooth rubber beside it.
MAX_BORDERED_BAND_WIDTH = 0.75
MAX_SMOOTH_MEDIAN_GRADIENT = 0.025


def measure_gradient(image: FloatImage, percentile: float) -> float:
    return float(np.percentile(np.hypot(*np.gradient(image)), percentile))


def measure_saturation(surface: Surface) -> float:
    # NumPy reduces three contiguous planes much faster than a last axis of length 3.
    channels = np.ascontiguousarray(np.moveaxis(surface.rgb, 2, 0))
    brightest_channel = np.maximum(channels.max(axis=0), 1 / 255)
    return float(np.median(np.ptp(channels, axis=0) / brightest_channel))


def is_blurred(surface: Surface) -> bool:
    """A sharp photo has fine detail, and its strongest edges weaken when it is blurred again."""
    detail_gradient = measure_gradient(surface.luminance, PEAK_PERCENTILE) - QUANTIZATION_STEP
    reblurred_gradient = measure_gradient(blur_image(surface.luminance, 2.5), PEAK_PERCENTILE)
    return detail_gradient < MIN_SHARPNESS_RATIO * reblurred_gradient


def find_photo_problem(surface: Surface) -> PhotoProblem | None:
    if np.median(surface.luminance) < MIN_MEDIAN_LUMINANCE:
        return "dark"
    if np.mean(surface.luminance > CLIPPED_LUMINANCE) > MAX_CLIPPED_SHARE:
        return "glare"
    if measure_saturation(surface) > MAX_RUBBER_SATURATION:
        return "not_tire"
    return "blurred" if is_blurred(surface) else None


def is_curved(surface: Surface) -> bool:
    """Light falls off across a tire, and is even across pavement, a wall or a floor."""
    shading = blur_image(surface.log_luminance[::4, ::4], 8)
    darkest, brightest = np.percentile(shading, (5, 95))
    return bool(brightest - darkest > MIN_CURVATURE_SHADING)


def is_smooth_black(surface: Surface) -> bool:
    """Pavement can be as dark as rubber, but its stones make it speckled or tinted."""
    return (
        bool(np.median(surface.luminance) < MAX_DARK_RUBBER_LUMINANCE)
        and measure_saturation(surface) < MAX_NEUTRAL_SATURATION
        and measure_gradient(surface.log_luminance, percentile=50) < MAX_SMOOTH_MEDIAN_GRADIENT
    )


def has_tire_cue(surface: Surface, measurements: Measurements) -> bool:
    """Any one cue is enough, because a slick seen up close has no grooves and little curve."""
    band = measurements.band
    return (
        measurements.molded_contrast_share > MIN_GROOVED_CONTRAST_SHARE
        or measurements.texture.ridge_alignment > MIN_RIPPLE_ALIGNMENT
        or (band is not None and band.width < MAX_BORDERED_BAND_WIDTH)
        or is_curved(surface)
        or is_smooth_black(surface)
    )
