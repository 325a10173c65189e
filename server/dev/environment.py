"""Default environment variables for development."""

import os
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"


def apply_default_environment() -> None:
    api_port = os.environ.setdefault("API_PORT", "8000")
    mcp_port = os.environ.setdefault("MCP_PORT", str(int(api_port) + 3))
    defaults = {
        "API_HOST": "0.0.0.0",
        "API_URL": f"http://localhost:{api_port}",
        "WEB_URL": "http://localhost:8081",
        "SECRET_KEY": "development-secret-key-that-protects-nothing",
        "DATABASE_URL": "postgresql://localhost:5432/margent_dev",
        "REDIS_URL": "redis://localhost:6379/0",
        "FILE_DIRECTORY": str(DATA_DIRECTORY),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(int(api_port) + 1),
        "SMTP_SECURITY": "none",
        "EMAIL_SENDER": "Margent <hello@margent.example>",
        "INBOX_DOMAIN": "in.margent.example",
        "INBOUND_SMTP_PORT": str(int(api_port) + 2),
        "MCP_URL": f"http://localhost:{mcp_port}/mcp",
        "NOTION_API_URL": f"http://127.0.0.1:{api_port}/dev/notion",
        "TERMS_URL": "https://margent.example/terms",
        "PRIVACY_URL": "https://margent.example/privacy",
        "CONTACT_EMAIL": "hello@margent.example",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
