"""Gives image captions one form, whatever markup the site used for them."""

from lxml.html import HtmlElement

from margent.content.articles.boilerplate import get_class_words
from margent.content.html_tree import BLOCK_TAGS, MEDIA_TAGS, get_text, has_descendant

CAPTION_CLASS_WORDS = {"caption", "credit"}
MAX_CAPTION_LENGTH = 1000


def normalize_captions(article: HtmlElement) -> None:
    """Make each caption a figcaption, without the copies that galleries keep for their overlays."""
    captions = [
        element for element in article.iter("p", "div", "figcaption") if _is_caption(element)
    ]
    seen_texts: set[str] = set()
    for caption in captions:
        if caption.xpath("ancestor::figcaption or not(ancestor::body)"):
            continue
        caption.tag = "figcaption"
        for line in [
            line for line in caption.iter(*BLOCK_TAGS) if not has_descendant(line, *BLOCK_TAGS)
        ]:
            text = get_text(line)
            if text in seen_texts:
                line.drop_tree()
            seen_texts.add(text)


def _is_caption(element: HtmlElement) -> bool:
    has_caption_class = not CAPTION_CLASS_WORDS.isdisjoint(get_class_words(element).split())
    return (
        (element.tag == "figcaption" or has_caption_class)
        and not has_descendant(element, *MEDIA_TAGS)
        and len(get_text(element)) <= MAX_CAPTION_LENGTH
    )
