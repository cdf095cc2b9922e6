"""The production `PushSender`, which routes each message to its token's service."""

from daycatch.senders.apns import ApnsPushSender
from daycatch.senders.fcm import FcmPushSender
from daycatch.senders.push import PushMessage, PushService
from daycatch.senders.settings import ApnsSettings, FcmSettings


class PlatformPushSender:
    def __init__(self, apns: ApnsSettings, fcm: FcmSettings) -> None:
        self._apns = ApnsPushSender(apns)
        self._fcm = FcmPushSender(fcm)

    def send_push(self, service: PushService, token: str, message: PushMessage) -> None:
        sender = self._fcm if service == PushService.FCM else self._apns
        sender.send_push(service, token, message)
