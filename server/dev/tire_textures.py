"""Draws synthetic tire photos for tests, benchmarks and browser flows.

Each texture is a height field on a cylinder, lit from one side. The drawings follow the published
descriptions of each pattern. They exercise code paths and are no evidence of accuracy.

Usage: python -m dev.tire_textures TEXTURE OUTPUT_PATH
"""

import argparse
from collections.abc import Callable
from pathlib import Path

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image
from skimage.draw import disk, ellipse
from skimage.filters import gaussian

HeightField = NDArray[np.float64]

ROW_COUNT = 800
COLUMN_COUNT = 600
SHAPE = (ROW_COUNT, COLUMN_COUNT)
ROWS, COLUMNS = np.indices(SHAPE)
RUBBER_RGB = np.array([74, 75, 79])


def create_noise(random: Generator, sigma: float) -> HeightField:
    """Returns smooth noise with unit standard deviation and features of `sigma` pixels."""
    noise: HeightField = gaussian(random.normal(size=SHAPE), sigma, mode="wrap")
    return noise / float(noise.std())


def create_band(width_share: float) -> HeightField:
    """Returns 1 inside a vertical band that covers `width_share` of the width, and 0 outside."""
    distance = np.abs(COLUMNS / COLUMN_COUNT - 0.5)
    band: HeightField = np.clip((width_share / 2 - distance) * 40 + 0.5, 0, 1)
    return band


def draw_smooth(random: Generator) -> HeightField:
    return 0.03 * create_noise(random, 1)


def draw_even_wear(random: Generator) -> HeightField:
    phase = 2 * np.pi * (ROWS + 0.3 * COLUMNS) / 8 + 2 * create_noise(random, 10)
    ripples: HeightField = 0.12 * np.sin(phase)
    return ripples + draw_smooth(random)


def draw_grooved(random: Generator) -> HeightField:
    distance = np.abs(COLUMNS - COLUMN_COUNT / 2)
    is_groove = ((ROWS + distance) % 260 < 30) & (distance > 40)
    grooves: HeightField = gaussian(-8.0 * is_groove, 1)
    return grooves + draw_even_wear(random)


def draw_graining(random: Generator) -> HeightField:
    pills = np.zeros(SHAPE)
    for row, column in random.uniform((0, 0), SHAPE, size=(3000, 2)):
        radius = random.uniform(2.5, 4.5)
        rotation = random.normal(0, 0.7)
        pills[ellipse(row, column, radius, 1.5 * radius, SHAPE, rotation)] = 0.6 * radius
    rounded_pills: HeightField = gaussian(pills, 1.5)
    return rounded_pills * create_band(0.55) + draw_smooth(random)


def draw_cold_tear(random: Generator) -> HeightField:
    flaps = np.zeros(SHAPE)
    centers = random.uniform((0, 0.36 * COLUMN_COUNT), (ROW_COUNT, 0.64 * COLUMN_COUNT), (420, 2))
    for row, column in centers:
        radius = random.uniform(14, 24)
        # The half-moon gap under a flap is one ellipse minus a shifted copy.
        flaps[ellipse(row, column, 0.6 * radius, radius, SHAPE)] = -7
        flaps[ellipse(row - 6, column, 0.6 * radius, radius, SHAPE)] = 0
    torn: HeightField = gaussian(flaps, 1)
    return torn + 0.15 * create_noise(random, 1.5) * create_band(0.35) + draw_smooth(random)


def draw_hot_tear(random: Generator) -> HeightField:
    arc = (COLUMNS - 0.3 * COLUMN_COUNT) ** 2 / 900
    phase = 2 * np.pi * (ROWS + arc) / 24 + 2 * create_noise(random, 9)
    waves: HeightField = 1.3 * np.sin(phase) + 0.15 * create_noise(random, 2)
    return waves * create_band(0.7) + draw_smooth(random)


def draw_blistering(random: Generator) -> HeightField:
    craters = np.zeros(SHAPE)
    for row in range(240, 580, 65):
        for column in range(190, 440, 65):
            center = np.array([row, column]) + random.uniform(-16, 16, 2)
            craters[disk(tuple(center), random.uniform(9, 16), shape=SHAPE)] = -6
    rounded_craters: HeightField = gaussian(craters, 1.5)
    return rounded_craters + draw_even_wear(random)


TEXTURES: dict[str, Callable[[Generator], HeightField]] = {
    "smooth": draw_smooth,
    "grooved": draw_grooved,
    "even_wear": draw_even_wear,
    "graining": draw_graining,
    "cold_tear": draw_cold_tear,
    "hot_tear": draw_hot_tear,
    "blistering": draw_blistering,
}


def render_height_field(height: HeightField, random: Generator) -> Image.Image:
    row_slope, column_slope = np.gradient(height)
    light = (1 + 0.8 * row_slope + 0.4 * column_slope) / np.sqrt(1 + row_slope**2 + column_slope**2)
    occlusion = np.exp(0.2 * np.minimum(height, 0))
    curvature = 0.6 + 0.6 * np.cos(2.2 * (COLUMNS / COLUMN_COUNT - 0.45))
    brightness = (0.3 + 0.7 * np.maximum(light, 0)) * occlusion * curvature
    pixels = brightness[..., np.newaxis] * RUBBER_RGB + random.normal(0, 1, (*SHAPE, 1))
    return Image.fromarray(np.clip(pixels, 0, 255).astype(np.uint8))


def create_tire_photo(texture: str, seed: int = 0) -> Image.Image:
    random = np.random.default_rng(seed)
    return render_height_field(TEXTURES[texture](random), random)


def main() -> None:
    parser = argparse.ArgumentParser(description="Writes a synthetic tire photo.")
    parser.add_argument("texture", choices=TEXTURES)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    create_tire_photo(arguments.texture).save(arguments.output_path, quality=80)


if __name__ == "__main__":
    main()
