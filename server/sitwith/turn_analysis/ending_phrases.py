"""Confirms that a text closes this session, and does not only mention an end or a later date."""

from sitwith.turn_analysis.cues import Cue, find_cue_matches, find_cue_phrases, has_cue
from sitwith.turn_analysis.normalization import load_word_set, tokenize_text

MINUTE_WORDS = frozenset({"minute", "minutes", "mins", "today"})
# With these, "next week" is the deadline of a task.
DEADLINE_WORDS = frozenset({"until", "till", "between", "by"})


def has_closing_phrase(text: str) -> bool:
    return (
        _signals_time(text)
        or _says_goodbye(text)
        or has_cue(text, Cue.TAKEAWAY)
        or (has_cue(text, Cue.DEFERRAL) and DEADLINE_WORDS.isdisjoint(tokenize_text(text)))
    )


def _signals_time(text: str) -> bool:
    if not has_cue(text, Cue.TIME_SIGNAL):
        return False
    if has_cue(text, Cue.LATER_DATE) and MINUTE_WORDS.isdisjoint(tokenize_text(text)):
        return False
    phrases = find_cue_phrases(text, Cue.TIME_SIGNAL)
    return has_cue(text, Cue.SESSION) or not all(phrase.endswith(" end") for phrase in phrases)


def _says_goodbye(text: str) -> bool:
    """A phrase such as "until then" is a goodbye only if it starts its clause."""
    if not has_cue(text, Cue.GOODBYE):
        return False
    words = tokenize_text(text)
    return any(
        words[match.start_index] != "until"
        or match.start_index == 0
        or words[match.start_index - 1] in load_word_set("discourse_markers")
        for match in find_cue_matches(text)
        if match.key == Cue.GOODBYE
    )
