"""The local Notion server enforces the limits on which the export tests rely."""

import pytest
import requests


@pytest.fixture
def append_texts(notion, notion_api_url):
    def send_request(texts):
        children = [
            {"type": "quote", "quote": {"rich_text": [{"text": {"content": text}}]}}
            for text in texts
        ]
        return requests.patch(
            f"{notion_api_url}/v1/blocks/{notion.parent_page.id}/children",
            headers={"Authorization": f"Bearer {notion.token}", "Notion-Version": "2025-09-03"},
            json={"children": children},
        )

    return send_request


@pytest.mark.parametrize(
    ("texts", "expected_status"),
    [
        pytest.param(["a" * 2000] * 100, 200, id="at the limits"),
        pytest.param(["a" * 2001], 400, id="2,001 characters"),
        pytest.param(["📚" * 1001], 400, id="2,002 UTF-16 code units"),
        pytest.param(["a"] * 101, 400, id="101 blocks"),
        pytest.param(["雪" * 2000] * 100, 400, id="over 500 KB"),
    ],
)
def test_size_limits_are_enforced(append_texts, texts, expected_status):
    assert append_texts(texts).status_code == expected_status


def test_request_over_the_rate_limit_is_told_when_to_retry(notion, append_texts):
    notion.workspace.max_requests_per_second = 1

    responses = [append_texts(["a"]) for _ in range(3)]

    assert (429, "1") in [
        (entry.status_code, entry.headers.get("Retry-After")) for entry in responses
    ]
