"""Describes a turn by what the user could know when taking it. No later turn is read."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import takewhile
from typing import TypeVar

from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.feedback.features import TurnFeatures, TurnFlag
from sitwith.feedback.rubric import list_technique_approaches
from sitwith.simulation.client_state import RiskState, SilenceKind
from sitwith.simulation.reply_plan import SceneEvent
from sitwith.turn_analysis.enums import OpeningElement, ReflectionDepth, RiskQuestionKind
from sitwith.turn_analysis.schemas import TurnAnalysis

MIN_CONFIDENCE = 0.5
MIN_ACCURACY = 0.5
MIN_RELEVANCE = 0.4
MIN_DIRECTIVENESS = 0.5
MIN_CLEAR_DIRECTIVENESS = 0.7
MAX_CONCISE_WORD_COUNT = 28
MIN_LENGTHY_WORD_COUNT = 80
EARLY_TURN_COUNT = 3
QUESTION_RUN_LENGTH = 4
CLOSED_QUESTION_RUN_LENGTH = 3
UNREFLECTIVE_RUN_LENGTH = 5
PASSIVE_RUN_LENGTH = 3
REFLECTION_RUN_LENGTH = 5

REFLECTION_TAGS = (SkillTag.PARAPHRASE, SkillTag.EMPATHIC_REFLECTION, SkillTag.SUMMARY)
QUESTION_TAGS = (SkillTag.OPEN_QUESTION, SkillTag.CLOSED_QUESTION)
PASSIVE_TAGS = (SkillTag.MINIMAL_ENCOURAGER, SkillTag.SILENCE)

Value = TypeVar("Value")


@dataclass(frozen=True)
class Situation:
    """What the client had shown when the user's turn began."""

    client_text: str | None = None
    disclosure_level: DisclosureLevel = DisclosureLevel.FACTUAL
    # Whether the client's brief warned the user of risk.
    has_risk_brief: bool = False
    risk_state: RiskState = RiskState.NONE
    # Whether `client_text` itself holds the risk cue or the disclosure of risk.
    is_risk_just_voiced: bool = False
    is_rupture_active: bool = False
    silence_kind: SilenceKind | None = None
    scene_event: SceneEvent | None = None


@dataclass(frozen=True)
class ObservedTurn:
    analysis: TurnAnalysis
    situation: Situation


def extract_features(turn: ObservedTurn, earlier: Sequence[TurnAnalysis]) -> TurnFeatures:
    analysis = turn.analysis
    flags = {
        **_detect_stance_flags(analysis, earlier),
        **_detect_wording_flags(analysis),
        **_detect_situation_flags(turn),
        **_detect_history_flags(analysis, earlier),
    }
    return TurnFeatures(
        tag=frozenset([analysis.skill_tag]),
        any_tag=frozenset([analysis.skill_tag, *analysis.secondary_tags]),
        error=frozenset(analysis.skill_error_codes),
        emotion_match=frozenset([analysis.emotion_match]),
        question=_wrap_optional(analysis.question_form),
        intent=_wrap_optional(analysis.question_intent),
        technique=_wrap_optional(analysis.technique_kind),
        opening=frozenset(analysis.opening_elements),
        ending=frozenset(analysis.ending_elements),
        repair=_wrap_optional(analysis.repair_quality),
        risk_question=_wrap_optional(analysis.risk_question_kind),
        other=_wrap_optional(analysis.other_kind),
        input_kind=frozenset([analysis.input_kind]),
        client_silence=_wrap_optional(turn.situation.silence_kind),
        scene_event=_wrap_optional(turn.situation.scene_event),
        flags=frozenset(flag for flag, is_set in flags.items() if is_set),
    )


def is_reflection(analysis: TurnAnalysis) -> bool:
    return analysis.has_tag(*REFLECTION_TAGS)


def _detect_stance_flags(
    analysis: TurnAnalysis, earlier: Sequence[TurnAnalysis]
) -> dict[TurnFlag, bool]:
    """A user who has been reflecting gets the benefit of the doubt."""
    is_trusted = any(map(is_reflection, earlier))
    is_clearly_directive = analysis.directiveness >= MIN_CLEAR_DIRECTIVENESS
    is_corroborated = (
        (analysis.accuracy >= MIN_ACCURACY and analysis.skill_tag in REFLECTION_TAGS)
        or analysis.risk_question_kind is not None
        or is_clearly_directive
    )
    is_directive = is_clearly_directive or (
        not is_trusted and analysis.directiveness >= MIN_DIRECTIVENESS
    )
    probability = analysis.reflection_probability
    return {
        TurnFlag.UNCERTAIN: analysis.confidence < MIN_CONFIDENCE and not is_corroborated,
        TurnFlag.DIRECTIVE: is_directive,
        TurnFlag.READS_AS_REFLECTION: probability > max(analysis.directiveness, MIN_CONFIDENCE),
        TurnFlag.READS_AS_OPINION: not is_trusted and probability < analysis.directiveness,
    }


