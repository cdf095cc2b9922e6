from uuid import uuid4

import pytest


@pytest.fixture
def email():
    return f"dana.whitlock+{uuid4().hex}@example.com"


def request_code(server, email):
    server.client.post("/auth/email-code", json={"email": email}).raise_for_status()
    return server.fakes_client.get("/mail/messages", params={"to": email}).json()[-1]["code"]


def sign_in(server, email, code):
    return server.client.post(
        "/auth/session", json={"email": email, "code": code, "timeZone": "Europe/London"}
    )


def test_code_creates_a_user_in_the_phones_time_zone(server, email):
    user = sign_in(server, email, request_code(server, email)).json()["user"]

    assert (user["displayName"], user["timeZone"]) == ("Dana Whitlock", "Europe/London")


def test_address_and_code_are_accepted_as_people_type_them(server, email):
    code = request_code(server, email)

    assert sign_in(server, f" {email.upper()} ", f"{code[:3]} {code[3:]}").status_code == 200


def test_code_works_once(server, email):
    code = request_code(server, email)
    sign_in(server, email, code)

    assert sign_in(server, email, code).status_code == 422


def test_code_expires_after_ten_minutes(server, email):
    code = request_code(server, email)
    server.advance_clock(minutes=10)

    assert "expired" in sign_in(server, email, code).json()["fieldErrors"]["code"]


def test_right_code_is_refused_after_five_wrong_ones(server, email):
    code = request_code(server, email)
    for _ in range(5):
        sign_in(server, email, "1234567")

    assert sign_in(server, email, code).status_code == 422


def test_sixth_code_in_an_hour_is_refused(server, email):
    for _ in range(5):
        request_code(server, email)

    assert server.client.post("/auth/email-code", json={"email": email}).status_code == 429
