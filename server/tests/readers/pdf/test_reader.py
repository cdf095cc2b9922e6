import pypdfium2 as pdfium
import pytest

from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.pdf.reader import read_pdf
from tests.readers.image.images import draw_text
from tests.readers.pdf.documents import add_page, add_password, add_picture, add_text, encode_pdf

NOTICE = [("Concert on May 4", 40, 340)]
TABLE_BY_COLUMN = [
    ("May 4", 40, 340),
    ("May 11", 40, 320),
    ("Spring concert", 140, 340),
    ("Book fair", 140, 320),
]


@pytest.fixture
def pdf():
    document = pdfium.PdfDocument.new()
    yield document
    document.close()


def get_error_code(data):
    with pytest.raises(ReaderError) as error:
        read_pdf(data)
    return error.value.code


@pytest.mark.parametrize("angle", [0, 90, 180, 270])
def test_table_is_read_by_row_in_any_orientation(pdf, angle):
    add_page(pdf, TABLE_BY_COLUMN, angle=angle)

    assert read_pdf(encode_pdf(pdf)).text == "May 4 | Spring concert\nMay 11 | Book fair"


def test_slanted_text_is_read_after_the_rest_of_the_page(pdf):
    add_text(add_page(pdf, NOTICE), "Starts at 6pm", 100, 340, angle=30)

    assert read_pdf(encode_pdf(pdf)).text == "Concert on May 4\n\nStarts at 6pm"


def test_widely_spaced_letters_form_words(pdf):
    letters = [(letter, 40 + 13 * index, 340) for index, letter in enumerate("SAVE")]
    letters += [(letter, 95 + 13 * index, 340) for index, letter in enumerate("SPACE")]
    add_page(pdf, letters)

    assert read_pdf(encode_pdf(pdf)).text == "SAVE SPACE"


def test_scanned_page_is_read_by_ocr(pdf):
    add_picture(add_page(pdf), draw_text("Picnic on June 12"))

    assert read_pdf(encode_pdf(pdf)).text == "Picnic on June 12"


def test_picture_on_a_text_page_is_read_by_ocr(pdf):
    add_picture(add_page(pdf, NOTICE), draw_text("Picnic on June 12"))

    assert read_pdf(encode_pdf(pdf)).text == "Concert on May 4\n\nPicnic on June 12"


def test_twenty_pages_are_read(pdf):
    for _ in range(20):
        add_page(pdf, NOTICE)

    assert read_pdf(encode_pdf(pdf)).text.count("Concert") == 20


def test_twenty_one_pages_are_too_long(pdf):
    for _ in range(21):
        add_page(pdf)

    assert get_error_code(encode_pdf(pdf)) is ReaderErrorCode.PDF_TOO_LONG


def test_text_over_the_limit_is_too_long(pdf):
    for _ in range(11):
        add_page(pdf, [("word " * 4000, 0, 200)])

    assert get_error_code(encode_pdf(pdf)) is ReaderErrorCode.TEXT_TOO_LONG


def test_password_protected_file_is_encrypted(pdf):
    add_page(pdf, NOTICE)

    assert get_error_code(add_password(encode_pdf(pdf))) is ReaderErrorCode.ENCRYPTED_FILE


def test_truncated_file_is_corrupt(pdf):
    add_page(pdf, NOTICE)

    assert get_error_code(encode_pdf(pdf)[:60]) is ReaderErrorCode.CORRUPT_FILE


def test_zero_bytes_are_an_empty_file():
    assert get_error_code(b"") is ReaderErrorCode.EMPTY_FILE
