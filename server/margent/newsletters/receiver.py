"""The SMTP server for inbound mail."""

import asyncio
import logging
import signal
import ssl
from pathlib import Path

import click
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask
from flask.cli import ScriptInfo, pass_script_info
from sqlalchemy.exc import SQLAlchemyError

from margent.core.settings import Settings
from margent.core.task_queue import enqueue_task
from margent.newsletters.service import store_email
from margent.newsletters.tasks import release_emails

MAX_MESSAGE_BYTES = 25 * 1024**2
STARTUP_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


class _InboxHandler:
    def __init__(self, app: Flask) -> None:
        self._app = app

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        """Acknowledge only after the commit. Dropped mail is acknowledged as well, so that the
        reply does not reveal which addresses exist or which senders are blocked."""
        try:
            await asyncio.to_thread(self._store_envelope, envelope)
        except SQLAlchemyError:
            logger.exception("Could not store an inbound email")
            return "451 4.3.0 The message could not be stored; try again later"
        return "250 OK"

    def _store_envelope(self, envelope: Envelope) -> None:
        raw_message = envelope.original_content or b""
        with self._app.app_context():
            for user_id in store_email(raw_message, envelope.mail_from or "", envelope.rcpt_tos):
                enqueue_task(release_emails, user_id)


class _LongLineProtocol(SMTP):
    # Many senders put a whole HTML body on one line, although RFC 5321 allows only 1,000 bytes.
    line_length_limit = MAX_MESSAGE_BYTES


class MailReceiver(Controller):
    """Listens in a background thread from `start()` until `stop()`."""

    def __init__(self, app: Flask) -> None:
        settings: Settings = app.config["SETTINGS"]
        super().__init__(
            _InboxHandler(app),
            settings.inbound_smtp_host,
            settings.inbound_smtp_port,
            server_hostname=settings.inbox_domain,
            ready_timeout=STARTUP_TIMEOUT_SECONDS,
            data_size_limit=MAX_MESSAGE_BYTES,
            tls_context=_create_tls_context(settings.content.inbound_smtp_certificate_path),
        )

    def factory(self) -> SMTP:
        return _LongLineProtocol(self.handler, **self.SMTP_kwargs)


def _create_tls_context(certificate_path: Path | None) -> ssl.SSLContext | None:
    if certificate_path is None:
        return None
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


@click.command("receive")
@pass_script_info
def receive_mail(script_info: ScriptInfo) -> None:
    """Receive newsletters over SMTP until the process is stopped."""
    MailReceiver(script_info.load_app()).start()
    signal.pause()
