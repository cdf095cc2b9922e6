from dataclasses import replace
from datetime import UTC, datetime

import pytest

from daycatch.senders.apns import ApnsPushSender
from daycatch.senders.push import (
    PushError,
    PushService,
    PushUnavailableError,
    TokenUnregisteredError,
)
from tests.senders.apns_server import DEVICE_TOKENS
from tests.senders.support import MESSAGE


@pytest.fixture
def send_push(apns, apns_settings):
    sender = ApnsPushSender(apns_settings, get_time=lambda: apns.now)
    return lambda message=MESSAGE: sender.send_push(
        PushService.APNS, DEVICE_TOKENS["production"], message
    )


def test_push_shows_an_alert_and_carries_data_in_body(apns, send_push):
    send_push()

    assert apns.deliveries[0]["payload"] == {
        "aps": {"alert": {"title": MESSAGE.title, "body": MESSAGE.body}, "sound": "default"},
        "body": {"captureId": "c1"},
    }


def test_only_equal_collapse_ids_collapse(apns, send_push):
    for suffix in ("a", "a", "b"):
        send_push(replace(MESSAGE, collapse_id="x" * 70 + suffix))

    first, second, third = (item["headers"]["apns-collapse-id"] for item in apns.deliveries)
    assert first == second != third


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(19, 1), (59, 2)])
def test_provider_token_is_reused_for_20_to_60_minutes(
    apns, send_push, elapsed_minutes, expected_token_count
):
    send_push()
    apns.now += elapsed_minutes * 60
    send_push()

    provider_tokens = {delivery["headers"]["authorization"] for delivery in apns.deliveries}
    assert len(provider_tokens) == expected_token_count


def test_expired_provider_token_is_replaced(apns, send_push):
    send_push()
    apns.now += 30 * 60
    apns.errors.append((403, {"reason": "ExpiredProviderToken"}))

    send_push()

    assert len({delivery["headers"]["authorization"] for delivery in apns.deliveries}) == 2


def test_unregistered_token_is_reported_with_its_time(apns, send_push):
    apns.errors.append((410, {"reason": "Unregistered", "timestamp": 1_798_761_600_000}))

    with pytest.raises(TokenUnregisteredError) as raised:
        send_push()
    assert raised.value.unregistered_at == datetime(2027, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("status", "reason", "expected_error"),
    [
        (400, "BadDeviceToken", PushError),
        (403, "InvalidProviderToken", PushError),
        (410, "ExpiredToken", TokenUnregisteredError),
        (413, "PayloadTooLarge", PushError),
        (429, "TooManyRequests", PushUnavailableError),
        (503, "ServiceUnavailable", PushUnavailableError),
    ],
)
def test_error_is_classified(apns, send_push, status, reason, expected_error):
    apns.errors.append((status, {"reason": reason}))

    with pytest.raises(PushError) as raised:
        send_push()
    assert raised.type is expected_error
