from pydantic_settings import BaseSettings


class LinkSettings(BaseSettings):
    """Addresses that the app shows. Each is read from the environment variable of the same name."""

    terms_url: str | None = None
    privacy_url: str | None = None
    contact_email: str | None = None
    """Offered on the Paywall where no store is available."""
    mcp_url: str | None = None
    """The public address of the MCP server, including `/mcp`."""
