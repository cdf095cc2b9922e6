"""Splits text into tokens that keep their source offsets. No other module uses a regex."""

import re
from collections.abc import Callable
from functools import lru_cache
from unicodedata import normalize

from rapidfuzz.distance import OSA

from daycatch.extraction.lexicon.dates import SPELL_CHECKED_WORDS, SPELLING_EXCEPTIONS
from daycatch.extraction.nodes import (
    MONTHS_PER_YEAR,
    ClockTime,
    Fraction,
    Link,
    Literal,
    Number,
    Ordinal,
    PartialDate,
    build_clock_time,
    build_numeric_date,
    is_day_number,
    parse_year,
)
from daycatch.extraction.tokens import CELL_BREAK, LINE_BREAK, Token

MIN_SPELL_CHECKED_LENGTH = 5
MIN_LENGTH_FOR_TWO_EDITS = 8
FULL_WIDTH_CODES = range(0xFF01, 0xFF5F)
# Social media posts use these mathematical letters and digits as bold or italic type.
STYLED_CODES = range(0x1D400, 0x1D800)

# Each replacement has the length of what it replaces, so offsets stay valid.
_CHARACTER_REPLACEMENTS = str.maketrans(
    dict.fromkeys("‐‑‒–—―−", "-")
    | dict.fromkeys("‘’‛ʼ`´", "'")
    | dict.fromkeys("“”„", '"')
    | dict.fromkeys("\u200b\u200c\u200d\u200e\u200f\u2060\ufeff\ufe0f\u20e3\x00", " ")
    | dict.fromkeys("\u2028\u2029\x0b\x0c\x85", LINE_BREAK)
    | dict.fromkeys("\t│", CELL_BREAK)
    | {chr(code): normalize("NFKC", chr(code)) for code in (*FULL_WIDTH_CODES, *STYLED_CODES)}
)

_MISREAD_DIGITS_PATTERN = re.compile(
    r"""(?<![a-z\d])(?=[oil:/]{0,4}\d)
    (?: [\doil]{1,2}:[\doil]{2} | [\doil]{1,2}/[\doil]{1,2} | [\dil][\do] | \dl | 2o\d\d )
    (?=(?:[ap]m|th|st|nd|rd)?(?![a-z\d']))""",
    re.IGNORECASE | re.VERBOSE,
)
_MISREAD_DIGITS = str.maketrans("oOiIlL", "001111")

_TOKEN_PATTERN = re.compile(
    r"""[^\S\r\n]*+(?:
      (?P<line_break> \r\n? | \n | \Z )
    | (?P<link> (?:https?://|www\.)[^\s|<>]*[^\s|<>.,;!?)]
        | (?:[\w-]{1,64}+\.){1,3}(?:com|org|edu|gov)\b(?:/[^\s|]*)?
        | [\w.+-]{1,64}+@[a-z][\w-]{0,63}(?:\.[a-z]{2,24}){1,4} )
    | (?P<word> [ap]\.\ ?m\b | w/(?![a-z]\b) | b4\b | 2(?:day|mor+ow?|mrw|moz|nite|night)\b
        | (?:mon|tues|wednes|thurs|fri|satur|sun)day(?=[a-z]{2})
        | [^\W\d_](?:[^\W\d_]|[\u0300-\u036f]|'(?=[a-z]))*+(?:(?<=s)')? )
    | (?P<iso_date> \d{4}[-/]\d\d?[-/]\d\d?(?:t(?=\d)|(?!\d)) )
    | (?P<literal> (?:\(\d{3}\)\ ?|\d{3}[-.])\d{3}[-.]\d{4} | \d{3}-0\d{3}
        | [$£€\#]\d+(?:[.,]\d+)* | \d{1,3}(?:\.\d\d?)?% | \d{1,3}(?:,\d{3}){1,4}\b | \d{5,} )
    | (?P<numeric_date> \d\d?(?P<mark>[/.-])\d\d?(?P=mark)(?:\d{4}|\d\d)(?!\d|:\d|\ ?[ap]m)
        | \d\d?/\d\d?(?!\d|:\d\d) )
    | (?P<clock> (?:\d\d?[:;]|\d\dh|[7-9]h)\d\d(?::\d\d)?(?!\d) )
    | (?P<decimal> \d\.\d(?!\.?\d) | \d\.[27]5(?=\ ?h(?:ou)?r) )
    | (?P<dotted_clock> \d\d?\.\d\d(?!\.?\d) )
    | (?P<version> \d+(?:\.\d+)+ )
    | (?P<ordinal> \d+(?:st|nd|rd|th)(?!u|[aeo][a-z]{2}) )
    | (?P<number> \d+ )
    | (?P<symbol> -+>? | \.+ | \S )
    )""",
    re.IGNORECASE | re.VERBOSE,
)
_DIGITS_PATTERN = re.compile(r"\d+")


