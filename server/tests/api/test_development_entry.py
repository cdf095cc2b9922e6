from urllib.parse import parse_qs, urlsplit

from fastapi.testclient import TestClient

from dev_server.config import StackConfig
from dev_server.entry import create_development_app


def test_oauth_urls_use_the_address_by_which_the_phone_reached_the_server(server, tmp_path):
    config = StackConfig(
        database_url="",
        redis_key_prefix="",
        data_directory=tmp_path,
        bind_host="0.0.0.0",
        api_port=8000,
        fakes_port=8100,
    )
    app = create_development_app(config, server.runtime)
    body = {"provider": "google", "purpose": "sign_in", "codeChallenge": "a" * 43}

    with TestClient(app, base_url="http://laptop.test:8000") as client:
        url = urlsplit(client.post("/oauth/start", json=body).json()["authorizationUrl"])

    assert url.netloc == "laptop.test:8100"
    assert parse_qs(url.query)["redirect_uri"] == ["http://laptop.test:8000/oauth/google/callback"]
