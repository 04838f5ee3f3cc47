"""Replies to a turn that asks nothing."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Utterance
from sitwith.core.enums import SkillTag
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.continuation import (
    count_links_to_last_words,
    select_continuation,
)
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reflection_replies import draft_reflection_reply
from sitwith.simulation.planning.sentence_intents import find_remarks
from sitwith.simulation.state_update import ACCURATE_REFLECTION, PARTLY_ACCURATE_REFLECTION
from sitwith.turn_analysis.enums import OtherKind
from sitwith.turn_analysis.intents.classifier import classify_intent
from sitwith.turn_analysis.intents.taxonomy import Intent
from sitwith.turn_analysis.normalization import tokenize_text

REACTION_BY_TAG = {
    SkillTag.VALIDATION: ReactionKind.VALIDATION,
    SkillTag.REASSURANCE: ReactionKind.VALIDATION,
    SkillTag.CHALLENGE: ReactionKind.CHALLENGE,
    SkillTag.IMMEDIACY: ReactionKind.IMMEDIACY,
    SkillTag.INFORMATION: ReactionKind.INFORMATION,
    SkillTag.OPENING: ReactionKind.INFORMATION,
    SkillTag.SELF_DISCLOSURE: ReactionKind.SELF_DISCLOSURE,
    SkillTag.RUPTURE_REPAIR: ReactionKind.APOLOGY,
}
# Below this, the statement is treated as the commonest kind, a reflection.
MINIMUM_TAG_CONFIDENCE = 0.55
MAXIMUM_BRIEF_WORD_COUNT = 14
SUPPORTIVE_REMARKS = frozenset({"normalising", "praise", "congratulation", "offer_of_help"})
APOLOGY_WORDS = frozenset({"sorry", "apologise", "apologies"})
CONTRACTING_INTENTS = ("confidentiality", "session_frame")


def draft_statement_reply(context: PlanningContext) -> ReplyDraft:
    analysis = context.analysis
    if analysis.skill_tag is SkillTag.SILENCE:
        return _draft_silence_reply(context)
    if analysis.skill_tag is SkillTag.MINIMAL_ENCOURAGER:
        return ReplyDraft(disclosure=select_continuation(context))
    if any(classify_intent(sentence.text) == "own_mistake" for sentence in analysis.sentences):
        return ReplyDraft(ReactionKind.APOLOGY, disclosure=_select_related_continuation(context))
    if analysis.is_repeated_phrase:
        return ReplyDraft(ReactionKind.STOCK_PHRASE)
    remarks = find_remarks(context)
    if analysis.relevance >= ACCURATE_REFLECTION and len(analysis.sentences) > len(remarks):
        # Support that is added to a reflection matters less than the reflection.
        remarks = [intent for intent in remarks if intent.id not in SUPPORTIVE_REMARKS]
    return draft_remark_reply(context, remarks) or _draft_reply_by_tag(context, remarks)


def draft_remark_reply(context: PlanningContext, remarks: list[Intent]) -> ReplyDraft | None:
    for intent in remarks:
        if not intent.is_lead_in and (entry := context.find_answer(intent.id)):
            is_unlocked = context.is_unlocked(entry)
            return (
                ReplyDraft(answer=entry) if is_unlocked else ReplyDraft(ReactionKind.THEME_LOCKED)
            )
    return None


def find_lead_in(context: PlanningContext, remarks: list[Intent]) -> Utterance | None:
    """Return the few words that acknowledge a remark. Confidentiality takes precedence."""
    is_apology = context.analysis.has_tag(SkillTag.RUPTURE_REPAIR)
    remarks = [intent for intent in remarks if not (is_apology and intent.id == "sympathy")]
    intents = sorted(remarks, key=lambda intent: intent.id != "confidentiality")
    entries = (context.find_answer(intent.id) for intent in intents if intent.is_lead_in)
    return next((entry.utterance for entry in entries if entry), None)


def _draft_reply_by_tag(context: PlanningContext, remarks: list[Intent]) -> ReplyDraft:
    analysis = context.analysis
    # "You felt shut down by me" is tagged as a repair, but has no apology to accept.
    names_hurt = analysis.skill_tag is SkillTag.RUPTURE_REPAIR and APOLOGY_WORDS.isdisjoint(
        tokenize_text(context.text)
    )
    is_reflection = analysis.accuracy >= PARTLY_ACCURATE_REFLECTION or names_hurt
    lead_in = find_lead_in(context, remarks)
    if lead_in and any(intent.id in CONTRACTING_INTENTS for intent in remarks):
        return ReplyDraft(lead_in=lead_in)
    if lead_in and (not is_reflection or len(remarks) == len(analysis.sentences)):
        return ReplyDraft(lead_in=lead_in, disclosure=_select_related_continuation(context))
    if context.state.client_turn_count == 0 and analysis.has_tag(SkillTag.OPENING):
        return ReplyDraft(ReactionKind.GREETING)
    if is_reflection or analysis.confidence < MINIMUM_TAG_CONFIDENCE:
        return draft_reflection_reply(context)
    if analysis.other_kind is OtherKind.SMALL_TALK and analysis.skill_tag is SkillTag.OTHER:
        return ReplyDraft(ReactionKind.OFF_TOPIC)
    if analysis.skill_tag is SkillTag.TECHNIQUE:
        return ReplyDraft(ReactionKind.CONSENT)
    if reaction_kind := REACTION_BY_TAG.get(analysis.skill_tag):
        return ReplyDraft(reaction_kind, disclosure=_select_related_continuation(context))
    return draft_reflection_reply(context)


def _select_related_continuation(context: PlanningContext) -> Entry | None:
    """A reaction that can stand alone is better alone than before a change of subject."""
    entry = select_continuation(context)
    is_local = entry is not None and entry.kind in (EntryKind.ELABORATION, EntryKind.FOLLOW_UP)
    if is_local:
        is_brief = context.analysis.word_count <= MAXIMUM_BRIEF_WORD_COUNT
        return entry if is_brief or count_links_to_last_words(context) else None
    return entry if entry in context.turn_overlaps or not context.has_story_begun else None


def _draft_silence_reply(context: PlanningContext) -> ReplyDraft:
    is_misjudged = context.state.trust_level < context.previous_state.trust_level
    if context.state.client_turn_count == 0 or (is_misjudged and context.state.silence_count != 3):
        return ReplyDraft(ReactionKind.AWKWARD_SILENCE)
    return ReplyDraft(disclosure=select_continuation(context))
