"""The MCP server: a separate ASGI process that calls the public API with the caller's token."""
