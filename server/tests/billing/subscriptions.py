"""Drives subscriptions on the fake billing platform."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid4

from dawnleaf.billing.service import refresh_purchase
from dawnleaf.billing.tasks import dispatch_refreshes
from dawnleaf.billing.verifier import MONTHLY_PRODUCT_ID
from dev.fake_receipt_verifier import FakeReceipt
from tests.support.fakes import NOW

EXPIRES_AT = NOW + timedelta(days=30)


class FakeSubscription:
    """A subscription whose receipt stays the same while its state changes."""

    def __init__(self, verifier, purchaser, **state_fields):
        self._verifier = verifier
        self.receipt = FakeReceipt(
            transaction_id=uuid4(),
            product_id=MONTHLY_PRODUCT_ID,
            user_id=purchaser.id if purchaser else None,
            expires_at=EXPIRES_AT,
            in_trial=False,
        ).model_dump_json()
        self.update_state(**{"needs_acknowledgement": False} | state_fields)

    def get_state(self):
        return self._verifier.verify_receipt(self.receipt)

    def update_state(self, **state_fields):
        self._verifier.set_subscription(replace(self.get_state(), **state_fields))


def post_receipt(client, receipt, billing_platform="app_store"):
    body = {"billingPlatform": billing_platform, "receipt": receipt}
    return client.post("/entitlement/verify", json=body)


def get_plan(client):
    return client.get("/entitlement").json()["plan"]


def run_due_refreshes(services):
    services.task_queue.enqueued_tasks.clear()
    dispatch_refreshes(services)
    for task in services.task_queue.enqueued_tasks:
        refresh_purchase(services, UUID(task.args[0]))
