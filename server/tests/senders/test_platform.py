import pytest

from daycatch.senders.platform import PlatformPushSender
from daycatch.senders.push import PushService
from tests.senders.apns_server import DEVICE_TOKENS
from tests.senders.support import MESSAGE


@pytest.mark.parametrize(
    ("service", "token", "expected_counts"),
    [
        (PushService.APNS, DEVICE_TOKENS["production"], (1, 0)),
        (PushService.APNS_SANDBOX, DEVICE_TOKENS["sandbox"], (1, 0)),
        (PushService.FCM, "device:token", (0, 1)),
    ],
)
def test_push_reaches_the_service_of_its_token(
    apns, apns_settings, fcm, fcm_settings, service, token, expected_counts
):
    PlatformPushSender(apns_settings, fcm_settings).send_push(service, token, MESSAGE)

    assert (len(apns.deliveries), len(fcm.deliveries)) == expected_counts
