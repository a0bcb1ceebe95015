import pytest

from dawnleaf.app import create_app
from dev.daily_job_router import router
from tests.factories import create_device
from tests.scheduler.support import create_pro_user


@pytest.fixture
def app(services):
    app = create_app(services)
    app.include_router(router)
    return app


@pytest.fixture
def user(session, clock):
    return create_pro_user(session, clock, tip_count=3)


def run_daily_job(client, user):
    client.post("/dev/daily-job", json={"email": user.email}).raise_for_status()


@pytest.mark.parametrize(
    ("input_text", "title", "expected_status"),
    [("", "Walden", 502), ("Essays", "Selected Essays", 502), ("Essays", "Walden", 200)],
)
def test_ai_failure_applies_only_to_matching_input(client, input_text, title, expected_status):
    client.put("/dev/ai-failure", json={"isEnabled": True, "inputText": input_text})

    assert client.post("/candidates", json={"title": title}).status_code == expected_status


@pytest.mark.parametrize(("input_text", "expected_state"), [("", True), ("Essays", False)])
def test_ai_failure_state_is_that_of_the_unrestricted_switch(client, input_text, expected_state):
    client.put("/dev/ai-failure", json={"isEnabled": True, "inputText": input_text})

    assert client.get("/dev/ai-failure").json()["isEnabled"] is expected_state


def test_daily_job_replaces_a_failed_date(services, client, user):
    services.ai_client.set_failure(is_enabled=True)
    run_daily_job(client, user)
    services.ai_client.set_failure(is_enabled=False)

    run_daily_job(client, user)

    assert client.get("/today").json()["insightStatus"] == "ready"


def test_daily_job_pushes_only_to_the_named_user(client, session, clock, user):
    device = create_device(session, user)
    create_device(session, create_pro_user(session, clock, tip_count=3))

    run_daily_job(client, user)

    assert [push["pushToken"] for push in client.get("/dev/pushes").json()] == [device.push_token]


def test_pushes_are_filtered_by_email(client, session, clock, user):
    device = create_device(session, user)
    create_device(session, create_pro_user(session, clock, tip_count=3))
    client.post("/dev/daily-job")

    pushes = client.get("/dev/pushes", params={"email": user.email}).json()

    assert [push["pushToken"] for push in pushes] == [device.push_token]
