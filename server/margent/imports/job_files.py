"""The files of a job: its upload, and the parser's result, which Confirm reads again."""

from functools import partial
from pathlib import Path

from pydantic import TypeAdapter

from margent.core.database import run_after_commit
from margent.core.file_storage import build_user_file_key, prepare_file_path
from margent.imports.models import ImportJob
from margent.imports.parsed import ParsedImport

PARSED_IMPORT_ADAPTER = TypeAdapter(ParsedImport)


def get_upload_path(job: ImportJob) -> Path:
    return prepare_file_path(build_user_file_key(job.user_id, "imports", f"{job.id}.upload"))


def write_parsed_import(job: ImportJob, parsed: ParsedImport) -> None:
    _get_parsed_path(job).write_bytes(PARSED_IMPORT_ADAPTER.dump_json(parsed))


def read_parsed_import(job: ImportJob) -> ParsedImport:
    return PARSED_IMPORT_ADAPTER.validate_json(_get_parsed_path(job).read_bytes())


def delete_files_after_commit(job: ImportJob) -> None:
    for path in (get_upload_path(job), _get_parsed_path(job)):
        run_after_commit(partial(path.unlink, missing_ok=True))


def _get_parsed_path(job: ImportJob) -> Path:
    return get_upload_path(job).with_suffix(".json")
