from uuid import uuid4

import pytest
from sqlalchemy import select

from dawnleaf.auth.token_families import issue_tokens
from dawnleaf.metadata import metadata
from dev.subscriptions import grant_subscription
from tests.auth.requests import sign_up
from tests.factories import create_device, create_tips
from tests.support.fakes import NOW

# Its rows are keyed hashes that belong to no account and expire within a day.
TABLE_NAMES_WITHOUT_USER_DATA = {"attempt_counters"}
TABLE_NAMES_WITH_USER_DATA = set(metadata.tables) - TABLE_NAMES_WITHOUT_USER_DATA


def find_tables_mentioning(session, user):
    return {
        table.name
        for table in metadata.sorted_tables
        for row in session.execute(select(table))
        if user.id in row or user.email in row
    }


@pytest.fixture
def populated_user(services, session, user, client):
    """A user who has used every feature."""
    issue_tokens(session, services.settings, user_id=user.id, now=NOW)
    create_device(session, user)
    tips = create_tips(session, user, tip_count=5)
    grant_subscription(services, user.id)
    for response in (
        client.patch("/me", json={"hasAiConsent": True}),
        client.post("/auth/password-reset", json={"email": user.email}),
        client.delete(f"/tips/{tips[0].id}", headers={"Idempotency-Key": str(uuid4())}),
        client.get("/today"),
        client.post("/candidates", json={"title": "Walden"}),
        client.post("/imports", files={"file": ("tips.csv", b"title,tip\nEssays,Walk daily\n")}),
    ):
        response.raise_for_status()
    return user


def test_deletion_leaves_no_row_of_the_user_in_any_table(client, session, populated_user):
    assert find_tables_mentioning(session, populated_user) == TABLE_NAMES_WITH_USER_DATA

    client.delete("/account")

    assert find_tables_mentioning(session, populated_user) == set()


def test_deletion_keeps_the_rows_of_other_users(other_client, session, populated_user):
    other_client.delete("/account").raise_for_status()

    assert find_tables_mentioning(session, populated_user) == TABLE_NAMES_WITH_USER_DATA


def test_email_of_a_deleted_account_can_sign_up_again(client, anonymous_client, user):
    client.delete("/account")

    assert sign_up(anonymous_client, email=user.email).status_code == 201
