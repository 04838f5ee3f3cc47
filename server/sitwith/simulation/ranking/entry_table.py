"""A case's entries as columns, so that each turn can compare all of them at once."""

import math
from collections.abc import Hashable, Iterable, Mapping, Sequence
from enum import StrEnum
from functools import cache

import numpy as np
from numpy.typing import NDArray

from sitwith.clients.case_schema import Case
from sitwith.clients.utterance_prompts import UtterancePrompts, load_utterance_prompts
from sitwith.clients.utterance_schema import DisclosureLevel, SpecificReply
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.case_index import build_case_index
from sitwith.simulation.ranking.links import Links
from sitwith.turn_analysis.intents.taxonomy import IntentGroup, load_intents
from sitwith.turn_analysis.normalization import tokenize_text

IndexArray = NDArray[np.intp]
Mask = NDArray[np.bool_]

# The index of an absent entry, theme, person or intent. Arrays that it indexes have a spare item.
ABSENT = -1
# An utterance that starts with one of these leans on what came before it.
OPENING_WORDS = (
    {"yes", "yeah", "aye"},
    {"no", "not"},
    {"and", "but", "so", "then", "because", "which"},
    {"it", "that"},
    {"he", "she", "they"},
)


class EntryTable:
    def __init__(self, case: Case) -> None:
        self._case = case
        index = build_case_index(case)
        self.entries = entries = list(index.entries_by_id.values())
        self.rows_by_id = {entry.id: row for row, entry in enumerate(entries)}
        self.theme_ids = list(case.themes)
        self.person_names = list(case.people)
        self.intent_indexes = {key: position for position, key in enumerate(load_intents())}

        entry_ids = list(self.rows_by_id)
        self.previous_rows = _find_indexes(
            entry_ids, (item.previous and item.previous.id for item in entries)
        )
        self.root_rows = _find_indexes(entry_ids, (item.root.id for item in entries))
        self.disclosure_rows = _find_indexes(
            entry_ids, (item.disclosure and item.disclosure.id for item in entries)
        )
        # The disclosure that an entry belongs to, or else the answer that it elaborates.
        self.subject_rows = np.where(
            self.disclosure_rows == ABSENT, self.root_rows, self.disclosure_rows
        )
        prompts = load_utterance_prompts(case)
        self.prerequisite_rows = _find_indexes(
            entry_ids, (_get_prerequisite_id(entry, prompts.get(entry.id)) for entry in entries)
        )
        self.predecessors = self._link_entries(
            {key: item.predecessor_ids for key, item in prompts.items()}
        )
        self.conflicts = self._link_entries(
            {key: item.conflict_ids for key, item in prompts.items()}
        )
        self.themes = _find_indexes(self.theme_ids, (item.theme_id for item in entries))
        self.people = _find_indexes(self.person_names, (item.person_name for item in entries))
        self.intents = _find_indexes(list(load_intents()), (item.intent_id for item in entries))
        self.depths = np.array([entry.level.depth for entry in entries])
        self.kind_masks = {
            kind: np.array([entry.kind is kind for entry in entries]) for kind in EntryKind
        }
        self.is_about_risk = np.array(
            [_descends_from(item, EntryKind.RISK_ANSWER) for item in entries]
        )
        self.follows_risk_disclosure = np.array(
            [_follows_risk_disclosure(case, item) for item in entries]
        )
        self.is_risk_cue = np.array(
            [getattr(item.utterance, "is_risk_cue", False) for item in entries]
        )
        self.is_in_scene = np.array([_descends_from(item, EntryKind.SCENE) for item in entries])

        person_mentions, theme_mentions, static_features = [], [], []
        # One pass reads each text's words while they are still in the text caches.
        for entry in entries:
            names = index.find_people(entry.utterance.text)
            cue_counts = index.count_theme_cues(entry.utterance.text)
            person_mentions.append([name in names for name in self.person_names])
            theme_mentions.append([key in cue_counts for key in self.theme_ids])
            static_features.append(_describe_entry(entry))
        # One row per entry, and one column per person or theme that its text mentions.
        self.person_mentions = np.array(person_mentions, dtype=np.float32)
        self.theme_mentions = np.array(theme_mentions, dtype=np.float32)
        self.static_features = np.array(static_features, dtype=np.float32)
        # For each intent, the intents of which one has to have been answered first.
        follows = (*(intent.follows for intent in load_intents().values()), ())
        self.is_presupposed = np.array(
            [[key in keys for key in load_intents()] for keys in follows]
        )

    def load_prompts(self) -> list[tuple[str, ...]]:
        """Return each entry's prompts. The table does not retain them, to save memory."""
        prompts = load_utterance_prompts(self._case)
        return [_list_prompts(entry, prompts.get(entry.id)) for entry in self.entries]

    def find_rows(self, utterance_ids: Iterable[str]) -> list[int]:
        """Skip the ids of reactions, and of utterances that have since been reworded."""
        return [self.rows_by_id[key] for key in utterance_ids if key in self.rows_by_id]

    def encode_people(self, names: Sequence[str]) -> NDArray[np.float32]:
        return np.array([*(name in names for name in self.person_names), 0], dtype=np.float32)

    def _link_entries(self, source_ids_by_id: Mapping[str, Sequence[str]]) -> Links:
        pairs = (
            (source_row, row)
            for row, entry in enumerate(self.entries)
            for source_row in self.find_rows(source_ids_by_id.get(entry.id, ()))
        )
        return Links.from_pairs(pairs, len(self.entries))


