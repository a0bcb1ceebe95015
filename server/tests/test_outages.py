"""Outages of this test process's own connections. See also `benchmarks.fault_drill`."""

from contextlib import contextmanager
from dataclasses import replace
from uuid import uuid4

import pytest
from psycopg import sql

from dawnleaf.events.publisher import RedisEventPublisher
from dawnleaf.task_queue import CeleryTaskQueue
from dev.databases import connect_to_maintenance_database
from dev.subscriptions import grant_subscription
from tests.auth.requests import sign_in, sign_up
from tests.factories import create_tips
from tests.support.processes import reserve_port
from tests.support.responses import get_error


class TestWithoutRedis:
    @pytest.fixture
    def services(self, services):
        with reserve_port() as port:
            settings = services.settings.model_copy(
                update={"redis_url": f"redis://127.0.0.1:{port}"}
            )
            yield replace(
                services,
                settings=settings,
                event_publisher=RedisEventPublisher(settings),
                task_queue=CeleryTaskQueue(settings),
            )

    def test_api_starts_and_is_ready(self, anonymous_client):
        with anonymous_client:
            assert anonymous_client.get("/ready").status_code == 204

    def test_sign_in_succeeds(self, anonymous_client):
        sign_up(anonymous_client)

        assert sign_in(anonymous_client).status_code == 200

    def test_library_write_succeeds(self, client):
        assert client.put(f"/books/{uuid4()}", json={"title": "Essays"}).status_code == 200

    def test_today_succeeds_although_its_insights_task_is_lost(
        self, client, services, session, user
    ):
        create_tips(session, user, tip_count=5)
        grant_subscription(services, user.id)
        client.patch("/me", json={"hasAiConsent": True})

        today = client.get("/today").json()

        assert (len(today["tips"]), today["insightStatus"]) == (5, "pending")


@contextmanager
def refuse_database_connections(settings, database_name):
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_maintenance_database(settings) as connection:
        connection.execute(statement.format(sql.Identifier(database_name), False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = %s",
            [database_name],
        )
        try:
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(database_name), True))


class TestWithoutPostgresql:
    @pytest.mark.parametrize("path", ["/ready", "/today"])
    def test_request_gets_a_retryable_error(self, client, settings, engine, path):
        with refuse_database_connections(settings, engine.url.database):
            response = client.get(path)

        assert get_error(response) == (503, "service_unavailable")

    def test_first_request_after_the_outage_succeeds(self, client, settings, engine):
        with refuse_database_connections(settings, engine.url.database):
            assert engine.pool.checkedin() > 0

        assert client.get("/today").status_code == 200
