"""A stand-in for APNs and FCM: a `PushSender`, and the routes that keep its messages."""

from push_fake.router import create_push_router
from push_fake.sender import FakePushSender

__all__ = ["FakePushSender", "create_push_router"]
