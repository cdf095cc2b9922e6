"""Separates a page's content from its navigation, banners and invisible text."""

import re

from lxml.etree import strip_elements
from lxml.html import HtmlElement

_NON_TEXT_TAGS = (
    "head",
    "script",
    "style",
    "template",
    "noscript",
    "svg",
    "iframe",
    "select",
    "nav",
)
_STRUCK_OUT_TAGS = ("s", "del", "strike")
_BOILERPLATE_ROLES = {"navigation", "banner", "contentinfo", "search", "dialog", "menu"}
_SITE_SECTION_TAGS = {"header", "footer", "aside"}
_COLLAPSIBLE_ROLES = {"tabpanel", "region"}

_BOILERPLATE_NAME_PATTERN = re.compile(
    r"(site|main|global)[-_]?(header|footer|nav|navigation|menu)|footer|nav|navbar|breadcrumbs?"
    r"|comments|related[-_](posts|events)|cookie[-_]?(banner|bar|consent|notice)|skip-link",
    re.IGNORECASE,
)
_INVISIBLE_STYLE_PATTERN = re.compile(
    r"display\s*:\s*none|visibility\s*:\s*hidden|line-through", re.IGNORECASE
)


def extract_main_content(root: HtmlElement) -> HtmlElement:
    """Remove the boilerplate from `root`, and return the element that holds its content."""
    strip_elements(root, *_NON_TEXT_TAGS, *_STRUCK_OUT_TAGS, with_tail=False)
    main_elements: list[HtmlElement] = root.xpath("//main | //*[@role = 'main']")
    content = next((element for element in main_elements if element.text_content().strip()), root)
    for element in list(content.iterdescendants()):
        if element.tag != "body" and (_is_boilerplate(element) or _is_invisible(element)):
            element.drop_tree()
    return content


def _is_boilerplate(element: HtmlElement) -> bool:
    names = f"{element.get('id', '')} {element.get('class', '')}".split()
    return (
        element.get("role") in _BOILERPLATE_ROLES
        or any(map(_BOILERPLATE_NAME_PATTERN.fullmatch, names))
        or (element.tag in _SITE_SECTION_TAGS and not _belongs_to_content(element))
    )


def _belongs_to_content(element: HtmlElement) -> bool:
    """An article's own header or aside, unlike the site's, often holds its title and date."""
    return element.find(".//h1") is not None or any(
        ancestor.tag in ("main", "article", "section") or ancestor.get("role") == "main"
        for ancestor in element.iterancestors()
    )


def _is_invisible(element: HtmlElement) -> bool:
    """A closed tab or accordion panel counts as visible, since a tap shows it."""
    if element.get("role") in _COLLAPSIBLE_ROLES:
        return False
    return "hidden" in element.attrib or bool(
        _INVISIBLE_STYLE_PATTERN.search(element.get("style", ""))
    )
