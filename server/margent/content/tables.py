"""Tells tables of data from tables that only lay out a page or an email."""

from lxml.html import HtmlElement

from margent.content.html_tree import HEADING_TAGS, get_text, has_descendant

TABLE_PARTS = "./tr | ./*/tr | ./tr/* | ./*/tr/* | ./thead | ./tbody | ./tfoot | ./caption"
MAX_DATA_CELL_LENGTH = 300


def is_data_table(table: HtmlElement) -> bool:
    if table.get("role") in ("presentation", "none") or has_descendant(table, "table"):
        return False
    cell_texts = [[get_text(cell) for cell in row.iter("td", "th")] for row in table.iter("tr")]
    if len(cell_texts) < 2:
        return False
    if has_descendant(table, "caption", "thead"):
        return True
    has_columns = sum(sum(map(bool, texts)) >= 2 for texts in cell_texts) >= 2
    has_prose = has_descendant(table, *HEADING_TAGS) or any(
        len(text) > MAX_DATA_CELL_LENGTH for texts in cell_texts for text in texts
    )
    return has_columns and (has_descendant(table, "th") or not has_prose)


def flatten_layout_tables(root: HtmlElement) -> None:
    """Turn each layout table, with its rows and cells, into div elements."""
    for table in [table for table in root.iter("table") if not is_data_table(table)]:
        for element in (table, *table.xpath(TABLE_PARTS)):
            element.tag = "div"
    # Extraction can return a cell without its table.
    for element in root.xpath("(.//tbody | .//tr | .//td)[not(ancestor::table)]"):
        element.tag = "div"
