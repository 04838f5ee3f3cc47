"""Finds the words and phrases of a lexicon in normalised text."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from functools import cache
from typing import NamedTuple

from sitwith.turn_analysis.lexicon import load_lexicon
from sitwith.turn_analysis.normalization import tokenize_text


class PhraseMatch(NamedTuple):
    key: str
    phrase: str
    start_index: int
    end_index: int


@dataclass(slots=True)
class _TrieNode:
    children: dict[str, "_TrieNode"] = field(default_factory=dict)
    # The key and the text of each phrase that ends at this node.
    entries: tuple[tuple[str, str], ...] = ()


class PhraseIndex:
    """A trie of phrases, with one word per edge."""

    def __init__(self, entries: Iterable[tuple[str, tuple[str, ...]]]) -> None:
        self._root = _TrieNode()
        for key, words in entries:
            node = self._root
            for word in words:
                node = node.children.setdefault(word, _TrieNode())
            node.entries += ((key, " ".join(words)),)

    def find_all(self, words: Sequence[str]) -> Iterator[PhraseMatch]:
        """Yield every match, including those that overlap, by start index and longest first."""
        word_count = len(words)
        for start_index, node in enumerate(map(self._root.children.get, words)):
            if node is None:
                continue
            matches: list[PhraseMatch] = []
            end_index = start_index + 1
            while node is not None:
                for key, phrase in reversed(node.entries):
                    matches.append(PhraseMatch(key, phrase, start_index, end_index))
                node = node.children.get(words[end_index]) if end_index < word_count else None
                end_index += 1
            yield from reversed(matches)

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
