import pytest

from daycatch.extraction.document import Medium
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.layout.document import build_document
from daycatch.readers.layout.lines import UNCERTAIN_SCORE
from tests.readers.layout.pages import create_line, parse_page


def list_block_scores(line_scores):
    lines = [
        create_line("Practice on May 4", top=100 * index, score=score)
        for index, score in enumerate(line_scores)
    ]
    document = build_document([lines], Medium.IMAGE)
    return [scored_range.recognition_score for scored_range in document.scored_ranges]


def test_pages_are_joined_in_order():
    pages = [[create_line("Concert May 4")], [], [create_line("Picnic May 9")]]

    assert build_document(pages, Medium.IMAGE).text == "Concert May 4\n\nPicnic May 9"


def test_pages_without_text_are_rejected():
    with pytest.raises(ReaderError) as error:
        build_document([[], [create_line("* * *")]], Medium.IMAGE)

    assert error.value.code is ReaderErrorCode.NO_READABLE_TEXT


def test_one_doubtful_line_lowers_only_its_own_block():
    assert list_block_scores([1, 1, 0.5, 1, 1, 1]) == [1, 1, 0.5, 1, 1, 1]


def test_many_doubtful_lines_lower_every_block():
    assert list_block_scores([1, 0.5, 0.5, 1]) == [0.5] * 4


def test_row_whose_date_lacks_its_day_is_doubtful():
    lines = parse_page("""
        3 April     Lambing day
        24 April    Tractor rides
        May         Plant sale
    """)

    ranges = build_document([lines], Medium.IMAGE).scored_ranges

    assert [scored_range.recognition_score for scored_range in ranges] == [1, 1, UNCERTAIN_SCORE]
