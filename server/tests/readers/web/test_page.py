import pytest

from daycatch.readers.errors import ReaderErrorCode
from daycatch.readers.web.page import MAX_TAG_COUNT, read_html
from tests.readers.support import CONTEXT, expect_reader_error


def read_text(markup):
    return read_html(markup, CONTEXT).text


@pytest.mark.parametrize(
    ("markup", "expected_text"),
    [
        ("<h2>Fair</h2><p>May\n  1</p><p>Free</p>", "# Fair\nMay 1\n\nFree"),
        ("<p>Fair<br>May&nbsp;1<sup>st</sup></p>", "Fair\nMay 1st"),
        ("<p><span>May 1</span><span>5</span></p>", "May 15"),
        ("<span class='date'>May 1</span><span class='time'>5pm</span>", "May 1 5pm"),
        ("<span class='eventDay'>1</span><span class='eventYear'>2027</span>", "1 2027"),
        ("<ul><li>Fair, May 1<li><p>Play, May 2</p></ul>", "- Fair, May 1\n- Play, May 2"),
        ("<ul><li><p>Fair</p><p>May 1</p></li></ul>", "- Fair, May 1"),
        ("<dl><dt>Start date<dd>May 1<dt>Where:<dd>Gym</dl>", "Start date: May 1\nWhere: Gym"),
        ("<pre>Fair May 1\nPlay May 2</pre>", "Fair May 1\nPlay May 2"),
        (
            "<div><div>Fair</div><div>May 1</div></div><div><div>Play</div><div>May 2</div></div>",
            "Fair\nMay 1\n\nPlay\nMay 2",
        ),
        (
            "<div><div class='month'>May</div><div class='event-day'>1</div></div><div>Fair</div>",
            "May 1\nFair",
        ),
    ],
)
def test_keeps_layout(markup, expected_text):
    assert read_text(markup) == expected_text


@pytest.mark.parametrize(
    ("rows", "expected_text"),
    [
        ("<tr><th>Date<th>Event<tr><td>May 1<td><p>Fair</p>", "Date | Event\nMay 1 | Fair"),
        ("<caption>Games</caption><tr><td>May 1<td><td>Home", "# Games\nMay 1 |  | Home"),
        ("<tr><td rowspan=2>May 1<td>Fair<tr><td>Play", "May 1 | Fair\nMay 1 | Play"),
        ("<tr><th colspan=3>May<tr><td colspan=2>1st<td>Fair", "# May\n1st |  | Fair"),
        ("<tr><td><h2>Fair</h2>May 1<td><h2>Play</h2>May 2", "# Fair\nMay 1\n\n\n# Play\nMay 2"),
        ("<tr><td>News<td><table><tr><td>May 1<td>Fair</table>", "News\n\nMay 1 | Fair"),
    ],
)
def test_reads_table(rows, expected_text):
    assert read_text(f"<table>{rows}</table>") == expected_text


def test_date_above_title_stays_with_its_card():
    markup = """<article><time>May 1</time><div><h3>Fair</h3>Gym</div></article>
        <article>May 2<h3>Play</h3>Hall</article>"""

    assert " ".join(read_text(markup).split()) == "# Fair May 1 Gym # Play May 2 Hall"


def test_sentence_above_heading_stays_above_it():
    markup = "<div><p>No school on May 3</p><h2>Fair</h2></div>"

    assert read_text(markup).startswith("No school on May 3")


def test_month_grid_lists_days_of_its_own_month():
    markup = """<table><caption>April 2027</caption>
        <tr><th>Mon<th>Tue<th>Wed<th>Thu<th>Fri
        <tr><td>29<td>30<br>Trip<td>31<td>1<td><div>2</div><div>Fair 6pm</div>
        <tr><td>5 No school<td>6<td>7<td>8<td>9</table>"""

    assert read_text(markup) == "# April 2027\n- Fri 2: Fair 6pm\n- Mon 5: No school"


@pytest.mark.parametrize(
    "boilerplate",
    [
        "<nav>June 2</nav>",
        "<header>June 2</header>",
        "<footer>Open Mon-Fri 8-4</footer>",
        "<div class='cookie-banner'>June 2</div>",
        "<script>show('June 2')</script>",
        "<!-- June 2 -->",
        "<div style='DISPLAY: none'>June 2</div>",
        "<del>June 2</del>",
    ],
)
def test_omits_boilerplate(boilerplate):
    assert read_text(f"<body>{boilerplate}Fair on May 1</body>") == "Fair on May 1"


def test_reads_only_main_element():
    assert read_text("<p>June 2</p><main><header>Fair on May 1</header></main>") == "Fair on May 1"


def test_reads_closed_tab():
    assert read_text("<div role='tabpanel' hidden>Fair on May 1</div>") == "Fair on May 1"


def test_reads_text_inside_many_unclosed_tags():
    assert read_text(f"{'<font>' * 1500}Fair on May 1") == "Fair on May 1"


def test_page_without_content_uses_its_link_preview():
    markup = """<meta property="og:title" content="Fair">
        <meta property="og:description" content="May 1 at 6pm"><div id="root"></div>"""

    assert read_text(markup) == "# Fair\nMay 1 at 6pm"


@pytest.mark.parametrize(
    "markup",
    [
        "<form>Email <input> Password <input type='PASSWORD'></form> © 2027",
        "<title>Sign in - Portal</title><div id='root'></div>",
        "<title>Parent Login</title><p>Maintenance on May 1</p><input type='password'>",
    ],
)
def test_login_page_needs_login(markup):
    with expect_reader_error(ReaderErrorCode.PAGE_NEEDS_LOGIN):
        read_text(markup)


def test_reads_event_page_that_has_login_form():
    assert read_text("<p>Fair on May 1</p><input type='password'>") == "Fair on May 1"


@pytest.mark.parametrize(("tag", "count"), [("<p>", MAX_TAG_COUNT + 1), ("<font>", 3000)])
def test_rejects_page_that_cannot_be_parsed_whole(tag, count):
    with expect_reader_error(ReaderErrorCode.PAGE_TOO_LARGE):
        read_text(tag * count)
