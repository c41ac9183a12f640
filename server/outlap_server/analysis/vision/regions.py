"""Statistics of all labeled regions at once. A photo has hundreds, too many to loop over."""

import numpy as np
from numpy.typing import NDArray

from outlap_server.analysis.vision.surface import FloatImage, Mask

Labels = NDArray[np.integer]


def measure_region_means(labels: Labels, values: FloatImage | Mask, sample: Mask) -> FloatImage:
    """Returns the mean of `values` over each region's pixels in `sample`, indexed by label."""
    label_count = int(labels.max()) + 1
    sums = np.bincount(labels[sample], values[sample], label_count)
    return sums / np.maximum(np.bincount(labels[sample], minlength=label_count), 1)


def measure_region_axes(labels: Labels) -> tuple[FloatImage, FloatImage]:
    """Returns the minor and major axis of the ellipse with each region's moments, by label."""
    rows, columns = np.indices(labels.shape, dtype=float)
    row, column, row_square, column_square, product = (
        measure_region_means(labels, moment, labels > 0)
        for moment in (rows, columns, rows**2, columns**2, rows * columns)
    )
    row_variance, column_variance = row_square - row**2, column_square - column**2
    mean_variance = (row_variance + column_variance) / 2
    spread = np.hypot((row_variance - column_variance) / 2, product - row * column)
    return 4 * np.sqrt(np.maximum(mean_variance - spread, 0)), 4 * np.sqrt(mean_variance + spread)
