"""Chooses the few words that open a ranked reply, by the client's trust and the turn's skill."""

from dataclasses import replace

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import DisclosureLevel, Utterance
from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reply_ranking import Ranking, draft_entry
from sitwith.simulation.ranking.ranker import RankedReply
from sitwith.simulation.state_update import ACCURATE_REFLECTION
from sitwith.turn_analysis.emotions import find_emotions, match_emotions
from sitwith.turn_analysis.enums import EmotionFamily, EmotionMatch, ReflectionDepth
from sitwith.turn_analysis.intents.taxonomy import IntentGroup, load_intents
from sitwith.turn_analysis.normalization import stem_word, stem_words, tokenize_text
from sitwith.turn_analysis.overlap import count_links

# Emotion words with these endings can be said back on their own: "Exhausting. Yes."
ECHOED_SUFFIXES = ("ed", "ing", "ful", "less", "ous", "ly", "alone", "sad", "numb", "stuck", "ty")
ENDURING_FAMILIES = (
    EmotionFamily.PRIDE,
    EmotionFamily.LOVE,
    EmotionFamily.HOPE,
    EmotionFamily.GRIEF,
)
APOLOGY_WORDS = frozenset({"sorry", "apologise", "apologies"})
RESPONSE_GROUPS = (IntentGroup.REMARK, IntentGroup.ADVICE)
REACTION_WORDS = frozenset(
    {"yes", "yeah", "aye", "no", "okay", "right", "maybe", "thank", "thanks"}
)
NEAR_CERTAIN_FIT = 0.9
# Above this, a story in another theme is probably what the turn asked for.
THEME_CHANGE_CONFIDENCE = 0.2
MINIMUM_SUMMARY_WORD_COUNT = 24
MINIMUM_CONFIRMATION_LINK_COUNT = 3


def add_reaction(context: PlanningContext, reply: RankedReply) -> ReplyDraft:
    draft = draft_entry(context, reply.entry)
    if reply.entry and _has_own_reaction(reply.entry):
        return draft
    match reply.reaction_kind:
        case ReactionKind.AGREEMENT:
            return _add_agreement(context, draft, reply)
        case ReactionKind.PARTIAL_AGREEMENT if context.analysis.has_tag(SkillTag.INTERPRETATION):
            return replace(draft, reaction_kind=_select_interpretation_reaction(context))
        case ReactionKind.CONSENT if context.state.is_guarded and context.has_story_begun:
            return replace(draft, reaction_kind=ReactionKind.HESITATION)
        case ReactionKind.APOLOGY if reply.entry and not _has_apology(context):
            return draft
        case ReactionKind.CHALLENGE if context.analysis.has_tag(SkillTag.IMMEDIACY):
            return replace(draft, reaction_kind=ReactionKind.IMMEDIACY)
        case _:
            return replace(draft, reaction_kind=reply.reaction_kind)


