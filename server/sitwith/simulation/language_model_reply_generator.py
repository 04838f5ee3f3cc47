"""Words the client's reply with the operator's language model."""

import logging
from collections.abc import Sequence

from sitwith.clients.case_schema import Case
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.transcript import TranscriptTurn
from sitwith.language_model.adapter import LanguageModel, LanguageModelError
from sitwith.simulation.case_entries import EntryKind
from sitwith.simulation.case_index import build_case_index
from sitwith.simulation.pipeline import SimulationStep
from sitwith.simulation.reply_generator import ClientReply, build_authored_reply
from sitwith.simulation.reply_plan import ReplyPlan
from sitwith.simulation.reply_prompt import build_reply_messages
from sitwith.simulation.reply_validation import find_reply_fault

logger = logging.getLogger(__name__)

DEFAULT_TIMEOUT_SECONDS = 6.0
AUTHORED_ONLY_REACTIONS = (ReactionKind.OUT_OF_ROLE, ReactionKind.USER_AT_RISK)


class LanguageModelReplyGenerator:
    """Makes one call per reply. A late, failed or invalid one gives the authored reply."""

    def __init__(
        self, language_model: LanguageModel, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    ) -> None:
        self._language_model = language_model
        self._timeout_seconds = timeout_seconds

    async def generate_reply(
        self, case: Case, step: SimulationStep, transcript: Sequence[TranscriptTurn]
    ) -> ClientReply:
        authored_reply = build_authored_reply(step)
        if step.plan is None or _requires_authored_wording(case, step.plan):
            return authored_reply
        messages = build_reply_messages(case, step.state, step.plan, transcript)
        try:
            text = await self._language_model.complete_text(messages, self._timeout_seconds)
        except LanguageModelError as error:
            logger.warning("Using the authored reply: %s", error)
            return authored_reply
        if fault := find_reply_fault(text):
            logger.warning("Using the authored reply: fault=%s", fault)
            return authored_reply
        return authored_reply.model_copy(update={"text": " ".join(text.split())})


def _requires_authored_wording(case: Case, plan: ReplyPlan) -> bool:
    """Risk, a scene's event and an attempt to break the role are not left to a model."""
    answer = build_case_index(case).entries_by_id[plan.answer.utterance_id] if plan.answer else None
    return (
        plan.reaction_kind in AUTHORED_ONLY_REACTIONS
        or plan.scene_event is not None
        or (plan.disclosure is not None and plan.disclosure.is_risk_cue)
        or (answer is not None and answer.root.kind is EntryKind.RISK_ANSWER)
    )
