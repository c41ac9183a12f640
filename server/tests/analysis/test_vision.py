from functools import cache

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter, ImageOps
from skimage.filters import gaussian

from dev.tire_textures import (
    COLUMNS,
    ROWS,
    SHAPE,
    create_noise,
    create_tire_photo,
    draw_grooved,
    draw_smooth,
    render_height_field,
)
from outlap_server.analysis.vision.pipeline import analyze_photo

CONDITIONS = ["even_wear", "cold_tear", "hot_tear", "graining", "blistering"]

get_tire_photo = cache(create_tire_photo)


def change_exposure(photo, factor):
    return ImageEnhance.Brightness(photo).enhance(factor)


def render_tire(draw_height_field):
    random = np.random.default_rng(0)
    return render_height_field(draw_height_field(random), random)


def create_pavement(color, speckle):
    noise = create_noise(np.random.default_rng(0), 1)[..., np.newaxis]
    return Image.fromarray(np.clip(np.array(color) * (1 + speckle * noise), 0, 255).astype("uint8"))


@pytest.mark.parametrize(
    ("texture", "condition", "evidence"),
    [
        ("smooth", "even_wear", "Smooth rubber, with no torn band."),
        ("even_wear", "even_wear", "Fine, regular ripples, with no torn band."),
        (
            "grooved",
            "even_wear",
            "Fine, regular ripples and clean groove edges, with no torn band.",
        ),
        ("cold_tear", "cold_tear", "Deep, shadowed tears, in a narrow band."),
        ("hot_tear", "hot_tear", "Shallow ridges that run one way, across most of the photo."),
        ("graining", "graining", "Small rolls of rubber, in a band about half the photo wide."),
        ("blistering", "blistering", "About 24 round craters in the rubber."),
    ],
)
def test_texture_gets_its_condition_and_evidence(texture, condition, evidence):
    result = analyze_photo(get_tire_photo(texture))

    assert (result.condition, result.evidence) == (condition, evidence)
    assert 0.4 <= result.confidence <= 0.7


@pytest.mark.parametrize("factor", [0.8, 1.2])
@pytest.mark.parametrize("transform", [change_exposure, ImageOps.scale], ids=["exposure", "size"])
@pytest.mark.parametrize("condition", CONDITIONS)
def test_20_percent_change_keeps_the_condition(condition, transform, factor):
    assert analyze_photo(transform(get_tire_photo(condition), factor)).condition == condition


@pytest.mark.parametrize("condition", CONDITIONS)
def test_20_percent_closer_landscape_photo_keeps_the_condition(condition):
    photo = get_tire_photo(condition).crop((50, 67, 550, 733)).rotate(90, expand=True)

    assert analyze_photo(photo).condition == condition


@pytest.mark.parametrize("texture", ["cold_tear", "hot_tear"])
def test_very_close_tear_is_unclear_and_not_masked_as_grooves(texture):
    photo = get_tire_photo(texture).crop((150, 200, 450, 600)).resize((600, 800))

    assert analyze_photo(photo).condition is None


def test_flat_lit_slick_is_accepted():
    assert analyze_photo(create_pavement((60, 60, 62), speckle=0.02)).condition == "even_wear"


def test_cut_on_a_slick_is_not_even_wear():
    photo = get_tire_photo("smooth").copy()
    zigzag = [(300 + 25 * (index % 2), 150 + 20 * index) for index in range(25)]
    ImageDraw.Draw(photo).line(zigzag, fill=(15, 15, 15), width=9)

    result = analyze_photo(photo)

    assert (result.condition, result.problem) == (None, None)


def test_finely_jagged_crack_is_not_masked_as_a_groove():
    photo = get_tire_photo("smooth").copy()
    random = np.random.default_rng(0)
    for column in (150, 300, 450):
        crack = [(column + random.normal(0, 3), row) for row in range(150, 650, 5)]
        ImageDraw.Draw(photo).line(crack, fill=(20, 20, 20), width=3)

    assert analyze_photo(photo).condition is None


def test_dust_in_grooves_keeps_even_wear():
    random = np.random.default_rng(0)
    is_groove = draw_grooved(random) < -0.5
    pixels = np.array(get_tire_photo("grooved"))
    pixels[is_groove & (random.random(SHAPE) < 0.04)] = 255

    assert analyze_photo(Image.fromarray(pixels)).condition == "even_wear"


def test_dense_tread_pattern_is_even_wear():
    is_groove = (COLUMNS % 100 < 40) | (ROWS % 200 < 25)
    photo = render_tire(lambda random: gaussian(-8.0 * is_groove, 1) + draw_smooth(random))

    assert analyze_photo(photo).condition == "even_wear"


def test_blotchy_rubber_is_unclear():
    photo = render_tire(
        lambda random: 0.8 * create_noise(random, 9) + 0.05 * create_noise(random, 1)
    )

    assert analyze_photo(photo).evidence == (
        "The rubber is marked, but not in a clear wear pattern. Check it for cuts and cracks."
    )


def test_wear_indicator_holes_are_not_blistering():
    photo = get_tire_photo("smooth").copy()
    for column in (150, 250, 350, 450):
        ImageDraw.Draw(photo).circle((column, 400), 12, fill=(15, 15, 15))

    assert analyze_photo(photo).condition == "even_wear"


def test_molded_ribs_are_not_wear():
    photo = render_tire(lambda _: np.sin(np.indices(SHAPE)[0] / 2.5))

    assert analyze_photo(photo).evidence == (
        "These lines look molded, like a sidewall. Retake it facing the tread."
    )


def test_dark_photo_is_rejected():
    assert analyze_photo(change_exposure(get_tire_photo("graining"), 0.15)).problem == "dark"


def test_black_photo_is_rejected():
    assert analyze_photo(Image.new("RGB", (600, 800))).problem == "dark"


def test_glare_is_rejected():
    photo = get_tire_photo("graining").copy()
    ImageDraw.Draw(photo).circle((300, 400), 160, fill="white")

    assert analyze_photo(photo).problem == "glare"


@pytest.mark.parametrize("texture", CONDITIONS)
def test_blurred_photo_is_rejected(texture):
    photo = get_tire_photo(texture).filter(ImageFilter.GaussianBlur(6))

    assert analyze_photo(photo).problem == "blurred"


@pytest.mark.parametrize(
    ("color", "speckle"),
    [((70, 70, 70), 0.25), ((160, 158, 155), 0.03), ((40, 120, 50), 0.2)],
    ids=["asphalt", "concrete", "grass"],
)
def test_ground_is_not_a_tire(color, speckle):
    assert analyze_photo(create_pavement(color, speckle)).problem == "not_tire"


def test_small_photo_is_rejected():
    assert analyze_photo(get_tire_photo("graining").resize((319, 425))).problem == "too_small"
