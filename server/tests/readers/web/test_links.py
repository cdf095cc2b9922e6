import pytest

from daycatch.readers.web.links import find_links, is_only_link, to_http_url


@pytest.mark.parametrize(
    ("text", "expected_link"),
    [
        ("See https://a.example/fair?id=1&x=2#top.", "https://a.example/fair?id=1&x=2#top"),
        ("(details: https://a.example/fair)", "https://a.example/fair"),
        ("https://a.example/Fair_(2027)", "https://a.example/Fair_(2027)"),
        ("[Fair](https://a.example/fair), bring cash", "https://a.example/fair"),
        ("Sign up <HTTPS://A.example/Fair>", "HTTPS://A.example/Fair"),
        ("“https://a.example/fête”", "https://a.example/fête"),
        ("\u200ehttps://a.example\u200b\r\n", "https://a.example"),
        ("Www.school.example/fair!", "https://Www.school.example/fair"),
        ("school.example/fair", "https://school.example/fair"),
        ("Tickets at example.org.", "https://example.org"),
        ("webcal://a.example/team.ics", "webcal://a.example/team.ics"),
    ],
)
def test_finds_link(text, expected_link):
    assert find_links(text) == [expected_link]


@pytest.mark.parametrize(
    "text", ["coach@example.org", "Fri.Sat/Sun", "9 a.m./10 a.m.", "3.30/4.30", "see flyer.pdf"]
)
def test_ignores_text_that_resembles_link(text):
    assert find_links(text) == []


def test_lists_each_link_once_in_order():
    text = "https://b.example https://a.example https://b.example"

    assert find_links(text) == ["https://b.example", "https://a.example"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" <https://a.example/fair>\n", True),
        ("www.school.example.", True),
        ("Fair on Friday https://a.example", False),
        ("https://a.example https://b.example", False),
        ("", False),
    ],
)
def test_is_only_link(text, expected):
    assert is_only_link(text) is expected


@pytest.mark.parametrize(
    "link", ["webcal://a.example/x", "WEBCALS://a.example/x", " a.example/x\n"]
)
def test_webcal_or_missing_scheme_becomes_https(link):
    assert to_http_url(link) == "https://a.example/x"
