"""Issuing, verifying and revoking bearer tokens."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import Session, bindparam, col, delete, select

from sitwith.accounts.errors import UnauthorizedError
from sitwith.accounts.models import AuthToken, User

TOKEN_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "sitwith-api"

TOKEN_USER_STATEMENT = (
    select(User)
    .join(AuthToken)
    .where(AuthToken.id == bindparam("token_id"), AuthToken.expires_at > bindparam("now"))
)


def build_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(db_session: Session, secret: SecretStr, user: User, now: datetime) -> str:
    record = AuthToken(user_id=user.id, expires_at=now + TOKEN_LIFETIME)
    db_session.add(record)
    db_session.commit()
    claims = {"jti": str(record.id), "sub": str(user.id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, build_signing_key(secret), TOKEN_ALGORITHM)


def decode_token_id(secret: SecretStr, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, build_signing_key(secret), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("the bearer token is invalid") from error
    return UUID(claims["jti"])


def get_token_user(db_session: Session, token_id: UUID, now: datetime) -> User:
    user = db_session.exec(TOKEN_USER_STATEMENT, params={"token_id": token_id, "now": now}).first()
    if user is None:
        raise UnauthorizedError("the bearer token is expired or revoked")
    return user


def revoke_token(db_session: Session, token_id: UUID) -> None:
    db_session.exec(delete(AuthToken).where(col(AuthToken.id) == token_id))
    db_session.commit()
