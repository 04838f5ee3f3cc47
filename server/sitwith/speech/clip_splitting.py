"""Splits a reply into clips, so that the first plays while the others are rendered."""

import re

MIN_CLIP_WORDS = 3
MIN_WORD_LIMIT = 9
MAX_WORD_LIMIT = 30
# A clip is rendered while the earlier ones play, so its limit grows with their length.
WORD_LIMIT_GROWTH = 2

WORD_CHARACTER_PATTERN = re.compile(r"[^\W_]")
SENTENCE_END_PATTERN = re.compile(r"(?!(Mr|Mrs|Ms|Dr|St)\.).*[.!?…][\"'”’)]*")
CLAUSE_END_PATTERN = re.compile(r".*[,;:–—][\"'”’)]*")
CONJUNCTIONS = frozenset({"and", "but", "because", "when", "while", "until", "if", "which"})


def split_reply(text: str) -> list[str]:
    """Return the text of each clip. A reply without words has no clips."""
    words = text.split() if has_words(text) else []
    clip_texts = []
    start_index = 0
    while start_index < len(words):
        end_index = start_index + _count_clip_words(words[start_index:], start_index)
        clip_texts.append(" ".join(words[start_index:end_index]))
        start_index = end_index
    return clip_texts


def has_words(text: str) -> bool:
    return WORD_CHARACTER_PATTERN.search(text) is not None


def _count_clip_words(words: list[str], previous_word_count: int) -> int:
    """Cut at the strongest boundary within the word limit, or else at the first one after it."""
    word_limit = min(max(WORD_LIMIT_GROWTH * previous_word_count, MIN_WORD_LIMIT), MAX_WORD_LIMIT)
    cut_indices = [
        index
        for index in range(MIN_CLIP_WORDS, len(words))
        if any(map(has_words, words[:index])) and any(map(has_words, words[index:]))
    ]
    sentence_ends = [i for i in cut_indices if SENTENCE_END_PATTERN.fullmatch(words[i - 1])]
    sentence_ends.append(len(words))
    clause_ends = [i for i in cut_indices if CLAUSE_END_PATTERN.fullmatch(words[i - 1])]
    conjunction_indices = [i for i in cut_indices if words[i] in CONJUNCTIONS]

    for boundaries in (sentence_ends, clause_ends, conjunction_indices):
        if candidates := [index for index in boundaries if index <= word_limit]:
            return candidates[0] if previous_word_count == 0 else candidates[-1]
    return min(sentence_ends + clause_ends + conjunction_indices)
