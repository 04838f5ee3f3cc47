"""The ranked replies to a turn, as the planning rules consult them."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import islice

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillTag
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.ranking.ranker import RankedReply

# A rule that has a reply of its own gives way to a ranked one that is at least this likely to fit.
CONFIDENT_FIT = 0.5
CONSIDERED_REPLY_COUNT = 3
CLOSE_CONFIDENCE_RATIO = 0.75
MAXIMUM_PARTING_WORD_COUNT = 14
ENDING_REACTIONS = (ReactionKind.GOODBYE, ReactionKind.TIME_SIGNAL)
NO_REPLY = RankedReply(None, ReactionKind.NOTHING_TO_ADD, confidence=0)


@dataclass(frozen=True)
class Ranking:
    context: PlanningContext
    # Best first.
    replies: Sequence[RankedReply]

    @cached_property
    def allowed_replies(self) -> list[RankedReply]:
        """The replies that the client is ready to give, best first."""
        return list(islice(filter(self._is_allowed, self.replies), CONSIDERED_REPLY_COUNT))

    @property
    def best(self) -> RankedReply:
        return next(iter(self.allowed_replies), NO_REPLY)

    @property
    def best_entry(self) -> Entry | None:
        return next((reply.entry for reply in self.allowed_replies if reply.entry), None)

    @property
    def confident_entry(self) -> Entry | None:
        return self.best.entry if self.best.confidence >= CONFIDENT_FIT else None

    def find_close_answer(self, intent_id: str) -> RankedReply | None:
        """Return an answer to `intent_id` that is nearly as likely to fit as the best reply."""
        minimum_confidence = CLOSE_CONFIDENCE_RATIO * self.best.confidence
        for reply in self.allowed_replies:
            is_answer = reply.entry is not None and reply.entry.intent_id == intent_id
            if is_answer and reply.confidence >= minimum_confidence:
                return reply
        return None

    def _is_allowed(self, reply: RankedReply) -> bool:
        if reply.entry is None:
            return _suits_turn_alone(self.context, reply.reaction_kind)
        return self.context.is_unlocked(reply.entry) and _suits_turn(self.context, reply.entry)


def _suits_turn_alone(context: PlanningContext, reaction_kind: ReactionKind | None) -> bool:
    """Talk about an ending or a plan can resemble one, so turn analysis has to agree."""
    analysis = context.analysis
    match reaction_kind:
        case ReactionKind.GOODBYE:
            is_brief = analysis.word_count <= MAXIMUM_PARTING_WORD_COUNT
            return analysis.has_tag(SkillTag.ENDING) or (context.state.is_ending and is_brief)
        case ReactionKind.TIME_SIGNAL:
            return analysis.has_tag(SkillTag.ENDING) and not context.questions
        case ReactionKind.CONSENT:
            return context.is_proposal
        case _:
            return True


def _suits_turn(context: PlanningContext, entry: Entry) -> bool:
    analysis = context.analysis
    if entry.intent_id == "session_frame":
        # "We have five minutes left" has the wording of the session's frame, but ends it.
        return not analysis.has_tag(SkillTag.ENDING)
    if entry.intent_id == "fear":
        # Another fear answers "What are you afraid of?", but not "Are you afraid that...?".
        return analysis.question_intent != "hypothesis"
    if entry.kind is EntryKind.DISCLOSURE:
        # A hurt client starts no new story, nor, unasked, does one whose time is nearly up.
        is_too_late = context.state.is_ending and analysis.question_text is None
        return not (context.state.is_ruptured or is_too_late)
    return True


def draft_entry(context: PlanningContext, entry: Entry | None) -> ReplyDraft:
    """Speak `entry` as the answer to the turn, or as something that the client volunteers."""
    is_asked = bool(context.questions) or (
        entry is not None and entry.kind is EntryKind.RISK_ANSWER
    )
    if entry and is_asked and entry.kind not in (EntryKind.DISCLOSURE, EntryKind.SCENE):
        return ReplyDraft(answer=entry)
    return ReplyDraft(disclosure=entry)
