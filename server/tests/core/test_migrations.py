from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from margent.core.database import Base, db


def test_migrations_produce_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []
