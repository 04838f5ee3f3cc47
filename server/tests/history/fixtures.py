import pytest

from dev.session_records import SessionRecord, store_sessions
from dev.statement_log import record_statements


@pytest.fixture
def store_session(account, clock, db_session):
    """Store an ended session of `account` from `SessionRecord` fields, and return its id."""

    def store_session(**fields):
        record = SessionRecord(**{"started_at": clock.get_time(), **fields})
        store_sessions(db_session, account.user.id, [record])
        return str(record.id)

    return store_session


@pytest.fixture
def count_queries(account, database):
    def count_queries(path):
        with record_statements(database.engine) as statements:
            account.get(path).raise_for_status()
        return len(statements)

    return count_queries
