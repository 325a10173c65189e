"""Outgoing email over SMTP."""

import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from margent.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class OutgoingEmail:
    recipient: str
    subject: str
    text: str
    html: str
    headers: dict[str, str] = field(default_factory=dict)


def send_email(email: OutgoingEmail) -> None:
    """Deliver `email`. Raises OSError (which includes SMTPException) if that fails."""
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.email_sender
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.inbox_domain)
    for name, value in email.headers.items():
        message[name] = value
    message.set_content(email.text)
    message.add_alternative(email.html, subtype="html")
    # At the default of 78, a long URL in a header is RFC 2047-encoded, which mail clients ignore.
    message.policy = message.policy.clone(max_line_length=998)

    with smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(message)
