import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.extraction.helpers import extract_text, list_schedules

PHRASES = """Dentist; Mia's party; Swim practice; No school; no class; vs Comets; at Heron Park;
    Where:; Sent:; Dana:; it is; please bring; is cancelled; moved to; now; sorry; not; except; and;
    or; from; to; until; starting; by; at; doors open; remind me; before; today; tomorrow; Friday;
    next Tue; Mon-Fri; Saturdays; this week; week of; March; March 5; Feb 29; the 31st; 3/4; 14/3;
    June 7-11; 2027; 12/31/2100; 12/31/9999; 1/1/0001; 7; 0; 9999; 9-3; 4:30; 2:30am; 11pm; noon;
    24:00; half past four; 2pm ET; 45 min; for 8 weeks; 999 sessions; every; every other; daily;
    of every month; yearly; "; (; ); ,; .; ?; -; |; #; >; *; 🎉"""

phrases = st.sampled_from([*(phrase.strip() for phrase in PHRASES.split(";")), "\n", "\n\n"])
texts = st.lists(phrases, min_size=3, max_size=25).map(" ".join)
seeded = settings(derandomize=True, database=None, deadline=None, max_examples=150)

VARIATIONS = {
    "upper case": str.upper,
    "lower case": str.lower,
    "CRLF": lambda text: text.replace("\n", "\r\n"),
    "CR": lambda text: text.replace("\n", "\r"),
    "non-breaking spaces": lambda text: text.replace(" ", "\u00a0"),
    "typographic dashes": lambda text: text.replace("-", "–"),
    "typographic quotes": lambda text: text.replace("'", "’").replace('"', "”"),
    "byte order mark": lambda text: f"\ufeff{text}",
}


@seeded
@given(st.lists(phrases | st.text(max_size=8)).map("".join))
def test_any_text_gives_titled_events_that_quote_it(text):
    for event in extract_text(text).events:
        assert event.title
        assert 0 <= event.source_range.start < event.source_range.end <= len(text)


@seeded
@given(texts)
def test_event_ends_after_it_starts(text):
    for event in extract_text(text).events:
        assert event.schedule.span.end > event.schedule.span.start


@seeded
@given(texts)
def test_event_is_in_supported_years(text):
    for event in extract_text(text).events:
        assert 2000 <= event.schedule.span.start.year <= event.schedule.span.end.year <= 2100


@seeded
@given(texts)
def test_series_starts_on_its_first_occurrence(text):
    for event in extract_text(f"Swim every {text}").events:
        assert next(event.schedule.iterate_occurrences()) == event.schedule.span


@pytest.mark.parametrize("variation", VARIATIONS)
@seeded
@given(text=texts)
def test_variation_keeps_schedules(variation, text):
    assert list_schedules(VARIATIONS[variation](text)) == list_schedules(text)
