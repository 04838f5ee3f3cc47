"""Chooses what the client volunteers next, when the user leaves the lead with the client."""

from collections.abc import Iterator

from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.planning.context import PlanningContext
from sitwith.turn_analysis.intents.taxonomy import IntentGroup, load_intents
from sitwith.turn_analysis.overlap import count_links

OVERLAP_WEIGHT = 0.5
# What the client would say next if the user's words gave no direction.
RAISED_THEME_PRIOR = 1.0
ELABORATION_PRIOR = 0.8
NEXT_DISCLOSURE_PRIOR = 0.6
DEFERRED_ELABORATION_PRIOR = 0.45
RECALLED_FOLLOW_UP_PRIOR = 0.7
ANTICIPATED_DISCLOSURE_PRIOR = 0.42
FOLLOW_UP_PRIOR = 0.36
THEME_ANSWER_PRIOR = 0.27
OTHER_THEME_PRIOR = 0.22
MINIMUM_ANTICIPATION_OVERLAP = 0.67
PRESSING_ON_TRUST = 0.5
THEME_CUE_BONUS = 0.12
# Answers that make sense without their question, in order of preference.
VOLUNTEERED_FOLLOW_UPS = ("feeling", "meaning", "thought")
VOLUNTEERED_INTENTS = ("impact", "example", "meaning", "thought", "wish", "others_view", "function")


def select_continuation(context: PlanningContext) -> Entry | None:
    """Return the unlocked utterance that follows best from the talk so far and the user's words."""
    if not context.has_story_begun:
        raised_theme_id = _find_raised_theme(context)
        first_words = context.find_next_disclosure(
            raised_theme_id or next(iter(context.case.themes))
        )
        elaboration = select_elaboration(context) if count_links_to_last_words(context) else None
        return elaboration or (
            first_words if first_words and context.is_unlocked(first_words) else None
        )
    overlaps = context.turn_overlaps
    candidates = [*_list_local_candidates(context), *_list_prompted_candidates(context)]
    # A client who knows that time is nearly up starts nothing new unprompted.
    if not context.state.is_ending:
        candidates.extend(_list_theme_candidates(context))
    scores = {
        entry: prior + OVERLAP_WEIGHT * overlaps.get(entry, 0)
        for entry, prior in sorted(candidates, key=lambda candidate: candidate[1])
        if context.is_unlocked(entry) and (context.is_pending(entry) or context.can_skip_to(entry))
    }
    return max(scores, key=lambda entry: scores[entry], default=None)


def select_elaboration(context: PlanningContext) -> Entry | None:
    """Return more about the very thing that the client last said, if there is any."""
    candidates = (entry for entry, _ in _list_local_candidates(context))
    return next(filter(context.can_speak, candidates), None)


def changes_subject(context: PlanningContext, entry: Entry | None) -> bool:
    """Return whether `entry` turns to a theme that neither speaker has led up to."""
    if entry is None or entry.theme_id is None or not context.has_story_begun:
        return False
    if context.current_entry and context.current_entry.theme_id == entry.theme_id:
        return False
    return entry.theme_id not in context.index.count_theme_cues(context.text)


def _list_local_candidates(context: PlanningContext) -> Iterator[tuple[Entry, float]]:
    """An elaboration makes sense only straight after its utterance. A follow-up stands alone."""
    entry = context.current_entry
    if entry and context.current_elaboration and not _is_dropped_advice(context, entry):
        # A client who is ready for the core belief presses on towards it.
        is_pressing_on = entry.kind is EntryKind.DISCLOSURE and (
            context.state.trust_level >= PRESSING_ON_TRUST
        )
        prior = DEFERRED_ELABORATION_PRIOR if is_pressing_on else ELABORATION_PRIOR
        yield context.current_elaboration, prior
    follow_ups = entry.disclosure.follow_ups if entry and entry.disclosure else {}
    for intent_id in VOLUNTEERED_FOLLOW_UPS:
        if intent_id in follow_ups:
            yield context.get_entry(follow_ups[intent_id]), FOLLOW_UP_PRIOR


def _is_dropped_advice(context: PlanningContext, entry: Entry) -> bool:
    """A client does not go on about a suggestion that the user has let go."""
    is_advice = (
        entry.intent_id is not None and load_intents()[entry.intent_id].group is IntentGroup.ADVICE
    )
    return is_advice and not count_links(context.text, entry.utterance.text)


def _list_prompted_candidates(context: PlanningContext) -> Iterator[tuple[Entry, float]]:
    """The user's words can go back to an earlier disclosure, or anticipate a later one."""
    follow_ups = context.recalled_disclosure.follow_ups if context.recalled_disclosure else {}
    is_current = (
        context.current_entry and context.current_entry.disclosure is context.recalled_disclosure
    )
    for intent_id in VOLUNTEERED_FOLLOW_UPS:
        if intent_id in follow_ups and not is_current:
            yield context.get_entry(follow_ups[intent_id]), RECALLED_FOLLOW_UP_PRIOR
    for entry, overlap in context.turn_overlaps.items():
        if overlap >= MINIMUM_ANTICIPATION_OVERLAP and context.can_skip_to(entry):
            yield entry, ANTICIPATED_DISCLOSURE_PRIOR


def _list_theme_candidates(context: PlanningContext) -> Iterator[tuple[Entry, float]]:
    cue_counts = context.index.count_theme_cues(context.text)
    current_theme_id = context.state.theme_id
    raised_theme_id = _find_raised_theme(context)
    for theme_id in context.case.themes:
        other_prior = OTHER_THEME_PRIOR + THEME_CUE_BONUS * min(cue_counts[theme_id], 2)
        prior = NEXT_DISCLOSURE_PRIOR if theme_id == current_theme_id else other_prior
        if theme_id == raised_theme_id:
            prior = RAISED_THEME_PRIOR
        if next_disclosure := context.find_next_disclosure(theme_id):
            yield next_disclosure, prior

    # Each answer that has been given makes it likelier that the client moves to another theme.
    answers = context.case.themes[current_theme_id].answers
    entries = [context.get_entry(answers[key][0]) for key in VOLUNTEERED_INTENTS if key in answers]
    spoken_count = sum(entry.id in context.spoken_ids for entry in entries)
    for entry in entries:
        yield entry, THEME_ANSWER_PRIOR - 0.03 * spoken_count


def count_links_to_last_words(context: PlanningContext) -> int:
    disclosure = context.current_entry.disclosure if context.current_entry else None
    texts = (
        *context.state.recent_client_texts[-2:],
        *((disclosure.reflection,) if disclosure else ()),
    )
    return max((count_links(context.text, text) for text in texts), default=0)


def _find_raised_theme(context: PlanningContext) -> str | None:
    """Return a new theme that has more cues in the turn than the client's last words have links."""
    theme_id = context.index.select_theme(context.text, context.state.theme_id, 1)
    if theme_id == context.state.theme_id:
        return None
    cue_count = context.index.count_theme_cues(context.text)[theme_id]
    return theme_id if cue_count > count_links_to_last_words(context) else None
