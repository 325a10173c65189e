"""An SMTP server that keeps outgoing email in Redis, where `GET /dev/emails` reads it."""

import asyncio
import os
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import cast

from aiosmtpd.smtp import SMTP, Envelope, Session
from pydantic import BaseModel
from redis import Redis

RETENTION_SECONDS = 24 * 3600


class StoredEmail(BaseModel):
    to: str
    subject: str
    text: str
    html: str
    headers: dict[str, str]


class Mailbox:
    def __init__(self, redis_url: str, key_prefix: str) -> None:
        self._redis = Redis.from_url(redis_url)
        self._key_prefix = f"{key_prefix}mailbox:"

    def list_emails(self, recipient: str) -> list[StoredEmail]:
        """Return the emails sent to `recipient`, newest first."""
        values = cast(list[bytes], self._redis.lrange(self._key_prefix + recipient.lower(), 0, -1))
        return [StoredEmail.model_validate_json(value) for value in values]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            email = StoredEmail(
                to=recipient,
                subject=message["Subject"],
                text=_get_body(message, "plain"),
                html=_get_body(message, "html"),
                headers=dict(message.raw_items()),
            )
            key = self._key_prefix + recipient.lower()
            self._redis.lpush(key, email.model_dump_json())
            self._redis.expire(key, RETENTION_SECONDS)
            print(f"To {recipient}: {email.subject}", flush=True)
        return "250 OK"


def _get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body([subtype])
    return str(part.get_content()) if part else ""


async def main() -> None:
    mailbox = Mailbox(os.environ["REDIS_URL"], os.environ.get("REDIS_KEY_PREFIX", "margent:"))
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", enable_SMTPUTF8=True),
        "127.0.0.1",
        int(os.environ["SMTP_PORT"]),
    )
    await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(main())
