"""Builders of import files, and shortcuts for running them through the API."""

import io
import sqlite3
from contextlib import closing
from pathlib import Path
from zipfile import ZipFile

from sqlalchemy import select

from margent.core.database import db


class ImportClient:
    """Each method runs the worker and returns the job as it then is."""

    def __init__(self, client, run_queued_tasks):
        self._client = client
        self._run_queued_tasks = run_queued_tasks

    def preview_file(self, content, source="kindle", file_name="upload"):
        return self.run_job(post_file(self._client, content, source, file_name).json)

    def preview_token(self, source, token="source-token"):
        response = self._client.post("/imports", data={"source": source, "sourceToken": token})
        return self.run_job(response.json)

    def confirm_job(self, job, **body):
        return self.run_job(self._client.post(f"/imports/{job['id']}/confirm", json=body).json)

    def import_file(self, content, source="kindle", file_name="upload", **body):
        return self.confirm_job(self.preview_file(content, source, file_name), **body)

    def run_job(self, job):
        self._run_queued_tasks()
        return self._client.get(f"/imports/{job['id']}").json


def read_fixture(file_name):
    return (Path(__file__).parents[1] / "imports" / "fixtures" / file_name).read_text("utf-8")


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def post_file(client, content, source="kindle", file_name="upload"):
    file = (io.BytesIO(encode_content(content)), file_name)
    return client.post("/imports", data={"source": source, "file": file})


def list_records(model):
    return db.session.scalars(select(model).order_by(model.revision)).all()


def list_texts(item):
    return [highlight.text for highlight in item.highlights]


def build_clipping(
    text="Simplify, simplify.", *, kind="Highlight", location="10-11", title="Walden (Thoreau)"
):
    header = f"- Your {kind} on Location {location} | Added on Sunday, March 3, 2024 9:05:12 PM"
    return f"{title}\n{header}\n\n{text}\n==========\n"


def build_clippings(count, title="Walden (Thoreau)"):
    return "".join(
        build_clipping(f"{title} passage {index}.", location=10 * index + 1, title=title)
        for index in range(count)
    )


def build_zip(contents_by_name):
    stream = io.BytesIO()
    with ZipFile(stream, "w") as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return stream.getvalue()


def create_tables(database, **rows_by_table):
    for table, rows in rows_by_table.items():
        columns = list(dict.fromkeys(name for row in rows for name in row)) or ["id"]
        database.execute(f"CREATE TABLE {table} ({', '.join(columns)})")
        statement = f"INSERT INTO {table} VALUES ({', '.join('?' * len(columns))})"
        database.executemany(statement, ([row.get(name) for name in columns] for row in rows))
    database.commit()


def build_database(**rows_by_table):
    with closing(sqlite3.connect(":memory:")) as database:
        create_tables(database, **rows_by_table)
        return database.serialize()
