import re
import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, validate_email

from sitwith.core.enums import Approach
from sitwith.core.schemas import ApiModel

CODE_DIGIT_COUNT = 6
MAX_DISPLAY_NAME_LENGTH = 60


def normalize_code(code: str) -> str:
    """Remove the spaces and hyphens that a typed or pasted code can hold."""
    digits = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", code))
    if not re.fullmatch(rf"[0-9]{{{CODE_DIGIT_COUNT}}}", digits):
        raise ValueError(f"code must be {CODE_DIGIT_COUNT} digits")
    return digits


def normalize_email(email: str) -> str:
    _, address = validate_email(email.strip().replace("’", "'"))
    # The To header would decode it to a different address.
    if "=?" in address:
        raise ValueError("email must not contain a MIME encoded word")
    return address.lower()


EmailAddress = Annotated[
    str, AfterValidator(normalize_email), Field(json_schema_extra={"format": "email"})
]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
]


class CodeRequest(ApiModel):
    email: EmailAddress


class TokenRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, AfterValidator(normalize_code)]


class TokenResponse(ApiModel):
    token: str
    user_id: UUID


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    default_approach: Approach | None
    spoken_replies_enabled: bool
    disclaimer_accepted: bool
    disclaimer_accepted_at: datetime | None
    is_onboarded: bool
    """True once the notice is accepted and the name and approach are set."""
    created_at: datetime


class UserUpdate(ApiModel):
    """A field that is omitted or null keeps its value. Acceptance cannot be withdrawn."""

    display_name: DisplayName | None = None
    default_approach: Approach | None = None
    spoken_replies_enabled: bool | None = None
    disclaimer_accepted: bool | None = None