def _find_indexes(keys: Sequence[Hashable], values: Iterable[Hashable]) -> IndexArray:
    indexes = {key: position for position, key in enumerate(keys)}
    return np.array([indexes.get(value, ABSENT) for value in values])


def _list_prompts(entry: Entry, written: UtterancePrompts | None) -> tuple[str, ...]:
    """A disclosure is also the reply to the example reflection of the one before it."""
    disclosure = entry.previous.disclosure if entry.previous else None
    reflections = (
        [disclosure.reflection] if disclosure and entry.kind is EntryKind.DISCLOSURE else []
    )
    return (*entry.example_questions, *reflections, *(written.prompts if written else ()))


def _get_prerequisite_id(entry: Entry, written: UtterancePrompts | None) -> str | None:
    if written:
        return written.prerequisite_id
    return entry.previous.id if entry.previous else None


def _descends_from(entry: Entry, kind: EntryKind) -> bool:
    return entry.kind is kind or (
        entry.previous is not None and _descends_from(entry.previous, kind)
    )


def _follows_risk_disclosure(case: Case, entry: Entry) -> bool:
    reply = entry.root.utterance
    if isinstance(reply, SpecificReply) and reply.follows_risk_disclosure:
        return True
    return entry.theme_id is not None and case.themes[entry.theme_id].follows_risk_disclosure


@cache
def _encode_one_hot(enum_type: type[StrEnum], value: StrEnum | None) -> tuple[bool, ...]:
    return tuple(member is value for member in enum_type)


def _describe_entry(entry: Entry) -> list[float]:
    intent = load_intents().get(entry.root.intent_id or "")
    words = tokenize_text(entry.utterance.text)
    return [
        *_encode_one_hot(EntryKind, entry.kind),
        *_encode_one_hot(EntryKind, entry.root.kind),
        *_encode_one_hot(DisclosureLevel, entry.level),
        *_encode_one_hot(IntentGroup, intent.group if intent else None),
        *[not opening_words.isdisjoint(words[:1]) for opening_words in OPENING_WORDS],
        intent is not None and intent.is_lead_in,
        intent is not None and intent.is_opening,
        intent is not None and intent.is_closing,
        entry.previous is None,
        entry.theme_id is None,
        entry.disclosure is None,
        entry.utterance.elaboration is None,
        "you" in words,
        math.log1p(len(words)) / 3,
    ]
