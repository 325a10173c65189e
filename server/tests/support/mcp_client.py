import asyncio
from dataclasses import dataclass

from httpx2 import AsyncClient
from mcp import Client
from mcp.client.streamable_http import streamable_http_client

from margent.core.database import db


@dataclass(frozen=True)
class McpClient:
    """A blocking wrapper of the official MCP client."""

    url: str
    token: str

    def list_tools(self):
        return asyncio.run(self._send_request(lambda client: client.list_tools())).tools

    def request_tool(self, name, **arguments):
        db.session.commit()
        result = asyncio.run(self._send_request(lambda client: client.call_tool(name, arguments)))
        db.session.expire_all()
        return result

    def call_tool(self, name, **arguments):
        result = self.request_tool(name, **arguments)
        assert not result.is_error, result.content
        return result.structured_content

    async def _send_request(self, request):
        headers = {"Authorization": f"Bearer {self.token}"}
        async with (
            AsyncClient(headers=headers, timeout=60) as http_client,
            Client(streamable_http_client(self.url, http_client=http_client)) as client,
        ):
            return await request(client)
