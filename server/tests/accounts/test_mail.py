import asyncio
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from pydantic import AnyUrl

from dev.ports import find_free_port
from sitwith.accounts.errors import MailUnavailableError
from sitwith.accounts.mail import SmtpMailer


@pytest.fixture
def services(services, settings):
    closed_port_url = AnyUrl(f"smtp://127.0.0.1:{find_free_port()}")
    return replace(services, mailer=SmtpMailer(closed_port_url, settings.mail_from))


def request_code(http_client):
    return http_client.post("/auth/codes", json={"email": "sam@example.com"})


def test_smtp_outage_is_reported(http_client):
    response = request_code(http_client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_sign_in_can_be_retried_after_many_failed_deliveries(http_client, production_services):
    for _ in range(6):
        request_code(http_client)
    state = http_client.app.state
    state.services = replace(state.services, mailer=production_services.mailer)

    assert request_code(http_client).status_code == 204


@pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")
def test_credentials_are_not_sent_without_tls(settings):
    received_credentials = []
    controller = Controller(
        Sink(),
        hostname="127.0.0.1",
        port=find_free_port(),
        auth_require_tls=False,
        authenticator=lambda *arguments: received_credentials.append(arguments[-1]),
    )
    controller.start()
    mailer = SmtpMailer(
        AnyUrl(f"smtp://sam:secret@127.0.0.1:{controller.port}"), settings.mail_from
    )

    with pytest.raises(MailUnavailableError):
        asyncio.run(mailer.send_sign_in_code("sam@example.com", "123456"))
    controller.stop()

    assert received_credentials == []
