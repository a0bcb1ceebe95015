import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_succeeds_without_a_token(anonymous_client, method):
    assert anonymous_client.request(method, "/health").status_code == 204


def test_readiness_succeeds_while_the_database_answers(anonymous_client):
    assert anonymous_client.get("/ready").status_code == 204
