from uuid import uuid4

from dev_server.api_client import ApiClient


def sign_in(server, provider, account):
    return ApiClient(server.client, server.fake).sign_in(provider, account.id, "UTC")["id"]


def test_same_identity_is_the_same_user(server):
    account = server.fake.create_account("microsoft")

    assert sign_in(server, "microsoft", account) == sign_in(server, "microsoft", account)


def test_identities_with_one_address_are_not_merged(server):
    email = f"{uuid4().hex}@example.com"

    user_ids = {
        sign_in(server, provider, server.fake.create_account(provider, email=email))
        for provider in ("google", "microsoft", "microsoft")
    }

    assert len(user_ids) == 3


def test_sign_out_revokes_the_token(dana):
    dana.run_action("DELETE", "/auth/session")

    assert dana.send_request("GET", "/me").status_code == 401


def test_session_ends_after_ninety_idle_days(server, dana):
    server.advance_clock(days=90)

    assert dana.send_request("GET", "/me").status_code == 401


def test_session_in_use_is_extended(server, dana):
    server.advance_clock(days=60)
    dana.fetch_json("GET", "/me")
    server.advance_clock(days=60)

    assert dana.send_request("GET", "/me").status_code == 200
