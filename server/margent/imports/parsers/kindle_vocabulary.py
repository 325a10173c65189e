"""The words of Kindle's headers, in every language and firmware that we know."""

import re
from typing import Literal

EntryKind = Literal["highlight", "note", "bookmark", "article"]

KIND_PATTERNS: dict[EntryKind, str] = {
    "article": r"clip this article|your clip",
    "highlight": r"highlight|markierung|markering|subrayado|surlignement|evidenziazione|destaque"
    r"|标注|標註|ハイライト|выделенный",
    "bookmark": r"bookmark|lesezeichen|bladwijzer|marcador|signet|segnalibro|书签|書籤"
    r"|ブックマーク|закладка",
    "note": r"\bnot(?:e|a|iz|itie)\b|笔记|筆記|备注|メモ|заметка",
}
MONTH_NAMES = [
    "january januar januari enero janvier gennaio janeiro января",
    "february februar februari febrero février febbraio fevereiro февраля",
    "march märz maart marzo mars março марта",
    "april abril avril aprile апреля",
    "may mai mei mayo maggio maio мая",
    "june juni junio juin giugno junho июня",
    "july juli julio juillet luglio julho июля",
    "august augustus agosto août августа",
    "september septiembre setiembre septembre settembre setembro сентября",
    "october oktober octubre octobre ottobre outubro октября",
    "november noviembre novembre novembro ноября",
    "december dezember diciembre décembre dicembre dezembro декабря",
]
MONTHS = {name: index + 1 for index, names in enumerate(MONTH_NAMES) for name in names.split()}

RANGE = r"(?P<start>\d{1,9})(?:\s*(?:[-–]|t/m)\s*(?P<end>\d{1,9}))?"
PAGE_WORD = r"(?:page|seite|p[aá]gina|страниц[еа]|ページ|第)\s*"
LOCATION_WORD = r"(?:loc\.|locati(?:on|e)|posi\w+|emplacement|位置(?:no\.)?|мест[оае])[\s#]*"
LOCATION_RANGE = re.compile(LOCATION_WORD + RANGE, re.IGNORECASE)
PAGE_RANGE = re.compile(PAGE_WORD + RANGE, re.IGNORECASE)
JAPANESE_PAGE_RANGE = re.compile(RANGE + "ページ")
ROMAN_PAGE = re.compile(PAGE_WORD + r"([ivxlc]+)\b", re.IGNORECASE)

CLIPPING_LIMIT_WORD = re.compile(r"l[ií]mi|maxim|限|лимит|предел|максимальн", re.IGNORECASE)


def find_entry_kind(header: str) -> EntryKind | None:
    lowercase_header = header.lower()
    kinds = (kind for kind, words in KIND_PATTERNS.items() if re.search(words, lowercase_header))
    return next(kinds, None)


def find_page_range(header: str) -> re.Match[str] | None:
    return JAPANESE_PAGE_RANGE.search(header) or PAGE_RANGE.search(header)


def remove_clipping_limit_message(text: str) -> str:
    """Remove a final "<You have reached the clipping limit for this item>", in any language."""
    clipped_text, bracket, message = text.rpartition("<")
    is_message = bracket and message.endswith(">") and len(message) > 12
    return clipped_text.rstrip() if is_message and CLIPPING_LIMIT_WORD.search(message) else text
