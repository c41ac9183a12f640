from itertools import combinations, product
from typing import get_args

import pytest

from dev.sample_records import build_wear_context
from outlap_server.analysis.advice.rules import select_suggestions
from outlap_server.analysis.conditions import WearPattern
from outlap_server.analysis.schemas import PressureResult, Verdict, WearContext

HOT_PSI_BY_RESULT = {"keep": 25, "add": 22.5, "let_out": 29}
NO_WARMERS = {"hasWarmers": False, "warmersRequired": False}
MISSING_WARMERS = {"hasWarmers": False, "warmersRequired": True}
ADD_AIR = "Add a little air"
LET_AIR_OUT = "Let a little air out"
FINGERNAIL_TEST = "Do the fingernail test"
POSTPONE_SUSPENSION = "Leave the suspension for now"


def build_context(result="keep", **overrides):
    check = {
        "result": result,
        "hotPsi": HOT_PSI_BY_RESULT.get(result),
        "targetPsi": {"min": 24, "max": 26},
    }
    return WearContext.model_validate(build_wear_context(pressureCheck=check, **overrides))


def get_titles(conditions, result="keep", tire="rear", **overrides):
    context = build_context(result, **overrides)
    return [suggestion.title for suggestion in select_suggestions(conditions, tire, context)]


@pytest.fixture(scope="module")
def all_cases():
    """Every context with every set of up to three patterns, and its suggestions."""
    values = (*get_args(WearPattern), None)
    pattern_sets = [patterns for count in (1, 2, 3) for patterns in combinations(values, count)]
    contexts = [
        build_context(result, verdict=verdict, **warmers)
        for result, verdict, warmers in product(
            get_args(PressureResult), get_args(Verdict), ({}, NO_WARMERS, MISSING_WARMERS)
        )
    ]
    return [
        (patterns, context, select_suggestions(patterns, tire, context))
        for patterns, context, tire in product(pattern_sets, contexts, ("front", "rear"))
    ]


@pytest.mark.parametrize(
    ("condition", "result", "title"),
    [
        ("cold_tear", "let_out", LET_AIR_OUT),
        ("hot_tear", "add", ADD_AIR),
        ("graining", "add", ADD_AIR),
        ("graining", "let_out", LET_AIR_OUT),
    ],
)
def test_pressure_that_agrees_with_the_wear_gives_a_direction(condition, result, title):
    assert get_titles([condition, "even_wear"], result) == [title]


@pytest.mark.parametrize(
    ("conditions", "result", "overrides"),
    [
        (["cold_tear"], "add", {}),
        (["cold_tear"], "let_out", {"verdict": "too_hot"}),
        (["hot_tear"], "let_out", {}),
        (["hot_tear"], "add", {"verdict": "too_cold"}),
        (["hot_tear", "cold_tear"], "add", {}),
        (["hot_tear", "graining"], "add", {}),
    ],
)
def test_conflicting_evidence_asks_for_the_fingernail_test(conditions, result, overrides):
    assert get_titles(conditions, result, **overrides) == [FINGERNAIL_TEST]


def test_hot_tear_without_required_warmers_is_a_conflict():
    titles = get_titles(["hot_tear"], "add", **MISSING_WARMERS)

    assert titles == [FINGERNAIL_TEST, "This tire needs warmers"]


@pytest.mark.parametrize(
    ("result", "title"),
    [
        ("no_hot_reading", "Take a hot pressure"),
        ("no_target", "Get a hot target"),
        ("queried", "Check the pressure reading"),
        ("at_minimum", "Ask the vendor about pressure"),
        ("low_start", "Recheck the cold pressure"),
    ],
)
def test_unusable_pressure_says_what_to_check(result, title):
    assert get_titles(["cold_tear"], result) == [title]


