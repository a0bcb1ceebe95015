"""The interface between the server and the platforms' push services."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from dawnleaf.users.models import DevicePlatform

DEFAULT_RETRY_DELAY = timedelta(seconds=10)
THROTTLED_RETRY_DELAY = timedelta(seconds=60)
REQUEST_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class PushToken:
    value: str
    platform: DevicePlatform
    is_sandbox: bool = False


@dataclass(frozen=True)
class PushPayload:
    title: str
    body: str
    url: str
    collapse_id: str
    expires_at: datetime


class PushError(Exception):
    """The push was not accepted. The message holds no token or payload text."""


class TransientPushError(PushError):
    """The same push can succeed after `retry_delay`."""

    def __init__(self, message: str, retry_delay: timedelta = DEFAULT_RETRY_DELAY) -> None:
        super().__init__(message)
        self.retry_delay = retry_delay


class UnregisteredTokenError(PushError):
    """The token is invalid, since `unregistered_at` if the push service reports that time."""

    def __init__(self, message: str, unregistered_at: datetime | None = None) -> None:
        super().__init__(message)
        self.unregistered_at = unregistered_at


class PushGateway(Protocol):
    def send_notification(self, token: PushToken, payload: PushPayload) -> None:
        """Make one attempt to send `payload` to `token`, and raise `PushError` if it fails."""
