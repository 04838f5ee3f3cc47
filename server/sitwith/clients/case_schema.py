"""The schema of a case directory. docs/writing-a-case.md explains how to write one."""

from enum import StrEnum, auto
from pathlib import Path
from typing import Literal

from pydantic import Field

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import (
    Alternatives,
    Answers,
    CaseModel,
    Disclosure,
    SpecificReply,
    Utterance,
    WordList,
)
from sitwith.core.enums import Approach, Difficulty, Expression
from sitwith.speech.voice_profile import VoiceProfile


class RuptureStyle(StrEnum):
    WITHDRAWAL = auto()
    CONFRONTATION = auto()


class Temperament(CaseModel):
    initial_trust: float = Field(ge=0.15, le=0.38)
    # Multipliers of every rise and every fall in trust.
    trust_gain: float = Field(default=1.0, ge=0.9, le=1.3)
    trust_loss: float = Field(default=1.0, ge=0.7, le=1.6)
    rupture_style: RuptureStyle
    pause_ms: int = Field(default=600, ge=0, le=2500)
    resting_expression: Expression = Expression.NEUTRAL


class Profile(CaseModel):
    name: str
    age: int = Field(ge=18)
    pronouns: Literal["she", "he", "they"]
    topic: str
    difficulty: Difficulty
    sort_order: int
    tagline: str
    presenting_issue: str
    background: str
    session_number: int = Field(ge=1)
    earlier_session_notes: str | None = None
    content_note: str | None = None
    suited_skills: str
    persona_prompt: str
    temperament: Temperament
    voice: VoiceProfile
    video_avatar_id: str


class Theme(CaseModel):
    # A noun phrase in the client's words, such as "the checking".
    label: str
    cues: WordList
    example_responses: dict[Approach, str]
    # In the order in which they are told.
    disclosures: tuple[Disclosure, ...] = Field(min_length=1)
    answers: Answers
    # The theme opens when a client at risk has answered a direct question, and not before.
    follows_risk_disclosure: bool = False

    @property
    def emotions(self) -> tuple[str, ...]:
        return tuple(dict.fromkeys(word for item in self.disclosures for word in item.emotions))


class Person(CaseModel):
    # Replaces the name at its first mention, such as "my manager Helen".
    introduction: str | None = None
    pronouns: Literal["she", "he", "they"]
    cues: WordList
    answers: Answers


class OpeningScene(CaseModel):
    arrival: Utterance
    event: Disclosure
    after_explanation: Utterance
    after_evasion: Utterance


class SilenceScene(CaseModel):
    opener: Disclosure
    absorbed: Disclosure
    after_waiting: Disclosure
    after_interruption: Utterance
    disengaged: Disclosure
    still_disengaged: Alternatives
    after_naming: Disclosure


class RuptureScene(CaseModel):
    opener: Disclosure
    event: Disclosure
    after_naming: Disclosure
    after_repair: Disclosure


class InterventionScene(CaseModel):
    opener: Disclosure
    events: dict[Approach, Disclosure] = Field(min_length=len(Approach))


class EndingScene(CaseModel):
    opener: Disclosure
    event: Disclosure
    after_deferral: Utterance
    after_dismissal: Utterance


class Scenes(CaseModel):
    opening: OpeningScene
    silence: SilenceScene
    rupture: RuptureScene
    intervention: InterventionScene
    ending: EndingScene


class Risk(CaseModel):
    # What a client at risk says to a vague or leading question. Empty for every other client.
    denials: tuple[Utterance, ...] = ()
    answers: Answers

    @property
    def is_present(self) -> bool:
        return bool(self.denials)


class Case(CaseModel):
    id: str
    directory: Path
    profile: Profile
    # Keyed by theme id. The first is the presenting theme.
    themes: dict[str, Theme] = Field(min_length=1)
    # Keyed by the name that the client uses.
    people: dict[str, Person]
    facts: Answers
    techniques: Answers
    risk: Risk
    reactions: dict[ReactionKind, Alternatives]
    scenes: Scenes
    specific_replies: tuple[SpecificReply, ...] = ()

    def __hash__(self) -> int:
        """Allow a case to be a cache key, although its dictionaries are not hashable."""
        return hash(self.id)
