from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from daycatch.senders.push import PushMessage

MESSAGE = PushMessage("3 events added", "Zoë’s picnic and 2 more", {"captureId": "c1"}, "c1")


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
