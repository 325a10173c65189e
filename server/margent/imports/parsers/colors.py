"""Maps the colors of other apps to the nearest of our four."""

import re
from colorsys import rgb_to_hsv

from margent.library.models import HighlightColor

COLORS_BY_NAME: dict[str, HighlightColor] = {
    "blue": "blue",
    "aqua": "blue",
    "green": "green",
    "pink": "pink",
    "red": "pink",
    "magenta": "pink",
    "purple": "pink",
}
HUE_DEGREES: dict[HighlightColor, int] = {"yellow": 45, "green": 110, "blue": 205, "pink": 345}
HEX_COLOR = re.compile(r"#[0-9a-f]{6}")
MIN_SATURATION = 0.1


def map_color(value: str | None) -> HighlightColor:
    """`value` is a color name or "#rrggbb". Orange, gray and unknown colors become yellow."""
    name = (value or "").strip().lower()
    if HEX_COLOR.fullmatch(name):
        return map_rgb_color(*bytes.fromhex(name[1:]))
    return COLORS_BY_NAME.get(name, "yellow")


def map_rgb_color(red: float, green: float, blue: float) -> HighlightColor:
    hue, saturation, _ = rgb_to_hsv(red, green, blue)
    if saturation < MIN_SATURATION:
        return "yellow"
    return min(HUE_DEGREES, key=lambda color: _measure_angle(hue * 360, HUE_DEGREES[color]))


def _measure_angle(first_degrees: float, second_degrees: float) -> float:
    difference = abs(first_degrees - second_degrees)
    return min(difference, 360 - difference)
