"""The wording of each suggestion that needs no reading. rules.py decides which ones apply."""

from outlap_server.analysis.advice import sources
from outlap_server.analysis.schemas import WearSuggestion

STOP_RIDING = WearSuggestion(
    kind="stop",
    title="Stop and see the tire vendor",
    detail="Blistering comes from sustained overheating. Don't ride this tire again before the"
    " vendor has seen it, and expect to replace it. Bring your hot pressure.",
    sources=[sources.SEND_IT_WEAR],
)
CHECK_UNREAD_ZONES = WearSuggestion(
    kind="check",
    title="Check the tire by hand",
    detail="Not every photo could be read. Retake those, or compare the tire with the wear guide."
    " Show any cuts, cracks or cord to the tire vendor.",
    sources=[sources.UK_RACE_SUPPORT_WEAR],
)
KEEP_SETUP = WearSuggestion(
    kind="keep",
    title="No change from the wear",
    detail="Even wear suggests the tire is working in its range. Look it over again after the"
    " next session.",
    sources=[sources.FORTY_TUDE_WEAR, sources.SEND_IT_WEAR],
)

TAKE_HOT_READING = WearSuggestion(
    kind="check",
    title="Take a hot pressure",
    detail="Wear alone can't say which way to go. Read the pressure as soon as you come in, after"
    " at least two laps, and add it to the session.",
    sources=[sources.SEND_IT_WEAR, sources.BOSTON_MOTO_PRESSURE],
)
GET_TARGET = WearSuggestion(
    kind="check",
    title="Get a hot target",
    detail="There is no target to compare your reading with. Ask the tire vendor for one and enter"
    " it in the pressure check.",
    sources=[sources.SEND_IT_WEAR],
)
CONFIRM_READING = WearSuggestion(
    kind="check",
    title="Check the pressure reading",
    detail="The pressure check questioned this reading. Check what you typed, then measure again"
    " with a gauge you trust before changing anything.",
    sources=[sources.BOSTON_MOTO_PRESSURE],
)
ASK_ABOUT_MINIMUM = WearSuggestion(
    kind="check",
    title="Ask the vendor about pressure",
    detail="You came in above the target, but the cold pressure is already at its minimum. Let"
    " nothing out. Show the tire vendor this tire and both readings.",
    sources=[sources.SEND_IT_WEAR],
)
RECHECK_LOW_START = WearSuggestion(
    kind="check",
    title="Recheck the cold pressure",
    detail="The pressure rose a lot, so the tire probably started too low. Check it cold, then"
    " read it hot again before changing anything else.",
    sources=[sources.FORTY_TUDE_WEAR],
)

USE_REQUIRED_WARMERS = WearSuggestion(
    kind="check",
    title="This tire needs warmers",
    detail="It ran without them. A cold race tire tears and can lose grip suddenly. Use warmers,"
    " or fit a tire made to run without.",
    sources=[sources.CYCLE_WORLD_COLD_TIRES, sources.TMRC_WARMERS],
)
ADD_HEAT = WearSuggestion(
    kind="change",
    title="Get more heat in first",
    detail="Your hot pressure is on target, so leave it. Use warmers if you can. Without them,"
    " build heat by braking and accelerating upright before you push.",
    sources=[sources.TMRC_WARMERS, sources.CYCLE_WORLD_COLD_TIRES, sources.SEND_IT_WEAR],
)
CHANGE_COMPOUND = WearSuggestion(
    kind="change",
    title="Try a better-suited compound",
    detail="Your hot pressure is on target, but this tire isn't a good match for the session's"
    " conditions. Compare compounds in the Tires tab, or ask the tire vendor.",
    sources=[sources.SEND_IT_WEAR, sources.FAST_BIKES_COLD_TEAR],
)
CONFIRM_COMPOUND = WearSuggestion(
    kind="check",
    title="Ask about the compound",
    detail="Your hot pressure is on target, so leave it. Ask the tire vendor whether this compound"
    " suits the track's surface and temperature.",
    sources=[sources.SEND_IT_WEAR, sources.PADDOCK_GP_GRAINING],
)

SOFTEN_COMPRESSION = WearSuggestion(
    kind="change",
    title="Soften compression a little",
    detail="Pressure and compound look right. Check that the warmers heat the tire through. If"
    " they do, soften compression at this end by 1 or 2 clicks and change nothing else.",
    sources=[sources.SEND_IT_WEAR, sources.FORTY_TUDE_WEAR],
)
CHECK_SAG = WearSuggestion(
    kind="check",
    title="Check the sag",
    detail="Pressure and compound look right, and a wrong spring can look like hot tear. Measure"
    " the sag at this end. On a rear tire, also watch for squat and wheelspin.",
    sources=[sources.CAROLE_NASH_WEAR, sources.RIDE_TUCKED_WEAR, sources.SEND_IT_WEAR],
)
OPEN_REBOUND = WearSuggestion(
    kind="change",
    title="Open rebound 2 clicks",
    detail="A raised leading edge on the grooves points to slow rebound. Confirm which way the"
    " tire turns, then make it 2 clicks faster at this end and change nothing else.",
    sources=[sources.FORTY_TUDE_WEAR],
)
CLOSE_REBOUND = WearSuggestion(
    kind="change",
    title="Close rebound 2 clicks",
    detail="A lip on the trailing edge of the grooves points to fast rebound. Confirm which way"
    " the tire turns, then make it 2 clicks slower at this end and change nothing else.",
    sources=[sources.FORTY_TUDE_WEAR],
)
ADD_FRONT_WEIGHT = WearSuggestion(
    kind="change",
    title="Put a little more weight on the front",
    detail="A narrow, unbroken band points to too little weight on the front. Change ride height"
    " by one small step (our estimate: 2 mm), ideally with a suspension tuner.",
    sources=[sources.SEND_IT_WEAR],
)
REMOVE_FRONT_WEIGHT = WearSuggestion(
    kind="change",
    title="Take a little weight off the front",
    detail="A broad band on the outer third points to too much weight on the front. Change ride"
    " height by one small step (our estimate: 2 mm), ideally with a suspension tuner.",
    sources=[sources.SEND_IT_WEAR],
)
CHECK_REAR_BAND = WearSuggestion(
    kind="check",
    title="Have the rear suspension checked",
    detail="Geometry bands are read on the front tire. On the rear, ask a suspension tuner to look"
    " at the spring and damping.",
    sources=[sources.SEND_IT_WEAR],
)
CHECK_MIXED_SIGNS = WearSuggestion(
    kind="check",
    title="Look at the signs again",
    detail="The zones point to opposite suspension changes. Confirm which way the tire turns, pick"
    " off any stuck rubber and compare them again.",
    sources=[sources.FORTY_TUDE_WEAR, sources.SEND_IT_WEAR],
)
POSTPONE_SUSPENSION = WearSuggestion(
    kind="keep",
    title="Leave the suspension for now",
    detail="Pressure, heat and compound come first, one change at a time. Look at the tire again"
    " after the next session.",
    sources=[sources.SEND_IT_WEAR, sources.FORTY_TUDE_WEAR],
)


def create_fingernail_test(conflict: str) -> WearSuggestion:
    return WearSuggestion(
        kind="check",
        title="Do the fingernail test",
        detail=f"{conflict} Cold tear has flaps that a fingernail lifts. Hot tear is shallow, and a"
        " nail can't get under it. Correct the finding, or show the tire vendor.",
        sources=[sources.UK_RACE_SUPPORT_WEAR, sources.CAROLE_NASH_WEAR],
    )
