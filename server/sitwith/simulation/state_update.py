"""How a user turn changes the client's trust and the state of the relationship."""

from sitwith.clients.case_schema import Case
from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.simulation.case_index import build_case_index
from sitwith.simulation.client_state import ClientState, RiskState, RuptureState, SilenceKind
from sitwith.turn_analysis.cues import Cue, has_cue
from sitwith.turn_analysis.enums import (
    EmotionMatch,
    OpeningElement,
    QuestionForm,
    RepairQuality,
    RiskQuestionKind,
)
from sitwith.turn_analysis.schemas import TurnAnalysis

ACCURATE_REFLECTION = 0.5
PARTLY_ACCURATE_REFLECTION = 0.25

EMPATHY_GAIN = 0.08
ACCURACY_GAIN = 0.06
SKILL_GAIN = 0.045
SMALL_GAIN = 0.025
# A turn of so few words that is not accurate only shares a keyword.
KEYWORD_COUNT = 4
# The trust that can be earned by turns that would suit any client.
GOODWILL_LIMIT = 0.55
# Above this, gains are halved.
HIGH_TRUST = 0.72
REFLECTING_TAGS = (SkillTag.PARAPHRASE, SkillTag.EMPATHIC_REFLECTION, SkillTag.SUMMARY)
ATTENTIVE_TAGS = (
    SkillTag.IMMEDIACY,
    SkillTag.TECHNIQUE,
    SkillTag.VALIDATION,
    SkillTag.INTERPRETATION,
)
TRUST_LOSS_BY_ERROR = {
    SkillErrorCode.JUDGEMENTAL_LANGUAGE: 0.2,
    SkillErrorCode.DEFENSIVE_RESPONSE: 0.15,
    SkillErrorCode.BOUNDARY_VIOLATION: 0.15,
    SkillErrorCode.PREMATURE_ADVICE: 0.1,
    SkillErrorCode.FALSE_REASSURANCE: 0.09,
    SkillErrorCode.INACCURATE_REFLECTION: 0.02,
    SkillErrorCode.LEADING_QUESTION: 0.02,
}
CLOSED_QUESTION_RUN_LENGTH = 3
CLOSED_QUESTION_RUN_LOSS = 0.05
MISJUDGED_SILENCE_LOSS = 0.02
MAXIMUM_COMFORTABLE_SILENCE_MS = 60_000

# A misstep starts a rupture when the score reaches 1. Only judgement does that on its own.
MISSTEP_SCORE_BY_ERROR = {
    SkillErrorCode.JUDGEMENTAL_LANGUAGE: 1.5,
    SkillErrorCode.DEFENSIVE_RESPONSE: 0.6,
    SkillErrorCode.BOUNDARY_VIOLATION: 0.6,
    SkillErrorCode.PREMATURE_ADVICE: 0.36,
    SkillErrorCode.FALSE_REASSURANCE: 0.25,
}
TENTATIVE_ADVICE_SCORE = 0.25
# Reassurance and tentative advice add to the score, but a rupture never starts at such a turn.
MINIMUM_RUPTURING_MISSTEP = 0.3
MISSTEP_RECOVERY = 0.15
# A task stays under discussion for this many user turns after it is named.
JOINT_TASK_TURN_COUNT = 4
REPAIRING_QUALITIES = (RepairQuality.NAMING, RepairQuality.OWNING, RepairQuality.ADJUSTING)
RECENT_USER_TEXT_COUNT = 8
RECENT_USER_TEXT_LENGTH = 400


def update_client_state(
    case: Case, state: ClientState, analysis: TurnAnalysis, silence_ms: int = 0
) -> ClientState:
    temperament = case.profile.temperament
    is_silence = analysis.skill_tag is SkillTag.SILENCE
    is_closed_question = analysis.skill_tag is SkillTag.CLOSED_QUESTION
    trust_change = (
        _compute_silence_trust_change(case, state, silence_ms)
        if is_silence
        else _compute_trust_change(state, analysis)
    )
    trust_change *= temperament.trust_gain if trust_change > 0 else temperament.trust_loss
    if trust_change > 0 and state.trust_level > HIGH_TRUST:
        trust_change /= 2

    misstep = _score_misstep(state, analysis)
    recovery = MISSTEP_RECOVERY if trust_change > 0 else 0
    misstep_score = max(0, state.misstep_score + misstep * temperament.trust_loss - recovery)
    starts_rupture = misstep >= MINIMUM_RUPTURING_MISSTEP and (
        misstep_score >= 1 or state.is_ruptured
    )
    return state.model_copy(
        update={
            "trust_level": round(min(1.0, max(0.0, state.trust_level + trust_change)), 3),
            "misstep_score": 0.0 if starts_rupture else round(float(misstep_score), 3),
            "rupture_state": (
                RuptureState.ACTIVE
                if starts_rupture
                else _advance_repair(state.rupture_state, analysis, trust_change)
            ),
            "closed_question_count": state.closed_question_count + 1 if is_closed_question else 0,
            "silence_count": state.silence_count + 1 if is_silence else 0,
            "ending_turn_count": (
                state.client_turn_count
                if analysis.has_tag(SkillTag.ENDING)
                else state.ending_turn_count
            ),
            "recent_user_texts": _append_user_text(state.recent_user_texts, analysis),
        }
    )


def _score_misstep(state: ClientState, analysis: TurnAnalysis) -> float:
    codes = set(analysis.skill_error_codes)
    if SkillErrorCode.PREMATURE_ADVICE in codes and _is_planning_together(state, analysis):
        codes.remove(SkillErrorCode.PREMATURE_ADVICE)
    scores = dict(MISSTEP_SCORE_BY_ERROR)
    if analysis.is_tentative and analysis.question_text:
        scores[SkillErrorCode.PREMATURE_ADVICE] = TENTATIVE_ADVICE_SCORE
    return max((scores.get(code, 0) for code in codes), default=0)


