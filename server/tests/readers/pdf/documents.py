"""Builds small PDF files."""

import ctypes
from io import BytesIO

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

PAGE_SIZE = 400


def add_page(pdf, texts=(), *, angle=0):
    """`texts` holds (text, x, y) from the bottom left. `angle` turns them about the center."""
    page = pdf.new_page(PAGE_SIZE, PAGE_SIZE)
    for text, x, y in texts:
        add_text(page, text, x, y, angle=angle)
    return page


def add_text(page, text, x, y, *, angle=0):
    center = PAGE_SIZE / 2
    matrix = pdfium.PdfMatrix().translate(x - center, y - center).rotate(angle)
    text_object = pdfium_c.FPDFPageObj_NewTextObj(page.pdf, b"Helvetica", 12)
    encoded_text = ctypes.create_string_buffer(f"{text}\0".encode("utf-16-le"))
    pdfium_c.FPDFText_SetText(text_object, ctypes.cast(encoded_text, pdfium_c.FPDF_WIDESTRING))
    pdfium_c.FPDFPageObj_Transform(text_object, *matrix.translate(center, center).get())
    pdfium_c.FPDFPage_InsertObject(page, text_object)
    page.gen_content()


def add_picture(page, image):
    """Place `image` across the bottom of `page`."""
    picture = pdfium.PdfImage.new(page.pdf)
    picture.set_bitmap(pdfium.PdfBitmap.from_pil(image))
    picture.set_matrix(pdfium.PdfMatrix().scale(PAGE_SIZE, PAGE_SIZE * image.height / image.width))
    page.insert_obj(picture)
    page.gen_content()


def encode_pdf(pdf):
    output = BytesIO()
    pdf.save(output)
    return output.getvalue()


def add_password(data):
    """Declare standard encryption with a key that the empty password does not match."""
    key = b"<" + b"ab" * 32 + b">"
    entry = b"/Encrypt<</Filter/Standard/V 1/R 2/P -4/O" + key + b"/U" + key + b">>"
    return data.replace(b"/Root", entry + b"/Root")
