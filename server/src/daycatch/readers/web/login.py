"""Recognizes a login page that a site serves in place of the requested one."""

import re

from lxml.html import HtmlElement

_LOGIN_PATH_PATTERN = re.compile(
    r"/(?:service|wp-)?(?:log[-_]?[io]n|sign[-_]?in|sso|oauth2?|saml2?)(?:[/.]|$)", re.IGNORECASE
)
# Matches "Sign in - Portal", "Parent Login" and "Log in to Portal", but not "Sign in at 9am".
_LOGIN_TITLE_PATTERN = re.compile(
    r"\b(?:log|sign) ?[io]n(?:$| ?[|·•–—-] | or | ?to )", re.IGNORECASE
)
_PASSWORD_FIELD_XPATH = ".//input[translate(@type, 'PASWORD', 'pasword') = 'password']"
_DAY_OR_HOUR_PATTERN = re.compile(r"(?<!\d)\d{1,2}(?!\d)")


def is_login_path(url_path: str) -> bool:
    return bool(_LOGIN_PATH_PATTERN.search(url_path))


def is_login_page(title: str, main_content: HtmlElement) -> bool:
    """A page that may hold a date needs both a login title and a password field to count."""
    has_login_title = bool(_LOGIN_TITLE_PATTERN.search(title))
    has_password_field = bool(main_content.xpath(_PASSWORD_FIELD_XPATH))
    if _DAY_OR_HOUR_PATTERN.search(main_content.text_content()):
        return has_login_title and has_password_field
    return has_login_title or has_password_field
