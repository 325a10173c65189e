"""Removes the parts of a page that are not its article."""

from lxml.html import HtmlElement


def remove_page_boilerplate(page: HtmlElement) -> None:
    pass


def remove_article_boilerplate(article: HtmlElement, title: str) -> None:
    pass
