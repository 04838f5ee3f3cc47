"""Replies to questions about risk. They are never vague, since vagueness would imply risk."""

from sitwith.clients.utterance_schema import Utterance
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.client_state import RiskState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reply_ranking import Ranking
from sitwith.turn_analysis.cues import Cue, has_cue
from sitwith.turn_analysis.enums import RiskQuestionKind
from sitwith.turn_analysis.intents.classifier import MINIMUM_CONFIDENCE, IntentMatch, rank_intents
from sitwith.turn_analysis.intents.taxonomy import IntentGroup, load_intents
from sitwith.turn_analysis.normalization import tokenize_text

EVASIVE_KINDS = (RiskQuestionKind.VAGUE, RiskQuestionKind.LEADING)
# These answers do not presuppose thoughts of suicide.
INDEPENDENT_INTENTS = ("risk_self_harm", "risk_to_others", "risk_from_others")
THOUGHT_WORDS = frozenset({"thought", "thoughts", "think", "thinking"})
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
    else:
        intent_id = _identify_first_question(context)
    if intent_id is None:
        return None
    risk = context.case.risk
    is_undisclosed = risk.is_present and context.state.risk_state is not RiskState.DISCLOSED
    if is_undisclosed and context.analysis.risk_question_kind in EVASIVE_KINDS:
        return ReplyDraft(answer=_select_answer(context, risk.denials))
    # "Thoughts of hurting yourself" is how many people ask about suicide.
    means_suicide = intent_id == "risk_self_harm" and not THOUGHT_WORDS.isdisjoint(
        tokenize_text(context.text)
    )
    is_first_question = context.state.risk_state is not RiskState.DISCLOSED
    if (is_first_question and means_suicide) or (
        is_undisclosed and intent_id not in INDEPENDENT_INTENTS
    ):
        intent_id = "risk_suicide"
    answered_id = next(
        key for key in (intent_id, *load_intents()[intent_id].fallbacks) if key in risk.answers
    )
    return ReplyDraft(answer=_select_answer(context, risk.answers[answered_id]))


def _identify_first_question(context: PlanningContext) -> str | None:
    """Before any disclosure, a question is about risk only if its own words say so."""
    kind = context.analysis.risk_question_kind
    if kind in EVASIVE_KINDS and _is_ambiguous(context):
        return None
    if kind in (RiskQuestionKind.DIRECT, *EVASIVE_KINDS):
        matches = rank_intents(context.analysis.question_text or context.text)
        confidences = {intent.id: confidence for intent, confidence in matches}
        names_suicide = confidences.get("risk_suicide", 0) >= SUICIDE_CUE_CONFIDENCE
        is_other_risk = matches[0].intent.id in INDEPENDENT_INTENTS and not names_suicide
        return matches[0].intent.id if is_other_risk else "risk_suicide"
    is_corroborated = _follows_risk_answer(context) or has_cue(context.text, Cue.RISK)
    if kind and is_corroborated:
        return _match_risk_intent(context).intent.id
    for question in context.questions:
        intent, confidence = question.matches[0]
        is_clear = intent.id in INDEPENDENT_INTENTS and confidence >= CLEAR_INTENT_CONFIDENCE
        if (
            question.intent_id
            and intent.group is IntentGroup.RISK
            and (is_corroborated or is_clear)
        ):
            return intent.id
    return None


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
    entry, _, confidence = ranking.best
    is_specific = entry is not None and entry.intent_id not in RISK_INTENT_BY_PROBE
    if is_specific and confidence >= MINIMUM_RANKED_CONFIDENCE:
        return None
    intent, confidence = _match_risk_intent(context)
    probed_id = RISK_INTENT_BY_PROBE.get(context.questions[0].intent_id or "")
    intent_id = intent.id if confidence >= MINIMUM_CONFIDENCE else probed_id
    is_about_risk = context.analysis.risk_question_kind or _follows_risk_answer(context)
    return intent_id if intent_id and is_about_risk and context.find_answer(intent_id) else None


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
