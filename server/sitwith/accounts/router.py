from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Request

from sitwith.accounts import service, sign_in_codes, tokens
from sitwith.accounts.dependencies import CurrentTokenId, CurrentUser
from sitwith.accounts.errors import MailUnavailableError
from sitwith.accounts.mail import Mailer
from sitwith.accounts.schemas import (
    CodeRequest,
    TokenRequest,
    TokenResponse,
    UserResponse,
    UserUpdate,
)
from sitwith.core.dependencies import (
    ClockDependency,
    DatabaseDependency,
    DbSession,
    SettingsDependency,
    inject_service,
)

router = APIRouter(tags=["accounts"])


@router.post("/auth/codes", status_code=HTTPStatus.NO_CONTENT)
async def send_code(
    body: CodeRequest,
    request: Request,
    mailer: Annotated[Mailer, inject_service("mailer")],
    database: DatabaseDependency,
    settings: SettingsDependency,
    clock: ClockDependency,
) -> None:
    """E-mail a sign-in code. The answer is the same for known and unknown addresses."""
    code = sign_in_codes.generate_code()
    ip_address = request.client.host if request.client else ""
    record = await database.run_in_session(
        sign_in_codes.store_code,
        settings.jwt_secret,
        body.email,
        ip_address,
        code,
        clock.get_time(),
    )
    try:
        await mailer.send_sign_in_code(body.email, code)
    except MailUnavailableError:
        await database.run_in_session(sign_in_codes.delete_code, record)
        raise
    await database.run_in_session(sign_in_codes.activate_code, record)


@router.post("/auth/tokens")
def create_token(
    body: TokenRequest, db_session: DbSession, settings: SettingsDependency, clock: ClockDependency
) -> TokenResponse:
    """Exchange a code for a bearer token. The first sign-in creates the account."""
    now = clock.get_time()
    sign_in_codes.consume_code(db_session, settings.jwt_secret, body.email, body.code, now)
    user = service.get_or_create_user(db_session, body.email, now)
    token = tokens.issue_token(db_session, settings.jwt_secret, user, now)
    return TokenResponse(token=token, user_id=user.id)


@router.delete("/auth/tokens/current", status_code=HTTPStatus.NO_CONTENT)
def delete_current_token(
    user: CurrentUser, token_id: CurrentTokenId, db_session: DbSession
) -> None:
    tokens.revoke_token(db_session, token_id)


@router.get("/me")
async def get_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
def update_user(
    body: UserUpdate, user: CurrentUser, db_session: DbSession, clock: ClockDependency
) -> UserResponse:
    service.update_user(db_session, user, body, clock.get_time())
    return UserResponse.model_validate(user)
