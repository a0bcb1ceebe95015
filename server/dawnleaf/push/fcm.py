"""`PushGateway` for the Firebase Cloud Messaging HTTP v1 API."""

import threading
from datetime import timedelta
from functools import partial

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, BaseModel, Field, ValidationError

from dawnleaf.clock import Clock
from dawnleaf.push.gateway import (
    DEFAULT_RETRY_DELAY,
    REQUEST_TIMEOUT_SECONDS,
    THROTTLED_RETRY_DELAY,
    PushError,
    PushPayload,
    PushToken,
    TransientPushError,
    UnregisteredTokenError,
)
from dawnleaf.push.settings import PushSettings

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ANDROID_CHANNEL_ID = "daily"


class FcmErrorDetail(BaseModel):
    error_code: str | None = Field(default=None, validation_alias="errorCode")


class FcmErrorBody(BaseModel):
    details: list[FcmErrorDetail] = Field(validation_alias=AliasPath("error", "details"))


class FcmGateway:
    def __init__(self, settings: PushSettings, clock: Clock) -> None:
        self._clock = clock
        self._credentials = Credentials.from_service_account_file(
            str(settings.fcm_service_account_path), scopes=[OAUTH_SCOPE]
        )
        self._credentials_lock = threading.Lock()
        self._http_client = httpx.Client(
            base_url=f"{settings.fcm_url}/v1/projects/{self._credentials.project_id}",
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def send_notification(self, token: PushToken, payload: PushPayload) -> None:
        ttl_seconds = max(0, int((payload.expires_at - self._clock.get_now()).total_seconds()))
        message = {
            # The app registers with a Firebase installation id, which replaces `token`.
            "fid": token.value,
            "notification": {"title": payload.title, "body": payload.body},
            "data": {"url": payload.url},
            "android": {
                "priority": "HIGH",
                "ttl": f"{ttl_seconds}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": payload.collapse_id},
            },
        }
        try:
            response = self._http_client.post(
                "/messages:send",
                headers={"authorization": f"Bearer {self._get_access_token()}"},
                json={"message": message},
            )
        except (httpx.HTTPError, GoogleAuthError) as error:
            raise TransientPushError(f"FCM request raised {type(error).__name__}") from None
        if not response.is_success:
            raise _build_push_error(response)

    def _get_access_token(self) -> str:
        with self._credentials_lock:
            if not self._credentials.valid:
                self._credentials.refresh(partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS))
            return str(self._credentials.token)


def _build_push_error(response: httpx.Response) -> PushError:
    error_codes = _parse_error_codes(response)
    message = f"FCM answered HTTP {response.status_code} with error codes {error_codes}"
    if "UNREGISTERED" in error_codes:
        return UnregisteredTokenError(message)
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        return TransientPushError(message, _parse_retry_after(response) or THROTTLED_RETRY_DELAY)
    if response.is_server_error:
        return TransientPushError(message, _parse_retry_after(response) or DEFAULT_RETRY_DELAY)
    return PushError(message)


def _parse_error_codes(response: httpx.Response) -> list[str]:
    try:
        body = FcmErrorBody.model_validate_json(response.content)
    except ValidationError:
        return []
    return [detail.error_code for detail in body.details if detail.error_code]


def _parse_retry_after(response: httpx.Response) -> timedelta | None:
    retry_after = response.headers.get("retry-after", "")
    return timedelta(seconds=int(retry_after)) if retry_after.isdecimal() else None
