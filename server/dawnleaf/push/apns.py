"""`PushGateway` for the Apple Push Notification service."""

import threading
from datetime import UTC, datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel, ValidationError

from dawnleaf.clock import Clock
from dawnleaf.push.gateway import (
    REQUEST_TIMEOUT_SECONDS,
    THROTTLED_RETRY_DELAY,
    PushError,
    PushPayload,
    PushToken,
    TransientPushError,
    UnregisteredTokenError,
)
from dawnleaf.push.settings import PushSettings

# APNs rejects provider tokens that are renewed within 20 minutes or are older than 60.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)
EXPIRED = datetime.min.replace(tzinfo=UTC)


class ApnsErrorBody(BaseModel):
    reason: str | None = None
    timestamp: datetime | None = None


class ThreadLocalHttp2(threading.local):
    """A client per thread: httpcore allocates HTTP/2 stream ids without a lock."""

    def __init__(self) -> None:
        self.client = httpx.Client(http1=False, http2=True, timeout=REQUEST_TIMEOUT_SECONDS)


class ApnsGateway:
    def __init__(self, settings: PushSettings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock
        self._private_key = jwt.Key.load(settings.apns_private_key_path.read_bytes(), "ES256")
        self._http = ThreadLocalHttp2()
        self._provider_token = ""
        self._provider_token_expires_at = EXPIRED
        self._provider_token_lock = threading.Lock()

    def send_notification(self, token: PushToken, payload: PushPayload) -> None:
        # The token comes from a client and becomes a path segment.
        if not token.value.isalnum():
            raise UnregisteredTokenError("APNs token must be alphanumeric")
        settings = self._settings
        base_url = settings.apns_sandbox_url if token.is_sandbox else settings.apns_production_url
        alert = {"title": payload.title, "body": payload.body}
        try:
            response = self._http.client.post(
                f"{base_url}/3/device/{token.value}",
                headers={
                    "authorization": f"bearer {self._get_provider_token()}",
                    "apns-topic": settings.apns_topic,
                    "apns-push-type": "alert",
                    "apns-priority": "10",
                    "apns-expiration": str(int(payload.expires_at.timestamp())),
                    "apns-collapse-id": payload.collapse_id,
                },
                json={"aps": {"alert": alert, "sound": "default"}, "url": payload.url},
            )
        except httpx.HTTPError as error:
            raise TransientPushError(f"APNs request raised {type(error).__name__}") from None
        if not response.is_success:
            raise self._handle_error_response(response)

    def _get_provider_token(self) -> str:
        with self._provider_token_lock:
            now = self._clock.get_now()
            if now >= self._provider_token_expires_at:
                self._provider_token = jwt.encode(
                    {"iss": self._settings.apns_team_id, "iat": now},
                    self._private_key,
                    algorithm="ES256",
                    headers={"kid": self._settings.apns_key_id},
                )
                self._provider_token_expires_at = now + PROVIDER_TOKEN_LIFETIME
            return self._provider_token

    def _handle_error_response(self, response: httpx.Response) -> PushError:
        try:
            body = ApnsErrorBody.model_validate_json(response.content)
        except ValidationError:
            body = ApnsErrorBody()
        message = f"APNs answered HTTP {response.status_code} with reason {body.reason!r}"
        if response.status_code == httpx.codes.GONE:
            return UnregisteredTokenError(message, body.timestamp)
        if body.reason == "ExpiredProviderToken":
            self._provider_token_expires_at = EXPIRED
            return TransientPushError(message)
        if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            return TransientPushError(message, THROTTLED_RETRY_DELAY)
        if response.is_server_error:
            return TransientPushError(message, SERVER_ERROR_RETRY_DELAY)
        return PushError(message)
