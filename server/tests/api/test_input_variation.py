"""The same content, as people and their programs save it, gives the same draft."""

import unicodedata

import pytest

EXPECTED_DRAFT = ("café morning", "2027-03-19T14:00:00Z", "2027-03-19T15:30:00Z")
TEXT = "Café morning\nWhen: Friday, March 19, 2027, 10:00am - 11:30am\nWhere: Main hall\n"
SAMPLES = {
    "text": TEXT,
    "html": (
        "<html>\n<body>\n<h1>Café morning</h1>\n"
        "<p>Friday, March 19, 2027, 10:00am - 11:30am</p>\n</body>\n</html>\n"
    ),
    "icalendar": (
        "BEGIN:VCALENDAR\nVERSION:2.0\nBEGIN:VEVENT\nUID:1\nSUMMARY:Café morning\n"
        "DTSTART:20270319T140000Z\nDTEND:20270319T153000Z\nEND:VEVENT\nEND:VCALENDAR\n"
    ),
}
VARIATIONS = {
    "unchanged": lambda text: text,
    "windows_line_endings": lambda text: text.replace("\n", "\r\n"),
    "byte_order_mark": lambda text: f"\ufeff{text}",
    "decomposed_accents": lambda text: unicodedata.normalize("NFD", text),
    "upper_case": str.upper,
    "non_breaking_spaces": lambda text: text.replace(" ", "\u00a0"),
    "trailing_spaces": lambda text: text.replace("\n", "  \n"),
    "blank_lines": lambda text: "\n" + text.replace("\n", "\n\n"),
}


def summarize_drafts(capture):
    return [
        (draft["title"].casefold(), draft["start"], draft["end"]) for draft in capture["drafts"]
    ]


@pytest.mark.parametrize("variation", VARIATIONS)
@pytest.mark.parametrize("sample", SAMPLES)
def test_saved_file_gives_the_same_draft(sam, sample, variation):
    content = VARIATIONS[variation](SAMPLES[sample]).encode()

    assert summarize_drafts(sam.submit_capture(source="file", files=[content])) == [EXPECTED_DRAFT]


@pytest.mark.parametrize("variation", VARIATIONS)
def test_pasted_text_gives_the_same_draft(sam, variation):
    assert summarize_drafts(sam.submit_capture(VARIATIONS[variation](TEXT))) == [EXPECTED_DRAFT]


@pytest.mark.parametrize(
    "spelling", ["3/19/27", "19/03/2027", "2027-03-19", "19.03.2027", "19-Mar-2027", "Mar. 19th"]
)
def test_date_spelling_gives_the_same_draft(sam, spelling):
    text = TEXT.replace("Friday, March 19, 2027", spelling)

    assert summarize_drafts(sam.submit_capture(text)) == [EXPECTED_DRAFT]
