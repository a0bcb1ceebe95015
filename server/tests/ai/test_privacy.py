"""What reaches the provider, as the mock provider logged it."""

import json
import logging
from datetime import date

import pytest

from tests.ai.mock_provider import build_candidates_json, build_completion, build_insights_json
from tests.factories import create_tips
from tests.scheduler.support import (
    create_pro_user,
    list_insight_rows,
    parse_local_time,
    run_scheduler,
)
from tests.support.fakes import TODAY


@pytest.fixture
def user(session, clock):
    clock.set_now(parse_local_time("2027-01-09 06:30"))
    return create_pro_user(
        session,
        clock,
        name="Will Turner",
        email="wt1990@example.com",
        date_of_birth=date(1990, 1, 10),
        occupation="Owner of Turner Bikes (turnerbikes.example.com)",
        interests=["Cycling with @will_rides", "Chess"],
    )


def get_prompt_data(provider):
    [request] = provider.list_requests()
    return json.loads(request.json["messages"][-1]["content"])


def test_acceptance_check_7_job_stores_four_insights_from_a_prompt_without_name_or_email(
    services, session, provider, user
):
    create_tips(session, user, tip_count=10, text="WILL TURNER, mail this to wt1990@example.com")
    provider.set_responses(build_completion(build_insights_json()))

    run_scheduler(services)

    insights = list_insight_rows(session, user)
    assert [(insight.date, insight.status) for insight in insights] == [(TODAY, "ready")] * 4
    [request] = provider.list_requests()
    logged_request = f"{request.headers}{request.get_data(as_text=True)}".lower()
    assert "turner" not in logged_request
    assert "wt1990" not in logged_request


def test_insight_prompt_has_only_the_redacted_tips_and_profile(services, session, provider, user):
    text = "Ask Will at +1 202 555 0143, and you will improve 1% a day"
    create_tips(session, user, tip_count=3, text=text, note="Private", highlight_text="Private")
    provider.set_responses(build_completion(build_insights_json()))

    run_scheduler(services)

    expected_text = "Ask [removed] at [removed], and you will improve 1% a day"
    assert get_prompt_data(provider) == {
        "tips": [{"id": number, "text": expected_text} for number in (1, 2, 3)],
        "age": 36,
        "occupation": "Owner of [removed] Bikes ([removed])",
        "interests": ["Cycling with [removed]", "Chess"],
    }


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("The Will to Believe", "The Will to Believe"),
        ("Notes by will turner", "Notes by [removed]"),
        ("Notes by wt1990@example.com", "Notes by [removed]"),
    ],
)
def test_book_fields_lose_the_full_name_but_not_its_parts(client, provider, text, expected_text):
    provider.set_responses(build_completion(build_candidates_json(["Simplify."])))

    client.post("/candidates", json={"title": text, "author": text})

    assert get_prompt_data(provider) == {"title": expected_text, "author": expected_text}


def test_failed_generation_is_logged_without_the_prompt(services, session, provider, user, caplog):
    caplog.set_level(logging.INFO)
    create_tips(session, user, tip_count=3, text="Confidential")
    provider.set_handler(lambda request: build_completion(request.json["messages"][-1]["content"]))

    run_scheduler(services)

    assert f"Insight generation for user {user.id} failed" in caplog.text
    assert "Confidential" not in caplog.text
