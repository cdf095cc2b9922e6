import json

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from daycatch.senders.settings import ApnsSettings, FcmSettings
from provider_fake.serving import serve_app
from tests.senders.apns_server import BUNDLE_ID, KEY_ID, TEAM_ID, ApnsServer, serve_http2
from tests.senders.fcm_server import CLIENT_EMAIL, PROJECT_ID, FcmServer
from tests.senders.support import encode_private_key


@pytest.fixture(scope="session")
def apns_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def apns(apns_key):
    return ApnsServer(apns_key.public_key())


@pytest.fixture
def apns_settings(apns, apns_key, tmp_path):
    key_file = tmp_path / "AuthKey.p8"
    key_file.write_text(encode_private_key(apns_key))
    with serve_http2(apns.app) as base_url:
        yield ApnsSettings(
            key_file=key_file,
            key_id=KEY_ID,
            team_id=TEAM_ID,
            bundle_id=BUNDLE_ID,
            production_url=f"{base_url}/production",
            sandbox_url=f"{base_url}/sandbox",
        )


@pytest.fixture(scope="session")
def fcm_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def fcm(fcm_key):
    return FcmServer(fcm_key.public_key())


@pytest.fixture
def fcm_settings(fcm, fcm_key, tmp_path):
    with serve_app(lambda _base_url: fcm.app) as base_url:
        service_account = {
            "type": "service_account",
            "project_id": PROJECT_ID,
            "client_email": CLIENT_EMAIL,
            "private_key": encode_private_key(fcm_key),
            "token_uri": f"{base_url}/token",
        }
        service_account_file = tmp_path / "service-account.json"
        service_account_file.write_text(json.dumps(service_account))
        yield FcmSettings(service_account_file=service_account_file, api_url=base_url)
