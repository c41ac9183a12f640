"""Starts the dev server: `python -m dev`."""

import sys

from sqlalchemy.exc import DBAPIError

from dev.database import DevDatabaseSettings, create_database_if_missing, migrate_database
from outlap_server.database import parse_database_url
from outlap_server.serve import serve_app
from outlap_server.settings import ListenSettings

ALL_INTERFACES = "0.0.0.0"  # noqa: S104 (a phone on the local network must reach this server)


def main() -> None:
    database_url = DevDatabaseSettings().database_url
    try:
        create_database_if_missing(database_url)
    except DBAPIError as error:
        sys.exit(
            f"The server did not start: PostgreSQL at {parse_database_url(database_url)} is"
            " unreachable or refused to create the database.\n"
            "Start PostgreSQL, or set DATABASE_URL. The app still runs offline.\n\n"
            f"{error.orig}"
        )
    migrate_database(database_url)
    # One worker, because the mailer keeps the codes in memory.
    serve_app("dev.app:create_dev_app", ListenSettings(host=ALL_INTERFACES, workers=1))


main()
