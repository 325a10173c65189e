"""A requests transport that connects only to allowed addresses and stops at a deadline."""

import socket
import time
from collections.abc import Callable
from contextlib import suppress
from threading import Timer
from typing import Any

from requests.adapters import HTTPAdapter
from urllib3 import HTTPConnectionPool, HTTPSConnectionPool
from urllib3.connection import HTTPConnection, HTTPSConnection

from margent.content.address_guard import is_allowed_address
from margent.content.errors import FetchError

CONNECT_TIMEOUT_SECONDS = 10


class GuardedAdapter(HTTPAdapter):
    """Serves one fetch, including its redirects.

    Each host is resolved once and the checked address is the one connected to, which defeats DNS
    rebinding. The timeout of requests applies to each read, so a server that sends one byte at a
    time never reaches it; a timer therefore shuts the sockets down after `timeout_seconds`.
    """

    def __init__(self, *, timeout_seconds: float, allows_loopback: bool) -> None:
        super().__init__()
        self.poolmanager.pool_classes_by_scheme = _create_pool_classes(self._open_socket)
        self._allows_loopback = allows_loopback
        self._deadline = time.monotonic() + timeout_seconds
        self._sockets: list[socket.socket] = []
        self._timer = Timer(timeout_seconds, self._shut_down_sockets)
        self._timer.start()

    @property
    def is_expired(self) -> bool:
        return time.monotonic() >= self._deadline

    def close(self) -> None:
        self._timer.cancel()
        for connection in self._sockets:
            connection.close()
        super().close()

    def _open_socket(self, host: str, port: int) -> socket.socket:
        for address in self._resolve_host(host):
            timeout = min(CONNECT_TIMEOUT_SECONDS, self._deadline - time.monotonic())
            if timeout <= 0:
                break
            with suppress(OSError):
                connection = socket.create_connection((address, port), timeout)
                # TLS takes over the original descriptor, so the timer needs a duplicate.
                self._sockets.append(connection.dup())
                return connection
        raise ConnectionError(f"No address of {host} accepted a connection on port {port}")

    def _resolve_host(self, host: str) -> list[str]:
        records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
        addresses = [str(socket_address[0]) for *_, socket_address in records]
        for address in addresses:
            if not is_allowed_address(address, allows_loopback=self._allows_loopback):
                raise FetchError("blocked_address", f"{host} resolves to non-public {address}")
        return addresses

    def _shut_down_sockets(self) -> None:
        for connection in self._sockets:
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)


def _create_pool_classes(open_socket: Callable[[str, int], socket.socket]) -> dict[str, Any]:
    """Replace how connections are opened, in the way that urllib3's SOCKS support does."""

    class PlainConnection(HTTPConnection):
        def _new_conn(self) -> socket.socket:
            return open_socket(self.host, self.port)

    class TlsConnection(PlainConnection, HTTPSConnection):
        pass

    class PlainPool(HTTPConnectionPool):
        ConnectionCls = PlainConnection

    class TlsPool(HTTPSConnectionPool):
        ConnectionCls = TlsConnection

    return {"http": PlainPool, "https": TlsPool}
