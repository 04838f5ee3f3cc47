"""The input and the result of turn analysis."""

from pydantic import BaseModel, ConfigDict

from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.turn_analysis.enums import (
    EmotionFamily,
    EmotionMatch,
    EndingElement,
    InputKind,
    OpeningElement,
    OtherKind,
    QuestionForm,
    ReflectionDepth,
    RepairQuality,
    RiskQuestionKind,
    TechniqueKind,
)


class FrozenModel(BaseModel):
    model_config = ConfigDict(frozen=True)


class TurnContext(FrozenModel):
    """Plain data from the case and the session. Analysis works without any of it."""

    client_name: str | None = None
    # Cue words and phrases by theme id.
    theme_cues: dict[str, tuple[str, ...]] = {}
    current_theme_id: str | None = None
    # Emotion words or family names of the client's last utterance, spoken or implied.
    client_emotions: tuple[str, ...] = ()
    # Emotions of the current theme. Naming one of them is never wrong.
    theme_emotions: tuple[str, ...] = ()
    key_phrase: str | None = None
    # Reflections that the case's author wrote for the client's last utterance.
    example_reflections: tuple[str, ...] = ()
    # Both are oldest first. `recent_user_texts` excludes the turn that is being analysed.
    recent_client_texts: tuple[str, ...] = ()
    recent_user_texts: tuple[str, ...] = ()
    is_risk_disclosed: bool = False
    # None means that the value is inferred from the client's previous turn.
    is_risk_cue_open: bool | None = None
    is_rupture_active: bool | None = None


class NamedEmotion(FrozenModel):
    word: str
    family: EmotionFamily


class SentenceAnalysis(FrozenModel):
    # A verbatim substring of the turn.
    text: str
    skill_tag: SkillTag
    confidence: float
    is_question: bool = False
    skill_error_codes: tuple[SkillErrorCode, ...] = ()


class TurnAnalysis(FrozenModel):
    skill_tag: SkillTag
    secondary_tags: tuple[SkillTag, ...] = ()
    skill_error_codes: tuple[SkillErrorCode, ...] = ()
    # The probability of `skill_tag`. Below 0.5 the classifier is unsure.
    confidence: float = 1.0
    sentences: tuple[SentenceAnalysis, ...] = ()
    word_count: int = 0
    input_kind: InputKind = InputKind.ENGLISH

    # The last complete question, verbatim.
    question_text: str | None = None
    question_form: QuestionForm | None = None
    question_intent: str | None = None
    theme_id: str | None = None
    theme_cue_count: int = 0

    emotions: tuple[NamedEmotion, ...] = ()
    client_emotions: tuple[NamedEmotion, ...] = ()
    emotion_match: EmotionMatch = EmotionMatch.NOT_NAMED
    # From 0 to 1, for a turn of any tag: whether it is about what the client just said.
    relevance: float = 0.0
    # From 0 to 1: how well its reflecting sentences fit what the client just said. 0.5 or more is
    # accurate. It is 0 without a reflection, and for parroting, emotion lists and stock phrases.
    accuracy: float = 0.0
    reflection_depth: ReflectionDepth = ReflectionDepth.NONE
    # From 0 (no reflection) through 1 (simple) to 2 (complex), by wording, whatever its accuracy.
    reflection_level: float = 0.0
    # From 0 to 1: whether the turn fixes, soothes or persuades from the counsellor's own frame.
    directiveness: float = 0.0
    # A second opinion on whether the turn is a reflection, independent of `skill_tag`.
    reflection_probability: float = 0.5
    is_stock_phrase: bool = False
    is_repeated_phrase: bool = False
    is_emotion_list: bool = False
    is_tentative: bool = False

    technique_kind: TechniqueKind | None = None
    asks_consent: bool = False
    opening_elements: tuple[OpeningElement, ...] = ()
    promises_total_secrecy: bool = False
    holds_boundary: bool = False
    ending_elements: tuple[EndingElement, ...] = ()
    repair_quality: RepairQuality | None = None
    risk_question_kind: RiskQuestionKind | None = None
    other_kind: OtherKind | None = None
    jargon_terms: tuple[str, ...] = ()
    is_user_at_risk: bool = False

    def has_tag(self, *skill_tags: SkillTag) -> bool:
        """Return whether the primary tag or a secondary tag is one of `skill_tags`."""
        return any(tag in skill_tags for tag in (self.skill_tag, *self.secondary_tags))
