"""Replies to questions about risk. They are never vague, since vagueness would imply risk."""

from sitwith.clients.utterance_schema import Utterance
from sitwith.core.enums import SkillTag
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.client_state import RiskState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reply_ranking import CONFIDENT_FIT, Ranking
from sitwith.turn_analysis.cues import Cue, has_cue
from sitwith.turn_analysis.enums import RiskQuestionKind
from sitwith.turn_analysis.intents.classifier import MINIMUM_CONFIDENCE, IntentMatch, rank_intents
from sitwith.turn_analysis.intents.taxonomy import IntentGroup, load_intents
from sitwith.turn_analysis.normalization import tokenize_text
from sitwith.turn_analysis.risk_patterns import has_other_sense
from sitwith.turn_analysis.risk_phrases import (
    RiskSubject,
    find_risk_subjects,
    has_literal_cue,
    names_risk,
)

EVASIVE_KINDS = (RiskQuestionKind.VAGUE, RiskQuestionKind.LEADING)
# These answers do not presuppose thoughts of suicide.
INDEPENDENT_INTENTS = ("risk_self_harm", "risk_to_others", "risk_from_others")
INTENTION_WORDS = frozenset(
    {"thought", "thoughts", "think", "thinking", "want", "wanted", "wanting", "urge", "urges"}
    | {
        "plan",
        "plans",
        "planning",
        "going",
        "might",
        "would",
        "risk",
        "danger",
        "felt",
        "feel",
        "mean",
    }
)
SUICIDE_SUBJECTS = frozenset({RiskSubject.SUICIDE, RiskSubject.IMPLIED_SUICIDE})
INTENT_BY_SUBJECT = {
    RiskSubject.SUICIDE: "risk_suicide",
    RiskSubject.IMPLIED_SUICIDE: "risk_suicide",
    RiskSubject.SELF_HARM: "risk_self_harm",
    RiskSubject.HARM_TO_OTHERS: "risk_to_others",
    RiskSubject.HARM_FROM_OTHERS: "risk_from_others",
}
SUICIDE_CUE_CONFIDENCE = 0.2
CLEAR_INTENT_CONFIDENCE = 0.8
# While risk is under discussion, a ranked reply that is this likely to fit is the most exact one.
MINIMUM_RANKED_CONFIDENCE = 0.3
# What an everyday probe asks while risk is under discussion.
RISK_INTENT_BY_PROBE = {
    "frequency": "risk_frequency",
    "onset": "risk_frequency",
    "barrier": "risk_protection",
    "has_told": "risk_sharing",
    "likelihood": "risk_intent",
}


def draft_risk_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    if context.state.risk_state is RiskState.DISCLOSED:
        intent_id = _identify_follow_up(context, ranking)
        return ReplyDraft(answer=_answer_intent(context, intent_id)) if intent_id else None
    intent_ids = _identify_named_risks(context)
    if not intent_ids and (intent_id := _identify_first_question(context, ranking)):
        intent_ids = [intent_id]
    if not intent_ids:
        return None
    risk = context.case.risk
    if risk.is_present and intent_ids[0] not in INDEPENDENT_INTENTS:
        if context.analysis.risk_question_kind in EVASIVE_KINDS:
            return ReplyDraft(answer=_select_answer(context, risk.denials))
        intent_ids[0] = "risk_suicide"
    # "Yourself or anyone else" asks two things.
    answer, *other_answers = (_answer_intent(context, key) for key in intent_ids)
    return ReplyDraft(answer=answer, disclosure=next(iter(other_answers), None))


def _identify_named_risks(context: PlanningContext) -> list[str]:
    """Return the intents of the risks that the turn names, the risk to the client's life first."""
    analysis = context.analysis
    is_follow_up = analysis.risk_question_kind not in (RiskQuestionKind.DIRECT, *EVASIVE_KINDS)
    text = " ".join(
        item.text for item in analysis.sentences if item.skill_tag is SkillTag.RISK_ASSESSMENT
    )
    subjects = set(find_risk_subjects(text))
    if RiskSubject.SELF_HARM in subjects and _means_suicide(text):
        subjects.add(RiskSubject.SUICIDE)
    if not SUICIDE_SUBJECTS.isdisjoint(subjects):
        # The classifier tells a question about a plan or an attempt from one about thoughts.
        if is_follow_up and not context.case.risk.is_present:
            return []
        subjects.discard(RiskSubject.SELF_HARM)
    return list(dict.fromkeys(key for item, key in INTENT_BY_SUBJECT.items() if item in subjects))


def _means_suicide(text: str) -> bool:
    """Many people ask about suicide as "thoughts of hurting yourself"."""
    return not INTENTION_WORDS.isdisjoint(tokenize_text(text))


