from urllib.parse import urlsplit

import pytest
from requests.adapters import HTTPAdapter

from dawnleaf.billing.factory import create_receipt_verifiers
from dawnleaf.billing.verifier import BillingPlatform
from tests.billing.mock_app_store import ENVIRONMENTS_BY_HOST, MockAppStore
from tests.billing.mock_play_store import MockPlayStore
from tests.billing.subscriptions import FakeSubscription, post_receipt


@pytest.fixture
def mock_server(httpserver, monkeypatch):
    """Route Apple's fixed hosts to the local server, and fail on any other remote request."""
    send_request = HTTPAdapter.send

    def send_local_request(adapter, request, **options):
        url = urlsplit(request.url)
        if url.hostname in ENVIRONMENTS_BY_HOST:
            request.url = httpserver.url_for(f"/{ENVIRONMENTS_BY_HOST[url.hostname]}{url.path}")
        if not request.url.startswith(httpserver.url_for("/")):
            pytest.fail(f"Unexpected request to host {url.hostname}")
        return send_request(adapter, request, **options | {"proxies": {}})

    monkeypatch.setattr(HTTPAdapter, "send", send_local_request)
    return httpserver


@pytest.fixture
def app_store(mock_server):
    return MockAppStore(mock_server)


@pytest.fixture
def play_store(mock_server):
    return MockPlayStore(mock_server)


@pytest.fixture
def production_verifiers(app_store, play_store, tmp_path, monkeypatch):
    variables = app_store.write_settings(tmp_path) | play_store.write_settings(tmp_path)
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return create_receipt_verifiers()


@pytest.fixture
def fake_verifier(services):
    return services.receipt_verifiers[BillingPlatform.APP_STORE]


@pytest.fixture
def subscription(fake_verifier, user):
    return FakeSubscription(fake_verifier, user)


@pytest.fixture
def stored_subscription(subscription, client):
    post_receipt(client, subscription.receipt).raise_for_status()
    return subscription
