import asyncio

import httpx2
import pytest
from fastapi import FastAPI

from daycatch.senders.mail import MailMessage
from daycatch.senders.push import (
    PushError,
    PushService,
    PushUnavailableError,
    TokenUnregisteredError,
)
from mail_fake import FakeMailSender, create_mail_router
from provider_fake.serving import serve_app
from push_fake import FakePushSender, create_push_router
from tests.senders.support import MESSAGE


@pytest.fixture(scope="module")
def base_url():
    app = FastAPI()
    app.include_router(create_push_router())
    app.include_router(create_mail_router())
    with serve_app(lambda _base_url: app) as url:
        yield url


@pytest.fixture(scope="module")
def http_client(base_url):
    with httpx2.Client(base_url=base_url, trust_env=False) as client:
        yield client


def test_push_is_listed_for_its_token_only(base_url, http_client):
    for token in ("first", "second"):
        FakePushSender(base_url).send_push(PushService.APNS, token, MESSAGE)

    [message] = http_client.get("/push/messages?token=first").json()

    assert (message["title"], message["data"]) == (MESSAGE.title, MESSAGE.data)


@pytest.mark.parametrize(
    ("outcome", "count", "expected_title"),
    [
        ("added", 3, "3 events added"),
        ("added", 1, "1 event added"),
        ("review", 2, "2 events need a look"),
        ("review", 1, "1 event needs a look"),
    ],
)
def test_trigger_creates_a_push(http_client, outcome, count, expected_title):
    trigger = {"token": "triggered", "count": count, "captureId": "c1"}

    http_client.post(f"/push/triggers/{outcome}", json=trigger)

    assert http_client.get("/push/messages?token=triggered").json()[-1]["title"] == expected_title


@pytest.mark.parametrize(
    ("state", "expected_error"),
    [
        ("unregistered", TokenUnregisteredError),
        ("unavailable", PushUnavailableError),
        ("rejected", PushError),
    ],
)
def test_token_state_makes_the_sender_fail(base_url, http_client, state, expected_error):
    http_client.put("/push/token-state", json={"token": "failing", "state": state})

    with pytest.raises(PushError) as raised:
        FakePushSender(base_url).send_push(PushService.FCM, "failing", MESSAGE)
    assert raised.type is expected_error


def test_mail_is_listed_with_its_code(base_url, http_client):
    message = MailMessage("Dana@example.com", "Your code", "Enter 042917 within 10 minutes.")

    asyncio.run(FakeMailSender(base_url).send_mail(message))

    assert http_client.get("/mail/messages?to=dana@example.com").json()[0]["code"] == "042917"
    assert "042917" in http_client.get("/mail").text
