import json
import socket
from datetime import UTC, datetime
from threading import Thread

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dawnleaf.push.gateway import PushPayload
from dawnleaf.push.settings import PushSettings
from tests.push.mock_apns import MockApns


def encode_pem(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture(scope="session")
def apns_private_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def fcm_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def apns():
    with MockApns() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def refusing_url():
    """The URL of a port that this test has bound and that accepts no connection."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{bound_socket.getsockname()[1]}"


@pytest.fixture
def push_settings(tmp_path, httpserver, apns, apns_private_key, fcm_private_key):
    service_account = {
        "project_id": "test-project",
        "client_email": "push@example.com",
        "private_key": encode_pem(fcm_private_key),
        "token_uri": httpserver.url_for("/token"),
    }
    (tmp_path / "fcm.json").write_text(json.dumps(service_account))
    (tmp_path / "apns.p8").write_text(encode_pem(apns_private_key))
    return PushSettings(
        apns_private_key_path=tmp_path / "apns.p8",
        apns_key_id="TESTKEY",
        apns_team_id="TESTTEAM",
        apns_production_url=f"{apns.url}/production",
        apns_sandbox_url=f"{apns.url}/sandbox",
        fcm_service_account_path=tmp_path / "fcm.json",
        fcm_url=httpserver.url_for("/fcm"),
    )


@pytest.fixture
def payload():
    return PushPayload(
        title="Walden",
        body="Price things in hours of life.",
        url="dawnleaf://today",
        collapse_id="2027-01-09",
        expires_at=datetime(2027, 1, 9, 23, tzinfo=UTC),
    )
