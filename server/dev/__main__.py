"""Prepare the database and run every server process until Ctrl-C."""

import os
import shlex
import sys
from argparse import ArgumentParser
from pathlib import Path

from honcho.manager import Manager

from dev.databases import (
    check_connections,
    create_database,
    migrate_database,
    use_temporary_storage,
)
from dev.environment import apply_default_environment

CELERY_COMMAND = "celery --quiet --app dev.wsgi:celery_app"
PROCESS_COMMANDS = {
    "api": "gunicorn dev.wsgi:app --bind $API_HOST:$API_PORT --log-level warning",
    "worker": f"{CELERY_COMMAND} worker --concurrency 2 --without-mingle --without-gossip",
    # It never takes bulk tasks, so a link that was just saved does not wait behind an import.
    "priority-worker": f"{CELERY_COMMAND} worker --concurrency 1 --without-mingle --without-gossip"
    " --queues default,email --hostname priority@%h",
    "inbound-mail": "flask --app dev.wsgi newsletters receive",
    "beat": f'{CELERY_COMMAND} beat --schedule "$FILE_DIRECTORY/beat-schedule"',
    "mailbox": "dev.mailbox",
    "mcp": "uvicorn margent.mcp.asgi:app --port $MCP_PORT --log-level warning",
}


def run_processes(names: list[str]) -> int:
    manager = Manager()
    for name in names:
        manager.add_process(name, f"exec {shlex.quote(sys.executable)} -m {PROCESS_COMMANDS[name]}")
    manager.loop()
    return int(manager.returncode)


def seed_database() -> None:
    # Imported here because dev.wsgi reads the environment when it is imported.
    from dev.seed import TEST_LOGINS, create_sample_account
    from dev.wsgi import app

    with app.app_context():
        for email, preset in TEST_LOGINS.items():
            create_sample_account(email, preset, timezone="UTC")
    print(f"API: {os.environ['API_URL']}")
    print(f"Web app: {os.environ['WEB_URL']}")
    print(f"MCP: {os.environ['MCP_URL']}")
    for email, preset in TEST_LOGINS.items():
        print(f"Test login ({preset}): {email}")
    print("Any other address creates a new account. Sign-in codes appear below.", flush=True)


def main() -> int:
    parser = ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--temporary", action="store_true", help="use storage that is then deleted")
    parser.add_argument("--only", nargs="+", choices=PROCESS_COMMANDS, default=[*PROCESS_COMMANDS])
    arguments = parser.parse_args()

    apply_default_environment()
    check_connections(os.environ["DATABASE_URL"], os.environ["REDIS_URL"])
    if arguments.temporary:
        os.environ["API_HOST"] = "127.0.0.1"
        with use_temporary_storage():
            migrate_database(os.environ["DATABASE_URL"])
            return run_processes(arguments.only)

    Path(os.environ["FILE_DIRECTORY"]).mkdir(parents=True, exist_ok=True)
    create_database(os.environ["DATABASE_URL"])
    migrate_database(os.environ["DATABASE_URL"])
    seed_database()
    os.environ["GUNICORN_CMD_ARGS"] = "--reload"
    return run_processes(arguments.only)


if __name__ == "__main__":
    sys.exit(main())
