"""One sample item of each kind that opens in the reader. Adding them uses no network."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from margent.accounts.models import User
from margent.content.readable import Chapter, Cue, ReadableContent
from margent.content.service import store_content
from margent.content.urls import build_data_url
from margent.core.clock import get_current_time
from margent.library.items import create_item
from margent.library.schemas import ItemCreate
from margent.sync.records import Edit, update_record

ITEMS_PATH = Path(__file__).with_name("sample_items.toml")
FIGURE_PATH = Path(__file__).with_name("sample_figure.svg")


def add_sample_items(user: User) -> None:
    for sample in tomllib.loads(ITEMS_PATH.read_text("utf-8"))["items"]:
        edit = Edit(get_current_time() - timedelta(hours=sample["age_hours"]))
        fields = ItemCreate(**sample["fields"])
        item = create_item(user, uuid4(), fields, edit)
        store_content(item, _build_content(sample))
        values = {
            "sender_address": sample.get("sender_address"),
            "last_opened_at": edit.time if fields.progress else None,
        }
        update_record(item, values)


def _build_content(sample: dict[str, Any]) -> ReadableContent:
    figure_url = build_data_url("image/svg+xml", FIGURE_PATH.read_bytes())
    return ReadableContent(
        html=sample["html"].replace(FIGURE_PATH.name, figure_url),
        transcript=[Cue(**cue) for cue in sample.get("transcript", [])],
        chapters=[Chapter(**chapter) for chapter in sample.get("chapters", [])],
        language="en",
        media_url=sample.get("media_url"),
        duration_seconds=sample.get("duration_seconds"),
    )
