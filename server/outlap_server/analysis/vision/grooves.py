"""Masks what the mold made: grooves, sipes, seams and paint lines.

A molded edge is long, clean and stands out from the rubber beside it. The edge of a crack wanders,
and a ridge of torn rubber lies among others that are as strong.
"""

from dataclasses import dataclass

import numpy as np
from skimage.filters import median
from skimage.measure import label
from skimage.morphology import closing, dilation, opening
from skimage.segmentation import find_boundaries

from outlap_server.analysis.vision.orientation import EPSILON, measure_energy, measure_orientation
from outlap_server.analysis.vision.regions import measure_region_axes, measure_region_means
from outlap_server.analysis.vision.surface import (
    FRAME_SIZE,
    FloatImage,
    Mask,
    Surface,
    blur_image,
    create_square_footprint,
)

MAX_GROOVE_WIDTH = 45
# An area this wide with no plain rubber in it is a field of ridges, never a groove.
MIN_RIDGE_FIELD_SIZE = 71
RIDGE_GAP_SIZE = 11
SPECKLE_FILTER_SIZE = 5
EDGE_WINDOW_SIGMA = 2
MIN_EDGE_COHERENCE = 0.8
STRAIGHTNESS_WINDOW_SIGMA = 10
MIN_EDGE_STRAIGHTNESS = 0.75
MIN_EDGE_GRADIENT = 0.02
MIN_EDGE_TO_BACKGROUND_RATIO = 2
MIN_EDGE_LENGTH = 0.1 * FRAME_SIZE
# In log luminance: about 30% darker than the rubber on both sides.
MIN_RECESS_DEPTH = 0.35
# A groove lit from one side shows only one clean wall.
MIN_MOLDED_OUTLINE_SHARE = 0.4
MARGIN_SIZE = 11


@dataclass(frozen=True)
class TreadLayout:
    rubber: Mask
    """The running surface: everything but the molded features and a margin around them."""
    recesses: Mask
    """Everything in deep shadow: grooves, craters, cuts and the gaps under flaps."""
    molded_contrast_share: float
    """The share of all gradient energy that lies on molded features. High on an intact tread."""


def find_recesses(image: FloatImage) -> Mask:
    filled = closing(image, create_square_footprint(MAX_GROOVE_WIDTH))
    recesses: Mask = filled - image > MIN_RECESS_DEPTH
    return recesses


def measure_background_gradient(gradient: FloatImage) -> FloatImage:
    """Returns the gradient's level with isolated edges removed and fields of ridges kept."""
    merged_ridges = closing(gradient, create_square_footprint(RIDGE_GAP_SIZE))
    background: FloatImage = opening(merged_ridges, create_square_footprint(MIN_RIDGE_FIELD_SIZE))
    return background


def remove_speckle(image: FloatImage) -> FloatImage:
    """Removes dust and glints, whose gradients point every way and so fragment a groove's edge.

    A wider Gaussian blur would do that too, but it smooths a jagged crack into a clean line.
    """
    # One pass per axis approximates the square median filter at a fifth of its cost.
    row_footprint = np.ones((1, SPECKLE_FILTER_SIZE), dtype=np.uint8)
    return blur_image(median(median(image, row_footprint), row_footprint.T), 1)


def find_molded_edges(image: FloatImage) -> Mask:
    orientation = measure_orientation(image, EDGE_WINDOW_SIGMA)
    gradient = np.sqrt(orientation.energy)
    min_gradient = np.maximum(
        MIN_EDGE_GRADIENT, MIN_EDGE_TO_BACKGROUND_RATIO * measure_background_gradient(gradient)
    )
    edges = (orientation.coherence > MIN_EDGE_COHERENCE) & (gradient > min_gradient)
    labels = label(edges)
    coherence = measure_orientation(image, STRAIGHTNESS_WINDOW_SIGMA).coherence
    straightness = measure_region_means(labels, coherence, edges)
    _, lengths = measure_region_axes(labels)
    is_molded = (straightness > MIN_EDGE_STRAIGHTNESS) & (lengths > MIN_EDGE_LENGTH)
    molded_edges: Mask = is_molded[labels]
    return molded_edges


def find_grooves(recesses: Mask, molded_edges: Mask) -> Mask:
    """Returns the recesses that molded edges outline."""
    labels = label(recesses)
    outlines = find_boundaries(recesses, mode="inner")
    is_groove = measure_region_means(labels, molded_edges, outlines) > MIN_MOLDED_OUTLINE_SHARE
    grooves: Mask = is_groove[labels]
    return grooves


def measure_contrast_share(surface: Surface, area: Mask) -> float:
    """Returns the share of the gradient energy in `area`, ignoring dust and sensor noise."""
    energy = measure_energy(blur_image(surface.log_luminance, 2), EDGE_WINDOW_SIGMA)
    return float(energy[area].sum() / (energy.sum() + EPSILON))


def find_tread_layout(surface: Surface) -> TreadLayout:
    recesses = find_recesses(blur_image(surface.log_luminance, 1))
    molded_edges = find_molded_edges(remove_speckle(surface.log_luminance))
    molded = dilation(
        molded_edges | find_grooves(recesses, molded_edges), create_square_footprint(MARGIN_SIZE)
    )
    return TreadLayout(~molded, recesses, measure_contrast_share(surface, molded))
