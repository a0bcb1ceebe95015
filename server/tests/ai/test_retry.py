from datetime import UTC, datetime

import pytest

from dawnleaf.ai.retry import parse_retry_delay


@pytest.mark.parametrize(
    ("headers", "expected_seconds"),
    [
        ({"retry-after-ms": "250", "retry-after": "1"}, 0.25),
        ({"retry-after": "3"}, 3),
        ({"retry-after": "Sat, 09 Jan 2027 06:00:05 GMT"}, 5),
        ({"retry-after": "Sat, 09 Jan 2027 05:00:00 GMT"}, 0),
        ({"retry-after": "3600"}, 20),
        ({"retry-after": "soon"}, 0.5),
        ({}, 0.5),
    ],
)
def test_retry_delay_follows_the_response_headers(headers, expected_seconds):
    now = datetime(2027, 1, 9, 6, tzinfo=UTC)

    assert parse_retry_delay(headers, now) == expected_seconds
