"""Highlights that the browser extension reads from the Kindle notebook page."""

from margent.accounts.entitlements import require_entitlement
from margent.accounts.models import User
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.imports.models import KindleSync
from margent.imports.normalization import normalize_import
from margent.imports.parsed import ParsedImport, ParsedItem
from margent.imports.parsers.kindle_notebook import build_notebook_highlight
from margent.imports.plan import plan_import
from margent.imports.schemas import ImportCounts, KindleSyncBook, KindleSyncRequest
from margent.imports.summary import count_plan
from margent.imports.writer import write_plan
from margent.library.authors import format_authors
from margent.sync.records import lock_user


def find_last_sync(user: User) -> KindleSync | None:
    return db.session.get(KindleSync, user.id)


def apply_sync_request(user: User, request: KindleSyncRequest) -> KindleSync:
    """Import `request.books` without a preview, add the result to the sync's totals and commit."""
    lock_user(user.id)
    now = get_current_time()
    sync = find_last_sync(user) or KindleSync(user_id=user.id)
    if sync.sync_id != request.sync_id:
        sync.sync_id = request.sync_id
        sync.started_at = now
        sync.item_count = sync.highlight_count = 0
    if request.books:
        counts = _import_books(user, request, sync)
        sync.item_count += counts.item_count
        sync.highlight_count += counts.highlight_count
    sync.status = request.status
    sync.updated_at = now
    db.session.add(sync)
    db.session.commit()
    return sync


def _import_books(user: User, request: KindleSyncRequest, sync: KindleSync) -> ImportCounts:
    require_entitlement(user)
    parsed = ParsedImport([_convert_book(book) for book in request.books])
    normalize_import(parsed)
    plan = plan_import(user.id, parsed)
    write_plan(user, plan, request.review_choice, sync.started_at)
    return count_plan(plan)


def _convert_book(book: KindleSyncBook) -> ParsedItem:
    item = ParsedItem(book.title, format_authors(book.author))
    for entry in book.highlights:
        highlight = build_notebook_highlight(entry.text, entry.color, entry.page, entry.location)
        highlight.notes = (entry.note,)
        item.highlights.append(highlight)
    return item
