"""Helpers that read the table definitions, so that they also cover a table that is added later."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select

from margent.core.clock import get_current_time
from margent.core.database import Base, db
from tests.support.factories import create_highlight, create_tag

VALUE_FACTORIES = {
    UUID: uuid4,
    str: lambda: uuid4().hex,
    datetime: get_current_time,
    date: lambda: get_current_time().date(),
    object: dict,
}


def populate_all_tables(user):
    """Give `user` a row in every table that has none of theirs. Return one row by table name."""
    create_highlight(user)
    create_tag(user)
    rows = {}
    for table in Base.metadata.sorted_tables:
        owner_values = _get_owner_values(table, user, rows)
        row = db.session.execute(select(table).filter_by(**owner_values)).first()
        if row is None:
            values = _build_required_values(table) | owner_values
            row = db.session.execute(table.insert().values(values).returning(table)).one()
        rows[table.name] = row._asdict()
    db.session.commit()
    return rows


def count_rows_by_table():
    return {
        table.name: db.session.scalar(select(func.count()).select_from(table))
        for table in Base.metadata.sorted_tables
    }


def _get_owner_values(table, user, parent_rows):
    if not table.foreign_keys:
        return {"email": user.email}
    return {
        key.parent.name: parent_rows[key.column.table.name][key.column.name]
        for key in table.foreign_keys
        if not key.parent.nullable
    }


def _build_required_values(table):
    return {
        column.name: VALUE_FACTORIES.get(column.type.python_type, column.type.python_type)()
        for column in table.columns
        if not (column.nullable or column.default or column.server_default)
        and column is not table.autoincrement_column
    }
