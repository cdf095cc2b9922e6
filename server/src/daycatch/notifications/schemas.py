from pydantic import Field

from daycatch.core.schemas import ApiModel
from daycatch.senders.push import PushService


class PushDeviceRequest(ApiModel):
    service: PushService
    token: str = Field(pattern=r"^[A-Za-z0-9_:.-]+$", max_length=4096)


class LiveAuthentication(ApiModel):
    token: str = Field(max_length=4096)
