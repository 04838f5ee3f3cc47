"""Replies to a turn that asks something."""

from dataclasses import replace

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Utterance
from sitwith.core.enums import SkillErrorCode
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.case_index import get_stem_set
from sitwith.simulation.planning.answer_retrieval import retrieve_answer
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.form_replies import draft_reply_by_form
from sitwith.simulation.planning.reflection_replies import draft_correction
from sitwith.simulation.planning.sentence_intents import Question, find_questions, find_remarks
from sitwith.simulation.planning.statement_replies import (
    SUPPORTIVE_REMARKS,
    draft_remark_reply,
    find_lead_in,
)
from sitwith.turn_analysis.intents.taxonomy import IntentGroup

# After a remark, these questions only ask for a response to it: "What do you make of that?"
RESPONSE_INTENTS = frozenset({"check", "proposal", "hypothesis", "reflection", "meaning", "cause"})
# The form of these questions decides the reply, unless an answer matches very well.
FORM_INTENTS = frozenset({"check", "proposal", "hypothesis", "reflection"})
FORM_OVERRIDE_SCORE = 0.85
# The factor for each later question in the same turn.
EARLIER_QUESTION_WEIGHT = 0.75
ACKNOWLEDGED_REMARKS = frozenset(
    {"confidentiality", "session_frame", "sympathy", "counsellor_unsure"}
)


def draft_question_reply(context: PlanningContext) -> ReplyDraft | None:
    questions = find_questions(context)
    if not questions:
        return None
    remarks = find_remarks(context)
    only_invites_response = all(map(_only_invites_response, questions))
    observations = [intent for intent in remarks if intent.id not in SUPPORTIVE_REMARKS]
    if only_invites_response and (remark_reply := draft_remark_reply(context, observations)):
        return remark_reply

    # Before an answer, most remarks need no acknowledgement.
    lead_in = find_lead_in(context, [item for item in remarks if item.id in ACKNOWLEDGED_REMARKS])
    draft = _draft_answer(context, questions)
    if draft is None and lead_in and questions[0].intent_id in ("check", "proposal"):
        return ReplyDraft(lead_in=lead_in)
    draft = (
        draft
        or draft_remark_reply(context, observations)
        or draft_reply_by_form(context, questions[0])
    )
    return draft if draft.reaction_kind else _add_reaction(context, draft, lead_in)


def _only_invites_response(question: Question) -> bool:
    if question.intent_id is None:
        return not get_stem_set(question.text)
    return question.intent_id in RESPONSE_INTENTS


def _draft_answer(context: PlanningContext, questions: list[Question]) -> ReplyDraft | None:
    candidates = []
    for position, question in enumerate(questions):
        answer = retrieve_answer(context, question)
        if answer and (
            question.intent_id not in FORM_INTENTS or answer.score >= FORM_OVERRIDE_SCORE
        ):
            candidates.append(
                (answer.score * EARLIER_QUESTION_WEIGHT**position, question, answer.entry)
            )
    if not candidates:
        return None
    _, question, entry = max(candidates, key=lambda candidate: candidate[0])
    if question.intent_id == "self_view":
        # A trusted counsellor who asks what it says about the client is told the core belief.
        entry = context.find_core_belief(question.theme_id) or entry
    if not context.is_unlocked(entry):
        return ReplyDraft(ReactionKind.THEME_LOCKED)
    if entry.kind is EntryKind.DISCLOSURE:
        return ReplyDraft(disclosure=entry)
    is_repeated = _is_asked_again(context, question, entry)
    return ReplyDraft(ReactionKind.REPEATED_QUESTION if is_repeated else None, answer=entry)


def _is_asked_again(context: PlanningContext, question: Question, entry: Entry) -> bool:
    """A probe such as "How did that feel?" can recur about something new. A fact cannot."""
    was_answered = entry.previous is not None and entry.root.intent_id == question.intent_id
    is_fact = question.matches[0].intent.group is IntentGroup.FACT
    is_old_fact = (
        is_fact and entry.kind is EntryKind.ELABORATION and entry.root not in context.recent_entries
    )
    return was_answered and (context.analysis.is_repeated_phrase or is_old_fact)


def _add_reaction(
    context: PlanningContext, draft: ReplyDraft, lead_in: Utterance | None
) -> ReplyDraft:
    """Acknowledge whatever else the turn did before its question."""
    if lead_in:
        return replace(draft, lead_in=lead_in)
    if correction := draft_correction(context):
        return replace(correction, answer=draft.answer, disclosure=draft.disclosure)
    question_count = sum(sentence.is_question for sentence in context.analysis.sentences)
    if context.has_error(SkillErrorCode.MULTIPLE_QUESTIONS) and question_count > 2:
        return replace(draft, reaction_kind=ReactionKind.MULTIPLE_QUESTIONS)
    return draft
