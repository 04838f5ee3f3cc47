"""The terms by which turns and utterances are compared."""

from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

from sitwith.turn_analysis.intents.features import generalize_stem
from sitwith.turn_analysis.normalization import (
    TEXT_CACHE_SIZE,
    extract_content_stems,
    stem_words,
    tokenize_text,
)
from sitwith.turn_analysis.overlap import convert_to_second_person, extract_content
from sitwith.turn_analysis.segmentation import split_at_punctuation


class Terms(NamedTuple):
    # What a text is about: its content words, ideas and emotions.
    subject: frozenset[str]
    # Pairs of words in the second person, so that a quotation matches its source.
    phrases: frozenset[str]
    # How it is put: every word, word class and pair of word classes.
    wording: frozenset[str]


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def extract_terms(text: str) -> Terms:
    content = extract_content(text)
    ideas = (*content.topics, *content.concepts, *content.emotion_families)
    stems = stem_words(tokenize_text(text))
    word_classes = [generalize_stem(stem) for stem in stems]
    return Terms(
        subject=frozenset((*extract_content_stems(text), *(f"<{idea}>" for idea in ideas))),
        phrases=frozenset(map(" ".join, pairwise(stem_words(convert_to_second_person(text))))),
        wording=frozenset(
            (*stems, *word_classes, *map(" ".join, pairwise(["<start>", *word_classes])))
        ),
    )


def find_focus_sentence(text: str) -> str:
    """Return the sentence that a reply has to meet: the last question, or else the last one."""
    sentences = split_at_punctuation(text) or [text]
    return next((item for item in reversed(sentences) if item.endswith("?")), sentences[-1])
