"""The terms by which turns and utterances are compared."""

from dataclasses import dataclass
from functools import cached_property, lru_cache
from itertools import pairwise

from sitwith.turn_analysis.intents.features import generalize_stem, list_skip_grams
from sitwith.turn_analysis.normalization import (
    TEXT_CACHE_SIZE,
    extract_content_stems,
    stem_text,
    stem_words,
)
from sitwith.turn_analysis.overlap import convert_to_second_person, extract_content
from sitwith.turn_analysis.segmentation import split_at_punctuation

OPENING_WORD_COUNT = 6
MAXIMUM_ORDERED_WORD_COUNT = 40


@dataclass(frozen=True)
class Terms:
    """Most callers read only one property, so each is computed lazily."""

    text: str

    @cached_property
    def subject(self) -> frozenset[str]:
        """What the text is about: its content words, ideas and emotions."""
        content = extract_content(self.text)
        ideas = (*content.topics, *content.concepts, *content.emotion_families)
        return frozenset((*extract_content_stems(self.text), *[f"<{idea}>" for idea in ideas]))

    @cached_property
    def phrases(self) -> frozenset[str]:
        """Pairs of words in the second person, so that a quotation matches its source."""
        return frozenset(map(" ".join, pairwise(stem_words(convert_to_second_person(self.text)))))

    @cached_property
    def wording(self) -> frozenset[str]:
        """How it is put: every word, word class and pair of word classes."""
        stems = stem_text(self.text)
        word_classes = list(map(generalize_stem, stems))
        pairs = map(" ".join, pairwise(["<start>", *word_classes]))
        return frozenset((*stems, *word_classes, *pairs))

    @cached_property
    def word_order(self) -> frozenset[str]:
        """What tells "What would he say to you?" from "What would you say to him?"."""
        stems = stem_text(self.text)[-MAXIMUM_ORDERED_WORD_COUNT:]
        skip_grams = list_skip_grams(list(map(generalize_stem, stems)))
        return frozenset((*skip_grams, *map(" ".join, pairwise(stems))))

    @cached_property
    def opening(self) -> frozenset[str]:
        """The first words, which tell most about the kind of question that an utterance answers."""
        stems = stem_text(self.text)[:OPENING_WORD_COUNT]
        return frozenset((*stems, *(" ".join(("<start>", *stems[:count])) for count in (1, 2, 3))))


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def extract_terms(text: str) -> Terms:
    return Terms(text)


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def find_focus_sentence(text: str) -> str:
    """Return the sentence that a reply has to meet: the last question, or else the last one."""
    sentences = split_at_punctuation(text) or [text]
    return next((item for item in reversed(sentences) if item.endswith("?")), sentences[-1])
