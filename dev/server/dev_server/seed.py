"""Two linked parents, Dana and Sam. The third test login, Alex, has never signed in."""

import httpx2

from dev_server.api_client import ApiClient
from dev_server.config import StackConfig
from provider_fake import seed as logins
from provider_fake.client import ProviderFakeClient


def seed_stack(config: StackConfig, time_zone: str) -> None:
    fake = ProviderFakeClient(config.fakes_url)
    logins.seed_accounts(fake, time_zone)
    with httpx2.Client(base_url=config.api_url, trust_env=False, timeout=60) as http_client:
        dana, sam = ApiClient(http_client, fake), ApiClient(http_client, fake)
        if dana.sign_in("google", logins.DANA_GOOGLE.account_id, time_zone)["onboardingDone"]:
            return
        dana.connect_account("google", logins.DANA_GOOGLE.account_id)
        work_account = dana.connect_account("microsoft", logins.DANA_WORK.account_id)
        work_settings = {
            "workCalendarId": work_account["calendars"][0]["id"],
            "workHoursOnly": True,
        }
        dana.fetch_json("PATCH", "/me", json={"onboardingDone": True, **work_settings})

        if sam.sign_in("google", logins.SAM_GOOGLE.account_id, time_zone)["onboardingDone"]:
            return
        sam.connect_account("google", logins.SAM_GOOGLE.account_id)
        sam.connect_account("microsoft", logins.SAM_OUTLOOK.account_id)
        sam.fetch_json("PATCH", "/me", json={"onboardingDone": True})
        dana.link_partner(sam)
