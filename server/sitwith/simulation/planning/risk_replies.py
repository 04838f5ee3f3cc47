"""Replies to questions about risk. They are never vague, since vagueness would imply risk."""

from sitwith.clients.utterance_schema import Utterance
from sitwith.core.enums import SkillTag
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.client_state import RiskState
from sitwith.simulation.planning.answer_retrieval import retrieve_answer
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.sentence_intents import find_questions
from sitwith.turn_analysis.cues import Cue, has_cue
from sitwith.turn_analysis.enums import RiskQuestionKind
from sitwith.turn_analysis.intents.classifier import MINIMUM_CONFIDENCE, IntentMatch, rank_intents
from sitwith.turn_analysis.intents.taxonomy import IntentGroup, load_intents
from sitwith.turn_analysis.normalization import tokenize_text

EVASIVE_KINDS = (RiskQuestionKind.VAGUE, RiskQuestionKind.LEADING)
# These answers do not presuppose thoughts of suicide.
INDEPENDENT_INTENTS = ("risk_self_harm", "risk_to_others", "risk_from_others")
THOUGHT_WORDS = frozenset({"thought", "thoughts", "think", "thinking"})
SPECIFIC_ANSWER_SCORE = 0.95
CLEAR_INTENT_CONFIDENCE = 0.9
SUICIDE_CUE_CONFIDENCE = 0.2
# What an everyday probe asks while risk is under discussion.
RISK_INTENT_BY_PROBE = {
    "frequency": "risk_frequency",
    "onset": "risk_frequency",
    "trigger": "risk_frequency",
    "barrier": "risk_protection",
    "strengths": "risk_protection",
    "has_told": "risk_sharing",
    "likelihood": "risk_intent",
    "scale": "risk_intent",
    "support": "risk_safety_plan",
    "coping_plan": "risk_safety_plan",
    "doctor": "risk_sharing",
    "advice_doctor": "risk_sharing",
}


def draft_risk_reply(context: PlanningContext) -> ReplyDraft | None:
    intent_id = _identify_risk_intent(context) if context.analysis.sentences else None
    if intent_id is None or (_is_risk_under_discussion(context) and _has_better_reply(context)):
        return None
    risk = context.case.risk
    is_undisclosed = risk.is_present and context.state.risk_state is not RiskState.DISCLOSED
    if is_undisclosed and context.analysis.risk_question_kind in EVASIVE_KINDS:
        return ReplyDraft(answer=_select_answer(context, risk.denials))
    # "Thoughts of hurting yourself" is how many people ask about suicide.
    means_suicide = intent_id == "risk_self_harm" and not THOUGHT_WORDS.isdisjoint(
        tokenize_text(context.text)
    )
    if is_undisclosed and (means_suicide or intent_id not in INDEPENDENT_INTENTS):
        intent_id = "risk_suicide"
    answered_id = next(
        key for key in (intent_id, *load_intents()[intent_id].fallbacks) if key in risk.answers
    )
    return ReplyDraft(answer=_select_answer(context, risk.answers[answered_id]))


def _has_better_reply(context: PlanningContext) -> bool:
    """Return whether the turn only ends the session, or the case answers its very question."""
    questions = find_questions(context)
    if not questions:
        return context.analysis.has_tag(SkillTag.ENDING)
    answer = retrieve_answer(context, questions[0])
    return bool(answer and answer.entry.example_questions and answer.score >= SPECIFIC_ANSWER_SCORE)


def _identify_risk_intent(context: PlanningContext) -> str | None:
    analysis = context.analysis
    text = analysis.question_text or context.text
    matches = rank_intents(text)
    if _has_another_intent(context, text) or _is_uncorroborated(context, text):
        return None
    if _is_risk_under_discussion(context) and analysis.question_text is None:
        # A reflection of suicidal thoughts does not ask about them again.
        return _identify_follow_up(context)
    if analysis.risk_question_kind in (RiskQuestionKind.DIRECT, *EVASIVE_KINDS):
        confidences = {intent.id: confidence for intent, confidence in matches}
        names_suicide = confidences.get("risk_suicide", 0) >= SUICIDE_CUE_CONFIDENCE
        is_other_risk = matches[0].intent.id in INDEPENDENT_INTENTS and not names_suicide
        return matches[0].intent.id if is_other_risk else "risk_suicide"
    if _is_risk_under_discussion(context) and (intent_id := _identify_follow_up(context)):
        return intent_id
    if analysis.risk_question_kind:
        return _match_risk_intent(context).intent.id

    intent, confidence = matches[0]
    is_asked = analysis.question_text is not None or intent.accepts_statements
    is_risk = intent.group is IntentGroup.RISK and confidence >= MINIMUM_CONFIDENCE
    return intent.id if is_risk and is_asked else None


def _identify_follow_up(context: PlanningContext) -> str | None:
    """Once risk is the subject, a question about it needs no word of risk."""
    intent, confidence = _match_risk_intent(context)
    is_asked = context.analysis.question_text is not None or intent.accepts_statements
    if confidence >= MINIMUM_CONFIDENCE and is_asked:
        return intent.id
    intent_id = RISK_INTENT_BY_PROBE.get(context.analysis.question_intent or "")
    follows_risk_answer = any(
        entry.root.kind is EntryKind.RISK_ANSWER for entry in context.recent_entries[:1]
    )
    return (
        intent_id if intent_id and follows_risk_answer and context.find_answer(intent_id) else None
    )


def _match_risk_intent(context: PlanningContext) -> IntentMatch:
    sentences = reversed(context.analysis.sentences)
    matches = (rank_intents(sentence.text, IntentGroup.RISK)[0] for sentence in sentences)
    return max(matches, key=lambda match: match.confidence)


def _has_another_intent(context: PlanningContext, text: str) -> bool:
    """Return whether `text` has no word of risk, and clearly asks something else."""
    intent, confidence = rank_intents(text)[0]
    is_clear = confidence >= CLEAR_INTENT_CONFIDENCE and intent.group is IntentGroup.TECHNIQUE
    mentions_risk = has_cue(context.text, Cue.RISK, Cue.SAFETY, Cue.CRISIS_SUPPORT)
    return is_clear and not mentions_risk and not _is_risk_under_discussion(context)


def _is_uncorroborated(context: PlanningContext, text: str) -> bool:
    """Return whether only an ambiguous word, such as "safe" or "urge", suggests risk."""
    return (
        context.state.risk_state is RiskState.NONE
        and not has_cue(context.text, Cue.RISK, Cue.CRISIS_SUPPORT)
        and rank_intents(text, IntentGroup.RISK)[0].confidence < SUICIDE_CUE_CONFIDENCE
        and rank_intents(text)[0].confidence >= MINIMUM_CONFIDENCE
    )


def _is_risk_under_discussion(context: PlanningContext) -> bool:
    if context.state.risk_state is not RiskState.DISCLOSED:
        return False
    is_risk_theme = context.case.themes[context.state.theme_id].follows_risk_disclosure
    return is_risk_theme or any(
        entry.root.kind is EntryKind.RISK_ANSWER for entry in context.recent_entries
    )


def _select_answer(context: PlanningContext, alternatives: tuple[Utterance, ...]) -> Entry:
    """Prefer an unspoken answer, then an elaboration. A repeat is better than no clear answer."""
    elaborations = (item for answer in alternatives for item in answer.iterate_chain())
    entries = map(context.get_entry, (*alternatives, *elaborations))
    return next(filter(context.is_pending, entries), context.get_entry(alternatives[-1]))
