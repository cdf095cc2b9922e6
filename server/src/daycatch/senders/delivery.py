"""What the APNs and FCM senders share."""

from collections.abc import Mapping

import httpx2

from daycatch.senders.push import PushUnavailableError

# How long a service keeps a message for a phone that is offline.
TIME_TO_LIVE_SECONDS = 24 * 3600


def post_json(
    client: httpx2.Client, url: str, headers: Mapping[str, str], payload: object
) -> httpx2.Response:
    try:
        return client.post(url, headers=headers, json=payload)
    except httpx2.RequestError as error:
        raise PushUnavailableError(f"POST raised {type(error).__name__}") from error
