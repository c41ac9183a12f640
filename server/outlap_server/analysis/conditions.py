"""The vocabulary that the image analysis, the advice and the API share."""

from typing import Literal

Condition = Literal["even_wear", "cold_tear", "hot_tear", "graining", "blistering"]

# Signs that only the rider can report: they depend on touch or on the direction of rotation.
SetupSign = Literal[
    "rebound_too_slow", "rebound_too_fast", "geometry_narrow_band", "geometry_broad_band"
]

WearPattern = Literal[Condition, SetupSign]

PhotoProblem = Literal["too_small", "dark", "glare", "blurred", "not_tire"]
