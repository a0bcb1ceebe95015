from datetime import UTC, date, datetime

import pytest

from dawnleaf.users.age import compute_age
from tests.factories import create_user
from tests.support.responses import get_field_errors


def test_patch_stores_every_profile_field(client):
    fields = {
        "name": "New Name",
        "dateOfBirth": "1985-03-02",
        "occupation": "Nurse",
        "interests": ["Running", "Chess"],
        "timezone": "Asia/Tokyo",
        "reminderTime": "21:00",
    }

    client.patch("/me", json=fields)

    assert fields.items() <= client.get("/me").json().items()


def test_patch_keeps_omitted_fields(client):
    initial_profile = client.get("/me").json()

    profile = client.patch("/me", json={"occupation": " Nurse "}).json()

    assert profile == initial_profile | {"occupation": "Nurse"}


@pytest.mark.parametrize("occupation", [None, "", "  "])
def test_empty_occupation_clears_the_field(client, occupation):
    client.patch("/me", json={"occupation": "Nurse"})

    assert client.patch("/me", json={"occupation": occupation}).json()["occupation"] is None


def test_name_and_date_of_birth_complete_the_profile(session, create_client):
    client = create_client(create_user(session, name=None, date_of_birth=None))

    profile = client.patch("/me", json={"name": "Name", "dateOfBirth": "1990-01-01"}).json()

    assert profile["isProfileComplete"]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"name": "  "}, {"name": "too_short"}),
        ({"name": None}, {"name": "invalid"}),
        ({"dateOfBirth": "2014-01-10"}, {"dateOfBirth": "too_young"}),
        ({"dateOfBirth": "0199-01-01"}, {"dateOfBirth": "invalid"}),
        ({"dateOfBirth": "1990-02-30"}, {"dateOfBirth": "invalid"}),
        ({"occupation": "x" * 101}, {"occupation": "too_long"}),
        ({"interests": list("abcdefghijk")}, {"interests": "too_long"}),
        ({"interests": ["Chess", ""]}, {"interests.1": "too_short"}),
        ({"reminderTime": "24:00"}, {"reminderTime": "invalid"}),
        ({"timezone": "Europe"}, {"timezone": "invalid"}),
    ],
)
def test_patch_refuses_invalid_fields(client, fields, expected_errors):
    assert get_field_errors(client.patch("/me", json=fields)) == expected_errors


def test_underage_date_of_birth_saves_nothing(client):
    initial_profile = client.get("/me").json()

    client.patch("/me", json={"name": "New Name", "dateOfBirth": "2020-01-01"})

    assert client.get("/me").json() == initial_profile


@pytest.mark.parametrize(("timezone", "expected_status"), [("Asia/Tokyo", 200), ("UTC", 422)])
def test_thirteenth_birthday_starts_at_local_midnight(client, clock, timezone, expected_status):
    clock.set_now(datetime(2027, 1, 9, 15, 0, tzinfo=UTC))

    response = client.patch("/me", json={"dateOfBirth": "2014-01-10", "timezone": timezone})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("local_date", "expected_age"),
    [(date(2025, 2, 28), 12), (date(2025, 3, 1), 13), (date(2028, 2, 29), 16)],
)
def test_leap_day_birthday_is_1_march_in_common_years(local_date, expected_age):
    assert compute_age(date(2012, 2, 29), local_date) == expected_age


def test_repeated_ai_consent_keeps_its_first_timestamp(client, clock):
    client.patch("/me", json={"hasAiConsent": True})
    clock.advance_time(days=1)

    profile = client.patch("/me", json={"hasAiConsent": True}).json()

    assert profile["aiConsentAt"] == "2027-01-09T12:00:00Z"


def test_ai_consent_can_be_given_as_a_timestamp(client):
    profile = client.patch("/me", json={"aiConsentAt": "2027-01-09T11:00:00Z"}).json()

    assert profile["hasAiConsent"] is True


@pytest.mark.parametrize("fields", [{"hasAiConsent": False}, {"aiConsentAt": None}])
def test_ai_consent_can_be_withdrawn(client, fields):
    client.patch("/me", json={"hasAiConsent": True})

    assert client.patch("/me", json=fields).json()["hasAiConsent"] is False


def test_patch_does_not_change_another_user(client, other_client, other_user):
    initial_profile = other_client.get("/me").json()

    client.patch("/me", json={"id": str(other_user.id), "name": "New Name"}).raise_for_status()

    assert other_client.get("/me").json() == initial_profile
