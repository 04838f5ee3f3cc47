"""The features of the intent classifier, shared by training and inference."""

from collections.abc import Sequence
from functools import cache, lru_cache
from itertools import pairwise

import yaml

from sitwith.turn_analysis.intents.taxonomy import DATA_DIRECTORY
from sitwith.turn_analysis.normalization import WORD_CACHE_SIZE, stem_text, stem_word, stem_words

QUESTION_WORDS = frozenset(
    stem_words(("what", "how", "when", "where", "who", "whose", "why", "which"))
)
SKIP_GRAM_SPAN = 4
QUESTION_WORD_SPAN = 8
# Full length normalisation (0.5) would let a long preamble dilute a clear question.
LENGTH_NORMALIZATION_EXPONENT = 0.2


def extract_features(sentence: str) -> set[str]:
    """Return stems and their bigrams, and n-grams and ordered pairs of word classes."""
    stems = stem_text(sentence)
    terms = list(map(generalize_stem, stems))
    features = {*stems, *(f"[{term}]" for term in terms), *map(" ".join, pairwise(stems))}
    features.update(map(" ".join, pairwise(["<start>", *terms, "<end>"])))
    features.update(map(" ".join, zip(terms, terms[1:], terms[2:], strict=False)))
    features.update(list_skip_grams(terms))
    return features


def list_skip_grams(terms: Sequence[str]) -> list[str]:
    """Pair each term with the next few. A question word reaches further."""
    skip_grams = []
    for index, term in enumerate(terms, start=1):
        span = QUESTION_WORD_SPAN if term in QUESTION_WORDS else SKIP_GRAM_SPAN
        skip_grams += [f"{term}>{later}" for later in terms[index : index + span]]
    return skip_grams


def compute_feature_value(feature_count: int) -> float:
    return float(max(feature_count, 1) ** -LENGTH_NORMALIZATION_EXPONENT)


@lru_cache(maxsize=WORD_CACHE_SIZE)
def generalize_stem(stem: str) -> str:
    """Return the word class of `stem`, or `stem` itself if it has none."""
    return "<number>" if stem.isdigit() else _load_word_classes().get(stem, stem)


@cache
def _load_word_classes() -> dict[str, str]:
    source = (DATA_DIRECTORY / "word_classes.yaml").read_text(encoding="utf-8")
    return {
        stem_word(word.strip()): f"<{class_name}>"
        for class_name, words in yaml.load(source, Loader=yaml.CBaseLoader).items()
        for word in words.split(",")
    }
