"""Measures the rubber between the grooves.

Contrasts are differences of log luminance, and lengths are shares of the frame's short side.
"""

from dataclasses import dataclass

import numpy as np
from skimage.measure import label, regionprops
from skimage.morphology import dilation

from outlap_server.analysis.vision.grooves import MAX_GROOVE_WIDTH, TreadLayout
from outlap_server.analysis.vision.orientation import EPSILON, measure_energy, measure_orientation
from outlap_server.analysis.vision.regions import measure_region_axes
from outlap_server.analysis.vision.surface import (
    FRAME_SIZE,
    FloatImage,
    Mask,
    Surface,
    blur_image,
    blur_within,
    create_square_footprint,
)

MIN_ROUGH_GRADIENT = 0.016
MIN_BAND_DENSITY = 0.6
MIN_BAND_LENGTH = 0.9 * FRAME_SIZE
MIN_BAND_SOLIDITY = 0.8
MIN_PIT_DIAMETER = 0.02 * FRAME_SIZE
MIN_PIT_AXIS_RATIO = 0.6
MIN_PIT_SOLIDITY = 0.85
MIN_RIB_COHERENCE = 0.95
MIN_RIB_GRADIENT = 0.02


@dataclass(frozen=True)
class Texture:
    ridge_alignment: float
    """1 when neighboring ridges run in one direction, 0 when they have no direction."""
    ridge_spacing: float
    """The dominant wavelength."""
    shadow_share: float


@dataclass(frozen=True)
class WornBand:
    width: float
    texture: Texture


@dataclass(frozen=True)
class Measurements:
    roughness: float
    texture: Texture
    band: WornBand | None
    pit_count: int
    pit_share_of_shadows: float
    rib_share: float
    molded_contrast_share: float


@dataclass(frozen=True)
class TextureMaps:
    """The per-pixel values behind a `Texture`, computed once for the frame and for its band."""

    detail: FloatImage
    energy: FloatImage
    coherence: FloatImage
    recesses: Mask


def create_texture_maps(surface: Surface, layout: TreadLayout) -> TextureMaps:
    fine, coarse = (blur_within(surface.log_luminance, layout.rubber, sigma) for sigma in (1, 6))
    detail = (fine - coarse) * layout.rubber
    orientation = measure_orientation(detail, window_sigma=8)
    return TextureMaps(detail, orientation.energy, orientation.coherence, layout.recesses)


def measure_roughness(surface: Surface, layout: TreadLayout) -> float:
    """Returns the median contrast of scuffs and blotches, which are coarser than even ripples.

    Contrast that runs in one direction is left out, because sheen streaks good rubber too.
    """
    lit_rubber = layout.rubber & ~dilation(layout.recesses, create_square_footprint(5))
    area = lit_rubber if lit_rubber.any() else layout.rubber
    medium, coarse = (blur_within(surface.log_luminance, area, sigma) for sigma in (3, 6))
    blotches = (medium - coarse) * area
    coherence = measure_orientation(blotches, window_sigma=6).coherence
    return float(np.median((np.abs(blotches) * np.sqrt(1 - coherence))[area]))


def measure_texture(maps: TextureMaps, area: Mask) -> Texture:
    # A sine wave's amplitude divided by its slope's amplitude is its wavelength over 2 pi.
    variance = np.mean(maps.detail[area] ** 2)
    wavelength = 2 * np.pi * np.sqrt(variance / (maps.energy[area].mean() + EPSILON))
    return Texture(
        ridge_alignment=float(np.median(maps.coherence[area])),
        ridge_spacing=float(wavelength / FRAME_SIZE),
        shadow_share=float(maps.recesses[area].mean()),
    )


def find_worn_band(surface: Surface, rubber: Mask, maps: TextureMaps) -> WornBand | None:
    """Returns the largest rough area if it crosses the frame unbroken, as track wear does."""
    energy = measure_energy(blur_image(surface.log_luminance, 1.5), window_sigma=3)
    is_rough = (energy > MIN_ROUGH_GRADIENT**2).astype(np.float32)
    labels = label(blur_within(is_rough, rubber, sigma=10) > MIN_BAND_DENSITY)
    region = max(regionprops(labels), key=lambda candidate: candidate.area, default=None)
    if region is None or region.solidity < MIN_BAND_SOLIDITY:
        return None
    # A rectangle's length is sqrt(3) / 2 of the major axis of the ellipse with its moments.
    length = region.axis_major_length * np.sqrt(3) / 2
    area = (labels == region.label) & rubber
    if length < MIN_BAND_LENGTH or not area.any():
        return None
    return WornBand(float(region.area / length / FRAME_SIZE), measure_texture(maps, area))


def find_pits(recesses: Mask) -> Mask:
    labels = label(recesses)
    diameters = np.sqrt(4 * np.bincount(labels.ravel()) / np.pi)
    minor_axes, major_axes = measure_region_axes(labels)
    is_candidate = (
        (diameters > MIN_PIT_DIAMETER)
        & (diameters < MAX_GROOVE_WIDTH)
        & (minor_axes > MIN_PIT_AXIS_RATIO * major_axes)
    )
    candidates = regionprops(labels * is_candidate[labels])
    return np.isin(labels, [pit.label for pit in candidates if pit.solidity > MIN_PIT_SOLIDITY])


def measure_rib_share(maps: TextureMaps) -> float:
    """Returns the share of the frame with ridges too strong and regular for wear to have made."""
    is_rib = (maps.coherence > MIN_RIB_COHERENCE) & (maps.energy > MIN_RIB_GRADIENT**2)
    return float(is_rib.mean())


def measure_tread(surface: Surface, layout: TreadLayout) -> Measurements:
    """Measures `surface`. `layout.rubber` must hold at least one pixel."""
    maps = create_texture_maps(surface, layout)
    pits = find_pits(layout.recesses)
    shadows = pits | (layout.recesses & layout.rubber)
    return Measurements(
        roughness=measure_roughness(surface, layout),
        texture=measure_texture(maps, layout.rubber),
        band=find_worn_band(surface, layout.rubber, maps),
        pit_count=int(label(pits).max()),
        pit_share_of_shadows=float(pits.sum() / max(shadows.sum(), 1)),
        rib_share=measure_rib_share(maps),
        molded_contrast_share=layout.molded_contrast_share,
    )
