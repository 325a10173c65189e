from datetime import timedelta
from threading import Thread
from uuid import uuid4

import pytest
import time_machine
from flask import Flask
from werkzeug.serving import make_server

from dev.notion.routes import blueprint, workspaces_by_token
from margent.core.clock import get_current_time
from margent.exports.tasks import resume_notion_jobs


class NotionAccount:
    """A workspace on the local Notion server, and the calls that export to its first page."""

    def __init__(self, client, run_queued_tasks):
        self.token = f"ntn_{uuid4().hex}"
        self.workspace = workspaces_by_token[self.token]
        self.workspace.max_requests_per_second = 10_000
        self.parent_page = next(iter(self.workspace.pages.values()))
        self._client = client
        self._run_queued_tasks = run_queued_tasks
        self._resume_time = get_current_time()

    def connect_token(self):
        return self._client.put("/exports/notion/connection", json={"token": self.token})

    def start_export(self, **body):
        return self._client.post("/exports/notion", json={"pageId": self.parent_page.id, **body})

    def run_worker(self):
        self._run_queued_tasks()
        return self._client.get("/exports/notion").json["job"]

    def run_export(self, **body):
        assert self.start_export(**body).status_code == 202
        return self.run_worker()

    def resume_export(self):
        self._resume_time += timedelta(minutes=10)
        with time_machine.travel(self._resume_time):
            resume_notion_jobs()
            return self.run_worker()

    def list_item_pages(self):
        return [self.workspace.pages[block["id"]] for block in self.parent_page.blocks]

    def list_page_texts(self):
        return [
            [block[block["type"]]["rich_text"][0]["plain_text"] for block in page.blocks]
            for page in self.list_item_pages()
        ]


@pytest.fixture(scope="session")
def notion_api_url():
    notion_app = Flask("notion")
    notion_app.register_blueprint(blueprint)
    server = make_server("127.0.0.1", 0, notion_app)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}/dev/notion"
    server.shutdown()


@pytest.fixture
def notion(settings, notion_api_url, client, run_queued_tasks):
    settings.exports.notion_api_url = notion_api_url
    account = NotionAccount(client, run_queued_tasks)
    account.connect_token()
    return account
