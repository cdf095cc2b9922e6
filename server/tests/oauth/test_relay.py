import pytest


@pytest.fixture
def oauth_result(server, dana):
    return dana.authorize_account("google", server.fake.create_account("google").id, "connect")


def connect_account(parent, body):
    return parent.send_request("POST", "/accounts/connect", json=body).status_code


def test_state_works_once(dana, oauth_result):
    assert [connect_account(dana, oauth_result) for _ in range(2)] == [200, 400]


def test_state_expires_after_ten_minutes(server, dana, oauth_result):
    server.advance_clock(minutes=10)

    assert connect_account(dana, oauth_result) == 400


def test_state_belongs_to_the_user_who_started_it(sam, oauth_result):
    assert connect_account(sam, oauth_result) == 400


def test_wrong_verifier_is_refused(dana, oauth_result):
    assert connect_account(dana, oauth_result | {"codeVerifier": "a" * 43}) == 400


def test_connection_state_cannot_sign_in(server, oauth_result):
    response = server.client.post("/auth/session", json=oauth_result | {"timeZone": "UTC"})

    assert response.status_code == 400


@pytest.mark.parametrize(
    ("parameters", "expected_query"),
    [
        ({"code": "a&b"}, "code=a%26b"),
        ({"error": "access_denied"}, "error=access_denied"),
        (
            {"error": "access_denied", "error_description": "AADSTS90094: x"},
            "error=admin_consent_required",
        ),
        ({"error": "server_error"}, "error=provider_error"),
    ],
)
def test_callback_relays_the_result_to_the_app(server, parameters, expected_query):
    body = {"provider": "microsoft", "purpose": "sign_in", "codeChallenge": "a" * 43}
    state = server.client.post("/oauth/start", json=body).json()["state"]

    response = server.client.get("/oauth/microsoft/callback", params={"state": state, **parameters})

    app_uri = server.runtime.settings.app_redirect_uri
    assert response.headers["location"] == f"{app_uri}?state={state}&{expected_query}"


def test_callback_does_not_relay_an_unknown_state(server):
    response = server.client.get("/oauth/google/callback", params={"state": "x", "code": "y"})

    assert response.status_code == 400
