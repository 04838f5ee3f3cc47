"""Replies to a turn that asks something."""

from dataclasses import replace

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Utterance
from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.case_index import get_stem_set
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reactions import NEAR_CERTAIN_FIT, add_reaction, draft_correction
from sitwith.simulation.planning.reply_ranking import CONFIDENT_FIT, Ranking
from sitwith.simulation.planning.sentences import Sentence
from sitwith.simulation.planning.unanswered_questions import draft_reply_by_form
from sitwith.simulation.ranking.ranker import RankedReply
from sitwith.turn_analysis.enums import OpeningElement
from sitwith.turn_analysis.intents.taxonomy import IntentGroup

INVITATION_INTENTS = ("presenting_issue", "free_association")
MINIMUM_UNLOCKED_CONFIDENCE = 0.15
CLEAR_INTENT_CONFIDENCE = 0.8
PLAIN_INTENT_CONFIDENCE = 0.95


def draft_question_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    if not context.questions:
        return None
    question = context.questions[0]
    best = _select_reply(question, ranking)
    is_self_view = question.intent_id == "self_view" and not _has_exact_reply(context, best)
    if is_self_view and (entry := context.find_core_belief()):
        # A trusted counsellor who asks what it says about the client is told the core belief.
        return ReplyDraft(disclosure=entry)
    if not context.has_story_begun and question.intent_id in INVITATION_INTENTS:
        first_words = context.find_next_disclosure()
        if first_words and not context.index.count_theme_cues(question.text):
            best = RankedReply(first_words, reaction_kind=None, confidence=1)
            return _acknowledge_turn(context, ranking, add_reaction(context, best))
    if _asks_for_locked_answer(context, ranking):
        return ReplyDraft(ReactionKind.THEME_LOCKED)
    is_doubtful = best.confidence < CONFIDENT_FIT or _is_unrelated_story(best, question)
    if is_doubtful and (entry := _find_plain_answer(context, question)):
        best = RankedReply(entry, reaction_kind=None, confidence=1)
        return _acknowledge_turn(context, ranking, add_reaction(context, best))
    if _is_asked_again(context, question):
        return ReplyDraft(
            ReactionKind.REPEATED_QUESTION, answer=_find_rest_of_answer(context, question)
        )
    if draft := draft_reply_by_form(context, question, ranking):
        return draft
    return _acknowledge_turn(context, ranking, add_reaction(context, best))


def _has_exact_reply(context: PlanningContext, reply: RankedReply) -> bool:
    """Return whether `reply` was written for this question about the client's last words."""
    return (
        reply.entry is not None
        and reply.entry.kind is EntryKind.SPECIFIC_REPLY
        and reply.entry.previous is context.current_entry
        and reply.confidence >= NEAR_CERTAIN_FIT
    )


def _asks_for_locked_answer(context: PlanningContext, ranking: Ranking) -> bool:
    """Return whether the best answer is locked, and nothing unlocked in its theme will do."""
    entry, _, confidence = ranking.replies[0]
    if entry is None or context.is_unlocked(entry):
        return False
    theme = context.case.themes[entry.theme_id] if entry.theme_id else None
    is_theme_locked = theme and not context.state.is_unlocked(theme.disclosures[0].level)
    if is_theme_locked and entry.theme_id in context.index.count_theme_cues(context.text):
        return True
    return confidence >= CONFIDENT_FIT and ranking.best.confidence < MINIMUM_UNLOCKED_CONFIDENCE


def _select_reply(question: Sentence, ranking: Ranking) -> RankedReply:
    """Replace an answer to another intent with a close answer to the intent plainly asked."""
    best = ranking.best
    intent, confidence = question.matches[0]
    entry = best.entry
    is_replaceable = entry and entry.intent_id and entry.kind is not EntryKind.RISK_ANSWER
    if is_replaceable and confidence >= PLAIN_INTENT_CONFIDENCE:
        return ranking.find_close_answer(intent.id) or best
    return best


def _is_unrelated_story(reply: RankedReply, question: Sentence) -> bool:
    if reply.entry is None or reply.entry.kind is not EntryKind.DISCLOSURE:
        return False
    return get_stem_set(question.text).isdisjoint(get_stem_set(reply.entry.utterance.text))


def _find_plain_answer(context: PlanningContext, question: Sentence) -> Entry | None:
    """Return the case's first answer to a question that clearly asks for a fact or a self-view."""
    intent, confidence = question.matches[0]
    is_plain = intent.group is IntentGroup.FACT or intent.id == "self_view"
    entry = context.find_answer(intent.id)
    is_clear = is_plain and confidence >= PLAIN_INTENT_CONFIDENCE and not intent.is_opening
    return (
        entry if is_clear and entry and not entry.previous and context.is_unlocked(entry) else None
    )


def _is_asked_again(context: PlanningContext, question: Sentence) -> bool:
    """A probe such as "How did that feel?" can recur about something new. A fact cannot."""
    intent, confidence = question.matches[0]
    answers = context.index.get_answers(intent.id)
    return (
        context.analysis.is_repeated_phrase
        and intent.group is IntentGroup.FACT
        and confidence >= CLEAR_INTENT_CONFIDENCE
        and any(entry.id in context.spoken_ids for entry in answers)
    )


def _find_rest_of_answer(context: PlanningContext, question: Sentence) -> Entry | None:
    answers = context.index.get_answers(question.matches[0].intent.id)
    chains = (item for entry in answers for item in entry.utterance.iterate_chain())
    return next(filter(context.can_speak, map(context.get_entry, chains)), None)


def _acknowledge_turn(context: PlanningContext, ranking: Ranking, draft: ReplyDraft) -> ReplyDraft:
    """Respond first to whatever else the turn did before its question."""
    if draft.answer is None and draft.disclosure is None:
        return draft
    if lead_in := _find_lead_in(context, draft):
        return replace(draft, reaction_kind=None, lead_in=lead_in)
    if correction := draft_correction(context, ranking):
        return correction
    # Questions that share an intent are rewordings of one.
    question_count = len({question.intent_id for question in context.questions} - {None})
    if question_count > 2 and context.has_error(SkillErrorCode.MULTIPLE_QUESTIONS):
        return replace(draft, reaction_kind=ReactionKind.MULTIPLE_QUESTIONS, lead_in=None)
    return draft


def _find_lead_in(context: PlanningContext, draft: ReplyDraft) -> Utterance | None:
    if not context.is_opening or context.analysis.has_tag(SkillTag.ENDING):
        return None
    # The reply to confidentiality says its limits back, so they have to have been stated.
    states_limits = OpeningElement.CONFIDENTIALITY_LIMITS in context.analysis.opening_elements
    intent_ids = ("confidentiality", "session_frame") if states_limits else ("session_frame",)
    entries = (context.find_answer(key) for key in intent_ids if key in context.intent_ids)
    return next((entry.utterance for entry in entries if entry and entry is not draft.answer), None)
