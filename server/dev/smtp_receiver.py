"""A local SMTP server that prints each sign-in code and delivers nothing."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from dev.ports import find_free_port


class SmtpReceiver(handlers.Message):
    def __init__(self) -> None:
        super().__init__()
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.codes_by_email: dict[str, str] = {}

    def handle_message(self, message: Message) -> None:
        email = message["X-RcptTo"]
        (code,) = re.findall(r"\d{6}", message["Subject"])
        self.codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)


@contextmanager
def run_smtp_receiver() -> Iterator[SmtpReceiver]:
    receiver = SmtpReceiver()
    controller = Controller(
        receiver, hostname="127.0.0.1", port=receiver.port, server_hostname="localhost"
    )
    controller.start()
    try:
        yield receiver
    finally:
        controller.stop()
