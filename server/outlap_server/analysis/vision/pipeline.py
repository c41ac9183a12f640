"""Runs every step on one photo. CPU-bound: call it off the event loop."""

from dataclasses import dataclass

from PIL import Image

from outlap_server.analysis.conditions import Condition, PhotoProblem
from outlap_server.analysis.vision.classification import classify_wear
from outlap_server.analysis.vision.evidence import (
    PROBLEM_EVIDENCE,
    TOO_LITTLE_RUBBER_EVIDENCE,
    describe_wear,
)
from outlap_server.analysis.vision.grooves import find_tread_layout
from outlap_server.analysis.vision.measurements import measure_tread
from outlap_server.analysis.vision.quality import find_photo_problem, has_tire_cue
from outlap_server.analysis.vision.surface import create_surface

MIN_SHORT_SIDE_PIXELS = 320
# The grooves of a dense tread pattern, with their margins, mask about 3/4 of the frame.
MIN_RUBBER_SHARE = 0.2


@dataclass(frozen=True)
class PhotoResult:
    """With neither a condition nor a problem, the photo was usable and the wear unclear."""

    evidence: str
    condition: Condition | None = None
    confidence: float = 0
    problem: PhotoProblem | None = None


def reject_photo(problem: PhotoProblem) -> PhotoResult:
    return PhotoResult(PROBLEM_EVIDENCE[problem], problem=problem)


def analyze_photo(photo: Image.Image) -> PhotoResult:
    if min(photo.size) < MIN_SHORT_SIDE_PIXELS:
        return reject_photo("too_small")
    surface = create_surface(photo)
    if problem := find_photo_problem(surface):
        return reject_photo(problem)

    layout = find_tread_layout(surface)
    if layout.rubber.mean() < MIN_RUBBER_SHARE:
        return PhotoResult(TOO_LITTLE_RUBBER_EVIDENCE)
    measurements = measure_tread(surface, layout)
    if not has_tire_cue(surface, measurements):
        return reject_photo("not_tire")

    classification = classify_wear(measurements)
    if classification is None:
        return PhotoResult(describe_wear(None, measurements))
    return PhotoResult(
        describe_wear(classification.condition, measurements),
        classification.condition,
        classification.confidence,
    )
