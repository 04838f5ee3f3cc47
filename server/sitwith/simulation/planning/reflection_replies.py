"""Replies to a reflection, a summary or an interpretation: a reaction and a continuation."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import DisclosureLevel, Utterance
from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.continuation import (
    changes_subject,
    select_continuation,
    select_elaboration,
)
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.state_update import ACCURATE_REFLECTION, PARTLY_ACCURATE_REFLECTION
from sitwith.turn_analysis.emotions import match_emotions
from sitwith.turn_analysis.enums import EmotionFamily, EmotionMatch, ReflectionDepth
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
REFLECTION_TAGS = (SkillTag.PARAPHRASE, SkillTag.EMPATHIC_REFLECTION)
EARNED_CORE_BELIEF_TURN = 8
MINIMUM_SUMMARY_WORD_COUNT = 24
MINIMUM_CONFIRMATION_LINK_COUNT = 2


def draft_reflection_reply(context: PlanningContext) -> ReplyDraft:
    if correction := draft_correction(context):
        return correction
    if _follows_core_belief(context) and (elaboration := select_elaboration(context)):
        return ReplyDraft(ReactionKind.PULL_BACK, disclosure=elaboration)
    if context.analysis.question_intent == "check" and not _is_in_thread(context):
        is_summary = context.analysis.word_count >= MINIMUM_SUMMARY_WORD_COUNT
        return ReplyDraft(ReactionKind.SUMMARY_AGREEMENT if is_summary else ReactionKind.AGREEMENT)
    disclosure = _find_earned_core_belief(context) or select_continuation(context)
    if changes_subject(context, disclosure):
        return ReplyDraft(ReactionKind.THEME_CHANGE, disclosure=disclosure)
    if confirmation := _find_confirmation(context, disclosure):
        return ReplyDraft(_select_agreement(context), lead_in=confirmation, disclosure=disclosure)
    if feeling := _find_newly_named_feeling(context):
        return ReplyDraft(
            ReactionKind.EMOTION_CONFIRMED, disclosure=disclosure, placeholders={"feeling": feeling}
        )
    if _goes_straight_on(context, disclosure):
        return ReplyDraft(disclosure=disclosure)
    return ReplyDraft(_select_agreement(context), disclosure=disclosure)


def draft_correction(context: PlanningContext) -> ReplyDraft | None:
    """Correct a wrongly named feeling: "Not angry, exactly. More frightened." """
    analysis = context.analysis
    disclosure = context.current_entry.disclosure if context.current_entry else None
    is_claim = context.has_error(SkillErrorCode.INACCURATE_REFLECTION) or (
        analysis.question_intent == "hypothesis"
    )
    if disclosure is None or not is_claim or analysis.emotion_match is not EmotionMatch.WRONG:
        return None
    # "You miss her" and "You take pride in it" are not guesses at how the client feels now.
    named_word = analysis.emotions[0].word
    if not named_word.isalpha() or analysis.emotions[0].family in ENDURING_FAMILIES:
        return None
    return ReplyDraft(
        ReactionKind.EMOTION_CORRECTED,
        disclosure=select_elaboration(context),
        placeholders={"named": named_word, "feeling": disclosure.emotions[0]},
    )


def _find_earned_core_belief(context: PlanningContext) -> Entry | None:
    """Sustained accurate empathy reaches the first core belief even if the story is unfinished."""
    state = context.state
    is_earned = (
        state.client_turn_count >= EARNED_CORE_BELIEF_TURN
        and context.analysis.accuracy >= ACCURATE_REFLECTION
        and DisclosureLevel.CORE_BELIEF not in state.disclosure_levels.values()
    )
    return (
        context.find_core_belief(state.theme_id) if is_earned and _is_in_thread(context) else None
    )


def _is_in_thread(context: PlanningContext) -> bool:
    """Return whether the turn is about a theme's disclosure that was just told."""
    entry = context.current_entry
    is_summary = context.analysis.skill_tag is SkillTag.SUMMARY
    return bool(entry and entry.disclosure and entry.theme_id) and not is_summary


def _find_confirmation(context: PlanningContext, entry: Entry | None) -> Utterance | None:
    """Return the confirmation of the disclosure being left, if that is what the user reflected."""
    disclosure = context.find_preceding_disclosure(entry)
    if disclosure is None or disclosure.confirmation is None:
        return None
    link_count = count_links(
        context.text, f"{disclosure.confirmation.text} {disclosure.reflection}"
    )
    return disclosure.confirmation if link_count >= MINIMUM_CONFIRMATION_LINK_COUNT else None


def _goes_straight_on(context: PlanningContext, entry: Entry | None) -> bool:
    """People do not say yes to every reflection. Two times in three they only enlarge on it."""
    analysis = context.analysis
    is_plain_reflection = analysis.skill_tag in REFLECTION_TAGS and not analysis.question_text
    is_elaboration = entry is not None and entry.kind is EntryKind.ELABORATION
    return is_plain_reflection and is_elaboration and context.state.client_turn_count % 3 != 1


def _follows_core_belief(context: PlanningContext) -> bool:
    entry = context.current_entry
    return bool(
        entry and entry.kind is EntryKind.DISCLOSURE and entry.level is DisclosureLevel.CORE_BELIEF
    )


def _find_newly_named_feeling(context: PlanningContext) -> str | None:
    """Return a word of the user's that names the client's feeling before the client has."""
    spoken_stems = set(stem_words(tokenize_text(" ".join(context.state.recent_client_texts))))
    for emotion in context.analysis.emotions:
        is_accurate = (
            match_emotions([emotion], context.analysis.client_emotions) is EmotionMatch.EXACT
        )
        can_echo = emotion.word.isalpha() and emotion.word.endswith(ECHOED_SUFFIXES)
        if is_accurate and can_echo and stem_word(emotion.word) not in spoken_stems:
            return emotion.word
    return None


def _select_agreement(context: PlanningContext) -> ReactionKind:
    analysis = context.analysis
    if analysis.skill_tag is SkillTag.SUMMARY and analysis.word_count >= MINIMUM_SUMMARY_WORD_COUNT:
        return ReactionKind.SUMMARY_AGREEMENT
    if analysis.skill_tag is SkillTag.INTERPRETATION:
        return _select_interpretation_reaction(context)
    if analysis.is_stock_phrase:
        return ReactionKind.GUARDED_AGREEMENT
    is_guess = (
        analysis.question_text is not None and analysis.relevance < PARTLY_ACCURATE_REFLECTION
    )
    if is_guess or context.has_error(SkillErrorCode.INACCURATE_REFLECTION):
        return ReactionKind.PARTIAL_AGREEMENT
    if context.state.is_guarded:
        return ReactionKind.GUARDED_AGREEMENT
    is_complex = analysis.reflection_depth is ReflectionDepth.COMPLEX
    is_trusted = context.state.is_unlocked(DisclosureLevel.CORE_BELIEF)
    if is_complex and is_trusted and analysis.accuracy >= ACCURATE_REFLECTION:
        return ReactionKind.STRONG_AGREEMENT
    return ReactionKind.AGREEMENT


def _select_interpretation_reaction(context: PlanningContext) -> ReactionKind:
    """A guarded client resists a link to the past or to a defence, but not a tentative guess."""
    if not context.state.is_guarded:
        return ReactionKind.INTERPRETATION_CONSIDERED
    is_deep = context.analysis.technique_kind is not None
    return ReactionKind.INTERPRETATION_RESISTED if is_deep else ReactionKind.PARTIAL_AGREEMENT
