"""What a job reports about its plan, in the preview and when it is done."""

from heapq import nlargest

from margent.accounts.models import User
from margent.imports.plan import ImportPlan
from margent.imports.schemas import (
    ImportCounts,
    ImportedItemSummary,
    ImportSummary,
    ImportWarningCount,
    SkippedEntries,
)
from margent.imports.writer import is_large_import

MAX_LISTED_ITEM_COUNT = 5


def count_plan(plan: ImportPlan) -> ImportCounts:
    new_items = [item for item in plan.items if item.stored is None]
    item_count = sum(bool(item.highlights) or item.parsed.is_standalone for item in new_items)
    return ImportCounts(
        item_count=item_count,
        note_only_item_count=len(new_items) - item_count,
        highlight_count=sum(len(item.highlights) for item in plan.items),
        note_count=len(plan.note_ids),
        duplicate_count=plan.duplicate_count,
        skipped_count=plan.skipped.total(),
    )


def summarize_plan(user: User, plan: ImportPlan) -> ImportSummary:
    changed_items = [item for item in plan.items if item.highlights or item.stored is None]
    listed_items = nlargest(MAX_LISTED_ITEM_COUNT, changed_items, lambda item: len(item.highlights))
    return ImportSummary(
        items=[
            ImportedItemSummary(
                title=item.parsed.title or item.parsed.source_url or "",
                author=item.parsed.author,
                highlight_count=len(item.highlights),
            )
            for item in listed_items
        ],
        changed_item_count=len(changed_items),
        has_only_books=all(item.parsed.type == "book" for item in changed_items),
        skipped=[
            SkippedEntries(reason=reason, count=count)
            for reason, count in plan.skipped.most_common()
            if count
        ],
        warnings=[
            ImportWarningCount(reason=reason, count=count)
            for reason, count in plan.warnings.most_common()
        ],
        needs_review_choice=is_large_import(user, count_plan(plan).highlight_count),
    )
