"""A user's Notion integration token, and the pages that it can reach."""

from contextlib import AbstractContextManager
from itertools import islice
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import delete

from margent.core.database import db
from margent.core.encryption import decrypt_secret, encrypt_secret
from margent.exports.models import NotionConnection, NotionJob
from margent.exports.notion.client import NotionClient, NotionError, Page, open_client
from margent.exports.notion.page_writer import load_item_page_ids

MAX_LISTED_PAGE_COUNT = 30
MAX_SCANNED_PAGE_COUNT = 500


def create_connection(user_id: UUID, token: str) -> None:
    """Check `token` with Notion and store it in place of any earlier one."""
    with open_client(token) as client:
        bot = client.fetch_bot()
    connection = NotionConnection(
        user_id=user_id,
        encrypted_token=encrypt_secret(token),
        bot_id=bot.id,
        workspace_name=bot.workspace_name,
    )
    db.session.execute(delete(NotionJob).filter_by(user_id=user_id))
    db.session.merge(connection)
    db.session.commit()


def delete_connection(user_id: UUID) -> None:
    """`NotionItemPage` rows remain, so an export after reconnecting adds no duplicates."""
    db.session.execute(delete(NotionJob).filter_by(user_id=user_id))
    db.session.execute(delete(NotionConnection).filter_by(user_id=user_id))
    db.session.commit()


def get_connection(user_id: UUID) -> NotionConnection:
    connection = db.session.get(NotionConnection, user_id)
    if connection is None:
        raise NotionError("invalid_token", "No Notion token is stored")
    return connection


def open_connection(connection: NotionConnection) -> AbstractContextManager[NotionClient]:
    try:
        return open_client(decrypt_secret(connection.encrypted_token))
    except InvalidToken as error:
        raise NotionError("invalid_token", "The stored token cannot be decrypted") from error


def list_parent_pages(user_id: UUID, query: str) -> list[Page]:
    """Return the pages whose title matches `query`, without those that exports created."""
    item_page_ids = load_item_page_ids(user_id)
    with open_connection(get_connection(user_id)) as client:
        scanned_pages = islice(client.search_pages(query), MAX_SCANNED_PAGE_COUNT)
        pages = (page for page in scanned_pages if page.id not in item_page_ids)
        return list(islice(pages, MAX_LISTED_PAGE_COUNT))
