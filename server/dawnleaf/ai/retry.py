"""The retry policy of provider calls: two attempts in all."""

from collections.abc import Mapping
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime

from openai import APIStatusError
from tenacity import RetryCallState, retry, retry_if_exception, stop_after_attempt

from dawnleaf.ai.client import GenerationError, UnknownBookError

DEFAULT_RETRY_DELAY_SECONDS = 0.5
MAX_RETRY_DELAY_SECONDS = 20.0


class ProviderStatusError(GenerationError):
    """The provider answered with an HTTP error status."""

    def __init__(self, error: APIStatusError) -> None:
        super().__init__(f"provider answered HTTP {error.status_code} with code {error.code!r}")
        self.is_quota_exhausted = error.code == "insufficient_quota"
        self.retry_delay_seconds = parse_retry_delay(error.response.headers, datetime.now(UTC))


def parse_retry_delay(headers: Mapping[str, str], now: datetime) -> float:
    """Return the seconds that `headers` ask to wait, at most `MAX_RETRY_DELAY_SECONDS`."""
    retry_after = headers.get("retry-after", "")
    try:
        if "retry-after-ms" in headers:
            delay_seconds = float(headers["retry-after-ms"]) / 1000
        elif retry_after.endswith("GMT"):
            delay_seconds = (parsedate_to_datetime(retry_after) - now).total_seconds()
        else:
            delay_seconds = float(retry_after)
    except ValueError:
        return DEFAULT_RETRY_DELAY_SECONDS
    return max(0.0, min(delay_seconds, MAX_RETRY_DELAY_SECONDS))


def _is_retryable(error: BaseException) -> bool:
    if isinstance(error, ProviderStatusError):
        return not error.is_quota_exhausted
    return isinstance(error, GenerationError) and not isinstance(error, UnknownBookError)


def _get_retry_delay(retry_state: RetryCallState) -> float:
    error = retry_state.outcome.exception() if retry_state.outcome else None
    return error.retry_delay_seconds if isinstance(error, ProviderStatusError) else 0


retry_once = retry(
    retry=retry_if_exception(_is_retryable),
    stop=stop_after_attempt(2),
    wait=_get_retry_delay,
    reraise=True,
)
