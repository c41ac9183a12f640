"""Starts the dev server on a database that is dropped at exit: `python -m dev.temporary`."""

import logging
import os

from dev.database import create_temporary_database
from outlap_server.serve import serve_app
from outlap_server.settings import ListenSettings


def main() -> None:
    # A line for each request would bury the output of the tests that use this server.
    logging.disable(logging.INFO)
    with create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        serve_app("dev.app:create_dev_app", ListenSettings(workers=1))


main()
