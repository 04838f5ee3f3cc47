from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Identity, Index
from sqlmodel import Field, SQLModel


class Reflection(SQLModel, table=True):
    __tablename__ = "reflection"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    session_id: UUID = Field(foreign_key="practice_session.id", ondelete="CASCADE", unique=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    body: str
    # Each write takes the next value of a sequence, so a reflection that is deleted and written
    # again never has a version that another device already holds.
    version: int = Field(sa_column=Column(BigInteger, Identity()))
    created_at: datetime
    updated_at: datetime
