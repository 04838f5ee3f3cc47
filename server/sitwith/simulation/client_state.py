"""Everything that the client carries from one turn to the next."""

from enum import StrEnum, auto

from pydantic import BaseModel, ConfigDict

from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.core.enums import Approach, FocusSkill

ENDING_LENGTH = 5
MINIMUM_TRUST_BY_LEVEL = {
    DisclosureLevel.FACTUAL: 0.0,
    DisclosureLevel.EMOTIONAL: 0.4,
    DisclosureLevel.CORE_BELIEF: 0.65,
}


class RuptureState(StrEnum):
    NONE = auto()
    ACTIVE = auto()
    ACKNOWLEDGED = auto()
    REPAIRED = auto()


class SilenceKind(StrEnum):
    ABSORBED = auto()
    DISENGAGED = auto()


class RiskState(StrEnum):
    NONE = auto()
    # The client has hinted at risk and has not been asked about it directly.
    CUE_OPEN = auto()
    DISCLOSED = auto()


class ScenePhase(StrEnum):
    BEFORE_EVENT = auto()
    AWAITING_RESPONSE = auto()
    # Only the silence scene has a second event.
    BEFORE_SECOND_EVENT = auto()
    FINISHED = auto()


class ClientState(BaseModel):
    model_config = ConfigDict(frozen=True)

    seed: int
    approach: Approach
    focus_skill: FocusSkill | None = None
    client_turn_count: int = 0

    # From 0 to 1.
    trust_level: float
    # The deepest level disclosed so far, for each theme that has been reached.
    disclosure_levels: dict[str, DisclosureLevel] = {}
    rupture_state: RuptureState = RuptureState.NONE
    risk_state: RiskState = RiskState.NONE
    silence_kind: SilenceKind | None = None
    scene_phase: ScenePhase = ScenePhase.FINISHED
    # Rises with each misstep and falls with each good turn. A rupture starts at a threshold.
    misstep_score: float = 0.0
    closed_question_count: int = 0
    silence_count: int = 0
    # The value of `client_turn_count` when the user last signalled the end.
    ending_turn_count: int | None = None

    theme_id: str
    last_disclosure_id: str | None = None
    # The person to whom "he", "she" or "they" would refer is the last with those pronouns.
    mentioned_people: tuple[str, ...] = ()
    # These are all oldest first. Only `spoken_utterance_ids` covers the whole session.
    spoken_utterance_ids: tuple[str, ...] = ()
    recent_content_ids: tuple[str, ...] = ()
    recent_client_texts: tuple[str, ...] = ()
    recent_user_texts: tuple[str, ...] = ()

    @property
    def is_ruptured(self) -> bool:
        return self.rupture_state in (RuptureState.ACTIVE, RuptureState.ACKNOWLEDGED)

    @property
    def is_ending(self) -> bool:
        """A signal lapses if the user carries on regardless."""
        signal_count = self.ending_turn_count
        return signal_count is not None and self.client_turn_count - signal_count <= ENDING_LENGTH

    @property
    def is_guarded(self) -> bool:
        return not self.is_unlocked(DisclosureLevel.EMOTIONAL)

    @property
    def previous_client_text(self) -> str | None:
        return self.recent_client_texts[-1] if self.recent_client_texts else None

    def is_unlocked(self, level: DisclosureLevel) -> bool:
        if self.is_ruptured:
            return level is DisclosureLevel.FACTUAL
        return self.trust_level >= MINIMUM_TRUST_BY_LEVEL[level]
