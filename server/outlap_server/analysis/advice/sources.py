"""The published guidance that the suggestions cite."""

from outlap_server.analysis.schemas import SuggestionSource

SEND_IT_WEAR = SuggestionSource(
    title="Tire wear patterns guide",
    publisher="Send-It project (GitHub)",
    year=2026,
    url="https://github.com/CG-67-R1/Send-It/blob/64a5e7c1bd4db5c7a5de8631908a5c4b201d1321/docs/gpt-knowledge/tire-wear-patterns-comprehensive.md",
)
FORTY_TUDE_WEAR = SuggestionSource(
    title="Reading motorcycle tires on track (French)",
    publisher="40tude",
    year=2022,
    url="https://github.com/40tude/40tude.github.io/blob/01471357effb37d984433ad87962b95dc6728c54/docs/07_moto/006_lecture_des_pneus/lecture_des_pneus.md",
)
UK_RACE_SUPPORT_WEAR = SuggestionSource(
    title="The race track tyre wear guide",
    publisher="UK Race Support",
    year=None,
    url="https://www.ukracesupport.com/pages/the-race-track-tyre-wear-guide-common-types-and-their-causes",
)
CAROLE_NASH_WEAR = SuggestionSource(
    title="A handy guide to track day tyre wear",
    publisher="Carole Nash Insidebikes",
    year=2014,
    url="https://www.carolenash.com/insidebikes/news/handy-guide-track-day-tyre-wear/",
)
RIDE_TUCKED_WEAR = SuggestionSource(
    title="How to read tire wear",
    publisher="Ride Tucked",
    year=None,
    url="https://ridetucked.com/suspension/tire-wear",
)
FAST_BIKES_COLD_TEAR = SuggestionSource(
    title="What cold tear is and how to stop it",
    publisher="Fast Bikes",
    year=2020,
    url="http://www.pressreader.com/australia/fast-bikes/20200302/281599537533784",
)
PADDOCK_GP_GRAINING = SuggestionSource(
    title="Michelin's MotoGP technical director on graining",
    publisher="Paddock GP",
    year=None,
    url="https://www.paddock-gp.com/en/exclusif-technique-le-graining-cest-arrive-plus-tard-chez-rossi-et-il-netait-pas-gene-part-33-nicolas-goubert/",
)
BOSTON_MOTO_PRESSURE = SuggestionSource(
    title="Motorcycle tires: pressure, dial it in",
    publisher="Boston Moto",
    year=None,
    url="http://bostonmoto.com/uncategorized/motorcycle-tires-pressure-dial-it-in",
)
TMRC_WARMERS = SuggestionSource(
    title="The complete guide to motorcycle tire warmers, part 1",
    publisher="TMRC Motor",
    year=2021,
    url="https://www.tmrcmotor.com/The-complete-guide-to-motorcycle-tire-warmers-1-id3648468.html",
)
CYCLE_WORLD_COLD_TIRES = SuggestionSource(
    title="Cold motorcycle tires cause crashes",
    publisher="Cycle World",
    year=None,
    url="https://www.cycleworld.com/story/blogs/ienatsch-tuesday/cold-motorcycle-tires-cause-crashes",
)
