"""Processes that a test starts on loopback, so that it can kill and restart them."""

import os
import shutil
import signal
import subprocess
import time
from contextlib import suppress
from pathlib import Path

import psycopg
from redis import Redis, RedisError

from dev.ports import find_free_port

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2


def wait_until(get_result, interval_seconds=POLL_INTERVAL_SECONDS):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result.__qualname__} was falsy for {TIMEOUT_SECONDS} s")
        time.sleep(interval_seconds)
    return result


class ServerProcess:
    """A process with its children. `ping_server` raises a connection error until it is ready."""

    def __init__(self, arguments, ping_server, kill_signal=signal.SIGKILL, **popen_options):
        self._arguments = arguments
        self._ping_server = ping_server
        self._kill_signal = kill_signal
        self._popen_options = popen_options
        self._process = None

    def start(self):
        """Start the process unless it is running, and wait until it is ready."""
        if self._process is None:
            self._process = subprocess.Popen(
                self._arguments, process_group=0, **self._popen_options
            )
        wait_until(self._is_ready)

    def suspend(self):
        """Keep the sockets of the process open, but answer nothing."""
        os.killpg(self._process.pid, signal.SIGSTOP)

    def kill(self):
        if self._process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, self._kill_signal)
            self._process.wait()
            self._process = None

    def _is_ready(self):
        if self._process.poll() is not None:
            raise subprocess.CalledProcessError(self._process.returncode, self._arguments)
        try:
            return self._ping_server()
        except (OSError, RedisError, psycopg.OperationalError):
            return False


class RedisProcess(ServerProcess):
    """It has no persistence, so a restart loses every queued task."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}/0"
        arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(arguments, Redis.from_url(self.url).ping, cwd=directory)


class PostgresProcess(ServerProcess):
    """A new cluster in the empty `data_directory`."""

    def __init__(self, data_directory):
        port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{port}/postgres"
        bin_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        options = {"cwd": data_directory}
        if os.geteuid() == 0:  # PostgreSQL refuses to run as root.
            shutil.chown(data_directory, "postgres")
            options["user"] = "postgres"

        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.check_call(
            [bin_directory / "initdb", "--no-sync", *initdb_options, data_directory], **options
        )
        address_options = ["-h", "127.0.0.1", "-p", str(port), "--unix-socket-directories="]
        arguments = [bin_directory / "postgres", "-D", data_directory, *address_options]
        # SIGQUIT ends every backend without a checkpoint, so the next start runs crash recovery.
        super().__init__(arguments, lambda: self.execute_sql("SELECT 1"), signal.SIGQUIT, **options)

    def execute_sql(self, statement):
        """Commit `statement`, and return the count of the rows that it selected or changed."""
        with psycopg.connect(self.url) as connection:
            return connection.execute(statement).rowcount

    def block_table_writes(self, table_name):
        """Return a connection that suspends every writer of `table_name` until it is closed."""
        connection = psycopg.connect(self.url)
        connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
        return connection

    def has_blocked_writer(self):
        return self.execute_sql("SELECT FROM pg_locks WHERE locktype = 'relation' AND NOT granted")
