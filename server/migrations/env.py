"""Alembic environment. The address is `database_url` in the config attributes, or DATABASE_URL."""

import os
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import margent
from margent.core.database import Base

for models_path in sorted(Path(margent.__file__).parent.glob("*/models.py")):
    import_module(f"margent.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
