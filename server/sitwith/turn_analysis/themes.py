"""Matches a turn to one of a case's themes by their cue phrases."""

from collections import Counter
from functools import lru_cache
from typing import NamedTuple

from sitwith.turn_analysis.normalization import stem_text
from sitwith.turn_analysis.phrases import PhraseIndex
from sitwith.turn_analysis.schemas import TurnContext


class ThemeMatch(NamedTuple):
    theme_id: str | None
    cue_count: int


def match_theme(text: str, context: TurnContext) -> ThemeMatch:
    """Return the theme with the most distinct cues in `text`. The current theme wins a tie."""
    index = _build_cue_index(tuple(context.theme_cues.items()))
    cues = {(match.key, match.phrase) for match in index.find_all(stem_text(text))}
    cue_counts = Counter(theme_id for theme_id, _ in sorted(cues))
    if not cue_counts:
        return ThemeMatch(None, 0)
    theme_id = max(cue_counts, key=lambda key: (cue_counts[key], key == context.current_theme_id))
    return ThemeMatch(theme_id, cue_counts[theme_id])


@lru_cache(maxsize=64)
def _build_cue_index(theme_cues: tuple[tuple[str, tuple[str, ...]], ...]) -> PhraseIndex:
    return PhraseIndex((theme_id, stem_text(cue)) for theme_id, cues in theme_cues for cue in cues)
