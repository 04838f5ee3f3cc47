"""The development API: `python -m dev.api`."""

from http import HTTPStatus

import uvicorn
from fastapi import FastAPI, HTTPException, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import AnyUrl

from dev.services import build_dev_services
from dev.settings import DevSettings
from dev.smtp_receiver import SmtpReceiver, run_smtp_receiver
from sitwith.application import create_app, warm_up_process


def create_dev_app(settings: DevSettings, smtp_receiver: SmtpReceiver) -> FastAPI:
    if "smtp_url" not in settings.model_fields_set:
        settings = settings.model_copy(update={"smtp_url": AnyUrl(smtp_receiver.url)})
    app = create_app(settings, build_dev_services(settings))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )

    @app.get("/dev/sign-in-codes/{email}", include_in_schema=False)
    async def get_sign_in_code(email: str, request: Request) -> dict[str, str]:
        """Give the end-to-end tests the last code that the receiver accepted for `email`."""
        is_local_program = (
            request.client is not None
            and request.client.host == "127.0.0.1"
            and "origin" not in request.headers
        )
        if not is_local_program or email not in smtp_receiver.codes_by_email:
            raise HTTPException(HTTPStatus.NOT_FOUND)
        return {"code": smtp_receiver.codes_by_email[email]}

    return app


def main() -> None:
    settings = DevSettings.load_from_environment()
    warm_up_process()
    with run_smtp_receiver() as smtp_receiver:
        # Every interface, so that a phone on the same network can connect.
        uvicorn.run(
            create_dev_app(settings, smtp_receiver),
            host="0.0.0.0",
            port=settings.api_port,
            access_log=False,
        )


if __name__ == "__main__":
    main()
