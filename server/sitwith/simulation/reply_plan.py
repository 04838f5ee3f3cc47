"""What the client will say and show, decided before a generator words it."""

from enum import StrEnum, auto

from pydantic import BaseModel, ConfigDict

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import DisclosureLevel, ExampleResponses
from sitwith.core.enums import Expression


class SceneEvent(StrEnum):
    CONFIDENTIALITY_QUESTION = auto()
    ABSORBED_SILENCE = auto()
    DISENGAGED_SILENCE = auto()
    RUPTURE = auto()
    INTERVENTION_MATERIAL = auto()
    LAST_MINUTE_DISCLOSURE = auto()


class PlannedUtterance(BaseModel):
    model_config = ConfigDict(frozen=True)

    utterance_id: str
    # The authored text, with its placeholders filled and new people introduced.
    text: str


class PlannedDisclosure(PlannedUtterance):
    """What the client volunteers. An elaboration has no key phrase or example responses."""

    theme_id: str | None = None
    level: DisclosureLevel = DisclosureLevel.FACTUAL
    emotions: tuple[str, ...] = ()
    key_phrase: str | None = None
    example_responses: ExampleResponses | None = None
    is_risk_cue: bool = False


class ReplyPlan(BaseModel):
    """Up to three parts, spoken in the order reaction, answer, disclosure."""

    model_config = ConfigDict(frozen=True)

    reaction_kind: ReactionKind | None = None
    reaction: PlannedUtterance | None = None
    answer_intent: str | None = None
    answer: PlannedUtterance | None = None
    disclosure: PlannedDisclosure | None = None
    scene_event: SceneEvent | None = None
    nonverbal_cue: str | None = None
    expression: Expression = Expression.NEUTRAL
    pause_ms: int = 0

    @property
    def parts(self) -> tuple[PlannedUtterance, ...]:
        return tuple(part for part in (self.reaction, self.answer, self.disclosure) if part)

    @property
    def text(self) -> str:
        return " ".join(part.text for part in self.parts)
