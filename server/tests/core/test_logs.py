import json
import logging

import pytest
from celery import Celery

from sitwith.core.logs import create_log_handler


@pytest.fixture
def log_error(capsys):
    def write_record(*arguments, **options):
        logger = logging.Logger("test")
        logger.addHandler(create_log_handler())
        logger.error(*arguments, **options)
        return json.loads(capsys.readouterr().err)

    return write_record


def test_exception_is_logged_without_its_message(log_error):
    record = log_error("failed", exc_info=ValueError("text of a reflection"))

    assert record["exc_info"] == "<class 'ValueError'>"


def test_query_string_is_not_logged(log_error):
    record = log_error("GET %s 200", "/media/clip?signature=secret")

    assert record["message"] == "GET /media/clip 200"


def test_failed_task_is_logged_without_its_exception_message(capsys, monkeypatch):
    error = ValueError("text of a reflection")
    monkeypatch.setattr(logging.getLogger("celery"), "handlers", [create_log_handler()])

    @Celery(set_as_current=False).task(shared=False)
    def raise_error():
        raise error

    raise_error.apply()

    output = capsys.readouterr().err
    assert ("ValueError" in output, str(error) in output) == (True, False)
