import pytest
from sqlalchemy import func, select

from dawnleaf.library.models import Tip
from dev.prepare_database import check_servers
from dev.seed import PASSWORD, seed_accounts
from tests.auth.requests import build_headers, sign_in
from tests.support.processes import reserve_port


@pytest.mark.parametrize(
    ("email", "expected_status"), [("free@example.com", "locked"), ("pro@example.com", "pending")]
)
def test_seeded_account_opens_today(anonymous_client, services, email, expected_status):
    seed_accounts(services)
    tokens = sign_in(anonymous_client, email, PASSWORD).json()

    today = anonymous_client.get("/today", headers=build_headers(tokens["accessToken"])).json()

    assert (len(today["tips"]), today["insightStatus"]) == (5, expected_status)


def test_second_seed_adds_nothing(services, session):
    count_query = select(func.count()).select_from(Tip)
    seed_accounts(services)
    initial_count = session.scalar(count_query)

    seed_accounts(services)

    assert session.scalar(count_query) == initial_count


@pytest.mark.parametrize(
    ("setting_name", "scheme"), [("database_url", "postgresql"), ("redis_url", "redis")]
)
def test_unreachable_server_is_reported_in_one_line(settings, setting_name, scheme):
    with reserve_port() as port:
        url = f"{scheme}://user:secret@127.0.0.1:{port}/0"

        with pytest.raises(SystemExit) as exit_info:
            check_servers(settings.model_copy(update={setting_name: url}))

    [line] = str(exit_info.value).splitlines()
    assert f"{setting_name.upper()}={scheme}://user:***@127.0.0.1:{port}/0" in line
