"""Finds links in text as people paste them."""

import re

# A link has a scheme, or starts with "www.", or is a host name with a path or a common top-level
# domain. The last two need lowercase after the dot, since "Fri.Sat/Sun" is a missing space.
_LINK_PATTERN = re.compile(
    r"""
    (?<![\w@./-])
    (?: (?i: (?:https?|webcals?):// | www\. ) [\w\[] [^\s<>"“”]*
      | (?:[A-Za-z0-9-]{1,63}\.){1,8}
        (?: [a-z]{2,24}/[^\s<>"“”]* | (?:com|org|net|edu|gov|uk|au|ca|nz|ie)(?![\w@-]) )
    )
    """,
    re.VERBOSE,
)
_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*://", re.IGNORECASE)
_WEBCAL_SCHEME_PATTERN = re.compile(r"^webcals?://", re.IGNORECASE)
_INVISIBLE_CHARACTER_PATTERN = re.compile("[\u200b-\u200f\u202a-\u202e\u2060\ufeff]")
_TRAILING_PUNCTUATION = ".,;:!?'’*…"
_BRACKET_PAIRS = (("(", ")"), ("[", "]"))


def find_links(text: str) -> list[str]:
    """Return the distinct links of `text` in order, each with a scheme."""
    matches = _LINK_PATTERN.findall(_INVISIBLE_CHARACTER_PATTERN.sub("", text))
    return list(dict.fromkeys(_add_default_scheme(_strip_punctuation(link)) for link in matches))


def is_only_link(text: str) -> bool:
    """Return whether `text` is one link, apart from white space and punctuation."""
    remainder = _LINK_PATTERN.sub("", _INVISIBLE_CHARACTER_PATTERN.sub("", text))
    return len(find_links(text)) == 1 and not any(map(str.isalnum, remainder))


def to_http_url(link: str) -> str:
    return _WEBCAL_SCHEME_PATTERN.sub("https://", _add_default_scheme(link.strip()))


def _add_default_scheme(link: str) -> str:
    return link if _SCHEME_PATTERN.match(link) else f"https://{link}"


def _strip_punctuation(link: str) -> str:
    """Remove the sentence's punctuation, and closing brackets that the link did not open."""
    for opening, closing in _BRACKET_PAIRS:
        link = closing.join(link.split(closing)[: link.count(opening) + 1])
    return link.rstrip(_TRAILING_PUNCTUATION)