def tokenize_text(text: str) -> list[Token]:
    normalized_text = _MISREAD_DIGITS_PATTERN.sub(
        lambda match: match[0].translate(_MISREAD_DIGITS), text.translate(_CHARACTER_REPLACEMENTS)
    )
    tokens = []
    for match in _TOKEN_PATTERN.finditer(normalized_text):
        kind = str(match.lastgroup)
        start, end = match.span(kind)
        if start < end:
            key, word, node = _read_token(kind, normalized_text[start:end])
            space_count = start - match.start()
            tokens.append(Token(key, word, text[start:end], start, end, space_count, node))
    return tokens


def _correct_spelling(word: str) -> str:
    """Map a misspelled weekday, month or "tomorrow" to its dictionary form."""
    stem = word.removesuffix("'").removesuffix("s").removesuffix("'")
    if stem in SPELL_CHECKED_WORDS or stem in SPELLING_EXCEPTIONS:
        return word
    for expected in SPELL_CHECKED_WORDS:
        max_edits = 2 if min(len(word), len(expected)) >= MIN_LENGTH_FOR_TWO_EDITS else 1
        if word[0] == expected[0] and OSA.distance(word, expected) <= max_edits:
            return expected
    return word


@lru_cache(maxsize=8192)
def _read_token(kind: str, text: str) -> tuple[str | type, str, object]:
    """Return the token's key, word and node."""
    word = text.lower()
    if kind == "word":
        word = _correct_spelling(word) if len(word) >= MIN_SPELL_CHECKED_LENGTH else word
    elif kind == "symbol":
        word = "→" if word.endswith("->") else word[0]
    elif kind == "line_break":
        word = LINE_BREAK
    else:
        node = _NODE_BUILDERS[kind](_DIGITS_PATTERN.findall(word)) or Literal()
        return type(node), word, node
    return word, word, None


def _build_iso_date(groups: list[str]) -> PartialDate | None:
    year, month, day = map(int, groups)
    is_valid = 1 <= month <= MONTHS_PER_YEAR and is_day_number(day)
    return PartialDate(year, month, day) if is_valid else None


def _build_numeric_date(groups: list[str]) -> PartialDate | None:
    year = parse_year(groups[2]) if len(groups) == 3 else None
    return build_numeric_date(int(groups[0]), int(groups[1]), year)


def _build_dotted_clock(groups: list[str]) -> ClockTime | None:
    return build_clock_time(groups[0], int(groups[1]), is_bare=True)


_NODE_BUILDERS: dict[str, Callable[[list[str]], object]] = {
    "link": lambda _: Link(),
    "literal": lambda _: Literal(),
    "version": lambda _: Literal(),
    "decimal": lambda groups: Fraction(float(".".join(groups))),
    "iso_date": _build_iso_date,
    "numeric_date": _build_numeric_date,
    "clock": lambda groups: build_clock_time(groups[0], int(groups[1])),
    "dotted_clock": _build_dotted_clock,
    "ordinal": lambda groups: Ordinal(int(groups[0])),
    "number": lambda groups: Number(int(groups[0]), groups[0]),
}
