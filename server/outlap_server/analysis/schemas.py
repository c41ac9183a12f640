from typing import Literal, Self

from pydantic import Field, model_validator

from outlap_server.analysis.conditions import PhotoProblem, WearPattern
from outlap_server.photos.records import Zone
from outlap_server.schemas import Instant
from outlap_server.sync.record_fields import Psi, Record, RecordId, RecordPart
from outlap_server.sync.records import Axle

PressureResult = Literal[
    "keep", "add", "let_out", "at_minimum", "low_start", "queried", "no_target", "no_hot_reading"
]
Verdict = Literal["recommended", "marginal", "not_recommended", "too_hot", "too_cold", "unknown"]
PressureUnit = Literal["psi", "bar"]


class PsiRange(RecordPart):
    min: float = Field(gt=0, le=100)
    max: float = Field(gt=0, le=100)


class WearPressureCheck(RecordPart):
    """The outcome of the app's pressure check for the tire. The server does not recompute it."""

    result: PressureResult
    hot_psi: Psi | None
    target_psi: PsiRange | None

    @model_validator(mode="after")
    def check_readings(self) -> Self:
        is_compared = self.result in ("keep", "add", "let_out")
        if is_compared and (self.hot_psi is None or self.target_psi is None):
            raise ValueError(f"the result {self.result} needs hotPsi and targetPsi")
        return self


class WearContext(RecordPart):
    pressure_check: WearPressureCheck
    verdict: Verdict
    has_warmers: bool
    warmers_required: bool
    pressure_unit: PressureUnit


class PhotoIds(RecordPart):
    left: RecordId
    centre: RecordId
    right: RecordId

    @model_validator(mode="after")
    def check_distinct_ids(self) -> Self:
        if len({self.left, self.centre, self.right}) < len(PhotoIds.model_fields):
            raise ValueError("each zone needs its own photo id")
        return self


class WearCorrections(RecordPart):
    """The rider's own reading of each zone. Null keeps the photo's finding."""

    left: WearPattern | None
    centre: WearPattern | None
    right: WearPattern | None


class AnalysisRequest(RecordPart):
    session_id: RecordId
    tire: Axle
    photo_ids: PhotoIds
    context: WearContext
    corrections: WearCorrections


class WearFinding(RecordPart):
    zone: Zone
    condition: WearPattern | None = Field(description="Null if rejected or unclear.")
    confidence: float = Field(ge=0, le=1, description="An ordering, not a probability.")
    evidence: str = Field(description="Text for the rider.")
    problem: PhotoProblem | None = Field(description="Why the photo needs a retake.")
    is_corrected: bool


class SuggestionSource(RecordPart):
    title: str
    publisher: str
    year: int | None
    url: str


class WearSuggestion(RecordPart):
    kind: Literal["stop", "change", "check", "keep"]
    title: str
    detail: str
    sources: list[SuggestionSource]


class WearAnalysis(AnalysisRequest, Record):
    """The latest request for one tire of one session, and its result. Only the server writes it."""

    created_at: Instant
    status: Literal["pending", "done", "failed"]
    photo_findings: list[WearFinding] = Field(description="The findings before corrections.")
    findings: list[WearFinding] = Field(description="Left, centre and right. Empty until done.")
    suggestions: list[WearSuggestion] = Field(description="Most important first.")
