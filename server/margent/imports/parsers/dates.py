import re
from collections import Counter
from collections.abc import Iterable
from datetime import datetime, timedelta, tzinfo

from dateutil import parser

from margent.imports.parsed import WarningReason

DAY_AND_MONTH = re.compile(r"(?P<first>\d{1,2})(?P<separator>[/.-])(?P<second>\d{1,2})[/.-]\d{2}")
SPREADSHEET_SERIAL = re.compile(r"\d{5}([.,]\d+)?")
SPREADSHEET_EPOCH = datetime.fromisoformat("1899-12-30")


class DateReader:
    """Reads the dates of one file, and counts those that are unreadable or ambiguous."""

    def __init__(
        self, timezone: tzinfo, warnings: Counter[WarningReason], values: Iterable[str] = ()
    ) -> None:
        """`values` are the file's dates: one "25/01/2024" shows how to read "01/02/2024"."""
        self._timezone = timezone
        self._warnings = warnings
        orders = (_detect_day_first(value) for value in values)
        self._is_day_first = next((order for order in orders if order is not None), None)

    def parse_date(self, value: str | None) -> datetime | None:
        if not value or value.isspace():
            return None
        try:
            date = self._parse_text(value.strip())
            return date.replace(tzinfo=self._timezone) if date.utcoffset() is None else date
        except (ValueError, OverflowError):
            self._warnings["unreadable_date"] += 1
            return None

    def _parse_text(self, text: str) -> datetime:
        if SPREADSHEET_SERIAL.fullmatch(text):
            day_count = float(text.replace(",", "."))
            return SPREADSHEET_EPOCH + timedelta(seconds=round(day_count * 86_400))
        if match := DAY_AND_MONTH.match(text):
            if self._is_day_first is None and int(match["first"]) != int(match["second"]):
                self._warnings["ambiguous_date"] += 1
            return parser.parse(text, dayfirst=self._is_day_first)
        try:
            return datetime.fromisoformat(text)  # About 100 times as fast as dateutil.
        except ValueError:
            return parser.parse(text)


def _detect_day_first(value: str) -> bool | None:
    """Return None if `value` does not show whether its day precedes its month."""
    match = DAY_AND_MONTH.match(value)
    if match is None:
        return None
    if int(match["second"]) > 12:
        return False
    return True if int(match["first"]) > 12 or match["separator"] == "." else None
