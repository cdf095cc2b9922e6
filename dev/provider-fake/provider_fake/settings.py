"""The provider settings that point the server's real adapters at the fake."""

from pydantic import SecretStr

from daycatch.providers.settings import GoogleSettings, MicrosoftSettings

CLIENT_IDS = {"google": "daycatch-dev.apps.example", "microsoft": "daycatch-dev-application"}
CLIENT_SECRET = "provider-fake-client-secret"


def build_google_settings(base_url: str, browser_base_url: str) -> GoogleSettings:
    return GoogleSettings(
        client_id=CLIENT_IDS["google"],
        client_secret=SecretStr(CLIENT_SECRET),
        authorize_url=f"{browser_base_url}/google/authorize",
        token_url=f"{base_url}/google/token",
        jwks_url=f"{base_url}/google/keys",
        issuer=f"{base_url}/google",
        api_url=f"{base_url}/google/calendar/v3",
        revoke_url=f"{base_url}/google/revoke",
    )


def build_microsoft_settings(base_url: str, browser_base_url: str) -> MicrosoftSettings:
    return MicrosoftSettings(
        client_id=CLIENT_IDS["microsoft"],
        client_secret=SecretStr(CLIENT_SECRET),
        authorize_url=f"{browser_base_url}/microsoft/authorize",
        token_url=f"{base_url}/microsoft/token",
        jwks_url=f"{base_url}/microsoft/keys",
        issuer=f"{base_url}/microsoft/{{tenantid}}/v2.0",
        api_url=f"{base_url}/microsoft/v1.0",
        admin_consent_url=f"{base_url}/microsoft/adminconsent",
    )
