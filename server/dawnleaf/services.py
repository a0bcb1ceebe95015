from collections.abc import Mapping
from dataclasses import dataclass
from random import Random

from sqlalchemy.orm import Session, sessionmaker

from dawnleaf.ai.client import AiClient
from dawnleaf.billing.verifier import BillingPlatform, ReceiptVerifier
from dawnleaf.clock import Clock
from dawnleaf.events.publisher import EventPublisher
from dawnleaf.mail.mailer import Mailer
from dawnleaf.push.gateway import PushGateway
from dawnleaf.settings import Settings
from dawnleaf.task_queue import TaskQueue


@dataclass(frozen=True, kw_only=True)
class Services:
    """The dependencies of routes and tasks. Each entry point builds its own instance."""

    settings: Settings
    session_factory: sessionmaker[Session]
    clock: Clock
    random: Random
    mailer: Mailer
    event_publisher: EventPublisher
    task_queue: TaskQueue
    ai_client: AiClient
    push_gateway: PushGateway
    receipt_verifiers: Mapping[BillingPlatform, ReceiptVerifier]
