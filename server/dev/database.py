"""Creates and migrates databases, for the dev server, the tests and the benchmark."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, text

from outlap_server.database import create_database_engine, parse_database_url
from outlap_server.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
MAINTENANCE_DATABASE = "postgres"


class DevDatabaseSettings(DatabaseSettings):
    database_url: str = "postgresql+psycopg:///outlap"


def replace_database_name(database_url: str, name: str) -> str:
    return parse_database_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[Connection]:
    """Connects to the maintenance database of the PostgreSQL server at `database_url`."""
    engine = create_database_engine(replace_database_name(database_url, MAINTENANCE_DATABASE))
    try:
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            yield connection
    finally:
        engine.dispose()


def create_database_if_missing(database_url: str) -> None:
    name = parse_database_url(database_url).database or MAINTENANCE_DATABASE
    with connect_to_cluster(database_url) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the URL of a new, migrated database on the server at DATABASE_URL, then drops it."""
    name = f"outlap_temporary_{uuid4().hex}"
    database_url = replace_database_name(DevDatabaseSettings().database_url, name)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_cluster(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