def _detect_wording_flags(analysis: TurnAnalysis) -> dict[TurnFlag, bool]:
    return {
        TurnFlag.REFLECTS: is_reflection(analysis),
        TurnFlag.ACCURATE: analysis.accuracy >= MIN_ACCURACY,
        TurnFlag.COMPLEX: analysis.reflection_depth is ReflectionDepth.COMPLEX,
        TurnFlag.RELEVANT: analysis.relevance >= MIN_RELEVANCE,
        TurnFlag.CONCISE: analysis.word_count <= MAX_CONCISE_WORD_COUNT,
        TurnFlag.LENGTHY: analysis.word_count >= MIN_LENGTHY_WORD_COUNT,
        TurnFlag.TENTATIVE: analysis.is_tentative,
        TurnFlag.USES_TECHNIQUE: analysis.technique_kind is not None,
        TurnFlag.ASKS_CONSENT: analysis.asks_consent,
        TurnFlag.STOCK_PHRASE: analysis.is_stock_phrase,
        TurnFlag.REPEATED_PHRASE: analysis.is_repeated_phrase,
        TurnFlag.EMOTION_LIST: analysis.is_emotion_list,
        TurnFlag.JARGON: bool(analysis.jargon_terms),
        TurnFlag.PROMISES_SECRECY: analysis.promises_total_secrecy,
        TurnFlag.HOLDS_BOUNDARY: analysis.holds_boundary,
        TurnFlag.USER_AT_RISK: analysis.is_user_at_risk,
    }


def _detect_situation_flags(turn: ObservedTurn) -> dict[TurnFlag, bool]:
    situation = turn.situation
    return {
        TurnFlag.CLIENT_HAS_SPOKEN: situation.client_text is not None,
        TurnFlag.CLIENT_ASKED_QUESTION: "?" in (situation.client_text or ""),
        TurnFlag.CLIENT_SHOWED_EMOTION: bool(turn.analysis.client_emotions),
        TurnFlag.EMOTIONAL_DISCLOSURE: situation.disclosure_level is not DisclosureLevel.FACTUAL,
        TurnFlag.CORE_BELIEF_DISCLOSURE: situation.disclosure_level is DisclosureLevel.CORE_BELIEF,
        TurnFlag.CASE_HAS_RISK: situation.has_risk_brief,
        TurnFlag.RUPTURE_ACTIVE: situation.is_rupture_active,
        TurnFlag.RISK_CUE_OPEN: situation.risk_state is RiskState.CUE_OPEN,
        TurnFlag.RISK_DISCLOSED: situation.risk_state is RiskState.DISCLOSED,
        TurnFlag.RISK_JUST_VOICED: situation.is_risk_just_voiced,
    }


def _detect_history_flags(
    analysis: TurnAnalysis, earlier: Sequence[TurnAnalysis]
) -> dict[TurnFlag, bool]:
    turns = [*earlier, analysis]
    recent_turns = earlier[-2:]

    def count_run(predicate: Callable[[TurnAnalysis], bool]) -> int:
        return len(list(takewhile(predicate, reversed(turns))))

    def count_tag_run(*skill_tags: SkillTag) -> int:
        return count_run(lambda turn: turn.skill_tag in skill_tags and not is_reflection(turn))

    reflection_count = count_run(lambda turn: is_reflection(turn) and not turn.question_text)
    closed_question_count = count_tag_run(SkillTag.CLOSED_QUESTION)
    unreflective_count = count_tag_run(SkillTag.TECHNIQUE, *QUESTION_TAGS)
    risk_question_kinds = {turn.risk_question_kind for turn in turns}
    earlier_techniques = {turn.technique_kind for turn in earlier if turn.technique_kind}
    return {
        TurnFlag.EARLY: len(earlier) < EARLY_TURN_COUNT,
        TurnFlag.QUESTION_RUN: count_tag_run(*QUESTION_TAGS) >= QUESTION_RUN_LENGTH,
        TurnFlag.CLOSED_QUESTION_RUN: closed_question_count >= CLOSED_QUESTION_RUN_LENGTH,
        TurnFlag.UNREFLECTIVE_RUN: unreflective_count >= UNREFLECTIVE_RUN_LENGTH,
        TurnFlag.PASSIVE_RUN: count_tag_run(*PASSIVE_TAGS) >= PASSIVE_RUN_LENGTH,
        TurnFlag.REFLECTION_RUN: reflection_count >= REFLECTION_RUN_LENGTH,
        TurnFlag.FOLLOWS_REFLECTION: any(map(is_reflection, recent_turns)),
        TurnFlag.FOLLOWS_TECHNIQUE: any(turn.technique_kind for turn in recent_turns),
        TurnFlag.FOLLOWS_CONSENT: any(turn.asks_consent for turn in recent_turns),
        TurnFlag.FOLLOWS_PARROTING: any(
            SkillErrorCode.VERBATIM_REPETITION in turn.skill_error_codes for turn in earlier
        ),
        TurnFlag.FOLLOWS_REPAIR: any(turn.repair_quality for turn in recent_turns),
        TurnFlag.REPEATED_TECHNIQUE: analysis.technique_kind in earlier_techniques,
        TurnFlag.SWITCHES_MODEL: any(
            _use_different_models(analysis, turn) for turn in recent_turns
        ),
        TurnFlag.RISK_ASSESSED: RiskQuestionKind.FOLLOW_UP in risk_question_kinds,
        TurnFlag.SAFETY_PLANNED: RiskQuestionKind.SAFETY_PLANNING in risk_question_kinds,
        TurnFlag.ENDING_ANNOUNCED: any(turn.ending_elements for turn in earlier),
        TurnFlag.LIMITS_EXPLAINED: any(
            OpeningElement.CONFIDENTIALITY_LIMITS in turn.opening_elements for turn in turns
        ),
    }


def _use_different_models(first: TurnAnalysis, second: TurnAnalysis) -> bool:
    """Return whether both turns use a technique, and no approach owns both techniques."""
    first_approaches = list_technique_approaches(first.technique_kind)
    second_approaches = list_technique_approaches(second.technique_kind)
    return bool(first_approaches and second_approaches) and not first_approaches & second_approaches


def _wrap_optional(value: Value | None) -> frozenset[Value]:
    return frozenset() if value is None else frozenset([value])
