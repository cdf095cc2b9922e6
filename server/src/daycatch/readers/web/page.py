"""Reads an HTML page: its schema.org events if it has any, else its main content."""

from lxml.etree import ParserError
from lxml.html import HtmlElement, HTMLParser, document_fromstring

from daycatch.extraction.document import Block, BlockKind, ExtractionContext, SourceDocument
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.structured_events import build_structured_document
from daycatch.readers.text import collapse_whitespace, validate_text_length
from daycatch.readers.web.blocks import build_blocks
from daycatch.readers.web.cards import move_headings_before_dates
from daycatch.readers.web.login import is_login_page
from daycatch.readers.web.main_content import extract_main_content
from daycatch.readers.web.schema_org import find_upcoming_events

MAX_TAG_COUNT = 200_000
MIN_CONTENT_LENGTH = 80


def read_html(markup: str, context: ExtractionContext) -> SourceDocument:
    root = _parse_html(markup)
    if events := find_upcoming_events(root, context):
        return build_structured_document(events, context)

    title = _get_metadata(root, "og:title") or collapse_whitespace(root.findtext("head/title", ""))
    description = _get_metadata(root, "og:description") or _get_metadata(root, "description")
    main_content = extract_main_content(root)
    validate_text_length(int(main_content.xpath("string-length(normalize-space())")))
    if is_login_page(title, main_content):
        raise ReaderError(ReaderErrorCode.PAGE_NEEDS_LOGIN, "page is a login form")

    move_headings_before_dates(main_content)
    blocks = build_blocks(main_content)
    # A page that scripts draw has no content here, but often describes itself for link previews.
    if description and sum(len(block.text) for block in blocks) < MIN_CONTENT_LENGTH:
        blocks.append(Block(BlockKind.PARAGRAPH, description))
    if title and blocks and not any(block.kind is BlockKind.HEADING for block in blocks):
        blocks.insert(0, Block(BlockKind.HEADING, title))
    return SourceDocument.from_blocks(blocks)


def _parse_html(markup: str) -> HtmlElement:
    # The tree takes about a hundred times the memory of its shortest markup.
    if (tag_count := markup.count("<")) > MAX_TAG_COUNT:
        raise ReaderError(
            ReaderErrorCode.PAGE_TOO_LARGE, f"tag_count is {tag_count}, limit is {MAX_TAG_COUNT}"
        )
    # Without `huge_tree`, the parser stops at 256 nested tags, which unclosed tags soon reach.
    parser = HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True)
    try:
        root = document_fromstring(markup.encode(), parser=parser)
    except ParserError as error:
        raise ReaderError(ReaderErrorCode.NO_READABLE_TEXT, "page has no elements") from error
    if parser.error_log.filter_from_fatals():
        raise ReaderError(ReaderErrorCode.PAGE_TOO_LARGE, "parser stopped at its nesting limit")
    return root


def _get_metadata(root: HtmlElement, name: str) -> str:
    content = root.xpath("string(//meta[@property = $name or @name = $name]/@content)", name=name)
    return collapse_whitespace(content)
