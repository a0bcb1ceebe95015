from collections.abc import Mapping

from dawnleaf.clock import SystemClock
from dawnleaf.push.apns import ApnsGateway
from dawnleaf.push.fcm import FcmGateway
from dawnleaf.push.gateway import PushGateway, PushPayload, PushToken
from dawnleaf.push.settings import PushSettings
from dawnleaf.settings import load_settings
from dawnleaf.users.models import DevicePlatform


class RoutingPushGateway:
    """Sends each push through the gateway of its token's platform."""

    def __init__(self, gateways_by_platform: Mapping[DevicePlatform, PushGateway]) -> None:
        self._gateways_by_platform = gateways_by_platform

    def send_notification(self, token: PushToken, payload: PushPayload) -> None:
        self._gateways_by_platform[token.platform].send_notification(token, payload)


def create_push_gateway() -> PushGateway:
    """Return the gateway that the `APNS_*` and `FCM_*` environment variables configure."""
    settings = load_settings(PushSettings)
    clock = SystemClock()
    return RoutingPushGateway(
        {
            DevicePlatform.IOS: ApnsGateway(settings, clock),
            DevicePlatform.ANDROID: FcmGateway(settings, clock),
        }
    )
