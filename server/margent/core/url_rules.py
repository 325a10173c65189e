"""The rules in url_rules.json, which the browser extension also imports.

Its patterns must be valid in both Python and JavaScript.
"""

import json
import re
from pathlib import Path

_RULES = json.loads(Path(__file__).with_suffix(".json").read_bytes())

TRACKING_PARAMETER: re.Pattern[str] = re.compile(_RULES["trackingParameterPattern"], re.IGNORECASE)
# Parameters that carry tracking data on these hosts, but may select content on others.
HOST_TRACKING_PARAMETERS: dict[str, list[str]] = _RULES["hostTrackingParameters"]
# The group is the video id.
YOUTUBE_VIDEO_URL: re.Pattern[str] = re.compile(_RULES["youtubeVideoPattern"], re.ASCII)
# The groups are the author's handle and the post id.
X_POST_URL: re.Pattern[str] = re.compile(_RULES["xPostPattern"], re.ASCII)
