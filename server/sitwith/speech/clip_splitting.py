"""Splits a reply into clips, so that the first plays while the others are rendered."""

import re

# Later clips can be longer, because they are rendered while the first one plays.
FIRST_CLIP_MAX_WORDS = 12
CLIP_MAX_WORDS = 30
CLIP_MIN_WORDS = 3

WORD_CHARACTER_PATTERN = re.compile(r"[^\W_]")
TITLE_PATTERN = re.compile(r"(Mr|Mrs|Ms|Dr|St)\.")
SENTENCE_END_PATTERN = re.compile(r"[.!?…][\"'”’)]*$")
CLAUSE_END_PATTERN = re.compile(r"[,;:–—][\"'”’)]*$")


def split_reply(text: str) -> list[str]:
    """Return the text of each clip. A reply without words has no clips."""
    if not has_words(text):
        return []
    words = text.split()
    clip_texts: list[str] = []
    while words:
        word_count = (
            _count_later_clip_words(words) if clip_texts else _count_first_clip_words(words)
        )
        clip_texts.append(" ".join(words[:word_count]))
        words = words[word_count:]
    return clip_texts


def has_words(text: str) -> bool:
    return WORD_CHARACTER_PATTERN.search(text) is not None


def _count_first_clip_words(words: list[str]) -> int:
    """Take the first sentence or, when that is long, its first clause."""
    sentence_length = min(_find_boundaries(words, SENTENCE_END_PATTERN))
    if sentence_length <= FIRST_CLIP_MAX_WORDS:
        return sentence_length
    return min(sentence_length, *_find_boundaries(words, CLAUSE_END_PATTERN))


def _count_later_clip_words(words: list[str]) -> int:
    """Take as many whole sentences as fit, and at least one."""
    boundaries = _find_boundaries(words, SENTENCE_END_PATTERN)
    return max((count for count in boundaries if count <= CLIP_MAX_WORDS), default=boundaries[0])


def _find_boundaries(words: list[str], end_pattern: re.Pattern[str]) -> list[int]:
    """Return, in ascending order, the word counts at which a clip can end."""
    inner_boundaries = [
        count
        for count, word in enumerate(words, start=1)
        if count >= CLIP_MIN_WORDS
        and end_pattern.search(word)
        and not TITLE_PATTERN.fullmatch(word)
        and any(map(has_words, words[:count]))
        and any(map(has_words, words[count:]))
    ]
    return [*inner_boundaries, len(words)]
