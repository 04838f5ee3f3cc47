"""Issuing and checking six-digit sign-in codes."""

import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, func, select, update

from sitwith.accounts.errors import (
    CodeAttemptsExceededError,
    CodeRateLimitError,
    ExpiredCodeError,
    IncorrectCodeError,
)
from sitwith.accounts.models import SignInCode
from sitwith.accounts.schemas import CODE_DIGIT_COUNT

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_EMAIL = 5
MAX_CODES_PER_IP_ADDRESS = 300


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)


def compute_keyed_hash(secret: SecretStr, *values: str) -> str:
    message = "\n".join(["sign_in_code", *values])
    return hmac.digest(secret.get_secret_value().encode(), message.encode(), "sha256").hex()


def store_code(
    db_session: Session, secret: SecretStr, email: str, ip_address: str, code: str, now: datetime
) -> SignInCode:
    """Store an inactive code, unless the address or the IP address is over its hourly limit."""
    record = SignInCode(
        email_hash=compute_keyed_hash(secret, email),
        ip_address_hash=compute_keyed_hash(secret, ip_address),
        code_hash=compute_keyed_hash(secret, email, code),
        created_at=now,
    )
    # The locks make concurrent requests count each other.
    for lock_name in (record.ip_address_hash, record.email_hash):
        db_session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))

    has_same_email = col(SignInCode.email_hash) == record.email_hash
    if count_recent_codes(db_session, has_same_email, now) >= MAX_CODES_PER_EMAIL:
        raise CodeRateLimitError(f"the limit is {MAX_CODES_PER_EMAIL} codes per address per hour")
    has_same_ip_address = col(SignInCode.ip_address_hash) == record.ip_address_hash
    if count_recent_codes(db_session, has_same_ip_address, now) >= MAX_CODES_PER_IP_ADDRESS:
        raise CodeRateLimitError(
            f"the limit is {MAX_CODES_PER_IP_ADDRESS} codes per IP address per hour"
        )

    db_session.add(record)
    db_session.commit()
    return record


def count_recent_codes(db_session: Session, condition: ColumnElement[bool], now: datetime) -> int:
    is_recent = col(SignInCode.created_at) > now - RATE_LIMIT_WINDOW
    return db_session.exec(select(func.count()).where(condition, is_recent)).one()


def activate_code(db_session: Session, record: SignInCode) -> None:
    """Make a delivered code the only active code of its address."""
    db_session.exec(
        update(SignInCode)
        .where(col(SignInCode.email_hash) == record.email_hash)
        .values(is_active=col(SignInCode.id) == record.id)
    )
    db_session.commit()


def delete_code(db_session: Session, record: SignInCode) -> None:
    """Delete an undelivered code, so that it does not count toward the hourly limits."""
    db_session.exec(delete(SignInCode).where(col(SignInCode.id) == record.id))
    db_session.commit()


def consume_code(
    db_session: Session, secret: SecretStr, email: str, code: str, now: datetime
) -> None:
    """Deactivate the address's active code if `code` matches it. The caller commits a match."""
    record = db_session.exec(
        select(SignInCode)
        .where(SignInCode.email_hash == compute_keyed_hash(secret, email), SignInCode.is_active)
        .with_for_update()
    ).first()
    if record is None or now > record.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES):
        raise ExpiredCodeError(
            f"the address has no unused code from the last {CODE_LIFETIME_MINUTES} minutes"
        )
    if record.attempt_count >= MAX_ATTEMPTS:
        raise CodeAttemptsExceededError(f"the code has had max_attempts={MAX_ATTEMPTS}")
    if not hmac.compare_digest(record.code_hash, compute_keyed_hash(secret, email, code)):
        record.attempt_count += 1
        db_session.commit()
        raise IncorrectCodeError(
            f"the code is incorrect; attempts_remaining={MAX_ATTEMPTS - record.attempt_count}"
        )
    record.is_active = False
