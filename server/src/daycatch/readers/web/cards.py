"""Puts the parts of an event listing's cards in reading order."""

from collections import Counter

from lxml.html import Element, HtmlElement

from daycatch.readers.text import collapse_whitespace

HEADING_TAGS = ("h1", "h2", "h3", "h4", "h5", "h6")
MAX_DATE_LINE_LENGTH = 80


def move_headings_before_dates(root: HtmlElement) -> None:
    """A card often shows its date above its title, where it would belong to the previous title."""
    headings = list(root.iterdescendants(*HEADING_TAGS))
    heading_counts = Counter(parent for heading in headings for parent in heading.iterancestors())
    for heading in headings:
        card, preceding_text = _find_card(heading, root, heading_counts)
        is_date_line = len(preceding_text) <= MAX_DATE_LINE_LENGTH and any(
            map(str.isdigit, preceding_text)
        )
        if is_date_line and (heading.tag == "h1" or _is_list_member(card)):
            # The empty element keeps the line break that the heading made.
            heading.addprevious(Element("div"))
            heading.drop_tree()
            heading.tail, card.text = card.text, None
            card.insert(0, heading)


def _is_list_member(card: HtmlElement) -> bool:
    neighbors = [element for element in (card.getprevious(), card.getnext()) if element is not None]
    return card.tag in ("article", "li") or any(
        set(card.classes) & set(neighbor.classes) for neighbor in neighbors
    )


def _find_card(
    heading: HtmlElement, root: HtmlElement, heading_counts: Counter[HtmlElement]
) -> tuple[HtmlElement, str]:
    """Return the outermost element whose only heading is `heading`, and its text before that."""
    card = heading
    preceding_texts = []
    for parent in heading.iterancestors():
        if parent is root or parent.tag == "body" or heading_counts[parent] > 1:
            break
        preceding_texts.append(parent.text or "")
        for sibling in card.itersiblings(preceding=True):
            preceding_texts += [sibling.text_content(), sibling.tail or ""]
        card = parent
    return card, collapse_whitespace(" ".join(preceding_texts))
