"""The ranked replies to a turn, as the planning rules consult them."""

from collections.abc import Sequence
from dataclasses import dataclass

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillTag
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.ranking.ranker import RankedReply

# A rule that has a reply of its own gives way to a ranked one that is at least this likely to fit.
CONFIDENT_FIT = 0.5
ENDING_REACTIONS = (ReactionKind.GOODBYE, ReactionKind.TIME_SIGNAL)
NO_REPLY = RankedReply(None, ReactionKind.NOTHING_TO_ADD, confidence=0)


@dataclass(frozen=True)
class Ranking:
    context: PlanningContext
    # Best first.
    replies: Sequence[RankedReply]

    @property
    def best(self) -> RankedReply:
        """The best reply that the client is ready to give."""
        return next(filter(self._is_allowed, self.replies), NO_REPLY)

    @property
    def best_entry(self) -> Entry | None:
        return next(
            (item.entry for item in self.replies if item.entry and self._is_allowed(item)), None
        )

    @property
    def confident_entry(self) -> Entry | None:
        return self.best.entry if self.best.confidence >= CONFIDENT_FIT else None

    def _is_allowed(self, reply: RankedReply) -> bool:
        context = self.context
        if reply.entry is None:
            # Talk about an ending can resemble one, so turn analysis has to agree.
            is_ending = (
                context.analysis.has_tag(SkillTag.ENDING) or context.previous_state.is_ending
            )
            return is_ending or reply.reaction_kind not in ENDING_REACTIONS
        # "We have five minutes left" has the wording of the session's frame, but ends it.
        if reply.entry.intent_id == "session_frame" and context.analysis.has_tag(SkillTag.ENDING):
            return False
        # Another fear answers "What are you afraid of?", but not "Are you afraid that...?".
        if reply.entry.intent_id == "fear" and context.analysis.question_intent == "hypothesis":
            return False
        # A client who knows that time is nearly up starts no new story unless asked for it.
        is_late_story = reply.entry.kind is EntryKind.DISCLOSURE and context.state.is_ending
        is_withheld = is_late_story and not context.analysis.question_text
        return context.is_unlocked(reply.entry) and not is_withheld


def draft_entry(context: PlanningContext, entry: Entry | None) -> ReplyDraft:
    """Speak `entry` as the answer to the turn, or as something that the client volunteers."""
    is_asked = bool(context.questions) or (
        entry is not None and entry.kind is EntryKind.RISK_ANSWER
    )
    if entry and is_asked and entry.kind not in (EntryKind.DISCLOSURE, EntryKind.SCENE):
        return ReplyDraft(answer=entry)
    return ReplyDraft(disclosure=entry)
