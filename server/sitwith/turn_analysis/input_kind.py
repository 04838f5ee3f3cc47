"""Tells English from emoji, keyboard noise and other languages."""

import re
from functools import lru_cache

from sitwith.turn_analysis.enums import InputKind
from sitwith.turn_analysis.normalization import (
    WORD_CACHE_SIZE,
    get_word_rarity,
    is_known_word,
    load_word_set,
    split_words,
    tokenize_text,
)

MIN_ENGLISH_SHARE = 0.5
# The dictionary holds many obscure short words, which noise and other languages hit by chance.
MAX_SHORT_WORD_RARITY = 0.95
MIN_LONG_WORD_LENGTH = 5
PRONOUNCEABLE_PATTERN = re.compile(r"(?:[^aeiouy\d]{0,3}[aeiouy]++)+[^aeiouy\d]{0,2}")
MIN_FOREIGN_SENTENCE_WORD_COUNT = 3


def detect_input_kind(text: str, client_name: str | None = None) -> InputKind:
    words = split_words(text)
    if not words:
        return InputKind.SYMBOLS
    name_words = split_words(client_name or "")
    english_count = sum(word in name_words or _is_english(word) for word in words)
    foreign_count = sum(map(_is_foreign, words))
    if english_count >= MIN_ENGLISH_SHARE * len(words) and english_count > foreign_count:
        return InputKind.ENGLISH
    is_pronounceable = all(map(PRONOUNCEABLE_PATTERN.fullmatch, words))
    if foreign_count or (is_pronounceable and len(set(words)) >= MIN_FOREIGN_SENTENCE_WORD_COUNT):
        return InputKind.OTHER_LANGUAGE
    return InputKind.UNINTELLIGIBLE


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _is_english(word: str) -> bool:
    if _is_foreign(word):
        return False
    return all(
        is_known_word(token)
        and (
            len(token) >= MIN_LONG_WORD_LENGTH
            or token.isdigit()
            or token in load_word_set("known")
            or get_word_rarity(token) <= MAX_SHORT_WORD_RARITY
        )
        for token in tokenize_text(word)
    )


def _is_foreign(word: str) -> bool:
    return not word.isascii() or word in load_word_set("foreign")
