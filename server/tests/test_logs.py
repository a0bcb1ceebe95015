import logging

import httpx
import pytest
from celery import Celery
from sqlalchemy.exc import IntegrityError

from dawnleaf.logs import RedactingFormatter
from tests.auth.requests import EMAIL, PASSWORD, build_headers, sign_up
from tests.factories import create_tip
from tests.support.processes import create_api_process

TIP_TEXT = "A private tip"
ROW_ID = "00000000-0000-4000-8000-000000000001"


def format_records(records):
    return "\n".join(map(RedactingFormatter().format, records))


def test_database_error_is_logged_with_its_sqlstate_but_not_its_row(session, user, caplog):
    with pytest.raises(IntegrityError, match=TIP_TEXT) as error_info:
        create_tip(session, user, text=TIP_TEXT, source=None)

    logging.getLogger(__name__).error("Write failed", exc_info=error_info.value)

    output = format_records(caplog.records)
    assert "psycopg.errors.NotNullViolation (sqlstate=23502" in output
    assert TIP_TEXT not in output


def test_task_failure_is_logged_with_its_frames_but_not_its_message(caplog):
    @Celery(set_as_current=False).task(shared=False)
    def raise_error():
        raise ValueError(TIP_TEXT)

    raise_error.apply()

    output = format_records(caplog.records)
    assert "in raise_error" in output
    assert TIP_TEXT not in output


def test_api_output_has_no_token_code_email_or_tip_text(settings, session_factory):
    with (
        create_api_process(settings) as api,
        httpx.Client(base_url=api.url, timeout=60, trust_env=False) as client,
    ):
        tokens = sign_up(client).json()
        client.headers.update(build_headers(tokens["accessToken"]))
        client.put(f"/books/{ROW_ID}", json={"title": "Essays"})
        client.put(f"/tips/{ROW_ID}", json={"bookId": ROW_ID, "text": TIP_TEXT})
        client.put(f"/tips/{ROW_ID}", json={"bookId": ROW_ID, "text": TIP_TEXT * 100})
        client.post("/auth/password-reset", json={"email": EMAIL})
        code = client.get("/dev/mail").json()[0]["code"]
        confirmation = {"email": EMAIL, "code": code, "password": PASSWORD}
        client.post("/auth/password-reset/confirm", json=confirmation)
        output = api.read_output()

    assert "POST /auth/password-reset/confirm" in output
    private_values = [*tokens.values(), code, EMAIL, PASSWORD, TIP_TEXT]
    assert [value for value in private_values if value in output] == []
