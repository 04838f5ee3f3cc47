"""Evidence from labelled turns: an utterance that fitted a similar turn is likely to fit again."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from sitwith.clients.labelled_sessions import LabelledSession
from sitwith.simulation.ranking.entry_table import ABSENT, EntryTable, IndexArray
from sitwith.simulation.ranking.links import Links
from sitwith.simulation.ranking.text_encoder import TextEncoder
from sitwith.simulation.ranking.turn_index import TurnIndex
from sitwith.turn_analysis.linear_model import FloatArray

# Similarities are raised to this power before they are summed, so that close turns dominate.
VOTE_EXPONENT = 3


class PrecedentEvidence(NamedTuple):
    """How a turn compares with the labelled ones. Each array has a column per labelled turn."""

    fits: Links
    misses: Links
    similarities: FloatArray
    votes: FloatArray
    is_visible: FloatArray
    is_same_moment: FloatArray
    is_same_subject: FloatArray

    def sum_votes(self) -> FloatArray:
        """Return the most telling measure, for every entry."""
        return self.fits.sum_values(self.votes)

    def describe_rows(self, rows: IndexArray) -> FloatArray:
        """Return one row per measure and one column for each of `rows`."""
        fits, misses = self.fits.select_entries(rows), self.misses.select_entries(rows)
        counts = (self.votes, self.is_visible, self.is_same_moment)
        overall = self.similarities[-1]
        return np.array(
            [
                *map(fits.sum_values, (*counts, self.is_same_subject)),
                *map(fits.find_maxima, self.similarities),
                fits.find_maxima(overall * self.is_same_moment),
                fits.find_maxima(overall * self.is_same_subject),
                *map(misses.sum_values, counts),
                misses.find_maxima(overall),
            ]
        )


class Precedents:
    def __init__(
        self, sessions: Sequence[LabelledSession], table: EntryTable, encoder: TextEncoder
    ) -> None:
        turns = [turn for session in sessions for turn in session.turns]
        self._turns = TurnIndex([turn.text for turn in turns], encoder)
        self._session_indexes = np.repeat(
            range(len(sessions)), [len(session.turns) for session in sessions]
        )
        self._last_rows = np.array(
            [row for session in sessions for row in _list_last_rows(session, table)], dtype=np.intp
        )
        self._subject_rows = np.append(table.subject_rows, ABSENT)
        self._last_subject_rows = self._subject_rows[self._last_rows]
        self._fits = _link_turns([turn.fit_ids for turn in turns], table)
        self._misses = _link_turns([turn.miss_ids for turn in turns], table)

    def compare_turn(
        self, text: str, vector: FloatArray, last_row: int, hidden_session_index: int
    ) -> PrecedentEvidence:
        """Training hides a turn's own session, so that the turn is not its own precedent."""
        is_visible = (self._session_indexes != hidden_session_index).astype(np.float32)
        similarities = self._turns.measure_similarities(text, vector) * is_visible
        overall = similarities[-1]
        is_same_moment = is_visible * (self._last_rows == last_row)
        is_same_subject = is_visible * (self._last_subject_rows == self._subject_rows[last_row])
        votes = (2 * overall) ** VOTE_EXPONENT * (1 + is_same_subject + is_same_moment)
        return PrecedentEvidence(
            self._fits,
            self._misses,
            similarities,
            votes,
            is_visible,
            is_same_moment,
            is_same_subject,
        )


def _link_turns(ids_by_turn: Sequence[Sequence[str]], table: EntryTable) -> Links:
    pairs = ((index, row) for index, ids in enumerate(ids_by_turn) for row in table.find_rows(ids))
    return Links.from_pairs(pairs, len(table.entries))


def _list_last_rows(session: LabelledSession, table: EntryTable) -> list[int]:
    """Return, for each turn, the row of the entry that the client had last spoken."""
    rows = [ABSENT]
    for turn in session.turns[:-1]:
        rows.append([rows[-1], *table.find_rows(turn.spoken_ids)][-1])
    return rows
