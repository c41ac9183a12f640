import numpy as np
import pytest

from outlap_server.analysis.vision.regions import measure_region_axes, measure_region_means


def test_region_means_use_only_sampled_pixels():
    labels = np.array([[0, 1, 1, 1, 2]])
    values = np.array([[9.0, 2.0, 4.0, 9.0, 9.0]])
    sample = np.array([[False, True, True, False, False]])

    assert measure_region_means(labels, values, sample).tolist() == [0, 3, 0]


def test_diagonal_line_has_a_major_axis_and_no_minor_axis():
    minor_axes, major_axes = measure_region_axes(np.eye(3, dtype=int))

    assert (minor_axes[1], major_axes[1]) == pytest.approx((0, 4.62), abs=0.01)
