from collections.abc import Mapping
from datetime import UTC, datetime
from functools import partial

from dawnleaf.push.apns import ApnsGateway
from dawnleaf.push.fcm import FcmGateway
from dawnleaf.push.gateway import PushError, PushGateway, PushPayload, PushToken
from dawnleaf.push.settings import PushSettings


class RoutingPushGateway:
    """Sends each push through the gateway of its token's platform."""

    def __init__(self, gateways_by_platform: Mapping[str, PushGateway]) -> None:
        self._gateways_by_platform = gateways_by_platform

    def send_notification(self, token: PushToken, payload: PushPayload) -> None:
        gateway = self._gateways_by_platform.get(token.platform)
        if gateway is None:
            raise PushError(f"no push gateway for platform {token.platform!r}")
        gateway.send_notification(token, payload)


def create_push_gateway() -> PushGateway:
    """Return the gateway that the `APNS_*` and `FCM_*` environment variables configure."""
    settings = PushSettings()
    clock = partial(datetime.now, UTC)
    return RoutingPushGateway(
        {"ios": ApnsGateway(settings, clock), "android": FcmGateway(settings, clock)}
    )
