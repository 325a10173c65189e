from datetime import UTC

import pytest

from margent.imports.normalization import normalize_import
from margent.imports.parsers.source_file import SourceFile
from margent.imports.sources import parse_file
from tests.support.imports import ImportClient, encode_content


@pytest.fixture
def imports(client, run_queued_tasks):
    return ImportClient(client, run_queued_tasks)


@pytest.fixture(scope="session")
def parse_content(tmp_path_factory):
    """Parse and normalize a file's content, without the database."""
    path = tmp_path_factory.mktemp("imports") / "upload"

    def parse_upload(source, content, file_name="upload", timezone=UTC):
        path.write_bytes(encode_content(content))
        parsed = parse_file(source, SourceFile(path, file_name, timezone))
        normalize_import(parsed)
        return parsed

    return parse_upload
