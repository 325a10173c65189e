import pytest

from dev.sample_files import SENTENCE
from margent.content.articles.extraction import extract_article
from margent.content.errors import FetchError
from margent.content.html_tree import parse_body, parse_document
from tests.support.content import PARAGRAPH, build_page

PAGE_URL = "https://example.com/walden"
PLACEHOLDER_URL = "data:image/gif;base64,R0lGOD"


def extract_html(page):
    return extract_article(parse_document(page), PAGE_URL).html


def select_values(body, xpath):
    return parse_body(extract_html(build_page(body))).xpath(xpath)


def test_reads_the_metadata():
    head = (
        '<meta name="author" content="Henry Thoreau">'
        '<meta property="og:image" content="https://example.com/pond.png">'
    )
    article = extract_article(parse_document(build_page(head=head)), PAGE_URL)
    assert (article.title, article.author, article.cover_url, article.language) == (
        "Where I Lived",
        "Henry Thoreau",
        "https://example.com/pond.png",
        "en",
    )


def test_leaves_out_the_navigation():
    assert "Front page" not in extract_html(build_page())


def test_does_not_repeat_the_title():
    assert "Where I Lived" not in extract_html(build_page())


@pytest.mark.parametrize(
    "heading",
    [
        "<h2>Solitude</h2>",
        '<h2 id="solitude"><a href="#solitude">Solitude</a></h2>',
        '<h2 id="tools">Solitude<a href="#tools">¶</a></h2>',
        '<div class="heading"><h2>Solitude</h2></div>',
    ],
)
def test_keeps_a_heading(heading):
    assert select_values(heading, "string(//h2)") == "Solitude"


@pytest.mark.parametrize(
    "image",
    [
        f'<img src="{PLACEHOLDER_URL}" data-src="pond.png">',
        '<img srcset="small.png 300w, pond.png 1100w, huge.png 4000w">',
        '<picture><source srcset="pond.png"><img></picture>',
        '<img src="blurred.png"><noscript><img src="pond.png"></noscript>',
    ],
)
def test_finds_the_real_source_of_a_lazy_image(image):
    assert select_values(f"<figure>{image}</figure>", "//img/@src") == ["pond.png"]


def test_keeps_a_figure_in_a_wrapper_that_looks_like_a_widget():
    figure = '<div class="media"><figure><img src="pond.png"></figure></div>'
    assert select_values(figure, "//img/@src") == ["pond.png"]


def test_removes_a_tracking_pixel():
    assert select_values('<img src="pixel.gif" width="1" height="1">', "//img") == []


def test_keeps_a_data_table():
    table = "<table><tr><th>Item</th><th>Cost</th></tr><tr><td>Nails</td><td>3.90</td></tr></table>"
    cells = select_values(f'<div class="scroll">{table}</div>', "//tr/*/text()")
    assert cells == ["Item", "Cost", "Nails", "3.90"]


def test_keeps_code_with_its_indentation_and_comments():
    code = '<div><pre>if ready:\n    <span class="comment"># Begin</span></pre></div>'
    assert select_values(code, "string(//pre)") == "if ready:\n    # Begin"


@pytest.mark.parametrize(
    "url",
    ["https://www.youtube-nocookie.com/embed/abcdefghijk", "https://player.vimeo.com/video/1"],
)
def test_keeps_an_embedded_video(url):
    embed = f'<div class="media"><iframe src="{url}"></iframe></div>'
    assert select_values(embed, "//iframe/@src") == [url]


def test_restores_a_footnote_from_outside_the_article():
    page = build_page('<p>It cost very little.<sup><a href="#note-1">1</a></sup></p>').replace(
        "</body>", '<footer class="footnotes"><ol><li id="note-1">$28.12</li></ol></footer></body>'
    )
    assert '<li id="note-1">$28.12</li>' in extract_html(page)


def test_marks_up_a_caption_once():
    caption = '<p class="image-caption">The pond in the winter of 1846</p>'
    figure = f'<figure><img src="pond.png">{caption * 2}</figure>'
    assert select_values(figure, "//figcaption/text()") == ["The pond in the winter of 1846"]


@pytest.mark.parametrize(
    "boilerplate",
    [
        '<p class="ArticleByline">Boilerplate by our staff writer</p>',
        '<p>Related: <a href="https://example.org/">Boilerplate about ponds</a></p>',
        '<p><a href="/ponds">Boilerplate about ponds</a></p>',
    ],
)
def test_removes_boilerplate_inside_the_article(boilerplate):
    assert "Boilerplate" not in extract_html(build_page(boilerplate))


def test_finds_an_article_inside_a_form():
    assert "live deliberately" in extract_html(f"<form>{PARAGRAPH * 8}</form>")


def test_flattens_a_layout_table():
    assert "<td" not in extract_html(
        f"<table><tr><td>Menu</td><td>{PARAGRAPH * 8}</td></tr></table>"
    )


def test_keeps_a_page_of_one_sentence():
    assert SENTENCE in extract_html(f"<p>{SENTENCE}</p>")


@pytest.mark.parametrize(
    "page",
    [
        "",
        "<!-- <html> -->",
        '<noscript>Enable JavaScript to run this app.</noscript><div id="root"></div>',
    ],
)
def test_a_page_without_content_fails(page):
    with pytest.raises(FetchError, match="no text or media"):
        extract_html(page)
