from random import Random

from dawnleaf.ai.factory import create_ai_client
from dawnleaf.billing.factory import create_receipt_verifiers
from dawnleaf.clock import SystemClock
from dawnleaf.database import create_database_engine, create_session_factory
from dawnleaf.events.publisher import RedisEventPublisher
from dawnleaf.mail.smtp_mailer import SmtpMailer, SmtpSettings
from dawnleaf.push.factory import create_push_gateway
from dawnleaf.services import Services
from dawnleaf.settings import Settings, load_settings
from dawnleaf.task_queue import CeleryTaskQueue


def create_production_services() -> Services:
    settings = load_settings(Settings)
    return Services(
        settings=settings,
        session_factory=create_session_factory(create_database_engine(settings)),
        clock=SystemClock(),
        random=Random(),
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        event_publisher=RedisEventPublisher(settings),
        task_queue=CeleryTaskQueue(settings),
        ai_client=create_ai_client(),
        push_gateway=create_push_gateway(),
        receipt_verifiers=create_receipt_verifiers(),
    )
