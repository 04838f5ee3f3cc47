from tests.history.fixtures import store_session

__all__ = ["store_session"]
