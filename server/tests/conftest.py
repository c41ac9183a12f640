from contextlib import ExitStack
from dataclasses import dataclass
from itertools import count

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.orm import sessionmaker

from dev.database import create_temporary_database
from dev.mailer import ConsoleMailer
from dev.weather import CannedWeatherSource
from outlap_server.app import create_app
from outlap_server.auth.access_tokens import decode_access_token
from outlap_server.auth.logins import create_login
from outlap_server.database import Base, create_database_engine
from outlap_server.settings import Settings


@dataclass(frozen=True)
class SignedInUser:
    id: object
    email: str
    access_token: str
    refresh_token: str

    @property
    def auth_headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """An empty database, opened with `database.begin()`."""
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return sessionmaker(engine, expire_on_commit=False)


@pytest.fixture
def execute_sql(database):
    def execute(statement):
        with database.begin() as db:
            result = db.execute(text(statement))
            return result.all() if result.returns_rows else None

    return execute


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, jwt_secret="s" * 32)


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def create_client(database, settings, mailer):
    """Starts one more worker on the database. Keyword arguments override settings."""
    with ExitStack() as stack:

        def create(mailer=mailer, weather_source=None, client_host="192.0.2.1", **overrides):
            source = weather_source or CannedWeatherSource()
            app = create_app(settings.model_copy(update=overrides), mailer, source)
            return stack.enter_context(TestClient(app, client=(client_host, 50000)))

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def create_user(database, settings):
    """Signs in a new account, or another phone of the account with the given address."""
    numbers = count(1)

    def create(email=None):
        tokens = create_login(database, settings, email or f"rider{next(numbers)}@example.com")
        user_id = decode_access_token(settings, tokens.access_token).user_id
        return SignedInUser(user_id, tokens.email, tokens.access_token, tokens.refresh_token)

    return create


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def sync(client, user):
    """Posts records by kind to /sync, as `user` by default, and returns the successful body."""

    def post_sync(cursor=0, *, user=user, client=client, **records):
        body = {"cursor": cursor, "records": records}
        response = client.post("/sync", json=body, headers=user.auth_headers)
        assert response.status_code == 200, response.text
        return response.json()

    return post_sync
