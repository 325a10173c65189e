import pytest
from hypothesis import given
from hypothesis import strategies as st

from margent.content.html_tree import parse_document
from margent.content.sanitizer import ALLOWED_TAGS, sanitize_html

PAGE_URL = "https://example.com/essays/walden"
ACTIVE_MARKUP = [
    "<script>run()</script>",
    '<p onclick="run()">Text</p>',
    '<img src="a.png" onerror="run()">',
    '<a href="javascript:run()">Link</a>',
    '<a href=" JaVa&#9;Script:run()">Link</a>',
    '<a href="data:text/html,<script>run()</script>">Link</a>',
    '<iframe src="javascript:run()"></iframe>',
    '<iframe src="https://youtu.be/abcdefghijk" srcdoc="<script>run()</script>"></iframe>',
    '<svg onload="run()"><script>run()</script></svg>',
    '<math href="javascript:run()"><mi>x</mi></math>',
    '<form action="javascript:run()"><button>Send</button></form>',
    '<object data="javascript:run()"></object>',
    '<video src="javascript:run()"></video>',
    '<p style="background: url(javascript:run())">Text</p>',
    '<meta http-equiv="refresh" content="0; url=javascript:run()">',
]
UNBALANCED_MARKUP = [
    *("<table>", "<td>", "<math>", "<mtext>", "<noscript>", "<style>", "<title>", "</html>"),
    *("<frameset>", "<video>", "<a>", "<span></span>", "<!--", "-->", '"', "<", "&#11;", "\x00"),
]


def sanitize_markup(html):
    return sanitize_html(html, PAGE_URL, lambda url: "/assets/" + url.rpartition("/")[2])


@pytest.mark.parametrize("html", ACTIVE_MARKUP)
def test_removes_everything_that_could_run(html):
    assert "run()" not in sanitize_markup(html)


@given(st.lists(st.sampled_from(ACTIVE_MARKUP + UNBALANCED_MARKUP) | st.text()).map("".join))
def test_any_markup_gives_only_allowed_elements_and_inert_attributes(html):
    body = parse_document(f"<body>{sanitize_markup(html)}").body
    assert {element.tag for element in body.iterdescendants()} <= ALLOWED_TAGS
    assert not body.xpath("//@*[starts-with(name(), 'on') or starts-with(., 'javascript')]")


def test_keeps_escaped_markup_as_text():
    assert sanitize_markup("&lt;script&gt; <p>a &lt; b</p>") == "&lt;script&gt; <p>a &lt; b</p>"


def test_makes_a_relative_link_absolute():
    assert 'href="https://example.com/about"' in sanitize_markup('<a href="../about">About</a>')


def test_serves_an_image_from_the_asset_path():
    assert (
        sanitize_markup('<img src="pond.png" alt="Pond">')
        == '<img src="/assets/pond.png" alt="Pond">'
    )


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        (
            "//www.youtube.com/embed/abcdefghijk?autoplay=1",
            "https://www.youtube-nocookie.com/embed/abcdefghijk",
        ),
        (
            "https://player.vimeo.com/video/123?h=ab&autoplay=1",
            "https://player.vimeo.com/video/123?h=ab",
        ),
    ],
)
def test_keeps_a_video_embed(url, expected):
    assert f'<iframe src="{expected}"' in sanitize_markup(f'<iframe src="{url}"></iframe>')


def test_removes_any_other_iframe():
    assert (
        sanitize_markup('<iframe src="https://www.youtube.com.example.com/embed/abcdefg"></iframe>')
        == ""
    )


@pytest.mark.parametrize("href", ["#note", f"{PAGE_URL}#note"])
def test_a_footnote_link_and_its_target_get_the_same_prefix(href):
    html = sanitize_markup(f'<a href="{href}">1</a><p id="note">The note</p>')
    assert 'href="#content-note"' in html
    assert 'id="content-note"' in html


def test_reserves_h1_for_the_title():
    assert sanitize_markup("<h1>Part</h1><h2>Chapter</h2>") == "<h2>Part</h2><h3>Chapter</h3>"


def test_removes_empty_blocks():
    assert sanitize_markup("<div><p><br></p></div><p>Text</p>") == "<p>Text</p>"


def test_keeps_the_space_inside_an_otherwise_empty_span():
    assert sanitize_markup("<p>Two<span> </span>words</p>") == "<p>Two words</p>"