@pytest.mark.parametrize(
    ("condition", "overrides", "title"),
    [
        ("cold_tear", MISSING_WARMERS, "This tire needs warmers"),
        ("cold_tear", NO_WARMERS, "Get more heat in first"),
        ("cold_tear", {"verdict": "too_cold"}, "Try a better-suited compound"),
        ("cold_tear", {"verdict": "unknown"}, "Ask about the compound"),
        ("cold_tear", {}, "Soften compression a little"),
        ("hot_tear", {"verdict": "too_hot"}, "Try a better-suited compound"),
        ("hot_tear", {}, "Check the sag"),
        ("graining", {}, "Ask about the compound"),
        ("even_wear", {}, "No change from the wear"),
    ],
)
def test_pressure_on_target_moves_to_the_next_cause(condition, overrides, title):
    assert get_titles([condition], **overrides) == [title]


@pytest.mark.parametrize(
    ("signs", "tire", "title"),
    [
        (["rebound_too_slow"], "rear", "Open rebound 2 clicks"),
        (["rebound_too_fast"], "rear", "Close rebound 2 clicks"),
        (["geometry_narrow_band"], "front", "Put a little more weight on the front"),
        (["geometry_broad_band"], "front", "Take a little weight off the front"),
        (["geometry_broad_band"], "rear", "Have the rear suspension checked"),
        (["geometry_broad_band", "rebound_too_slow"], "front", "Open rebound 2 clicks"),
        (["rebound_too_slow", "rebound_too_fast"], "front", "Look at the signs again"),
    ],
)
def test_setup_sign_with_pressure_on_target(signs, tire, title):
    assert get_titles(signs, tire=tire) == [title]


def test_pressure_comes_before_rebound():
    assert get_titles(["rebound_too_slow"], "add") == [ADD_AIR, POSTPONE_SUSPENSION]


def test_compression_change_does_not_also_postpone_the_suspension():
    assert get_titles(["cold_tear", "rebound_too_slow"]) == ["Soften compression a little"]


def test_blistering_overrides_everything():
    titles = get_titles(["cold_tear", "blistering", None], "let_out")

    assert titles == ["Stop and see the tire vendor"]


def test_even_wear_off_target_does_not_say_to_keep_the_pressure():
    assert get_titles(["even_wear"], "let_out") == ["See the pressure check"]


def test_even_wear_with_an_unread_zone_does_not_say_to_keep_the_setup():
    assert get_titles(["even_wear", None, "even_wear"]) == ["Check the tire by hand"]


@pytest.mark.parametrize(
    ("unit", "reading", "step"),
    [
        ("psi", "29 psi, above the target of 24 to 26", "1 psi"),
        ("bar", "2 bar, above the target of 1.65 to 1.79", "0.07 bar"),
    ],
)
def test_pressure_change_is_worded_in_the_riders_unit(unit, reading, step):
    context = build_context("let_out", pressureUnit=unit)

    [suggestion] = select_suggestions(["cold_tear"], "rear", context)

    assert suggestion.detail == (
        f"You came in at {reading}. Too much pressure can keep the carcass cold and tear the"
        f" surface. Move at most {step} at a time, no further than the pressure check says, and"
        " recheck it hot."
    )


def test_every_case_has_a_suggestion_and_at_most_one_change(all_cases):
    for _, _, suggestions in all_cases:
        assert suggestions
        assert [suggestion.kind for suggestion in suggestions].count("change") <= 1


def test_every_suggestion_has_a_source_and_never_says_safe(all_cases):
    for _, _, suggestions in all_cases:
        for suggestion in suggestions:
            assert suggestion.sources
            assert "safe" not in f"{suggestion.title} {suggestion.detail}".lower()


def test_pressure_direction_always_matches_the_pressure_check(all_cases):
    directions = {
        (suggestion.title, context.pressure_check.result)
        for _, context, suggestions in all_cases
        for suggestion in suggestions
        if suggestion.title in (ADD_AIR, LET_AIR_OUT)
    }

    assert directions == {(ADD_AIR, "add"), (LET_AIR_OUT, "let_out")}
