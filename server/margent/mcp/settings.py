from pydantic_settings import BaseSettings


class McpSettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""

    api_url: str
    mcp_url: str
    """The public address of this server, including `/mcp`. It sets the allowed Host header."""