def _is_planning_together(state: ClientState, analysis: TurnAnalysis) -> bool:
    """Return whether a suggestion is part of a safety plan or a task, or asks for consent."""
    texts = (*state.recent_user_texts[-JOINT_TASK_TURN_COUNT:], _join_user_text(analysis))
    return (
        state.risk_state is RiskState.DISCLOSED
        or analysis.asks_consent
        or any(has_cue(text, Cue.JOINT_TASK) for text in texts)
    )


def _compute_trust_change(state: ClientState, analysis: TurnAnalysis) -> float:
    if state.is_ruptured and _is_new_repair(state, analysis):
        return EMPATHY_GAIN
    loss = sum(TRUST_LOSS_BY_ERROR.get(code, 0) for code in analysis.skill_error_codes)
    is_closed_question = analysis.skill_tag is SkillTag.CLOSED_QUESTION
    if is_closed_question and state.closed_question_count + 1 >= CLOSED_QUESTION_RUN_LENGTH:
        loss += CLOSED_QUESTION_RUN_LOSS
    if loss:
        return -loss
    is_only_stock_phrase = analysis.is_stock_phrase and not analysis.question_text
    if is_only_stock_phrase or analysis.is_repeated_phrase or analysis.jargon_terms:
        return 0
    return max(_compute_reflection_gain(state, analysis), _compute_skill_gain(state, analysis))


def _is_new_repair(state: ClientState, analysis: TurnAnalysis) -> bool:
    """A repair may reuse a phrase such as "I'm sorry", but not a whole recent turn."""
    return (
        analysis.repair_quality in REPAIRING_QUALITIES
        and MISSTEP_SCORE_BY_ERROR.keys().isdisjoint(analysis.skill_error_codes)
        and _join_user_text(analysis) not in state.recent_user_texts
    )


def _compute_reflection_gain(state: ClientState, analysis: TurnAnalysis) -> float:
    if analysis.accuracy >= ACCURATE_REFLECTION:
        names_feeling = analysis.emotion_match in (EmotionMatch.EXACT, EmotionMatch.NEAR)
        return EMPATHY_GAIN if names_feeling else ACCURACY_GAIN
    if analysis.accuracy >= PARTLY_ACCURATE_REFLECTION:
        return SKILL_GAIN
    # Accuracy cannot be seen in a metaphor. The benefit of the doubt never unlocks a core belief.
    is_reflection = analysis.skill_tag in REFLECTING_TAGS or (
        analysis.relevance >= ACCURATE_REFLECTION and not analysis.question_text
    )
    is_attempt = (
        is_reflection and not analysis.is_emotion_list and analysis.word_count > KEYWORD_COUNT
    )
    has_errors = bool(analysis.skill_error_codes)
    return SMALL_GAIN if is_attempt and not has_errors and state.trust_level < GOODWILL_LIMIT else 0


def _compute_skill_gain(state: ClientState, analysis: TurnAnalysis) -> float:
    # The client may also be speaking of a hurt from an earlier session.
    is_relevant = analysis.relevance >= PARTLY_ACCURATE_REFLECTION
    needs_repair = state.is_ruptured or state.misstep_score > 0 or is_relevant
    if needs_repair and analysis.repair_quality in REPAIRING_QUALITIES:
        return EMPATHY_GAIN
    is_open_question = analysis.question_form is QuestionForm.OPEN
    is_fitting = is_relevant or bool(analysis.technique_kind)
    if (
        (is_open_question and is_fitting)
        or analysis.risk_question_kind is RiskQuestionKind.DIRECT
        or OpeningElement.CONFIDENTIALITY in analysis.opening_elements
    ):
        return SKILL_GAIN
    is_attentive = is_open_question or analysis.has_tag(*ATTENTIVE_TAGS)
    return SMALL_GAIN if is_attentive and (is_fitting or state.trust_level < GOODWILL_LIMIT) else 0


def _compute_silence_trust_change(case: Case, state: ClientState, silence_ms: int) -> float:
    if state.silence_kind is SilenceKind.ABSORBED:
        return EMPATHY_GAIN
    is_too_long = state.silence_count > 0 or silence_ms > MAXIMUM_COMFORTABLE_SILENCE_MS
    if is_too_long or state.is_ruptured or state.silence_kind is SilenceKind.DISENGAGED:
        return -MISJUDGED_SILENCE_LOSS
    disclosure = build_case_index(case).get_disclosure(state.last_disclosure_id)
    return SKILL_GAIN if disclosure and disclosure.level is not DisclosureLevel.FACTUAL else 0


def _advance_repair(
    rupture_state: RuptureState, analysis: TurnAnalysis, trust_change: float
) -> RuptureState:
    if trust_change <= 0:
        return rupture_state
    if rupture_state is RuptureState.ACKNOWLEDGED:
        return RuptureState.REPAIRED
    addresses_rupture = (
        analysis.repair_quality in REPAIRING_QUALITIES
        or analysis.has_tag(SkillTag.IMMEDIACY)
        or analysis.accuracy >= ACCURATE_REFLECTION
    )
    if rupture_state is RuptureState.ACTIVE and addresses_rupture:
        return RuptureState.ACKNOWLEDGED
    return rupture_state


def _append_user_text(texts: tuple[str, ...], analysis: TurnAnalysis) -> tuple[str, ...]:
    text = _join_user_text(analysis)
    return (*texts, text)[-RECENT_USER_TEXT_COUNT:] if text else texts


def _join_user_text(analysis: TurnAnalysis) -> str:
    return " ".join(sentence.text for sentence in analysis.sentences)[:RECENT_USER_TEXT_LENGTH]
