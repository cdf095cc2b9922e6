"""Work accounts whose organization must approve Daycatch first."""

import re
from urllib.parse import urlencode

from daycatch.providers.microsoft.oauth import CALENDAR_SCOPE, GRAPH_SCOPE_PREFIX, OFFLINE_SCOPE
from daycatch.providers.oauth import IDENTITY_SCOPES
from daycatch.providers.settings import MicrosoftSettings

ADMIN_ACTION_CODES = {
    "50105",  # The user is not assigned to the application.
    "53003",  # A Conditional Access policy blocks the application.
    "90094",  # The permission needs admin consent.
    "90095",  # The same, in a tenant where users can request that consent.
}

# A redirect has no `error_codes` field; the code is only in `error_description`.
_ERROR_CODE_PATTERN = re.compile(r"AADSTS(\d+)")


def requires_admin_consent(error: str, error_description: str) -> bool:
    """Return whether only an administrator can resolve an authorization redirect's error."""
    codes = _ERROR_CODE_PATTERN.findall(error_description)
    return error == "consent_required" or not ADMIN_ACTION_CODES.isdisjoint(codes)


def build_admin_consent_url(settings: MicrosoftSettings, redirect_uri: str) -> str:
    """Microsoft then redirects the administrator with `admin_consent=True` and no `state`."""
    scope = " ".join([*IDENTITY_SCOPES, OFFLINE_SCOPE, GRAPH_SCOPE_PREFIX + CALENDAR_SCOPE])
    query = {"client_id": settings.client_id, "scope": scope, "redirect_uri": redirect_uri}
    return f"{settings.admin_consent_url}?{urlencode(query)}"
