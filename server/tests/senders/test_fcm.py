import json
from functools import partial

import pytest

from daycatch.senders.fcm import FcmPushSender
from daycatch.senders.push import (
    PushError,
    PushService,
    PushUnavailableError,
    TokenUnregisteredError,
)
from tests.senders.support import MESSAGE


@pytest.fixture
def send_push(fcm_settings):
    return partial(FcmPushSender(fcm_settings).send_push, PushService.FCM, "device:token", MESSAGE)


def test_push_is_a_notification_on_the_captures_channel(fcm, send_push):
    send_push()

    [message] = fcm.deliveries
    assert message.notification == {"title": MESSAGE.title, "body": MESSAGE.body}
    assert message.android.notification == {"channel_id": "captures", "tag": MESSAGE.collapse_id}


def test_data_is_json_in_the_body_key(fcm, send_push):
    send_push()

    assert json.loads(fcm.deliveries[0].data["body"]) == {"captureId": "c1"}


def test_access_token_is_reused(fcm, send_push):
    send_push()
    send_push()

    assert len(fcm.access_tokens) == 1


def test_rejected_access_token_is_replaced(fcm, send_push):
    send_push()
    fcm.access_tokens.clear()

    send_push()

    assert len(fcm.deliveries) == 2


def test_disabled_service_account_key_is_a_permanent_error(fcm, send_push):
    fcm.is_key_disabled = True

    with pytest.raises(PushError) as raised:
        send_push()
    assert raised.type is PushError


@pytest.mark.parametrize(
    ("status", "error_code", "expected_error"),
    [
        (400, "INVALID_ARGUMENT", PushError),
        (403, "SENDER_ID_MISMATCH", PushError),
        (404, None, PushError),
        (404, "UNREGISTERED", TokenUnregisteredError),
        (429, "QUOTA_EXCEEDED", PushUnavailableError),
        (503, "UNAVAILABLE", PushUnavailableError),
    ],
)
def test_error_is_classified(fcm, send_push, status, error_code, expected_error):
    fcm.errors.append((status, error_code))

    with pytest.raises(PushError) as raised:
        send_push()
    assert raised.type is expected_error
