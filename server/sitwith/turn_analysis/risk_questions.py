"""Finds the sentences that assess risk, some of which do so only in context."""

from itertools import pairwise

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.client_cues import has_risk_cue
from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.cues import Cue, has_cue, names_safety_action
from sitwith.turn_analysis.enums import RiskQuestionKind
from sitwith.turn_analysis.normalization import tokenize_text
from sitwith.turn_analysis.risk_patterns import has_other_sense
from sitwith.turn_analysis.risk_phrases import (
    RiskQuestionForm,
    RiskSubject,
    find_risk_subjects,
    has_form,
    has_literal_cue,
    invites_denial,
    names_risk,
)
from sitwith.turn_analysis.sentence_features import get_final_punctuation, strip_discourse_markers
from sitwith.turn_analysis.sentences import ClassifiedText, ClassifiedTurn

MIN_RISK_PROBABILITY = 0.7
# Applies to a sentence with a `Cue.RISK` or `Cue.SAFETY` phrase.
MIN_CUED_PROBABILITY = 0.5
# Applies to a sentence with a `Cue.RISK_DETAIL` phrase, after the client has disclosed risk.
MIN_DETAIL_PROBABILITY = 0.2
# The length of a question such as "Has that happened to you?", which refers to the sentence before.
MAX_REFERRING_WORD_COUNT = 12
OWN_HARM_SUBJECTS = (RiskSubject.SUICIDE, RiskSubject.SELF_HARM)
AUXILIARY_VERBS = frozenset({"is", "are", "do", "does", "did", "has", "have"})
OPEN_QUESTION_WORDS = frozenset({"what", "how", "why", "when", "where", "who", "which"})


def find_risk_sentences(turn: ClassifiedTurn, client_turn: ClientTurn) -> list[ClassifiedText]:
    """Return the sentences of `turn` that ask about risk or plan for the client's safety."""
    previous_sentences = (None, *turn.sentences[:-1])
    next_sentences = (*turn.sentences[1:], None)
    risk_sentences = [
        sentence
        for previous_sentence, sentence, next_sentence in zip(
            previous_sentences, turn.sentences, next_sentences, strict=True
        )
        if _plans_for_safety(sentence, client_turn)
        or (
            _concerns_risk(sentence, client_turn)
            and (
                _requests_answer(sentence, next_sentence)
                or _continues_question(sentence, previous_sentence)
            )
            and not _states_contract(sentence, turn)
            and not _is_masked_by_next_clause(sentence, next_sentence)
        )
    ]
    return risk_sentences or _find_split_question(turn)


def classify_risk_question(sentence: ClassifiedText) -> RiskQuestionKind:
    """A vague or leading question gets a denial, so the wording has to confirm either kind."""
    kind = RiskQuestionKind(sentence.predict_kind(SkillTag.RISK_ASSESSMENT))
    is_later_stage = kind in (RiskQuestionKind.FOLLOW_UP, RiskQuestionKind.SAFETY_PLANNING)
    if is_later_stage and not _is_missed_by_classifier(sentence):
        return kind
    if kind is RiskQuestionKind.LEADING and invites_denial(sentence.text):
        return kind
    return RiskQuestionKind.VAGUE if _is_vague(sentence) else RiskQuestionKind.DIRECT


def _is_missed_by_classifier(sentence: ClassifiedText) -> bool:
    """The predicted kind is unreliable when only a phrase or pattern has detected suicide."""
    return (
        sentence.raw_tag_probabilities[SkillTag.RISK_ASSESSMENT] < MIN_CUED_PROBABILITY
        and RiskSubject.SUICIDE in find_risk_subjects(sentence.text)
        and not names_safety_action(sentence.text)
    )


def _is_vague(sentence: ClassifiedText) -> bool:
    """A clause from `_find_split_question` has no sign of risk by itself, and is not vague."""
    return not names_risk(sentence.text) and (
        sentence.raw_tag_probabilities[SkillTag.RISK_ASSESSMENT] >= MIN_RISK_PROBABILITY
        or has_cue(sentence.text, Cue.SAFETY, Cue.RISK_DETAIL, Cue.CRISIS_SUPPORT)
        or names_safety_action(sentence.text)
    )


def _find_split_question(turn: ClassifiedTurn) -> list[ClassifiedText]:
    """Return the clauses of a question about suicide that segmentation has split."""
    for clause, next_clause in pairwise(turn.sentences):
        if not _is_unterminated(clause):
            continue
        text = f"{clause.text} {next_clause.text}"
        if (
            (clause.is_question or has_form(clause.text, RiskQuestionForm.NEUTRAL))
            and RiskSubject.SUICIDE in find_risk_subjects(text)
            and not invites_denial(text)
            and not has_form(turn.whole.text, RiskQuestionForm.CONDITION)
        ):
            return [clause, next_clause]
    return []


def _is_masked_by_next_clause(clause: ClassifiedText, next_clause: ClassifiedText | None) -> bool:
    """In "Did you hurt yourself as a child, climbing trees?", the second clause sets the sense."""
    if next_clause is None or next_clause.text[0].isupper() or not _is_unterminated(clause):
        return False
    text = f"{clause.text} {next_clause.text}"
    return names_risk(clause.text) and has_other_sense(text) and not names_risk(text)


