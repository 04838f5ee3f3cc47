from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from sitwith.core.database import build_enum_type
from sitwith.core.enums import Approach


class User(SQLModel, table=True):
    __tablename__ = "user_account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Null from the moment that deletion is requested, which releases the address.
    email: str | None = Field(unique=True)
    display_name: str | None = None
    default_approach: Approach | None = Field(default=None, sa_type=build_enum_type(Approach))
    spoken_replies_enabled: bool = True
    disclaimer_accepted_at: datetime | None = None
    created_at: datetime

    @property
    def disclaimer_accepted(self) -> bool:
        return self.disclaimer_accepted_at is not None

    @property
    def is_onboarded(self) -> bool:
        return bool(self.disclaimer_accepted and self.display_name and self.default_approach)


class SignInCode(SQLModel, table=True):
    """An issued code. The address, the IP address and the code are stored as keyed hashes."""

    __tablename__ = "sign_in_code"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email_hash: str = Field(index=True)
    ip_address_hash: str = Field(index=True)
    code_hash: str
    attempt_count: int = 0
    # True from delivery until the code is used or replaced.
    is_active: bool = False
    created_at: datetime


class AuthToken(SQLModel, table=True):
    """A signed token is valid only while its row exists."""

    __tablename__ = "auth_token"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    expires_at: datetime
