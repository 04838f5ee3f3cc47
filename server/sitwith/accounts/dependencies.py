"""FastAPI dependencies that authenticate a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sitwith.accounts.errors import UnauthorizedError
from sitwith.accounts.models import User
from sitwith.accounts.tokens import decode_token_id, get_token_user
from sitwith.core.dependencies import ClockDependency, DatabaseDependency, SettingsDependency

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_token_id(credentials: Credentials, settings: SettingsDependency) -> UUID:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return decode_token_id(settings.jwt_secret, credentials.credentials)


CurrentTokenId = Annotated[UUID, Depends(get_current_token_id)]


async def get_current_user(
    token_id: CurrentTokenId, database: DatabaseDependency, clock: ClockDependency
) -> User:
    return await database.run_in_session(get_token_user, token_id, clock.get_time())


CurrentUser = Annotated[User, Depends(get_current_user)]
