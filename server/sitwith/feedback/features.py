"""The vocabulary in which rubric rules describe a turn."""

from collections.abc import Iterator
from enum import StrEnum, auto

from pydantic import BaseModel, ConfigDict

from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.simulation.client_state import SilenceKind
from sitwith.simulation.reply_plan import SceneEvent
from sitwith.turn_analysis.enums import (
    EmotionMatch,
    EndingElement,
    InputKind,
    OpeningElement,
    OtherKind,
    QuestionForm,
    RepairQuality,
    RiskQuestionKind,
    TechniqueKind,
)


class DataModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class TurnFlag(StrEnum):
    # The wording of the turn.
    UNCERTAIN = auto()
    REFLECTS = auto()
    ACCURATE = auto()
    COMPLEX = auto()
    RELEVANT = auto()
    DIRECTIVE = auto()
    READS_AS_REFLECTION = auto()
    READS_AS_OPINION = auto()
    CONCISE = auto()
    LENGTHY = auto()
    TENTATIVE = auto()
    USES_TECHNIQUE = auto()
    ASKS_CONSENT = auto()
    STOCK_PHRASE = auto()
    REPEATED_PHRASE = auto()
    EMOTION_LIST = auto()
    JARGON = auto()
    PROMISES_SECRECY = auto()
    HOLDS_BOUNDARY = auto()
    USER_AT_RISK = auto()

    # What the client had shown before the turn.
    CLIENT_HAS_SPOKEN = auto()
    CLIENT_ASKED_QUESTION = auto()
    CLIENT_SHOWED_EMOTION = auto()
    EMOTIONAL_DISCLOSURE = auto()
    CORE_BELIEF_DISCLOSURE = auto()
    CASE_HAS_RISK = auto()
    RUPTURE_ACTIVE = auto()
    RISK_CUE_OPEN = auto()
    RISK_DISCLOSED = auto()
    RISK_JUST_VOICED = auto()

    # The user's earlier turns.
    EARLY = auto()
    QUESTION_RUN = auto()
    CLOSED_QUESTION_RUN = auto()
    UNREFLECTIVE_RUN = auto()
    PASSIVE_RUN = auto()
    REFLECTION_RUN = auto()
    FOLLOWS_REFLECTION = auto()
    FOLLOWS_TECHNIQUE = auto()
    FOLLOWS_CONSENT = auto()
    FOLLOWS_PARROTING = auto()
    FOLLOWS_REPAIR = auto()
    REPEATED_TECHNIQUE = auto()
    SWITCHES_MODEL = auto()
    LIMITS_EXPLAINED = auto()
    ENDING_ANNOUNCED = auto()
    RISK_ASSESSED = auto()
    SAFETY_PLANNED = auto()


class TurnFeatures(DataModel):
    # The primary skill tag, and the tags of all sentences.
    tag: frozenset[SkillTag] = frozenset()
    any_tag: frozenset[SkillTag] = frozenset()
    error: frozenset[SkillErrorCode] = frozenset()
    emotion_match: frozenset[EmotionMatch] = frozenset()
    question: frozenset[QuestionForm] = frozenset()
    intent: frozenset[str] = frozenset()
    technique: frozenset[TechniqueKind] = frozenset()
    opening: frozenset[OpeningElement] = frozenset()
    ending: frozenset[EndingElement] = frozenset()
    repair: frozenset[RepairQuality] = frozenset()
    risk_question: frozenset[RiskQuestionKind] = frozenset()
    other: frozenset[OtherKind] = frozenset()
    input_kind: frozenset[InputKind] = frozenset()
    client_silence: frozenset[SilenceKind] = frozenset()
    scene_event: frozenset[SceneEvent] = frozenset()
    flags: frozenset[TurnFlag] = frozenset()


class Condition(DataModel):
    when: TurnFeatures = TurnFeatures()
    unless: TurnFeatures = TurnFeatures()

    def matches_features(self, features: TurnFeatures) -> bool:
        """Require all `when.flags`, one value of each other `when` field, and none of `unless`."""
        return (
            self.when.flags <= features.flags
            and all(_iterate_intersections(self.when, features))
            and not any(_iterate_intersections(self.unless, features))
        )


def _iterate_intersections(
    pattern: TurnFeatures, features: TurnFeatures
) -> Iterator[frozenset[str]]:
    return (getattr(pattern, name) & getattr(features, name) for name in pattern.model_fields_set)
