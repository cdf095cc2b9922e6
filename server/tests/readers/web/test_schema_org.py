import json

import pytest

from daycatch.readers.web.page import read_html
from tests.readers.support import CONTEXT, format_first_spans

FAIR = {"@type": "Event", "name": "Fair", "startDate": "2027-05-01T18:00"}
PAGE_TEXT = "Fair on May 1"


def read_json_ld(value):
    script = f"<script type='application/ld+json'>{json.dumps(value)}</script>"
    return read_html(f"{script}<p>{PAGE_TEXT}</p>", CONTEXT)


@pytest.mark.parametrize(
    "value",
    [
        FAIR,
        [FAIR, FAIR],
        FAIR | {"@type": ["Thing", "https://schema.org/ChildrensEvent"]},
        {"@graph": [{"@type": "WebSite", "name": "School"}, FAIR]},
        {"@type": "ItemList", "itemListElement": [{"@type": "ListItem", "item": FAIR}]},
        {"@type": "Festival", "name": "Spring", "startDate": "2027-04-01", "subEvent": [FAIR]},
    ],
)
def test_finds_event_in_json_ld(value):
    assert [event.title for event in read_json_ld(value).structured_events] == ["Fair"]


@pytest.mark.parametrize(
    ("start", "end", "expected_span"),
    [
        ("2027-05-01T18:00", None, "2027-05-01 18:00-19:00"),
        ("2027-05-01 18:00:00", "2027-05-01", "2027-05-01 18:00-19:00"),
        ("2027-05-01T18:00:00-0400", "2027-05-01T20:30", "2027-05-01 17:00-19:30"),
        ("2027-05-01T18:00:00.000Z", "", "2027-05-01 13:00-14:00"),
        ("2027-05-02T00:00:00Z", "2027-05-02T02:00:00Z", "2027-05-01 19:00-21:00"),
        ("2027-05-01", None, "2027-05-01/2027-05-02"),
        ("2027-05-01", "2027-05-03", "2027-05-01/2027-05-04"),
        ("2027-05-01T00:00:00-05:00", "2027-05-01T23:59:59-05:00", "2027-05-01/2027-05-02"),
        ("2027-05-01T00:00", "2027-05-02T00:00", "2027-05-01/2027-05-02"),
    ],
)
def test_reads_start_and_end(start, end, expected_span):
    document = read_json_ld(FAIR | {"startDate": start, "endDate": end})

    assert format_first_spans(document.structured_events) == [expected_span]


@pytest.mark.parametrize(
    ("location", "expected_location"),
    [
        ("Ann &amp; Bo&#8217;s", "Ann & Bo’s"),
        ({"name": "Gym", "address": "12 Oak St"}, "Gym, 12 Oak St"),
        ({"name": "Gym", "address": {"addressLocality": "Austin"}}, "Gym, Austin"),
        ([{"@type": "VirtualLocation", "name": "Zoom"}, {"name": "Gym"}], "Gym"),
        ("https://meet.example/1", None),
        (None, None),
    ],
)
def test_reads_location(location, expected_location):
    [event] = read_json_ld(FAIR | {"location": location}).structured_events

    assert event.location == expected_location


def test_marks_cancelled_event():
    document = read_json_ld(FAIR | {"eventStatus": "https://schema.org/EventCancelled"})

    assert document.structured_events[0].is_cancelled


def test_drops_truncated_emoji():
    [event] = read_json_ld(FAIR | {"name": "Fair \ud83c"}).structured_events

    assert event.title == "Fair"


@pytest.mark.parametrize(
    "fields",
    [
        {"startDate": "next Saturday"},
        {"startDate": None},
        {"startDate": "2026-05-01"},
        {"startDate": "2027-05-02T00:00:00Z"},
        {"endDate": "2027-05-03"},
        {"endDate": "2027-06-26T19:00"},
        {"eventSchedule": {"repeatFrequency": "P1W"}},
    ],
)
def test_reads_page_text_when_data_is_unusable(fields):
    document = read_json_ld(FAIR | fields)

    assert (document.text, document.structured_events) == (PAGE_TEXT, ())


def test_reads_page_text_when_json_is_malformed():
    markup = f"<script type='application/ld+json'>{{oops</script><p>{PAGE_TEXT}</p>"

    assert read_html(markup, CONTEXT).text == PAGE_TEXT


def test_reads_microdata():
    markup = """<div itemscope itemtype="https://schema.org/Event">
        <p itemprop="location" itemscope itemtype="https://schema.org/Place">
          <span itemprop="name">Gym</span></p>
        <h1 itemprop="name">Fair</h1>
        <time itemprop="startDate" datetime="2027-05-01T18:00">Saturday</time>
        <meta itemprop="endDate" content="2027-05-01T20:00"></div>"""

    assert read_html(markup, CONTEXT).text == "Fair: May 1, 2027 6:00 PM to 8:00 PM, at Gym"
