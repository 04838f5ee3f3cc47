from tests.history.fixtures import count_queries, store_session

__all__ = ["count_queries", "store_session"]
