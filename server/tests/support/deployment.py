"""A whole server for fault tests: PostgreSQL, Redis, a worker, API processes and a mailbox."""

import os
import secrets
import signal
import sys
from importlib import import_module
from pathlib import Path
from tempfile import TemporaryDirectory

import requests
from aiosmtpd.controller import Controller
from celery import Celery

from dev.databases import migrate_database
from dev.mailbox import Mailbox
from dev.ports import find_free_port
from margent.app import DOMAINS_WITH_TASKS
from margent.core.task_queue import DEFAULT_QUEUE, celery_app
from tests.support.processes import (
    TIMEOUT_SECONDS,
    PostgresProcess,
    RedisProcess,
    ServerProcess,
    wait_until,
)

SERVER_DIRECTORY = Path(__file__).parents[2]
WORKER_COMMAND = (
    # dev.wsgi lets the worker fetch a page from loopback.
    "celery --app=dev.wsgi:celery_app worker --concurrency=1 --without-mingle --without-gossip"
)


class Deployment:
    """Beat is absent: a test calls `enqueue_periodic_tasks` instead of waiting for its schedule."""

    def __init__(self, exit_stack):
        self._exit_stack = exit_stack
        self._processes = []
        self.postgres = self._start_process(PostgresProcess(self._create_directory()))
        self.redis = self._start_process(RedisProcess(self._create_directory()))
        migrate_database(self.postgres.url)
        self.mailbox = Mailbox(self.redis.url, "")
        self._environment = self._build_environment(self._start_smtp_server())
        self._celery_client = Celery(broker=self.redis.url, set_as_current=False)
        self.worker = self._start_module(WORKER_COMMAND, self._get_worker_statistics)
        self.api_url = self.start_api_process()

    def start_api_process(self):
        """Start one more API process, and return its URL."""
        address = f"127.0.0.1:{find_free_port()}"
        self._start_module(
            f"gunicorn margent.wsgi:app --workers=1 --timeout=0 --bind={address}",
            lambda: requests.get(f"http://{address}/health", timeout=TIMEOUT_SECONDS).ok,
        )
        return f"http://{address}"

    def restart_killed_processes(self):
        for process in self._processes:
            process.start()

    def kill_pool_process(self):
        """Kill the worker's child process, as the kernel does when memory runs out."""
        (statistics,) = wait_until(self._get_worker_statistics).values()
        (pid,) = statistics["pool"]["processes"]
        os.kill(pid, signal.SIGKILL)

    def enqueue_periodic_tasks(self):
        for domain in DOMAINS_WITH_TASKS:
            import_module(f"margent.{domain}.tasks")
        for entry in celery_app.conf.beat_schedule.values():
            self._celery_client.send_task(entry["task"], queue=DEFAULT_QUEUE)

    def _get_worker_statistics(self):
        with self._celery_client.connection_for_write() as connection:
            return self._celery_client.control.inspect(limit=1, connection=connection).stats()

    def _build_environment(self, smtp_port):
        return os.environ | {
            "SECRET_KEY": secrets.token_hex(),
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": self.redis.url,
            "REDIS_KEY_PREFIX": "",
            "FILE_DIRECTORY": self._create_directory(),
            "API_URL": "https://api.margent.example",
            "WEB_URL": "https://app.margent.example",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "EMAIL_SENDER": "hello@margent.example",
            "INBOX_DOMAIN": "in.margent.example",
        }

    def _create_directory(self):
        return self._exit_stack.enter_context(TemporaryDirectory(prefix="margent_faults_"))

    def _start_smtp_server(self):
        port = find_free_port()
        controller = Controller(self.mailbox, "127.0.0.1", port, ready_timeout=TIMEOUT_SECONDS)
        controller.start()
        self._exit_stack.callback(controller.stop)
        return port

    def _start_module(self, command, ping_server):
        arguments = [sys.executable, "-m", *command.split()]
        process = ServerProcess(arguments, ping_server, cwd=SERVER_DIRECTORY, env=self._environment)
        return self._start_process(process)

    def _start_process(self, process):
        self._exit_stack.callback(process.kill)
        self._processes.append(process)
        process.start()
        return process
