import pytest

from tests.readers.layout.pages import parse_page, read_layout


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Time: 9:15 ☒ AM ☐ PM", "Time: 9:15 AM"),
        ("Time: 2:20 ☐ A.M. ☑ P.M.", "Time: 2:20 P.M."),
        ("Time: 9:15 AM□PM", "Time: 9:15 AM"),
        ("□MON□TUEWED□THU□FRI", "WED"),
    ],
)
def test_only_the_ticked_option_remains(text, expected):
    assert read_layout(parse_page(text)) == [expected]


@pytest.mark.parametrize("options", ["am / pm", "☐ AM ☐ PM", "A.M. P.M."])
def test_options_without_a_legible_choice_are_removed(options):
    assert read_layout(parse_page(f"Time: 10:45 {options}")) == ["Time: 10:45"]
