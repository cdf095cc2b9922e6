"""Control routes for recorded requests, latency and faults. `accountId` narrows each one."""

from typing import Annotated

from fastapi import APIRouter, Query

from provider_fake.schemas import Fault, Latency, RecordedRequest
from provider_fake.traffic import ActiveFault, Traffic

AccountIdFilter = Annotated[str | None, Query(alias="accountId")]


def create_traffic_router(traffic: Traffic) -> APIRouter:
    router = APIRouter(prefix="/control")

    @router.get("/requests")
    async def list_requests(account_id: AccountIdFilter = None) -> list[RecordedRequest]:
        return [entry for entry in traffic.requests if account_id in (None, entry.account_id)]

    @router.delete("/requests", status_code=204)
    async def clear_requests(account_id: AccountIdFilter = None) -> None:
        kept = [entry for entry in traffic.requests if account_id not in (None, entry.account_id)]
        traffic.requests.clear()
        traffic.requests.extend(kept)

    @router.put("/latency", status_code=204)
    async def set_latency(latency: Latency) -> None:
        traffic.latency_by_account_id[latency.account_id] = latency.seconds

    @router.post("/faults", status_code=204)
    async def add_fault(fault: Fault) -> None:
        traffic.faults.append(ActiveFault(fault))

    @router.delete("/faults", status_code=204)
    async def clear_faults(account_id: AccountIdFilter = None) -> None:
        traffic.faults = [
            entry for entry in traffic.faults if account_id not in (None, entry.fault.account_id)
        ]

    return router
