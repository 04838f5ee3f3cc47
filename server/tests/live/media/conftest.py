from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from sitwith.application import create_app
from tests.support.audio_session import FakeReplyGenerator


@pytest.fixture
def services(services):
    return replace(services, reply_generator=FakeReplyGenerator())


@pytest.fixture
def reply_fields(services):
    """The fields of the client's next reply, which a test can change."""
    return services.reply_generator.fields


@pytest.fixture
def second_http_client(settings, services):
    """A client of a second application, which shares the database but not the media cache."""
    with TestClient(create_app(settings, services)) as http_client:
        yield http_client
