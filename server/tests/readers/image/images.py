"""Builds small images for the readers' tests."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def draw_text(text):
    image = Image.new("RGB", (480, 200), "white")
    ImageDraw.Draw(image).text((30, 60), text, "black", ImageFont.load_default(30), spacing=12)
    return image
