"""Masks what the mold made: grooves, sipes, seams and paint lines.

A molded edge is long, clean and stands out from the rubber beside it. The edge of a crack wanders,
and a ridge of torn rubber lies among others that are as strong.
"""

from dataclasses import dataclass

import numpy as np
from skimage.measure import label, regionprops
from skimage.morphology import closing, dilation, opening
from skimage.segmentation import find_boundaries

from outlap_server.analysis.vision.orientation import EPSILON, measure_orientation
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


def find_molded_edges(image: FloatImage) -> Mask:
    orientation = measure_orientation(image, EDGE_WINDOW_SIGMA)
    gradient = np.sqrt(orientation.energy)
    min_gradient = np.maximum(
        MIN_EDGE_GRADIENT, MIN_EDGE_TO_BACKGROUND_RATIO * measure_background_gradient(gradient)
    )
    labels = label((orientation.coherence > MIN_EDGE_COHERENCE) & (gradient > min_gradient))
    straightness = measure_orientation(image, STRAIGHTNESS_WINDOW_SIGMA).coherence
    molded_labels = [
        edge.label
        for edge in regionprops(labels, intensity_image=straightness)
        if edge.intensity_mean > MIN_EDGE_STRAIGHTNESS and edge.axis_major_length > MIN_EDGE_LENGTH
    ]
    return np.isin(labels, molded_labels)


def find_grooves(recesses: Mask, molded_edges: Mask) -> Mask:
    """Returns the recesses that molded edges outline."""
    labels = label(recesses)
    outline_labels = labels * find_boundaries(recesses, mode="inner")
    groove_labels = [
        outline.label
        for outline in regionprops(outline_labels, intensity_image=molded_edges)
        if outline.intensity_mean > MIN_MOLDED_OUTLINE_SHARE
    ]
    return np.isin(labels, groove_labels)


def measure_contrast_share(surface: Surface, area: Mask) -> float:
    """Returns the share of the gradient energy in `area`, ignoring dust and sensor noise."""
    energy = measure_orientation(blur_image(surface.log_luminance, 2), EDGE_WINDOW_SIGMA).energy
    return float(energy[area].sum() / (energy.sum() + EPSILON))


def find_tread_layout(surface: Surface) -> TreadLayout:
    image = blur_image(surface.log_luminance, 1)
    recesses = find_recesses(image)
    molded_edges = find_molded_edges(image)
    molded = dilation(
        molded_edges | find_grooves(recesses, molded_edges), create_square_footprint(MARGIN_SIZE)
    )
    return TreadLayout(~molded, recesses, measure_contrast_share(surface, molded))