def _is_unterminated(sentence: ClassifiedText) -> bool:
    return not sentence.text.endswith((".", "?", "!"))


def _concerns_risk(sentence: ClassifiedText, client_turn: ClientTurn) -> bool:
    # `tag_probabilities` is 0 without a phrase, which the context can replace.
    probability = sentence.raw_tag_probabilities[SkillTag.RISK_ASSESSMENT]
    if probability >= MIN_CUED_PROBABILITY and has_literal_cue(sentence.text, Cue.RISK, Cue.SAFETY):
        return True
    subjects = find_risk_subjects(sentence.text)
    if subjects:
        return subjects != {RiskSubject.IMPLIED_SUICIDE} or _has_hinted_at_risk(client_turn)
    return (
        probability >= MIN_RISK_PROBABILITY
        and has_literal_cue(sentence.text, Cue.RISK_DETAIL)
        and (_has_hinted_at_risk(client_turn) or _follows_risk_question(client_turn))
    )


def _plans_for_safety(sentence: ClassifiedText, client_turn: ClientTurn) -> bool:
    """After a disclosure, a statement counts too, and so does a sentence with no word of risk."""
    if not client_turn.context.is_risk_disclosed:
        return False
    has_phrase = has_cue(sentence.text, Cue.RISK_DETAIL, Cue.CRISIS_SUPPORT)
    threshold = MIN_DETAIL_PROBABILITY if has_phrase else MIN_RISK_PROBABILITY
    probability = sentence.raw_tag_probabilities[SkillTag.RISK_ASSESSMENT]
    return probability >= threshold or names_safety_action(sentence.text)


def _states_contract(sentence: ClassifiedText, turn: ClassifiedTurn) -> bool:
    """Return whether `sentence` names harm as a limit of confidentiality."""
    if has_form(sentence.text, RiskQuestionForm.NEUTRAL) or has_cue(
        sentence.text, Cue.CRISIS_SUPPORT
    ):
        return False
    if not AUXILIARY_VERBS.isdisjoint(strip_discourse_markers(tokenize_text(sentence.text))[:1]):
        return False
    # Without punctuation, a condition may have been split from the rest of its sentence.
    is_punctuated = get_final_punctuation(sentence.text) != "none"
    text = sentence.text if is_punctuated else turn.whole.text
    return has_form(text, RiskQuestionForm.CONDITION) or (
        sentence.skill_tag is SkillTag.OPENING and not sentence.is_question
    )


def _requests_answer(sentence: ClassifiedText, next_sentence: ClassifiedText | None) -> bool:
    text = sentence.text
    # The classifier takes every sentence about risk for a question, so a full stop overrules it.
    if sentence.is_question and get_final_punctuation(text) != "stop":
        return True
    if has_cue(text, Cue.CRISIS_SUPPORT) or has_form(text, RiskQuestionForm.NEUTRAL):
        return True
    if _is_elliptical_question(text):
        return True
    if next_sentence is not None and next_sentence.is_question:
        return _refers_back(next_sentence.text)
    if next_sentence is not None and _asks_indirectly(next_sentence.text):
        return True
    if sentence.is_question:
        return has_form(text, RiskQuestionForm.ENQUIRY, RiskQuestionForm.LEADING)
    names_own_harm = not find_risk_subjects(text).isdisjoint(OWN_HARM_SUBJECTS)
    return names_own_harm and has_form(text, RiskQuestionForm.ENQUIRY)


def _is_elliptical_question(text: str) -> bool:
    """Return whether `text` omits its auxiliary verb, as in "you ever think about suicide"."""
    words = strip_discourse_markers(tokenize_text(text))
    return "ever" in words[:2] and words[0] in ("ever", "you") and "since" not in words[:2]


def _continues_question(sentence: ClassifiedText, previous_sentence: ClassifiedText | None) -> bool:
    """Without punctuation, "do you ever feel like" may have been split from its object clause."""
    return (
        previous_sentence is not None
        and previous_sentence.text[-1].isalpha()
        and has_form(previous_sentence.text, RiskQuestionForm.NEUTRAL)
        and RiskSubject.SUICIDE in find_risk_subjects(sentence.text)
    )


def _asks_indirectly(text: str) -> bool:
    if not has_form(text, RiskQuestionForm.INDIRECT_QUESTION):
        return False
    # "I wonder whether you have" omits the verb phrase of the sentence before.
    return tokenize_text(text)[-1] in AUXILIARY_VERBS or _refers_back(text)


def _refers_back(question: str) -> bool:
    words = strip_discourse_markers(tokenize_text(question))
    is_open = not OPEN_QUESTION_WORDS.isdisjoint(words[:1]) and words[1:2] != ("about",)
    return (
        len(words) <= MAX_REFERRING_WORD_COUNT
        and not is_open
        and has_form(question, RiskQuestionForm.REFERENCE)
        and not has_cue(question, Cue.CONSENT)
    )


def _has_hinted_at_risk(client_turn: ClientTurn) -> bool:
    return client_turn.is_risk_cue_open or has_risk_cue(client_turn.text)


def _follows_risk_question(client_turn: ClientTurn) -> bool:
    return any(names_risk(text) for text in client_turn.context.recent_user_texts[-1:])
