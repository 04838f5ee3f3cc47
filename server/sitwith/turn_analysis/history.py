"""Compact digests of a session's recent texts, which each of its later turns reads again."""

from functools import lru_cache
from typing import NamedTuple

from sitwith.turn_analysis.normalization import extract_specific_stems, normalize_text
from sitwith.turn_analysis.overlap import extract_content

# An entry takes under 1 kB. A session reads up to 14, so this size covers about 290 sessions.
DIGEST_CACHE_SIZE = 4096


class TextDigest(NamedTuple):
    normalized_text: str
    specific_stems: tuple[str, ...]
    topics: tuple[str, ...]


@lru_cache(maxsize=DIGEST_CACHE_SIZE)
def digest_text(text: str) -> TextDigest:
    topics = tuple(extract_content(text).topics)
    return TextDigest(normalize_text(text), extract_specific_stems(text), topics)
