"""Replies to a turn that asks nothing."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.core.enums import SkillTag
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reactions import add_reaction, draft_correction
from sitwith.simulation.planning.reply_ranking import Ranking
from sitwith.simulation.ranking.ranker import RankedReply
from sitwith.simulation.state_update import ACCURATE_REFLECTION
from sitwith.turn_analysis.enums import OtherKind

MINIMUM_TAG_CONFIDENCE = 0.55


def draft_statement_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft:
    analysis = context.analysis
    if analysis.skill_tag is SkillTag.SILENCE and _is_awkward_silence(context):
        return ReplyDraft(ReactionKind.AWKWARD_SILENCE)
    if analysis.skill_tag in (SkillTag.SILENCE, SkillTag.MINIMAL_ENCOURAGER):
        return ReplyDraft(disclosure=_select_continuation(context, ranking))
    if analysis.is_repeated_phrase:
        return ReplyDraft(ReactionKind.STOCK_PHRASE)
    if correction := draft_correction(context, ranking):
        return correction
    if _follows_core_belief(context) and analysis.accuracy >= ACCURATE_REFLECTION:
        return ReplyDraft(ReactionKind.PULL_BACK, disclosure=ranking.best_entry)
    is_small_talk = analysis.other_kind is OtherKind.SMALL_TALK
    if is_small_talk and analysis.skill_tag is SkillTag.OTHER and not ranking.confident_entry:
        return ReplyDraft(ReactionKind.OFF_TOPIC)
    return _draft_reply_by_tag(context, ranking) or add_reaction(context, ranking.best)


def _draft_reply_by_tag(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    """React to the kinds of statement that are too rare for the ranking model to have learnt."""
    analysis, entry = context.analysis, ranking.confident_entry
    is_greeting = any(sentence.intent_id == "greeting" for sentence in context.sentences[:1])
    if is_greeting and context.state.client_turn_count == 0:
        return ReplyDraft(ReactionKind.GREETING)
    is_written_for_turn = entry is not None and entry.kind is EntryKind.SPECIFIC_REPLY
    if analysis.confidence < MINIMUM_TAG_CONFIDENCE or is_written_for_turn:
        return None
    if analysis.skill_tag is SkillTag.SELF_DISCLOSURE:
        return ReplyDraft(ReactionKind.SELF_DISCLOSURE)
    is_brief_apology = analysis.skill_tag is SkillTag.RUPTURE_REPAIR and len(context.sentences) == 1
    if is_brief_apology and entry in (None, context.current_elaboration):
        reply = RankedReply(context.current_elaboration, ReactionKind.APOLOGY, confidence=1)
        return add_reaction(context, reply)
    return None


def _select_continuation(context: PlanningContext, ranking: Ranking) -> Entry | None:
    """Left with the lead, a client finishes the point, and then goes on with the story."""
    if entry := context.current_elaboration:
        return entry
    entry = context.find_next_disclosure()
    is_in_story = not context.has_story_begun or _is_in_thread(context)
    if entry and is_in_story and context.is_unlocked(entry) and not context.state.is_ending:
        return entry
    return ranking.best_entry


def _is_awkward_silence(context: PlanningContext) -> bool:
    """In a long run of silences, the client gives in and talks once."""
    state = context.state
    is_misjudged = state.trust_level < context.previous_state.trust_level
    return state.client_turn_count == 0 or (is_misjudged and state.silence_count != 3)


def _is_in_thread(context: PlanningContext) -> bool:
    """Return whether the client last spoke of one of a theme's disclosures."""
    entry = context.current_entry
    return bool(entry and entry.disclosure and entry.theme_id)


def _follows_core_belief(context: PlanningContext) -> bool:
    entry = context.current_entry
    return bool(
        entry and entry.kind is EntryKind.DISCLOSURE and entry.level is DisclosureLevel.CORE_BELIEF
    )
