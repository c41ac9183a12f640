"""Maps measurements to a wear condition. Each condition needs positive evidence."""

from dataclasses import dataclass

from outlap_server.analysis.conditions import Condition
from outlap_server.analysis.vision.measurements import Measurements, Texture, WornBand

MAX_RIB_SHARE = 0.1
# More than the few wear indicator holes of a slick.
MIN_BLISTER_COUNT = 8
MIN_BLISTER_SHARE_OF_SHADOWS = 0.5
MIN_BAND_WIDTH = 0.15
MIN_WIDE_BAND_WIDTH = 0.5
MAX_FINE_SPACING = 0.025
MAX_PILL_SPACING = 0.035
MIN_FLAP_SHADOW_SHARE = 0.25
MIN_RIDGE_ALIGNMENT = 0.6
MIN_INTACT_CONTRAST_SHARE = 0.8
MAX_EVEN_ROUGHNESS = 0.007
MAX_SMOOTH_ROUGHNESS = 0.003
MAX_SLICK_SHADOW_SHARE = 0.01
MIN_CONFIDENCE = 0.4
MAX_CONFIDENCE = 0.7


@dataclass(frozen=True)
class Classification:
    condition: Condition
    confidence: float
    """How clearly the deciding measure passed its threshold. It is not a probability."""


def calculate_confidence(larger: float, smaller: float) -> float:
    """Rises from `MIN_CONFIDENCE`, when a measure equals its threshold, to `MAX_CONFIDENCE`."""
    margin = 1 - smaller / larger
    return round(MIN_CONFIDENCE + (MAX_CONFIDENCE - MIN_CONFIDENCE) * margin, 2)


def classify_band(band: WornBand) -> Classification | None:
    texture = band.texture
    is_aligned = texture.ridge_alignment > MIN_RIDGE_ALIGNMENT
    is_deep = texture.shadow_share > MIN_FLAP_SHADOW_SHARE
    is_wide = band.width > MIN_WIDE_BAND_WIDTH
    if is_aligned and is_wide:
        return Classification("hot_tear", calculate_confidence(band.width, MIN_WIDE_BAND_WIDTH))
    if is_deep and not is_wide:
        confidence = calculate_confidence(texture.shadow_share, MIN_FLAP_SHADOW_SHARE)
        return Classification("cold_tear", confidence)
    if not is_aligned and texture.ridge_spacing < MAX_PILL_SPACING:
        confidence = calculate_confidence(MIN_RIDGE_ALIGNMENT, texture.ridge_alignment)
        return Classification("graining", confidence)
    return None


def is_finely_rippled(texture: Texture) -> bool:
    return (
        texture.ridge_spacing < MAX_FINE_SPACING and texture.ridge_alignment > MIN_RIDGE_ALIGNMENT
    )


def classify_even_wear(measurements: Measurements) -> Classification | None:
    texture = measurements.texture
    is_intact_tread = measurements.molded_contrast_share > MIN_INTACT_CONTRAST_SHARE
    is_intact_slick = texture.shadow_share < MAX_SLICK_SHADOW_SHARE and (
        measurements.roughness < MAX_SMOOTH_ROUGHNESS or is_finely_rippled(texture)
    )
    if measurements.roughness < MAX_EVEN_ROUGHNESS and (is_intact_tread or is_intact_slick):
        confidence = calculate_confidence(MAX_EVEN_ROUGHNESS, measurements.roughness)
        return Classification("even_wear", confidence)
    return None


def classify_wear(measurements: Measurements) -> Classification | None:
    """Returns None when the measurements match no condition."""
    if (
        measurements.pit_count >= MIN_BLISTER_COUNT
        and measurements.pit_share_of_shadows > MIN_BLISTER_SHARE_OF_SHADOWS
    ):
        confidence = calculate_confidence(measurements.pit_count, MIN_BLISTER_COUNT)
        return Classification("blistering", confidence)
    if measurements.rib_share > MAX_RIB_SHARE:
        return None
    band = measurements.band
    if band and band.width > MIN_BAND_WIDTH and not is_finely_rippled(band.texture):
        return classify_band(band)
    return classify_even_wear(measurements)
