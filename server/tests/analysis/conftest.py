import pytest

from dev.sample_records import build_analysis_request
from dev.tire_textures import create_tire_photo
from outlap_server.analysis import jobs
from outlap_server.analysis.schemas import AnalysisRequest
from outlap_server.analysis.service import request_analysis
from tests.photos.helpers import encode_image, post_photo

# Rejected for its size, so it is quick to analyze where the finding does not matter.
THUMBNAIL = encode_image(create_tire_photo("smooth").resize((30, 40)))


@pytest.fixture
def prepare_request(client, user):
    """Uploads three photos and returns a request for them."""

    def prepare(contents=(THUMBNAIL,) * 3, **overrides):
        request = build_analysis_request(**overrides)
        for photo_id, content in zip(request["photoIds"].values(), contents, strict=True):
            post_photo(client, user, content, photo_id)
        return request

    return prepare


@pytest.fixture
def post_analysis(client, user):
    """The test client returns after the background task has run."""

    def post(request, *, client=client, user=user):
        return client.post("/analysis", json=request, headers=user.auth_headers)

    return post


@pytest.fixture
def pull_analyses(sync):
    return lambda: sync()["records"]["wearAnalysis"]


@pytest.fixture
def run_during_analysis(monkeypatch):
    """Calls `action` once, just before the next analysis reads its photos."""

    def install(action):
        analyze_zones = jobs.analyze_zones

        def act_then_analyze(*arguments):
            monkeypatch.setattr(jobs, "analyze_zones", analyze_zones)
            action()
            return analyze_zones(*arguments)

        monkeypatch.setattr(jobs, "analyze_zones", act_then_analyze)

    return install


@pytest.fixture
def store_request(database, settings, user):
    """Stores a request without starting its job, as a worker does just before it stops."""
    return lambda request: request_analysis(
        database, settings, user.id, AnalysisRequest.model_validate(request)
    )
