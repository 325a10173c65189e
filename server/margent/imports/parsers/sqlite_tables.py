"""Reads tables from uploaded SQLite databases, whose columns vary with the app's version."""

import sqlite3
from collections.abc import Iterator, Mapping
from contextlib import closing, contextmanager
from pathlib import Path
from typing import Literal

from margent.imports.errors import SourceError

ColumnTypes = Mapping[str, Literal["TEXT", "INTEGER", "REAL"]]


def has_table(path: Path, table_name: str) -> bool:
    """A view does not count, because reading one would run a query from the upload."""
    with _open_database(path) as database:
        statement = "SELECT 1 FROM sqlite_master WHERE type = 'table' AND name = ?"
        return database.execute(statement, [table_name]).fetchone() is not None


def read_table(path: Path, table_name: str, column_types: ColumnTypes) -> list[sqlite3.Row]:
    """Return each value as its type in `column_types`. NULL and absent columns give "" or 0."""
    if not has_table(path, table_name):
        return []
    with _open_database(path) as database:
        columns = database.execute("SELECT name FROM pragma_table_info(?)", [table_name])
        sources = {column["name"]: f"IFNULL({column['name']}, '')" for column in columns}
        expressions = (
            "CAST({} AS {}) AS {}".format(sources.get(name, "''"), column_type, name)
            for name, column_type in column_types.items()
        )
        return database.execute(f"SELECT {', '.join(expressions)} FROM {table_name}").fetchall()


@contextmanager
def _open_database(path: Path) -> Iterator[sqlite3.Connection]:
    # immutable keeps SQLite from creating -shm and -wal files, but it also ignores an existing log.
    options = "mode=ro" if Path(f"{path}-wal").exists() else "immutable=1"
    try:
        with closing(
            sqlite3.connect(f"{path.absolute().as_uri()}?{options}", uri=True)
        ) as database:
            database.row_factory = sqlite3.Row
            database.text_factory = lambda value: value.decode(errors="replace")
            yield database
    except sqlite3.DatabaseError as error:
        raise SourceError("corrupt_file", f"The database is damaged: {error}") from error
