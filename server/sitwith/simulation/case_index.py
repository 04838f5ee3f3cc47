"""Look-up structures over one case, built once per process."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from functools import cache, lru_cache

from sitwith.clients.case_schema import Case
from sitwith.clients.utterance_schema import Disclosure
from sitwith.simulation.case_entries import Entry, build_entries
from sitwith.turn_analysis.normalization import (
    TEXT_CACHE_SIZE,
    extract_specific_stems,
    stem_text,
)
from sitwith.turn_analysis.phrases import PhraseIndex

# The summed weight of shared stems at which overlap is one half: about one rare word.
HALF_OVERLAP_WEIGHT = 6.0


class CaseIndex:
    def __init__(self, case: Case) -> None:
        entries = build_entries(case)
        self.entries_by_id = {entry.id: entry for entry in entries}
        self._entries_by_intent: dict[str | None, list[Entry]] = defaultdict(list)
        self._entries_by_stem: dict[str, list[Entry]] = defaultdict(list)
        for entry in entries:
            self._entries_by_intent[entry.intent_id].append(entry)
            for stem in get_stem_set(entry.utterance.text):
                self._entries_by_stem[stem].append(entry)
        self._stem_weights = {
            stem: math.log(len(entries) / len(stem_entries))
            for stem, stem_entries in self._entries_by_stem.items()
        }
        self._theme_cues = _build_cue_index({key: item.cues for key, item in case.themes.items()})
        self._person_cues = _build_cue_index(
            {name: (name, *person.cues) for name, person in case.people.items()}
        )

    def get_disclosure(self, utterance_id: str | None) -> Disclosure | None:
        """Return the disclosure that an utterance is, elaborates or follows up."""
        entry = self.entries_by_id.get(utterance_id or "")
        return entry.disclosure if entry else None

    def get_answers(self, intent_id: str) -> list[Entry]:
        return self._entries_by_intent.get(intent_id, [])

    def has_stem(self, stem: str) -> bool:
        return stem in self._stem_weights

    def measure_overlap(self, first_text: str, second_text: str) -> float:
        """Return from 0 to 1 how much two texts share, by inverse document frequency."""
        shared_stems = get_stem_set(first_text) & get_stem_set(second_text)
        return _saturate_weight(math.fsum(self._stem_weights.get(stem, 0) for stem in shared_stems))

    def search(self, text: str) -> dict[Entry, float]:
        """Return the overlap of `text` with each entry that shares a stem with it."""
        weights: dict[Entry, float] = defaultdict(float)
        for stem in sorted(get_stem_set(text)):
            for entry in self._entries_by_stem.get(stem, ()):
                weights[entry] += self._stem_weights[stem]
        return {entry: _saturate_weight(weight) for entry, weight in weights.items()}

    def count_theme_cues(self, text: str) -> Counter[str]:
        distinct_cues = dict.fromkeys(_find_cues(self._theme_cues, text))
        return Counter(theme_id for theme_id, _ in distinct_cues)

    def select_theme(self, text: str, current_theme_id: str, minimum_margin: int) -> str:
        """Return the theme with `minimum_margin` more cues in `text` than the current one."""
        cue_counts = self.count_theme_cues(text)
        for theme_id, cue_count in cue_counts.most_common(1):
            if cue_count - cue_counts[current_theme_id] >= minimum_margin:
                return theme_id
        return current_theme_id

    def find_people(self, text: str) -> list[str]:
        """Return the people whom `text` mentions by name or by relation, in order."""
        return list(_find_people(self._person_cues, text))


@cache
def build_case_index(case: Case) -> CaseIndex:
    return CaseIndex(case)


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def get_stem_set(text: str) -> frozenset[str]:
    return frozenset(extract_specific_stems(text))


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def _find_cues(cue_index: PhraseIndex, text: str) -> tuple[tuple[str, str], ...]:
    matches = cue_index.find_all(stem_text(text))
    return tuple((match.key, match.phrase) for match in matches)


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def _find_people(cue_index: PhraseIndex, text: str) -> tuple[str, ...]:
    return tuple(match.key for match in cue_index.find_longest(stem_text(text)))


def _saturate_weight(weight: float) -> float:
    return weight / (weight + HALF_OVERLAP_WEIGHT)


def _build_cue_index(cues_by_key: Mapping[str, Iterable[str]]) -> PhraseIndex:
    return PhraseIndex((key, stem_text(cue)) for key, cues in cues_by_key.items() for cue in cues)
