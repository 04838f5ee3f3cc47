from typing import Annotated, Literal

from pydantic import StringConstraints

from sitwith.core.enums import Difficulty
from sitwith.core.schemas import ApiModel

ClientId = Annotated[str, StringConstraints(pattern=r"^[\w-]{1,60}$")]


class ClientSummary(ApiModel):
    """What a session shows of its client."""

    id: str
    name: str
    age: int
    pronouns: Literal["she", "he", "they"]
    topic: str
    difficulty: Difficulty
    portrait_url: str
    """Relative to the API's address, like every URL that the server returns."""
    scene_url: str


class ClientResponse(ClientSummary):
    """The public brief. It holds nothing that the client has yet to disclose."""

    tagline: str
    presenting_issue: str
    background: str
    session_number: int
    earlier_session_notes: str | None
    content_note: str | None
    suited_skills: str
    locked: bool = False
