"""Chooses what the client volunteers next, when the user leaves the lead with the client."""

from collections.abc import Iterator

from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.planning.context import PlanningContext

OVERLAP_WEIGHT = 0.5
# What the client would say next if the user's words gave no direction.
ANSWER_ELABORATION_PRIOR = 0.9
NEXT_DISCLOSURE_PRIOR = 0.6
DISCLOSURE_ELABORATION_PRIOR = 0.48
FEELING_PRIOR = 0.42
THEME_ANSWER_PRIOR = 0.27
OTHER_THEME_PRIOR = 0.22
# The factor for each utterance that has been spoken since the one being continued.
RECENCY_DECAY = 0.7
THEME_CUE_BONUS = 0.12
# Theme answers that make sense without their question, in order of preference.
VOLUNTEERED_INTENTS = ("impact", "example", "meaning", "thought", "wish", "others_view", "function")


def select_continuation(context: PlanningContext) -> Entry | None:
    """Return the unlocked utterance that follows best from the talk so far and the user's words."""
    if not context.has_story_begun:
        return context.get_entry(next(iter(context.case.themes.values())).disclosures[0])
    overlaps = context.index.search(context.text)
    candidates = (*_list_local_candidates(context), *_list_theme_candidates(context))
    scores = {
        entry: prior + OVERLAP_WEIGHT * overlaps.get(entry, 0)
        for entry, prior in sorted(candidates, key=lambda candidate: candidate[1])
        if context.can_speak(entry)
    }
    return max(scores, key=lambda entry: scores[entry], default=None)


def select_elaboration(context: PlanningContext) -> Entry | None:
    """Return more about the very thing that the client last said, if there is any."""
    candidates = (entry for entry, prior in _list_local_candidates(context) if prior >= FEELING_PRIOR)
    return next(filter(context.can_speak, candidates), None)


def changes_subject(context: PlanningContext, entry: Entry | None) -> bool:
    """Return whether `entry` opens a theme that neither speaker has led up to."""
    if entry is None or entry.theme_id in (None, context.state.theme_id):
        return False
    return context.has_story_begun and entry.theme_id not in context.index.count_theme_cues(context.text)


def _list_local_candidates(context: PlanningContext) -> Iterator[tuple[Entry, float]]:
    for age, entry in enumerate(context.recent_entries):
        recency = RECENCY_DECAY**age * (1 if age == 0 or entry.theme_id == context.state.theme_id else 0.4)
        if entry.utterance.elaboration:
            is_thread = entry.root.kind is EntryKind.DISCLOSURE
            prior = DISCLOSURE_ELABORATION_PRIOR if is_thread or age else ANSWER_ELABORATION_PRIOR
            yield context.get_entry(entry.utterance.elaboration), prior * recency
        if entry.disclosure and "feeling" in entry.disclosure.follow_ups:
            yield context.get_entry(entry.disclosure.follow_ups["feeling"]), FEELING_PRIOR * recency


def _list_theme_candidates(context: PlanningContext) -> Iterator[tuple[Entry, float]]:
    cue_counts = context.index.count_theme_cues(context.text)
    current_theme_id = context.index.select_theme(context.text, context.state.theme_id, 2)
    for theme_id, theme in context.case.themes.items():
        other_prior = OTHER_THEME_PRIOR + THEME_CUE_BONUS * min(cue_counts[theme_id], 2)
        prior = NEXT_DISCLOSURE_PRIOR if theme_id == current_theme_id else other_prior
        for disclosure in theme.disclosures:
            yield context.get_entry(disclosure), prior

    # Each answer that has been given makes it likelier that the client moves to another theme.
    answers = context.case.themes[current_theme_id].answers
    entries = [context.get_entry(answers[key][0]) for key in VOLUNTEERED_INTENTS if key in answers]
    spoken_count = sum(entry.id in context.spoken_ids for entry in entries)
    for entry in entries:
        yield entry, THEME_ANSWER_PRIOR - 0.03 * spoken_count
