"""Runs Alembic on the database that the caller names, or else on DATABASE_URL."""

from alembic import context

import outlap_server.app  # noqa: F401 (importing the app registers every model with Base)
from outlap_server.database import Base, create_database_engine
from outlap_server.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
