"""Runs the API in a thread and the MCP server in its own process, both on loopback."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from threading import Thread

import pytest
from werkzeug.serving import make_server

from margent.tokens.service import create_personal_token
from tests.support.mcp_client import McpClient


@pytest.fixture(scope="module")
def api_url(session_app):
    server = make_server("127.0.0.1", 0, session_app, threaded=True)
    Thread(target=server.serve_forever).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@contextmanager
def run_mcp_server(api_url):
    # The socket is already listening, so the first request waits until uvicorn has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}/mcp"
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "margent.mcp.asgi:app", f"--fd={listener.fileno()}"],
            env={**os.environ, "API_URL": api_url, "MCP_URL": url},
            pass_fds=[listener.fileno()],
        )
    with process:
        yield url
        process.terminate()


@pytest.fixture(scope="module")
def mcp_url(api_url):
    with run_mcp_server(api_url) as url:
        yield url


@pytest.fixture
def mcp_client_without_api(app, free_port):
    with run_mcp_server(f"http://127.0.0.1:{free_port}") as url:
        yield McpClient(url, "mgt_token")


@pytest.fixture
def mcp_client(mcp_url, user):
    _token, secret = create_personal_token(user, "Assistant")
    return McpClient(mcp_url, secret)
