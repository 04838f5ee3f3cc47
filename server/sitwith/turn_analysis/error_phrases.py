"""Finds the phrases of `data/error_phrases.yaml`, which confirm advice and reassurance."""

from itertools import dropwhile

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.lexicon import load_lexicon
from sitwith.turn_analysis.normalization import tokenize_text
from sitwith.turn_analysis.phrases import load_phrase_index
from sitwith.turn_analysis.sentence_features import strip_discourse_markers


def has_error_phrase(text: str, skill_tag: SkillTag) -> bool:
    """Return whether `text` has a phrase of `skill_tag`. An imperative also confirms advice."""
    softeners = load_lexicon("error_phrases")["softener"]
    words = tuple(dropwhile(softeners.__contains__, strip_discourse_markers(tokenize_text(text))))
    return any(
        match.key == skill_tag
        or (skill_tag is SkillTag.ADVICE and match.key == "imperative" and match.start_index == 0)
        for match in load_phrase_index("error_phrases").find_all(words)
    )
