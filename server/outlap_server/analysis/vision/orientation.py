"""How strong and how parallel the edges are around each pixel, from the structure tensor."""

from dataclasses import dataclass

import numpy as np

from outlap_server.analysis.vision.surface import FloatImage, blur_image

EPSILON = 1e-9


@dataclass(frozen=True)
class Orientation:
    energy: FloatImage
    """The mean squared gradient around each pixel."""
    coherence: FloatImage
    """1 where all edges around a pixel are parallel, 0 where they point every way."""


def measure_energy(image: FloatImage, window_sigma: float) -> FloatImage:
    """Returns `Orientation.energy` alone, at a third of the cost."""
    row_gradient, column_gradient = np.asarray(np.gradient(image))
    return blur_image(row_gradient**2 + column_gradient**2, window_sigma)


def measure_orientation(image: FloatImage, window_sigma: float) -> Orientation:
    row_gradient, column_gradient = np.asarray(np.gradient(image))
    energy = blur_image(row_gradient**2 + column_gradient**2, window_sigma)
    cosine_term = blur_image(column_gradient**2 - row_gradient**2, window_sigma)
    sine_term = blur_image(2 * row_gradient * column_gradient, window_sigma)
    coherence = np.hypot(cosine_term, sine_term) / (energy + EPSILON)
    return Orientation(energy, np.minimum(coherence, 1))
