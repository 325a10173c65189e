"""Parses MIME messages. No link in a message is ever followed: one may unsubscribe the user."""

import re
from dataclasses import dataclass
from email import policy
from email.headerregistry import HeaderRegistry
from email.message import EmailMessage, MIMEPart
from email.parser import BytesParser
from email.utils import parseaddr
from hashlib import sha256
from urllib.parse import unquote

from margent.content.html_tree import decode_html
from margent.content.plain_text import convert_text_to_html
from margent.content.readable import ReadableContent
from margent.content.text import normalize_line
from margent.content.urls import build_data_url
from margent.newsletters.layout import clean_email_html
from margent.newsletters.schemas import MAX_ADDRESS_LENGTH

PARSER = BytesParser(policy=policy.default)
# The structured parsers for From and Message-ID raise arbitrary exceptions on malformed values.
UNSTRUCTURED_HEADERS = HeaderRegistry(use_default_map=False)
NAMED_ADDRESS = re.compile(r"(.*)<([^<>]*)>[^<>]*")
CONTENT_ID_URL = re.compile(r"""cid:([^\s"'<>]+)""")
DOCUMENT_LANGUAGE = re.compile(r"""<html[^<>]*?\slang=["']?([\w-]+)""", re.IGNORECASE)
MAX_HEADER_LENGTH = 4000


@dataclass(frozen=True)
class MessageIdentity:
    sender_address: str
    hash: str
    """Equal for two deliveries of one message, although their Received headers differ."""


def identify_message(raw_message: bytes, envelope_sender: str) -> MessageIdentity:
    message = PARSER.parsebytes(raw_message, headersonly=True)
    # The envelope sender is usually a bounce address that changes with every issue.
    address = _parse_sender(message)[1] or normalize_line(envelope_sender)
    key = _get_header(message, "Message-ID") or (
        _get_header(message, "Date"),
        message.get_payload(),
    )
    digest = sha256(ascii((address, _get_header(message, "Subject"), key)).encode())
    return MessageIdentity(address.lower()[:MAX_ADDRESS_LENGTH], digest.hexdigest())


def parse_message(raw_message: bytes) -> ReadableContent:
    message = PARSER.parsebytes(raw_message)
    sender_name, sender_address = _parse_sender(message)
    html = _read_body(message, "html")
    language_match = DOCUMENT_LANGUAGE.search(html)
    if html.strip():
        html = _embed_attached_images(clean_email_html(html), message)
    else:
        html = convert_text_to_html(_read_body(message, "plain"))
    return ReadableContent(
        title=_get_header(message, "Subject"),
        author=sender_name or sender_address,
        html=html,
        language=language_match[1] if language_match else _get_header(message, "Content-Language"),
    )


def _get_header(message: EmailMessage, name: str) -> str:
    values = (value for key, value in message.raw_items() if key.lower() == name.lower())
    unfolded_value = " ".join(next(values, "")[:MAX_HEADER_LENGTH].split())
    return normalize_line(UNSTRUCTURED_HEADERS(name, unfolded_value))


def _parse_sender(message: EmailMessage) -> tuple[str, str]:
    """Return the display name and the address in From."""
    sender = _get_header(message, "From")
    match = NAMED_ADDRESS.fullmatch(sender)
    return (match[1].strip(' "'), match[2].strip()) if match else parseaddr(sender)


def _read_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body([subtype])
    return decode_html(_get_bytes(part), part.get_content_charset()) if part is not None else ""


def _embed_attached_images(html: str, message: EmailMessage) -> str:
    data_urls = {
        _get_header(part, "Content-ID").strip("<>"): build_data_url(
            part.get_content_type(), _get_bytes(part)
        )
        for part in message.walk()
        if part.get_content_maintype() == "image"
    }
    # Each image is embedded once, so repeated references cannot multiply the message's size.
    return CONTENT_ID_URL.sub(lambda match: data_urls.pop(unquote(match[1]), match[0]), html)


def _get_bytes(part: MIMEPart) -> bytes:
    payload = part.get_payload(decode=True)
    return payload if isinstance(payload, bytes) else b""
