from sqlmodel import Field, SQLModel

from sitwith.core.database import build_enum_type
from sitwith.core.enums import Difficulty


class Client(SQLModel, table=True):
    """A catalogue row, copied from a case's profile. It outlives the case, for past sessions."""

    __tablename__ = "client"

    id: str = Field(primary_key=True)
    name: str
    age: int
    pronouns: str
    topic: str
    difficulty: Difficulty = Field(sa_type=build_enum_type(Difficulty))
    sort_order: int
    tagline: str
    presenting_issue: str
    background: str
    session_number: int
    earlier_session_notes: str | None
    content_note: str | None
    suited_skills: str
    persona_prompt: str
    video_avatar_id: str
    active: bool

    @property
    def portrait_url(self) -> str:
        return f"/clients/{self.id}/portrait"

    @property
    def scene_url(self) -> str:
        return f"/clients/{self.id}/scene"
