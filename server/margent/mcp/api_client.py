from contextlib import suppress
from functools import cache
from http import HTTPStatus
from typing import Any, Literal, TypeVar

from httpx2 import AsyncClient, TransportError
from mcp.server.auth.middleware.auth_context import get_access_token
from mcp.server.auth.provider import AccessToken
from mcp.server.mcpserver.exceptions import ToolError
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from margent.mcp.settings import McpSettings

TIMEOUT_SECONDS = 60

ResultT = TypeVar("ResultT", bound=BaseModel)


class ApiTokenVerifier:
    async def verify_token(self, token: str) -> AccessToken | None:
        """Refuse only on a 401. Tool calls report rate limits and outages themselves."""
        with suppress(TransportError):
            response = await _get_http_client().get("/profile", headers=_build_headers(token))
            if response.status_code == HTTPStatus.UNAUTHORIZED:
                return None
        return AccessToken(token=token, client_id="personal-token", scopes=[])


async def call_api(
    result_type: type[ResultT],
    method: Literal["GET", "POST", "PATCH"],
    path: str,
    **arguments: object,
) -> ResultT:
    """Send the `arguments` that are not None, in camelCase, as the query or the JSON body."""
    access_token = get_access_token()
    if access_token is None:
        raise ToolError("The request has no bearer token")
    fields: dict[str, Any] = to_jsonable_python(
        {to_camel(name): value for name, value in arguments.items() if value is not None}
    )
    try:
        response = await _get_http_client().request(
            method,
            path,
            params=fields if method == "GET" else None,
            json=None if method == "GET" else fields,
            headers=_build_headers(access_token.token),
        )
    except TransportError as error:
        raise ToolError(f"{method} {path} got no response; retry later") from error
    if not response.is_success:
        raise ToolError(f"{method} {path} returned {response.status_code}: {response.text}")
    return result_type.model_validate_json(response.content)


@cache
def _get_http_client() -> AsyncClient:
    return AsyncClient(base_url=McpSettings().api_url, timeout=TIMEOUT_SECONDS)


def _build_headers(token: str) -> dict[bytes, bytes]:
    # As bytes, because httpx2 raises for a text value that is not ASCII.
    return {b"Authorization": f"Bearer {token}".encode()}
