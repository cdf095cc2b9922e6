from urllib.parse import parse_qsl, urlsplit

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from daycatch.providers.errors import (
    AuthorizationError,
    GrantRevokedError,
    ProviderUnavailableError,
    ScopeMissingError,
)
from daycatch.providers.microsoft.consent import build_admin_consent_url, requires_admin_consent
from daycatch.providers.oauth import AccountKind, Purpose
from daycatch.providers.protocol import ProviderName
from daycatch.providers.settings import MicrosoftSettings

REDIRECT_URI = "https://api.example/oauth/callback"
CODE_VERIFIER = "v" * 43
only_google = pytest.mark.parametrize("provider_name", [ProviderName.GOOGLE])
only_microsoft = pytest.mark.parametrize("provider_name", [ProviderName.MICROSOFT])


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


class Flow:
    def __init__(self, client, control, provider_name):
        self.client = client
        self._control = control
        self._provider_name = provider_name

    def create_account(self, **fields):
        return self._control.create_account(self._provider_name, **fields)

    def build_url(self, purpose=Purpose.CONNECT, login_hint=None, account_kind=None):
        return self.client.build_authorization_url(
            purpose=purpose,
            redirect_uri=REDIRECT_URI,
            state="state",
            nonce="nonce",
            code_challenge=create_s256_code_challenge(CODE_VERIFIER),
            login_hint=login_hint,
            account_kind=account_kind,
        )

    def complete_consent(self, account, purpose=Purpose.CONNECT, **consent):
        url = self.build_url(purpose, login_hint=account.email)
        return parse_query(self._control.complete_consent(url, account.id, **consent))

    def redeem_code(self, code, purpose=Purpose.CONNECT, **overrides):
        arguments = {"code_verifier": CODE_VERIFIER, "redirect_uri": REDIRECT_URI, "nonce": "nonce"}
        return self.client.redeem_code(purpose=purpose, code=code, **arguments | overrides)

    def obtain_grant(self, account, purpose=Purpose.CONNECT, **consent):
        return self.redeem_code(self.complete_consent(account, purpose, **consent)["code"], purpose)


@pytest.fixture
def flow(registry, control, provider_name):
    return Flow(registry.get_oauth_client(provider_name), control, provider_name)


@pytest.fixture
def account(flow):
    return flow.create_account(name="Dana Whitlock")


def test_sign_in_requests_identity_scopes_only(flow):
    assert parse_query(flow.build_url(Purpose.SIGN_IN))["scope"] == "openid email profile"


def test_new_connection_shows_the_account_chooser(flow):
    assert "select_account" in parse_query(flow.build_url())["prompt"]


def test_reconnection_names_the_account(flow):
    query = parse_query(flow.build_url(login_hint="dana+home@example.com"))

    assert query["login_hint"] == "dana+home@example.com"


@only_microsoft
def test_account_kind_becomes_a_domain_hint(flow):
    query = parse_query(flow.build_url(account_kind=AccountKind.WORK))

    assert query["domain_hint"] == "organizations"


def test_sign_in_returns_the_name_and_email(flow, account):
    identity = flow.obtain_grant(account, Purpose.SIGN_IN).identity

    assert (identity.name, identity.email) == ("Dana Whitlock", account.email)


@pytest.mark.parametrize("kind", AccountKind)
def test_identity_tells_work_from_personal_accounts(flow, kind):
    assert flow.obtain_grant(flow.create_account(kind=kind.value)).identity.kind is kind


def test_subject_is_the_same_for_sign_in_and_connection(flow, account):
    subjects = {flow.obtain_grant(account, purpose).identity.subject for purpose in Purpose}

    assert len(subjects) == 1


def test_accounts_with_one_email_have_different_subjects(flow, account):
    accounts = (account, flow.create_account(email=account.email))

    assert len({flow.obtain_grant(item).identity.subject for item in accounts}) == 2


def test_account_without_email_can_sign_in(flow):
    assert flow.obtain_grant(flow.create_account(has_email_claim=False)).identity.email is None


def test_second_connection_also_gets_a_refresh_token(flow, account):
    flow.obtain_grant(account)

    assert flow.obtain_grant(account).tokens.refresh_token


def test_refused_calendar_scope_fails_the_connection(flow, account):
    with pytest.raises(ScopeMissingError):
        flow.obtain_grant(account, decision="deny_calendar_scope")


