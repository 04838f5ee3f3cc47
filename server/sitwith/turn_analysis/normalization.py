"""The text normaliser. Typed, mistyped and transcribed forms of a turn give the same words."""

import math
import re
import unicodedata
from collections import Counter
from collections.abc import Iterable
from functools import cache, lru_cache
from itertools import chain, filterfalse

from spellchecker import SpellChecker
from Stemmer import Stemmer

from sitwith.turn_analysis.lexicon import load_lexicon

# Apostrophes are dropped, so that "you’re", "you're" and "youre" are one word.
APOSTROPHE_PATTERN = re.compile("['‘’`\u00b4\u02bc\u2032]")
WORD_PATTERN = re.compile(r"[^\W_]+")
ELONGATION_PATTERN = re.compile(r"([a-z])\1{2,}")
# Shorter words have too many neighbours, and longer ones are not typos.
CORRECTABLE_WORD_LENGTHS = range(3, 19)
LONG_WORD_LENGTH = 6
COMMON_WORD_FREQUENCY = 1e-5
WORD_CACHE_SIZE = 16_384
# The text caches serve the repeated calls within one turn. Their keys are users' text, so they are
# kept small.
TEXT_CACHE_SIZE = 512


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def tokenize_text(text: str) -> tuple[str, ...]:
    """Return lower-case words, with contractions and text-speak expanded and typos corrected."""
    return tuple(chain.from_iterable(map(normalize_token, text.split())))


def normalize_text(text: str) -> str:
    """Return the words of `tokenize_text(text)`, joined by single spaces."""
    return " ".join(tokenize_text(text))


def split_words(text: str) -> list[str]:
    """Return lower-case words as they were spelt, without apostrophes or punctuation."""
    folded_text = unicodedata.normalize("NFKC", APOSTROPHE_PATTERN.sub("", text)).casefold()
    return WORD_PATTERN.findall(folded_text)


@lru_cache(maxsize=WORD_CACHE_SIZE)
def stem_word(word: str) -> str:
    # A Stemmer instance is not thread-safe, so none is shared.
    return str(Stemmer("english", 0).stemWord(word))


def stem_words(words: Iterable[str]) -> tuple[str, ...]:
    return tuple(map(stem_word, words))


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def stem_text(text: str) -> tuple[str, ...]:
    """Return the stem of each word of `tokenize_text(text)`."""
    return stem_words(tokenize_text(text))


def extract_content_stems(text: str) -> tuple[str, ...]:
    """Return the stems of the words that are not grammatical words, in order."""
    function_words = load_word_set("function")
    return stem_words(filterfalse(function_words.__contains__, tokenize_text(text)))


def extract_specific_words(text: str) -> tuple[str, ...]:
    """Return the content words, less those of counselling talk that fits any client turn."""
    excluded_words = load_word_set("function", "generic")
    return tuple(filterfalse(excluded_words.__contains__, tokenize_text(text)))


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def extract_specific_stems(text: str) -> tuple[str, ...]:
    return stem_words(extract_specific_words(text))


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_word_rarity(word: str) -> float:
    """Return 0 for a word used once in 100 words or more, rising to 1 at once in a million."""
    frequency = min(max(_load_spell_checker().word_usage_frequency(word), 1e-6), 1e-2)
    return (-math.log10(frequency) - 2) / 4


def is_known_word(word: str) -> bool:
    return word.isdigit() or word in _load_standard_forms() or word in _load_spell_checker()


@lru_cache(maxsize=WORD_CACHE_SIZE)
def normalize_token(token: str) -> tuple[str, ...]:
    """Return the words of a `token` that has no whitespace, but may have case and punctuation."""
    return tuple(chain.from_iterable(map(_normalize_word, split_words(token))))


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _normalize_word(raw_word: str) -> tuple[str, ...]:
    word = _correct_spelling(ELONGATION_PATTERN.sub(r"\1\1", raw_word))
    return _load_standard_forms().get(word, (word,))


def _correct_spelling(word: str) -> str:
    if is_known_word(word) or len(word) not in CORRECTABLE_WORD_LENGTHS or not word.isalpha():
        return word
    spell_checker = _load_spell_checker()
    # `SpellChecker.candidates` gives the same words, but converts and filters each edit in Python.
    known_words = spell_checker.word_frequency.dictionary.keys()
    known_edits = known_words & spell_checker.edit_distance_1(word)
    candidates = [edit for edit in known_edits if edit.isalpha() and _is_likely_typo(word, edit)]
    # Sorting makes ties between equally frequent candidates deterministic.
    return max(sorted(candidates), key=spell_checker.word_usage_frequency, default=word)


def _is_likely_typo(word: str, candidate: str) -> bool:
    """Reject the corrections that would turn a short name, such as "Mei", into another word."""
    if len(word) >= LONG_WORD_LENGTH:
        return True
    keeps_every_letter = Counter(word) <= Counter(candidate)
    is_common = _load_spell_checker().word_usage_frequency(candidate) >= COMMON_WORD_FREQUENCY
    return is_common and (keeps_every_letter or len(word) > CORRECTABLE_WORD_LENGTHS.start)


@cache
def _load_spell_checker() -> SpellChecker:
    spell_checker = SpellChecker(distance=1)
    spell_checker.word_frequency.load_words(load_lexicon("words")["known"])
    return spell_checker


@cache
def _load_standard_forms() -> dict[str, tuple[str, ...]]:
    return {
        variant: tuple(standard_form.split())
        for standard_form, variants in load_lexicon("spellings").items()
        for variant in variants
    }


@cache
def load_word_set(*keys: str) -> frozenset[str]:
    return frozenset(word for key in keys for word in load_lexicon("words")[key])
