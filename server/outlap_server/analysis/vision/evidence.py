"""Describes a photo's result in a rider's words."""

from outlap_server.analysis.conditions import Condition, PhotoProblem
from outlap_server.analysis.vision.classification import (
    MAX_RIB_SHARE,
    MIN_INTACT_CONTRAST_SHARE,
    is_finely_rippled,
)
from outlap_server.analysis.vision.measurements import Measurements

PROBLEM_EVIDENCE: dict[PhotoProblem, str] = {
    "too_small": "This picture is too small to show the rubber. Take a new one with the camera.",
    "dark": "This photo is too dark. Retake it in daylight.",
    "glare": "Glare hides the rubber. Shade the tire or change your angle, then retake it.",
    "blurred": "This photo is blurred. Hold still, let the camera focus and retake it.",
    "not_tire": "This doesn't look like a tire. Fill the frame with tread and retake it.",
}

TOO_LITTLE_RUBBER_EVIDENCE = (
    "Grooves or ridges fill this photo. Compare the tire with the wear guide."
)

BAND_EVIDENCE: dict[Condition, str] = {
    "cold_tear": "Deep, shadowed tears",
    "hot_tear": "Shallow ridges that run one way",
    "graining": "Small rolls of rubber",
}


def describe_band_width(width: float) -> str:
    if width < 0.4:
        return "in a narrow band"
    return "in a band about half the photo wide" if width < 0.6 else "across most of the photo"


def describe_even_wear(measurements: Measurements) -> str:
    surface = (
        "Fine, regular ripples" if is_finely_rippled(measurements.texture) else "Smooth rubber"
    )
    if measurements.molded_contrast_share > MIN_INTACT_CONTRAST_SHARE:
        return f"{surface} and clean groove edges, with no torn band."
    return f"{surface}, with no torn band."


def describe_unclear_wear(measurements: Measurements) -> str:
    if measurements.rib_share > MAX_RIB_SHARE:
        return "These lines look molded, like a sidewall. Retake it facing the tread."
    return "The rubber is marked, but not in a clear wear pattern. Check it for cuts and cracks."


def describe_wear(condition: Condition | None, measurements: Measurements) -> str:
    if condition == "blistering":
        return f"About {measurements.pit_count} round craters in the rubber."
    if condition == "even_wear":
        return describe_even_wear(measurements)
    if condition and measurements.band:
        return f"{BAND_EVIDENCE[condition]}, {describe_band_width(measurements.band.width)}."
    return describe_unclear_wear(measurements)
