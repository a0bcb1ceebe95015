import pytest
from bs4 import BeautifulSoup
from sqlalchemy import select

from dawnleaf.users.models import User
from tests.auth.requests import EMAIL, PASSWORD, fail_sign_in

PAGE_PATH = "/account/deletion"
VALID_FORM = {"email": EMAIL, "password": PASSWORD, "is_confirmed": "true"}


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def test_page_has_an_input_for_each_form_field(anonymous_client):
    page = parse_page(anonymous_client.get(PAGE_PATH))

    assert [element["name"] for element in page.select("form input")] == list(VALID_FORM)


def test_valid_form_deletes_only_that_account(anonymous_client, session, user, other_user):
    response = anonymous_client.post(PAGE_PATH, data=VALID_FORM)

    assert parse_page(response).h1.text == "Your account is deleted"
    assert session.scalars(select(User.id)).all() == [other_user.id]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"password": "incorrect"}, "That e-mail or password"),
        ({"password": ""}, "That e-mail or password"),
        ({"email": "unknown@example.com"}, "That e-mail or password"),
        ({"email": "not an address\x00"}, "That e-mail or password"),
        ({"is_confirmed": "false"}, "Tick the box"),
    ],
)
def test_invalid_form_deletes_nothing(anonymous_client, session, user, fields, expected_message):
    response = anonymous_client.post(PAGE_PATH, data=VALID_FORM | fields)

    assert expected_message in parse_page(response).find(role="alert").text
    assert session.scalars(select(User.id)).all() == [user.id]


def test_page_shares_the_attempt_limit_of_sign_in(anonymous_client, user):
    fail_sign_in(anonymous_client, attempt_count=10)

    response = anonymous_client.post(PAGE_PATH, data=VALID_FORM)

    assert "Too many attempts" in parse_page(response).find(role="alert").text


def test_submitted_email_is_rendered_as_text(anonymous_client):
    email = '"><b>reader</b>'

    response = anonymous_client.post(PAGE_PATH, data=VALID_FORM | {"email": email})

    assert parse_page(response).select_one("input[name=email]")["value"] == email
