"""Chooses suggestions in the order pressure, warmers, compound, suspension.

A result holds at most one change. A pressure direction is only ever the one that the app's
pressure check gave, and only when the wear and the conditions agree with it.
"""

from collections.abc import Collection

from outlap_server.analysis.advice import sources, suggestions
from outlap_server.analysis.advice.pressure import (
    create_off_target_check,
    create_pressure_change,
    describe_reading,
)
from outlap_server.analysis.conditions import WearPattern
from outlap_server.analysis.schemas import PressureResult, WearContext, WearSuggestion
from outlap_server.sync.records import Axle

Patterns = set[WearPattern | None]

TEMPERATURE_PATTERNS: Patterns = {"cold_tear", "hot_tear", "graining"}
REBOUND_SIGNS: Patterns = {"rebound_too_slow", "rebound_too_fast"}
GEOMETRY_SIGNS: Patterns = {"geometry_narrow_band", "geometry_broad_band"}
SETUP_SIGNS = REBOUND_SIGNS | GEOMETRY_SIGNS

UNUSABLE_PRESSURE_SUGGESTIONS: dict[PressureResult, WearSuggestion] = {
    "no_hot_reading": suggestions.TAKE_HOT_READING,
    "no_target": suggestions.GET_TARGET,
    "queried": suggestions.CONFIRM_READING,
    "at_minimum": suggestions.ASK_ABOUT_MINIMUM,
    "low_start": suggestions.RECHECK_LOW_START,
}
SETUP_SUGGESTIONS: dict[WearPattern | None, WearSuggestion] = {
    "rebound_too_slow": suggestions.OPEN_REBOUND,
    "rebound_too_fast": suggestions.CLOSE_REBOUND,
    "geometry_narrow_band": suggestions.ADD_FRONT_WEIGHT,
    "geometry_broad_band": suggestions.REMOVE_FRONT_WEIGHT,
}
SUSPENSION_SUGGESTIONS = (
    *SETUP_SUGGESTIONS.values(),
    suggestions.SOFTEN_COMPRESSION,
    suggestions.CHECK_SAG,
    suggestions.CHECK_REAR_BAND,
    suggestions.CHECK_MIXED_SIGNS,
)


def select_suggestions(
    conditions: Collection[WearPattern | None], tire: Axle, context: WearContext
) -> list[WearSuggestion]:
    """`conditions` holds one value for each zone, with None for a zone that was not read."""
    patterns = set(conditions)
    if "blistering" in patterns:
        return [suggestions.STOP_RIDING]

    selected = select_wear_suggestions(patterns, tire, context)
    if lacks_required_warmers(context) and suggestions.USE_REQUIRED_WARMERS not in selected:
        selected.append(suggestions.USE_REQUIRED_WARMERS)
    if None in patterns:
        selected.append(suggestions.CHECK_UNREAD_ZONES)
    return selected


def select_wear_suggestions(
    patterns: Patterns, tire: Axle, context: WearContext
) -> list[WearSuggestion]:
    if not patterns & (TEMPERATURE_PATTERNS | SETUP_SIGNS):
        return select_no_fault_suggestions(patterns, context)
    suggestion = select_fault_suggestion(patterns, tire, context)
    if patterns & SETUP_SIGNS and suggestion not in SUSPENSION_SUGGESTIONS:
        return [suggestion, suggestions.POSTPONE_SUSPENSION]
    return [suggestion]


def select_no_fault_suggestions(patterns: Patterns, context: WearContext) -> list[WearSuggestion]:
    if is_off_target(context):
        return [create_off_target_check(context)]
    selected = [suggestions.KEEP_SETUP] if patterns == {"even_wear"} else []
    if pressure_suggestion := UNUSABLE_PRESSURE_SUGGESTIONS.get(context.pressure_check.result):
        selected.append(pressure_suggestion)
    return selected


def select_fault_suggestion(patterns: Patterns, tire: Axle, context: WearContext) -> WearSuggestion:
    if pressure_suggestion := UNUSABLE_PRESSURE_SUGGESTIONS.get(context.pressure_check.result):
        return pressure_suggestion
    if conflict := describe_conflict(patterns, context):
        return suggestions.create_fingernail_test(conflict)
    if is_off_target(context):
        return select_pressure_change(patterns, context)
    if lacks_required_warmers(context):
        return suggestions.USE_REQUIRED_WARMERS
    if patterns & TEMPERATURE_PATTERNS:
        return select_temperature_suggestion(patterns, context)
    return select_setup_suggestion(patterns & SETUP_SIGNS, tire)


def select_temperature_suggestion(patterns: Patterns, context: WearContext) -> WearSuggestion:
    """Looks for the cause of tearing or graining when the pressure is on target."""
    if context.verdict not in ("recommended", "unknown"):
        return suggestions.CHANGE_COMPOUND
    if "hot_tear" not in patterns and not context.has_warmers:
        return suggestions.ADD_HEAT
    if context.verdict == "unknown" or not patterns & {"cold_tear", "hot_tear"}:
        return suggestions.CONFIRM_COMPOUND
    return suggestions.CHECK_SAG if "hot_tear" in patterns else suggestions.SOFTEN_COMPRESSION


def describe_conflict(patterns: Patterns, context: WearContext) -> str | None:
    """Says which evidence points away from the tear that was found, if any does."""
    result = context.pressure_check.result
    if "hot_tear" in patterns:
        if patterns & {"cold_tear", "graining"}:
            return "One zone looks too hot and another too cold, and they need opposite changes."
        if result == "let_out":
            return f"{describe_reading(context)} That usually causes cold tear, not hot tear."
        if context.verdict == "too_cold" or lacks_required_warmers(context):
            return "This looks like hot tear, but the tire was more likely too cold."
    if "cold_tear" in patterns:
        if result == "add":
            return f"{describe_reading(context)} That usually causes hot tear, not cold tear."
        if context.verdict == "too_hot":
            return "This looks like cold tear, but the track was hot for this tire."
    return None


def select_pressure_change(patterns: Patterns, context: WearContext) -> WearSuggestion:
    if "cold_tear" in patterns:
        reason = "Too much pressure can keep the carcass cold and tear the surface."
        cited = [sources.UK_RACE_SUPPORT_WEAR, sources.CAROLE_NASH_WEAR, sources.SEND_IT_WEAR]
    elif "hot_tear" in patterns:
        reason = "Too little pressure can overheat the whole tire."
        cited = [sources.UK_RACE_SUPPORT_WEAR, sources.RIDE_TUCKED_WEAR, sources.SEND_IT_WEAR]
    elif "graining" in patterns:
        reason = "With graining, get back on target first. The step size is our estimate."
        cited = [sources.PADDOCK_GP_GRAINING, sources.SEND_IT_WEAR]
    else:
        reason = "Get it on target before you read the suspension from the tire."
        cited = [sources.SEND_IT_WEAR]
    return create_pressure_change(context, reason, cited)


def select_setup_suggestion(signs: Patterns, tire: Axle) -> WearSuggestion:
    # Rebound comes before geometry, because it is the smaller change.
    leading_signs = signs & REBOUND_SIGNS or signs
    if tire == "rear" and leading_signs <= GEOMETRY_SIGNS:
        return suggestions.CHECK_REAR_BAND
    if len(leading_signs) > 1:
        return suggestions.CHECK_MIXED_SIGNS
    return SETUP_SUGGESTIONS[next(iter(leading_signs))]


def is_off_target(context: WearContext) -> bool:
    return context.pressure_check.result in ("add", "let_out")


def lacks_required_warmers(context: WearContext) -> bool:
    return context.warmers_required and not context.has_warmers