def test_code_is_redeemed_only_once(flow, account):
    code = flow.complete_consent(account)["code"]
    flow.redeem_code(code)

    with pytest.raises(AuthorizationError):
        flow.redeem_code(code)


@pytest.mark.parametrize(
    "override",
    [{"code_verifier": "w" * 43}, {"redirect_uri": f"{REDIRECT_URI}/"}, {"nonce": "other"}],
)
def test_code_of_another_request_is_refused(flow, account, override):
    with pytest.raises(AuthorizationError):
        flow.redeem_code(flow.complete_consent(account)["code"], **override)


@pytest.mark.parametrize("claims", [{"aud": "other"}, {"iss": "https://other.example"}, {"exp": 1}])
def test_id_token_with_a_wrong_claim_is_refused(flow, account, claims):
    with pytest.raises(AuthorizationError):
        flow.obtain_grant(account, claim_overrides=claims)


@only_microsoft
@pytest.mark.parametrize("tenant_id", ["{tenantid}", "00000000-0000-0000-0000-000000000001"])
def test_tenant_that_is_not_the_issuer_is_refused(flow, account, tenant_id):
    with pytest.raises(AuthorizationError):
        flow.obtain_grant(account, claim_overrides={"tid": tenant_id})


def test_rotated_signing_key_is_fetched(flow, account, control):
    identity = flow.obtain_grant(account).identity
    control.rotate_signing_key()

    assert flow.obtain_grant(account).identity == identity


def test_grant_does_not_print_its_tokens(flow, account):
    grant = flow.obtain_grant(account)

    assert grant.tokens.access_token not in repr(grant)
    assert grant.tokens.refresh_token not in repr(grant)


@only_google
def test_google_refresh_keeps_the_stored_refresh_token(flow, account):
    refresh_token = flow.obtain_grant(account).tokens.refresh_token

    assert flow.client.refresh_tokens(refresh_token).refresh_token is None


@only_microsoft
def test_microsoft_refresh_rotates_the_refresh_token(flow, account):
    refresh_token = flow.obtain_grant(account).tokens.refresh_token

    assert flow.client.refresh_tokens(refresh_token).refresh_token not in (None, refresh_token)


@pytest.mark.parametrize("error", ["invalid_grant", "interaction_required", "consent_required"])
def test_refresh_reports_a_revoked_grant(flow, account, control, error):
    refresh_token = control.issue_tokens(account.id).refresh_token
    control.revoke_grant(account.id, error)

    with pytest.raises(GrantRevokedError):
        flow.client.refresh_tokens(refresh_token)


@pytest.mark.parametrize(
    "fault",
    [
        {"status": 401, "code": "invalid_client"},
        {"status": 429},
        {"status": 500},
        {"status": 400, "kind": "non_json"},
        {"status": 200, "kind": "non_json"},
    ],
)
def test_token_endpoint_failure_is_not_a_revoked_grant(flow, account, control, fault):
    control.add_fault(account_id=account.id, target="token", **fault)

    with pytest.raises(ProviderUnavailableError):
        flow.client.refresh_tokens(control.issue_tokens(account.id).refresh_token)


@only_google
def test_revocation_ends_the_grant_and_can_be_repeated(flow, account):
    refresh_token = flow.obtain_grant(account).tokens.refresh_token

    flow.client.revoke_grant(refresh_token)
    flow.client.revoke_grant(refresh_token)

    with pytest.raises(GrantRevokedError):
        flow.client.refresh_tokens(refresh_token)


@only_microsoft
@pytest.mark.parametrize(("decision", "expected"), [("allow", True), ("deny", False)])
def test_admin_consent_is_told_from_a_refusal_by_the_user(flow, decision, expected):
    account = flow.create_account(kind="work", requires_admin_consent=True)

    query = flow.complete_consent(account, decision=decision)

    assert requires_admin_consent(query["error"], query["error_description"]) is expected


def test_admin_consent_url_requests_the_connection_scopes():
    settings = MicrosoftSettings(client_id="client", client_secret="secret")

    url = build_admin_consent_url(settings, REDIRECT_URI)

    assert url.startswith("https://login.microsoftonline.com/organizations/v2.0/adminconsent?")
    assert parse_query(url) == {
        "client_id": "client",
        "redirect_uri": REDIRECT_URI,
        "scope": "openid email profile offline_access https://graph.microsoft.com/Calendars.ReadWrite",
    }
