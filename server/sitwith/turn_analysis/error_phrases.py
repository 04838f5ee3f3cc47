"""Finds the phrases of `data/error_phrases.yaml`, which confirm advice and reassurance."""

from functools import lru_cache
from itertools import dropwhile

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.lexicon import load_lexicon
from sitwith.turn_analysis.normalization import TEXT_CACHE_SIZE, tokenize_text
from sitwith.turn_analysis.phrases import load_phrase_index
from sitwith.turn_analysis.sentence_features import strip_discourse_markers


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def find_confirmed_tags(text: str) -> frozenset[SkillTag]:
    """Return the tags that have a phrase in `text`. An imperative also confirms advice."""
    softeners = load_lexicon("error_phrases")["softener"]
    words = tuple(dropwhile(softeners.__contains__, strip_discourse_markers(tokenize_text(text))))
    keys = {
        SkillTag.ADVICE if match.key == "imperative" and match.start_index == 0 else match.key
        for match in load_phrase_index("error_phrases").find_all(words)
    }
    return frozenset(tag for tag in (SkillTag.ADVICE, SkillTag.REASSURANCE) if tag in keys)
