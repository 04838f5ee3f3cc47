"""Assigns a turn its primary and secondary skill tags."""

from dataclasses import dataclass
from functools import cached_property

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.cues import Cue, has_cue
from sitwith.turn_analysis.enums import Fault, RepairQuality, RiskQuestionKind, SkillGroup
from sitwith.turn_analysis.linear_model import get_best_label
from sitwith.turn_analysis.normalization import extract_content_stems, tokenize_text
from sitwith.turn_analysis.overlap import extract_content, measure_copied_share
from sitwith.turn_analysis.primary_tag import TurnPrediction, predict_primary_tag
from sitwith.turn_analysis.risk_questions import classify_risk_question, find_risk_sentences
from sitwith.turn_analysis.sentences import (
    DEPENDENT_KINDS,
    PENALIZED_TAGS,
    ClassifiedText,
    ClassifiedTurn,
    classify_sentences,
)
from sitwith.turn_analysis.skill_groups import SKILL_GROUPS
from sitwith.turn_analysis.trained_models import AnalysisModels

COUNSELLOR_FRAME_TAGS = (
    SkillTag.ADVICE,
    SkillTag.CHALLENGE,
    SkillTag.INFORMATION,
    SkillTag.REASSURANCE,
)
CLIENT_FRAME_TAGS = (SkillTag.MINIMAL_ENCOURAGER, SkillTag.PARAPHRASE, SkillTag.EMPATHIC_REFLECTION)
# These manage the session or keep the client safe, which is the counsellor's job.
NON_DIRECTIVE_TAGS = (
    SkillTag.OPENING,
    SkillTag.MINIMAL_ENCOURAGER,
    SkillTag.RUPTURE_REPAIR,
    SkillTag.RISK_ASSESSMENT,
    SkillTag.ENDING,
)
MIN_DIRECTIVE_PROBABILITY = 0.5
MIN_SECONDARY_TAG_PROBABILITY = 0.55
MAX_ECHO_WORD_COUNT = 4
MIN_REPEATED_SHARE = 0.85
OPENING_TURN_COUNT = 3


@dataclass(frozen=True)
class TaggedSentence:
    source: ClassifiedText
    skill_tag: SkillTag
    confidence: float

    @property
    def text(self) -> str:
        return self.source.text

    @cached_property
    def kind(self) -> str:
        if self.skill_tag is SkillTag.RISK_ASSESSMENT:
            return classify_risk_question(self.source)
        return self.source.predict_kind(self.skill_tag)

    @cached_property
    def fault(self) -> Fault:
        if self.skill_tag is SkillTag.RISK_ASSESSMENT:
            return Fault.LEADING if self.kind == RiskQuestionKind.LEADING else Fault.NONE
        fault = self.source.fault
        # "That was wrong" in a repair is said of the user's own words.
        if fault is Fault.JUDGEMENT and self.skill_tag is SkillTag.RUPTURE_REPAIR:
            return Fault.NONE
        # A harsh word in an echo or a reflection is the client's, not the user's.
        if fault is Fault.JUDGEMENT and self.skill_tag in CLIENT_FRAME_TAGS:
            return Fault.NONE
        # A repair may explain itself, as long as it is not mainly a defence.
        if fault is Fault.DEFENSIVE and self.skill_tag is SkillTag.RUPTURE_REPAIR:
            is_owned = self.kind == RepairQuality.OWNING and has_cue(self.text, Cue.APOLOGY)
            return Fault.NONE if is_owned else fault
        return fault


@dataclass(frozen=True)
class TaggedTurn:
    source: ClassifiedTurn
    skill_tag: SkillTag
    confidence: float
    directiveness: float
    sentences: tuple[TaggedSentence, ...]

    @property
    def text(self) -> str:
        return self.source.whole.text

    @cached_property
    def secondary_tags(self) -> tuple[SkillTag, ...]:
        excluded_tags = (self.skill_tag, SkillTag.OTHER, SkillTag.MINIMAL_ENCOURAGER)
        tags = (
            sentence.skill_tag
            for sentence in self.sentences
            if sentence.confidence >= MIN_SECONDARY_TAG_PROBABILITY
            and sentence.skill_tag not in excluded_tags
            and sentence.source.kind not in DEPENDENT_KINDS
        )
        return tuple(dict.fromkeys(tags))

    def has_tag(self, *skill_tags: SkillTag) -> bool:
        return not {self.skill_tag, *self.secondary_tags}.isdisjoint(skill_tags)

    def has_fault(self, fault: Fault) -> bool:
        return any(sentence.fault is fault for sentence in self.sentences)

    def select_sentences(self, *skill_tags: SkillTag) -> list[TaggedSentence]:
        return [sentence for sentence in self.sentences if sentence.skill_tag in skill_tags]


