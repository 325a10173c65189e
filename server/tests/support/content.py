"""Steps and sample inputs that the tests of content, files and newsletters share."""

from datetime import timedelta

import time_machine

from margent.core.clock import get_current_time
from tests.support.sync_requests import build_change, post_sync

PARAGRAPH = (
    "<p>I went to the woods because I wished to live deliberately, to front only the essential "
    "facts of life, and see if I could not learn what it had to teach, and not, when I came to "
    "die, discover that I had not lived.</p>"
)


def build_page(body="", head=""):
    """Return a page whose article is long enough to be found, with `body` in its middle."""
    return (
        f'<html lang="en"><head><title>Where I Lived</title>{head}</head><body>'
        '<nav><a href="/">Front page</a></nav>'
        f"<article><h1>Where I Lived</h1>{PARAGRAPH * 4}{body}{PARAGRAPH * 4}</article>"
        "</body></html>"
    )


def get_item(client, item_id):
    return client.get(f"/items/{item_id}").json


def get_content(client, item):
    return client.get(f"/items/{item['id']}/content").json


def add_highlight(client, item, text):
    post_sync(client, build_change("highlight", "create", itemId=item["id"], text=text))


def list_texts_due_tomorrow(client):
    with time_machine.travel(get_current_time() + timedelta(days=1)):
        return [entry["highlight"]["text"] for entry in client.get("/review/queue").json["results"]]
