"""Stops a transaction at a known statement, so that a fault can be injected there."""

from contextlib import contextmanager

from sqlalchemy import text

from tests.helpers import wait_until

BLOCKED_BACKENDS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@contextmanager
def lock_table(database, table_name):
    with database.begin() as db:
        db.execute(text(f"LOCK TABLE {table_name}"))
        yield


def wait_until_blocked(execute_sql):
    wait_until(lambda: execute_sql(f"SELECT pid {BLOCKED_BACKENDS}"))


def drop_blocked_connection(execute_sql):
    wait_until_blocked(execute_sql)
    execute_sql(f"SELECT pg_terminate_backend(pid, 5000) {BLOCKED_BACKENDS}")
