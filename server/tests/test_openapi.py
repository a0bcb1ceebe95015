from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dawnleaf.auth.tokens import encode_access_token
from dawnleaf.openapi import OPENAPI_PATH, render_openapi
from dev.subscriptions import grant_subscription
from tests.auth.requests import build_headers
from tests.factories import create_tips, create_user
from tests.support.fakes import NOW

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def pro_user_headers(services, session):
    user = create_user(session, ai_consent_at=NOW)
    create_tips(session, user, tip_count=6)
    grant_subscription(services, user.id)
    return build_headers(
        encode_access_token(services.settings, user_id=user.id, family_id=uuid4(), now=NOW)
    )


def test_openapi_file_matches_the_routes():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_current, "openapi.json is stale: run `npm run generate:api`"


@schema.parametrize()
@settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, pro_user_headers):
    case.call_and_validate(app=app, headers=pro_user_headers, checks=CHECKS)