def draft_correction(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    """Correct a wrongly named feeling: "Not angry, exactly. More frightened." """
    analysis = context.analysis
    disclosure = context.current_entry.disclosure if context.current_entry else None
    is_claim = context.has_error(SkillErrorCode.INACCURATE_REFLECTION) or (
        analysis.question_intent == "hypothesis"
    )
    if disclosure is None or not is_claim or analysis.emotion_match is not EmotionMatch.WRONG:
        return None
    # "You miss her" and "You take pride in it" are not guesses at how the client feels now.
    emotion = analysis.emotions[0]
    if not emotion.word.isalpha() or emotion.family in ENDURING_FAMILIES:
        return None
    # The case may hold a reply in which the client owns that very feeling.
    entry, _, confidence = ranking.best
    is_owned = entry is not None and emotion in find_emotions(entry.utterance.text)
    if is_owned and confidence >= NEAR_CERTAIN_FIT:
        return None
    return ReplyDraft(
        ReactionKind.EMOTION_CORRECTED,
        disclosure=context.current_elaboration,
        placeholders={"named": emotion.word, "feeling": disclosure.emotions[0]},
    )


def _has_apology(context: PlanningContext) -> bool:
    says_sorry = not APOLOGY_WORDS.isdisjoint(tokenize_text(context.text))
    return says_sorry and "sympathy" not in context.intent_ids


def _has_own_reaction(entry: Entry) -> bool:
    is_response = entry.intent_id and load_intents()[entry.intent_id].group in RESPONSE_GROUPS
    opening_words = tokenize_text(entry.utterance.text)[:2]
    return bool(is_response) or not REACTION_WORDS.isdisjoint(opening_words)


def _add_agreement(context: PlanningContext, draft: ReplyDraft, reply: RankedReply) -> ReplyDraft:
    entry = reply.entry
    if reply.confidence < THEME_CHANGE_CONFIDENCE and _changes_subject(context, entry):
        return replace(draft, reaction_kind=ReactionKind.THEME_CHANGE)
    if confirmation := _find_confirmation(context, entry):
        return replace(draft, reaction_kind=_select_agreement(context, reply), lead_in=confirmation)
    if feeling := _find_newly_named_feeling(context, entry):
        placeholders = {"feeling": feeling}
        return replace(
            draft, reaction_kind=ReactionKind.EMOTION_CONFIRMED, placeholders=placeholders
        )
    # A guarded client does not grant that the counsellor is right, but only goes on.
    if entry and context.state.is_guarded and not context.analysis.is_stock_phrase:
        return draft
    return replace(draft, reaction_kind=_select_agreement(context, reply))


def _changes_subject(context: PlanningContext, entry: Entry | None) -> bool:
    """Return whether `entry` starts a story that neither speaker has led up to."""
    if entry is None or entry.kind is not EntryKind.DISCLOSURE or entry.previous:
        return False
    is_led_up_to = entry.theme_id == context.state.theme_id or count_links(
        context.text, entry.utterance.text
    )
    return context.has_story_begun and not is_led_up_to


def _find_confirmation(context: PlanningContext, entry: Entry | None) -> Utterance | None:
    """Return the confirmation of the disclosure being left, if that is what the user reflected."""
    disclosure = context.find_preceding_disclosure(entry)
    if disclosure is None or disclosure.confirmation is None:
        return None
    link_count = count_links(
        context.text, f"{disclosure.confirmation.text} {disclosure.reflection}"
    )
    return disclosure.confirmation if link_count >= MINIMUM_CONFIRMATION_LINK_COUNT else None


def _find_newly_named_feeling(context: PlanningContext, entry: Entry | None) -> str | None:
    """Return a word of the user's that names the client's feeling before the client has."""
    texts = (*context.state.recent_client_texts, entry.utterance.text if entry else "")
    spoken_stems = {stem for text in texts for stem in stem_words(tokenize_text(text))}
    for emotion in context.analysis.emotions:
        is_accurate = (
            match_emotions([emotion], context.analysis.client_emotions) is EmotionMatch.EXACT
        )
        can_echo = emotion.word.isalpha() and emotion.word.endswith(ECHOED_SUFFIXES)
        if is_accurate and can_echo and stem_word(emotion.word) not in spoken_stems:
            return emotion.word
    return None


def _select_agreement(context: PlanningContext, reply: RankedReply) -> ReactionKind:
    analysis = context.analysis
    if analysis.skill_tag is SkillTag.SUMMARY and analysis.word_count >= MINIMUM_SUMMARY_WORD_COUNT:
        return ReactionKind.SUMMARY_AGREEMENT
    if analysis.is_stock_phrase or context.state.is_guarded:
        return ReactionKind.GUARDED_AGREEMENT
    is_complex = analysis.reflection_depth is ReflectionDepth.COMPLEX
    is_trusted = context.state.is_unlocked(DisclosureLevel.CORE_BELIEF)
    # Warm agreement rings false before words that may not bear it out.
    is_borne_out = reply.confidence >= NEAR_CERTAIN_FIT and (
        reply.entry is None or reply.entry.kind is not EntryKind.DISCLOSURE
    )
    if is_complex and is_trusted and is_borne_out and analysis.accuracy >= ACCURATE_REFLECTION:
        return ReactionKind.STRONG_AGREEMENT
    return ReactionKind.AGREEMENT


def _select_interpretation_reaction(context: PlanningContext) -> ReactionKind:
    """A guarded client resists a link to the past or to a defence, but not a tentative guess."""
    if not context.state.is_guarded:
        return ReactionKind.INTERPRETATION_CONSIDERED
    is_deep = context.analysis.technique_kind is not None
    return ReactionKind.INTERPRETATION_RESISTED if is_deep else ReactionKind.PARTIAL_AGREEMENT
