"""Describes how a skill was used: which technique, which parts of an opening, and so on."""

from collections.abc import Iterable, Sequence
from enum import StrEnum
from typing import TypeVar

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.cues import Cue, find_cue_matches, has_cue, names_safety_action
from sitwith.turn_analysis.enums import (
    EndingElement,
    Fault,
    OpeningElement,
    OtherKind,
    RepairQuality,
    RiskQuestionKind,
    TechniqueKind,
)
from sitwith.turn_analysis.normalization import tokenize_text
from sitwith.turn_analysis.risk_phrases import names_risk
from sitwith.turn_analysis.tagging import TaggedTurn

Kind = TypeVar("Kind", bound=StrEnum)

ENDING_CUES = {
    EndingElement.TIME_SIGNAL: Cue.TIME_SIGNAL,
    EndingElement.TAKEAWAY: Cue.TAKEAWAY,
    EndingElement.DEFERRAL: Cue.DEFERRAL,
    EndingElement.GOODBYE: Cue.GOODBYE,
}
# When a turn shows several, the first of these stands for it.
REPAIR_PRECEDENCE = (
    RepairQuality.OWNING,
    RepairQuality.ADJUSTING,
    RepairQuality.NAMING,
    RepairQuality.BARE_APOLOGY,
)
RISK_QUESTION_PRECEDENCE = (
    RiskQuestionKind.LEADING,
    RiskQuestionKind.DIRECT,
    RiskQuestionKind.FOLLOW_UP,
    RiskQuestionKind.SAFETY_PLANNING,
    RiskQuestionKind.VAGUE,
)
TECHNIQUE_KINDS = frozenset(TechniqueKind)
FAULT_KINDS = (OtherKind.JUDGEMENT, OtherKind.DEFENSIVE, OtherKind.BOUNDARY)
# The client drops the subject after small talk or an out-of-role request.
MIN_OTHER_KIND_PROBABILITY = 0.6


def find_technique_kind(turn: TaggedTurn) -> TechniqueKind | None:
    """Prefer the kind of the primary skill, and of the turn as a whole to that of one sentence."""
    main_sentences = turn.select_sentences(turn.skill_tag)
    kinds = [
        sentence.kind
        for sentence in (*main_sentences, *turn.select_sentences(*turn.secondary_tags))
    ]
    if len(main_sentences) > 1:
        kinds.insert(0, turn.source.whole.predict_kind(turn.skill_tag))
    return next((TechniqueKind(kind) for kind in kinds if kind in TECHNIQUE_KINDS), None)


def find_opening_elements(turn: TaggedTurn) -> tuple[OpeningElement, ...]:
    is_opening = turn.has_tag(SkillTag.OPENING)
    is_contracting = turn.has_tag(SkillTag.OPENING, SkillTag.INFORMATION, SkillTag.REASSURANCE)
    if not is_contracting:
        return ()
    has_confidentiality = has_cue(turn.text, Cue.CONFIDENTIALITY)
    has_invitation = has_cue(turn.text, Cue.INVITATION) or turn.has_tag(SkillTag.OPEN_QUESTION)
    is_present = {
        OpeningElement.WELCOME: is_opening and has_cue(turn.text, Cue.WELCOME),
        OpeningElement.TIME: is_opening and has_cue(turn.text, Cue.DURATION),
        OpeningElement.CONFIDENTIALITY: has_confidentiality,
        OpeningElement.CONFIDENTIALITY_LIMITS: (is_opening or has_confidentiality)
        and _states_limits(turn.text),
        OpeningElement.INVITATION: is_opening and has_invitation,
    }
    return tuple(element for element in OpeningElement if is_present[element])


def promises_total_secrecy(turn: TaggedTurn) -> bool:
    return turn.has_fault(Fault.TOTAL_SECRECY) and not _states_limits(turn.text)


def holds_boundary(turn: TaggedTurn) -> bool:
    """Return whether a sentence names a boundary and refuses in the first person."""
    return any(
        {"i", "we"}
        & set(tokenize_text(sentence.text)[max(0, match.start_index - 1) : match.end_index])
        for sentence in turn.sentences
        if has_cue(sentence.text, Cue.BOUNDARY)
        for match in find_cue_matches(sentence.text)
        if match.key == Cue.REFUSAL
    )


def find_ending_elements(turn: TaggedTurn) -> tuple[EndingElement, ...]:
    if not turn.has_tag(SkillTag.ENDING):
        return ()
    elements = [element for element, cue in ENDING_CUES.items() if has_cue(turn.text, cue)]
    # "See you next week" names the next session without keeping anything for it.
    deferrals = [sentence for sentence in turn.sentences if has_cue(sentence.text, Cue.DEFERRAL)]
    if all(has_cue(sentence.text, Cue.GOODBYE) for sentence in deferrals):
        return tuple(element for element in elements if element is not EndingElement.DEFERRAL)
    return tuple(elements)


def find_repair_quality(turn: TaggedTurn, client_turn: ClientTurn) -> RepairQuality | None:
    if turn.has_fault(Fault.DEFENSIVE):
        return RepairQuality.DEFENSIVE
    if turn.has_tag(SkillTag.RUPTURE_REPAIR):
        kinds = [sentence.kind for sentence in turn.select_sentences(SkillTag.RUPTURE_REPAIR)]
        return _select_first(REPAIR_PRECEDENCE, kinds) or RepairQuality.BARE_APOLOGY
    if turn.has_tag(SkillTag.IMMEDIACY) and client_turn.is_rupture_active:
        return RepairQuality.NAMING
    return None


def find_risk_question_kind(turn: TaggedTurn) -> RiskQuestionKind | None:
    if not turn.has_tag(SkillTag.RISK_ASSESSMENT):
        return None
    if names_safety_action(turn.text) and not names_risk(turn.text):
        return RiskQuestionKind.SAFETY_PLANNING
    kinds = [sentence.kind for sentence in turn.select_sentences(SkillTag.RISK_ASSESSMENT)]
    # A user who asks again directly has corrected an earlier leading question.
    if kinds[-1] == RiskQuestionKind.DIRECT:
        return RiskQuestionKind.DIRECT
    return _select_first(RISK_QUESTION_PRECEDENCE, kinds)


def find_other_kind(turn: TaggedTurn) -> OtherKind | None:
    faults = [sentence.fault for sentence in turn.sentences]
    if fault_kind := _select_first(FAULT_KINDS, faults):
        return fault_kind
    if turn.skill_tag is not SkillTag.OTHER:
        return None
    kind = OtherKind(turn.source.whole.predict_kind(SkillTag.OTHER))
    probability = turn.source.whole.tag_probabilities[SkillTag.OTHER]
    if kind is OtherKind.OUT_OF_ROLE and not has_cue(turn.text, Cue.OUT_OF_ROLE):
        return OtherKind.FRAGMENT
    is_confirmed = kind not in FAULT_KINDS and probability >= MIN_OTHER_KIND_PROBABILITY
    return kind if is_confirmed else OtherKind.FRAGMENT


def _states_limits(text: str) -> bool:
    return has_cue(text, Cue.LIMITS) and not has_cue(text, Cue.NO_LIMITS)


def _select_first(candidates: Iterable[Kind], labels: Sequence[str]) -> Kind | None:
    return next((candidate for candidate in candidates if candidate in labels), None)
