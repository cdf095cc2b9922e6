"""Reads whatever a link leads to."""

from daycatch.extraction.document import ExtractionContext, SourceDocument
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.files import read_content
from daycatch.readers.media_types import HTML_MEDIA_TYPE, TEXT_MEDIA_TYPE, detect_media_type
from daycatch.readers.web.fetching import FetchPolicy, fetch_page
from daycatch.readers.web.links import to_http_url
from daycatch.readers.web.login import is_login_path


def read_url(
    url: str, context: ExtractionContext, policy: FetchPolicy | None = None
) -> SourceDocument:
    """Read a web page, text, PDF, image or calendar, or raise `ReaderError`."""
    page = fetch_page(to_http_url(url), policy or FetchPolicy())
    if page.redirect_path and is_login_path(page.redirect_path):
        raise ReaderError(ReaderErrorCode.PAGE_NEEDS_LOGIN, "redirect leads to a login path")
    if not page.content:
        raise ReaderError(ReaderErrorCode.NO_READABLE_TEXT, "body has 0 bytes")

    # Servers mislabel downloads, so Content-Type only tells HTML from plain text.
    media_type = detect_media_type(page.content)
    if media_type == TEXT_MEDIA_TYPE and "html" in page.content_type:
        media_type = HTML_MEDIA_TYPE
    if media_type.startswith("audio/"):
        raise ReaderError(ReaderErrorCode.UNSUPPORTED_FILE, f"link has media_type={media_type}")
    return read_content(page.content, context, media_type=media_type, charset=page.charset)
