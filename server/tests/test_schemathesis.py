"""Generated valid and invalid requests for every operation in the OpenAPI document."""

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from outlap_server.app import create_api

EXAMPLE_COUNT = 15
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_dict(create_api().openapi(), config=config)


@pytest.fixture
def client(create_client):
    """Without the rate limits, which would answer most requests before the route does."""
    return create_client(
        auth_requests_per_client_per_minute=10_000,
        code_requests_per_client_per_hour=10_000,
    )


def send_case(client, case, user):
    """Schemathesis writes its arguments for requests, and httpx cannot encode all of them."""
    arguments = case.as_transport_kwargs(base_url=str(client.base_url), headers=user.auth_headers)
    request = requests.Request(**arguments).prepare()
    return client.request(
        request.method, request.url, headers=dict(request.headers), content=request.body
    )


@schema.parametrize()
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_operation_answers_as_documented(case, client, user):
    # A positive cursor would be refused, as past the revision, before the records are read.
    if isinstance(case.body, dict) and isinstance(case.body.get("cursor"), int):
        case.body["cursor"] = min(case.body["cursor"], 0)

    case.validate_response(send_case(client, case, user), checks=CHECKS)