def tag_turn(text: str, client_turn: ClientTurn, models: AnalysisModels) -> TaggedTurn:
    turn = classify_sentences(text, models.sentence, models.boundary)
    prediction = predict_primary_tag(turn, client_turn, models)
    if main_sentences := find_risk_sentences(turn, client_turn):
        skill_tag = SkillTag.RISK_ASSESSMENT
    else:
        skill_tag = _apply_context(prediction.skill_tag, turn, client_turn)
        main_sentences = [_find_main_sentence(turn, skill_tag)]
    sentences = tuple(
        TaggedSentence(sentence, skill_tag, prediction.confidence)
        if sentence in main_sentences
        else _tag_secondary_sentence(sentence, prediction, client_turn)
        for sentence in turn.sentences
    )
    directiveness = 0.0 if skill_tag in NON_DIRECTIVE_TAGS else prediction.directiveness
    return TaggedTurn(turn, skill_tag, prediction.confidence, directiveness, sentences)


def _find_main_sentence(turn: ClassifiedTurn, skill_tag: SkillTag) -> ClassifiedText:
    """Return the sentence that best shows `skill_tag`, which feedback can quote."""
    return max(turn.sentences, key=lambda sentence: sentence.tag_probabilities[skill_tag])


def _tag_secondary_sentence(
    sentence: ClassifiedText, prediction: TurnPrediction, client_turn: ClientTurn
) -> TaggedSentence:
    """Within a reflection, "You need a rest" voices the client's view and is not advice."""
    # Only `find_risk_sentences` assigns the tag of risk assessment.
    probabilities = sentence.tag_probabilities | {SkillTag.RISK_ASSESSMENT: 0.0}
    is_reflection = SKILL_GROUPS[prediction.skill_tag] is SkillGroup.REFLECTION
    if is_reflection and prediction.directiveness < MIN_DIRECTIVE_PROBABILITY:
        for tag in COUNSELLOR_FRAME_TAGS:
            probabilities[SkillTag.PARAPHRASE] += probabilities.pop(tag)
    if _only_mentions_ending(sentence, prediction.skill_tag):
        del probabilities[SkillTag.ENDING]
    skill_tag = get_best_label(probabilities)
    if skill_tag in PENALIZED_TAGS and _is_copied(sentence.text, client_turn.text):
        return TaggedSentence(sentence, SkillTag.PARAPHRASE, probabilities[skill_tag])
    return TaggedSentence(sentence, skill_tag, probabilities[skill_tag])


def _only_mentions_ending(sentence: ClassifiedText, primary_tag: SkillTag) -> bool:
    """An opening may say when the session will end, and a task may name the next session."""
    is_parting = has_cue(sentence.text, Cue.TIME_SIGNAL, Cue.TAKEAWAY, Cue.GOODBYE)
    return primary_tag is SkillTag.OPENING or (primary_tag is SkillTag.TECHNIQUE and not is_parting)


def _apply_context(skill_tag: SkillTag, turn: ClassifiedTurn, client_turn: ClientTurn) -> SkillTag:
    """Correct the tags whose meaning depends on what came before."""
    text = turn.whole.text
    if skill_tag is SkillTag.RISK_ASSESSMENT:
        # `find_risk_sentences` has confirmed no sentence.
        skill_tag = get_best_label(turn.tag_scores | {SkillTag.RISK_ASSESSMENT: 0.0})
    if skill_tag is SkillTag.OPENING:
        return _resolve_opening(turn, client_turn)
    if skill_tag is not SkillTag.ENDING and _repeats_client(text, client_turn.text):
        is_echo = len(tokenize_text(text)) <= MAX_ECHO_WORD_COUNT
        return SkillTag.MINIMAL_ENCOURAGER if is_echo else SkillTag.PARAPHRASE
    if skill_tag in PENALIZED_TAGS and _is_copied(
        _find_main_sentence(turn, skill_tag).text, client_turn.text
    ):
        return get_best_label(turn.tag_scores | dict.fromkeys(PENALIZED_TAGS, 0.0))
    if skill_tag is SkillTag.RUPTURE_REPAIR and _is_sympathy(turn, client_turn):
        return SkillTag.VALIDATION
    return skill_tag


def _resolve_opening(turn: ClassifiedTurn, client_turn: ClientTurn) -> SkillTag:
    """Once the session is under way, only talk of its time or confidentiality is an opening."""
    is_early = len(client_turn.context.recent_user_texts) < OPENING_TURN_COUNT
    if is_early or has_cue(
        turn.whole.text, Cue.DURATION, Cue.CONFIDENTIALITY, Cue.ABSOLUTE_SECRECY
    ):
        return SkillTag.OPENING
    if turn.sentences[-1].is_question:
        return SkillTag.OPEN_QUESTION
    return get_best_label(turn.tag_scores | {SkillTag.OPENING: 0.0})


def _repeats_client(text: str, client_text: str) -> bool:
    return bool(extract_content_stems(text)) and _is_copied(text, client_text)


def _is_copied(text: str, client_text: str) -> bool:
    return measure_copied_share(text, client_text) >= MIN_REPEATED_SHARE


def _is_sympathy(turn: ClassifiedTurn, client_turn: ClientTurn) -> bool:
    """Return whether a bare "I'm so sorry" answers the client's bad news, not a complaint."""
    content = extract_content(client_turn.text)
    return (
        turn.whole.predict_kind(SkillTag.RUPTURE_REPAIR) == RepairQuality.BARE_APOLOGY
        and has_cue(turn.whole.text, Cue.SYMPATHY)
        and not client_turn.is_rupture_active
        and bool(content.topics)
    )
