"""A signed-in client of a `Deployment`, over HTTP."""

import re
from collections import Counter
from uuid import uuid4

import httpx

from margent.core.clock import get_current_time
from tests.support.imports import build_clippings
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.support.sync_requests import build_change


class Device:
    def __init__(self, api_url):
        self.http = httpx.Client(
            base_url=api_url, headers={"Connection": "close"}, timeout=TIMEOUT_SECONDS
        )
        self.token = None

    def sign_in(self, mailbox):
        """Create an account with an emailed code, which a worker must send."""
        email = f"{uuid4().hex}@example.com"
        self.http.post("/auth/code", json={"email": email}).raise_for_status()
        (message,) = wait_until(lambda: mailbox.list_emails(email))
        code = re.search(r"\d{6}", message.subject)[0]
        session = self._request_json("POST", "/auth/verify", json={"email": email, "code": code})
        self.token = session["sessionToken"]
        self.http.headers["Authorization"] = f"Bearer {self.token}"

    def post_sync(self, *changes):
        sent_at = get_current_time().isoformat()
        body = {"deviceId": "phone", "sentAt": sent_at, "cursor": 0, "changes": changes}
        return self.http.post("/sync", json=body)

    def count_records(self):
        """Pull the library, and return the count of its records by entity."""
        records = self.post_sync().raise_for_status().json()["records"]
        return Counter(record["entity"] for record in records if record["entity"] != "user")

    def save_link(self, url):
        change = build_change("item", "create", sourceUrl=url)
        self.post_sync(change).raise_for_status()
        return change["entityId"]

    def get_item_status(self, item_id):
        return self._request_json("GET", f"/items/{item_id}")["status"]

    def upload_clippings(self, highlight_count):
        files = {"file": build_clippings(highlight_count).encode()}
        return self._request_json("POST", "/imports", data={"source": "kindle"}, files=files)["id"]

    def confirm_import(self, job_id):
        wait_until(lambda: self.get_import_state(job_id) == "preview")
        self._request_json("POST", f"/imports/{job_id}/confirm", json={})

    def get_import_state(self, job_id):
        return self._request_json("GET", f"/imports/{job_id}")["state"]

    def _request_json(self, method, path, **options):
        return self.http.request(method, path, **options).raise_for_status().json()
