"""Finds the words and phrases of a lexicon in normalised text."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import cache
from itertools import pairwise
from typing import NamedTuple

from sitwith.turn_analysis.lexicon import load_lexicon
from sitwith.turn_analysis.normalization import tokenize_text


class PhraseMatch(NamedTuple):
    key: str
    phrase: str
    start_index: int
    end_index: int


class PhraseIndex:
    """Phrases by their first two words, longest first."""

    def __init__(self, entries: Iterable[tuple[str, tuple[str, ...]]]) -> None:
        self._entries: dict[tuple[str, ...], list[tuple[str, tuple[str, ...]]]] = defaultdict(list)
        for key, words in sorted(entries, key=lambda entry: -len(entry[1])):
            self._entries[words[:2]].append((key, words))

    def find_all(self, words: Sequence[str]) -> Iterator[PhraseMatch]:
        """Yield every match in order, including those that overlap."""
        for start_index, pair in enumerate(pairwise((*words, ""))):
            candidates = (*self._entries.get(pair, ()), *self._entries.get(pair[:1], ()))
            for key, phrase_words in candidates:
                end_index = start_index + len(phrase_words)
                if tuple(words[start_index:end_index]) == phrase_words:
                    yield PhraseMatch(key, " ".join(phrase_words), start_index, end_index)

    def find_longest(self, words: Sequence[str]) -> Iterator[PhraseMatch]:
        """Yield the leftmost longest matches, which do not overlap."""
        next_index = 0
        for match in self.find_all(words):
            if match.start_index >= next_index:
                next_index = match.end_index
                yield match


@cache
def load_phrase_index(lexicon_name: str) -> PhraseIndex:
    return PhraseIndex(
        (key, tokenize_text(phrase))
        for key, phrases in load_lexicon(lexicon_name).items()
        for phrase in phrases
    )
