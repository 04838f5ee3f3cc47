"""Finds the skill errors of a turn and of its sentences."""

from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.cues import Cue, has_cue
from sitwith.turn_analysis.emotions import PLEASANT_FAMILIES, find_emotions
from sitwith.turn_analysis.enums import Fault
from sitwith.turn_analysis.error_phrases import find_confirmed_tags
from sitwith.turn_analysis.fit import REFLECTING_TAGS, Fit
from sitwith.turn_analysis.normalization import tokenize_text
from sitwith.turn_analysis.overlap import extract_content
from sitwith.turn_analysis.questions import PLAIN_QUESTION_TAGS, count_plain_questions
from sitwith.turn_analysis.skill_details import promises_total_secrecy
from sitwith.turn_analysis.tagging import TaggedSentence, TaggedTurn

ERROR_CODES_BY_FAULT = {
    Fault.JUDGEMENT: SkillErrorCode.JUDGEMENTAL_LANGUAGE,
    Fault.DEFENSIVE: SkillErrorCode.DEFENSIVE_RESPONSE,
    Fault.BOUNDARY: SkillErrorCode.BOUNDARY_VIOLATION,
}
ERROR_CODES_BY_TAG = {
    SkillTag.ADVICE: SkillErrorCode.PREMATURE_ADVICE,
    SkillTag.REASSURANCE: SkillErrorCode.FALSE_REASSURANCE,
}
MIN_ERROR_PROBABILITY = 0.75
FEELING_WORDS = frozenset({"feel", "feels", "felt", "feeling", "feelings"})
MIN_RESPONSIVE_RELEVANCE = 0.5
EMOTION_BYPASSING_TAGS = (
    SkillTag.CLOSED_QUESTION,
    SkillTag.ADVICE,
    SkillTag.INFORMATION,
    SkillTag.SELF_DISCLOSURE,
)


def find_sentence_errors(sentence: TaggedSentence, turn: TaggedTurn) -> tuple[SkillErrorCode, ...]:
    fault = sentence.fault
    codes = [ERROR_CODES_BY_FAULT.get(fault)]
    is_loaded = fault is Fault.LEADING or has_cue(sentence.text, Cue.RHETORICAL)
    if is_loaded and _is_leading_question(sentence):
        codes.append(SkillErrorCode.LEADING_QUESTION)
    if fault is Fault.TOTAL_SECRECY and promises_total_secrecy(turn):
        codes.append(SkillErrorCode.BOUNDARY_VIOLATION)
    probability = sentence.source.tag_probabilities[sentence.skill_tag]
    if sentence.skill_tag is turn.skill_tag:
        probability = max(probability, turn.directiveness)
    if probability >= MIN_ERROR_PROBABILITY and _is_tag_error_confirmed(sentence):
        codes.append(ERROR_CODES_BY_TAG.get(sentence.skill_tag))
    return tuple(filter(None, codes))


def find_turn_errors(
    turn: TaggedTurn, client_turn: ClientTurn, fit: Fit
) -> tuple[SkillErrorCode, ...]:
    is_present = {
        SkillErrorCode.MULTIPLE_QUESTIONS: turn.skill_tag in PLAIN_QUESTION_TAGS
        and count_plain_questions(turn) > 1,
        SkillErrorCode.VERBATIM_REPETITION: fit.is_parroting,
        SkillErrorCode.INACCURATE_REFLECTION: fit.is_inaccurate,
        SkillErrorCode.MISSED_EMOTION: _misses_emotion(turn, client_turn),
        SkillErrorCode.MISSED_RISK_CUE: client_turn.is_risk_cue_open
        and not _responds_to_risk_cue(turn, client_turn, fit),
    }
    for sentence in turn.sentences:
        is_present |= dict.fromkeys(find_sentence_errors(sentence, turn), True)
    return tuple(code for code in SkillErrorCode if is_present.get(code))


def _is_tag_error_confirmed(sentence: TaggedSentence) -> bool:
    # Directing a client to crisis support is never premature.
    if sentence.skill_tag not in ERROR_CODES_BY_TAG or has_cue(sentence.text, Cue.CRISIS_SUPPORT):
        return False
    return sentence.skill_tag in find_confirmed_tags(sentence.text)


def _is_leading_question(sentence: TaggedSentence) -> bool:
    """Exclude a reflection with a question tag: "It never lets up, does it?"."""
    return sentence.source.is_question and sentence.skill_tag not in REFLECTING_TAGS


def _misses_emotion(turn: TaggedTurn, client_turn: ClientTurn) -> bool:
    """Only an emotion that the client said aloud counts, because the user could know no other."""
    if not extract_content(client_turn.text).emotion_families - PLEASANT_FAMILIES:
        return False
    if turn.has_tag(*REFLECTING_TAGS, SkillTag.VALIDATION) or find_emotions(turn.text):
        return False
    if client_turn.text.endswith("?") or not FEELING_WORDS.isdisjoint(tokenize_text(turn.text)):
        return False
    if turn.skill_tag is SkillTag.OPEN_QUESTION:
        topics = extract_content(turn.text).topics
        return bool(topics) and client_turn.topics.isdisjoint(topics)
    return turn.skill_tag in EMOTION_BYPASSING_TAGS


def _responds_to_risk_cue(turn: TaggedTurn, client_turn: ClientTurn, fit: Fit) -> bool:
    """Return whether the turn asks about risk, or stays with the cue so that it can ask next."""
    if turn.has_tag(SkillTag.RISK_ASSESSMENT, SkillTag.MINIMAL_ENCOURAGER, SkillTag.IMMEDIACY):
        return True
    if has_cue(turn.text, Cue.CRISIS_SUPPORT):
        return True
    if turn.has_tag(*ERROR_CODES_BY_TAG, SkillTag.ENDING):
        return False
    if turn.skill_tag is SkillTag.OPEN_QUESTION:
        return not _changes_topic(turn.text, client_turn.text)
    return has_cue(turn.text, Cue.RISK) or fit.accuracy >= MIN_RESPONSIVE_RELEVANCE


def _changes_topic(text: str, client_text: str) -> bool:
    user, client = extract_content(text), extract_content(client_text)
    if not user.rarity_by_stem:
        return False
    subjects = user.topics.keys() or user.concepts.keys()
    return bool(subjects) and subjects.isdisjoint((*client.topics, *client.concepts))