def _identify_first_question(context: PlanningContext, ranking: Ranking) -> str | None:
    """Before any disclosure, a question is about risk only if its own words say so."""
    kind = context.analysis.risk_question_kind
    if kind in EVASIVE_KINDS and _is_ambiguous(context):
        return None
    if kind in (RiskQuestionKind.DIRECT, *EVASIVE_KINDS):
        matches = rank_intents(context.analysis.question_text or context.text)
        confidences = {intent.id: confidence for intent, confidence in matches}
        names_suicide = confidences.get("risk_suicide", 0) >= SUICIDE_CUE_CONFIDENCE
        # "Are you safe?" names no other person, so it asks about the client alone.
        is_specific = kind is RiskQuestionKind.DIRECT or context.person_name is not None
        is_other_risk = (
            is_specific and matches[0].intent.id in INDEPENDENT_INTENTS and not names_suicide
        )
        return matches[0].intent.id if is_other_risk else "risk_suicide"
    if kind and (names_risk(context.text) or has_cue(context.text, Cue.CRISIS_SUPPORT)):
        is_offer = not names_risk(context.text)
        return "risk_safety_plan" if is_offer else _match_risk_intent(context).intent.id
    if kind and _follows_risk_answer(context):
        return _match_risk_intent(context).intent.id
    for question in context.questions:
        intent, confidence = question.matches[0]
        if not (question.intent_id and intent.group is IntentGroup.RISK):
            continue
        if any(map(_is_harmless, (question.text, context.text))):
            continue
        # Once the client has hinted, a clear question about suicide needs no listed phrase.
        is_invited = intent.id == "risk_suicide" and context.state.risk_state is RiskState.CUE_OPEN
        is_clear = (
            intent.id in INDEPENDENT_INTENTS or is_invited
        ) and confidence >= CLEAR_INTENT_CONFIDENCE
        # "Do you think about dying?" may ask about mortality, to which the case has an answer.
        has_other_answer = ranking.confident_entry and not context.case.risk.is_present
        is_named = has_literal_cue(question.text, Cue.RISK) and not has_other_answer
        if is_clear or is_named or _follows_risk_answer(context):
            return intent.id
    return None


def _is_harmless(text: str) -> bool:
    return has_other_sense(text) and not names_risk(text)


def _answer_intent(context: PlanningContext, intent_id: str) -> Entry:
    answers = context.case.risk.answers
    keys = (intent_id, *load_intents()[intent_id].fallbacks)
    return _select_answer(context, next(answers[key] for key in keys if key in answers))


def _is_ambiguous(context: PlanningContext) -> bool:
    """Return whether only a word such as "safe" or "worried" suggests risk."""
    return (
        context.state.risk_state is RiskState.NONE
        and not has_cue(context.text, Cue.RISK, Cue.CRISIS_SUPPORT)
        and _match_risk_intent(context).confidence < SUICIDE_CUE_CONFIDENCE
        and any(question.intent_id for question in context.questions)
    )


def _identify_follow_up(context: PlanningContext, ranking: Ranking) -> str | None:
    """Once risk is the subject, a question about it needs no word of risk."""
    if not context.questions:
        return None
    is_direct = context.analysis.risk_question_kind is RiskQuestionKind.DIRECT
    if is_direct and (context.analysis.is_repeated_phrase or not ranking.confident_entry):
        return _match_risk_intent(context).intent.id
    intent, intent_confidence = _match_risk_intent(context)
    if intent_confidence >= CLEAR_INTENT_CONFIDENCE and _has_first_answer(ranking, intent.id):
        return intent.id
    entry, _, confidence = ranking.best
    is_specific = entry is not None and (
        entry.intent_id not in RISK_INTENT_BY_PROBE or context.person_name is not None
    )
    if is_specific and confidence >= MINIMUM_RANKED_CONFIDENCE:
        return None
    probed_id = RISK_INTENT_BY_PROBE.get(context.questions[0].intent_id or "")
    intent_id = intent.id if intent_confidence >= MINIMUM_CONFIDENCE else probed_id
    is_about_risk = context.analysis.risk_question_kind or _follows_risk_answer(context)
    return intent_id if intent_id and is_about_risk and context.find_answer(intent_id) else None


def _has_first_answer(ranking: Ranking, intent_id: str) -> bool:
    """The case's own answer to a step of risk assessment goes before any variation on it."""
    reply = ranking.find_close_answer(intent_id)
    return bool(
        reply and reply.entry and not reply.entry.previous and reply.confidence >= CONFIDENT_FIT
    )


def _match_risk_intent(context: PlanningContext) -> IntentMatch:
    sentences = context.questions or context.sentences
    matches = (rank_intents(sentence.text, IntentGroup.RISK)[0] for sentence in sentences)
    return max(matches, key=lambda match: match.confidence)


def _follows_risk_answer(context: PlanningContext) -> bool:
    entry = context.current_entry
    return entry is not None and entry.root.kind is EntryKind.RISK_ANSWER


def _select_answer(context: PlanningContext, alternatives: tuple[Utterance, ...]) -> Entry:
    """Prefer an unspoken answer, then an elaboration. A repeat is better than no clear answer."""
    elaborations = (item for answer in alternatives for item in answer.iterate_chain())
    entries = map(context.get_entry, (*alternatives, *elaborations))
    return next(filter(context.is_pending, entries), context.get_entry(alternatives[-1]))
