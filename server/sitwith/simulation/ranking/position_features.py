"""Where each entry stands in the session: what has been said, about what, and about whom."""

import numpy as np
from numpy.typing import ArrayLike

from sitwith.simulation.case_entries import EntryKind
from sitwith.simulation.client_state import RiskState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.ranking.entry_table import ABSENT, EntryTable, IndexArray, Mask
from sitwith.simulation.ranking.terms import find_focus_sentence
from sitwith.turn_analysis.linear_model import FloatArray


class SessionPosition:
    def __init__(self, context: PlanningContext, table: EntryTable) -> None:
        self._context, self._table = context, table
        self.spoken_rows = spoken_rows = table.find_rows(context.state.spoken_utterance_ids)
        self.last_row = [ABSENT, *table.find_rows(context.state.recent_content_ids)][-1]
        # 1 for the last entry spoken, 1/2 for the one before, and 0 for the unspoken.
        recencies = 1 / np.arange(len(spoken_rows), 0, -1)
        self._recencies = np.zeros(len(table.entries) + 1, dtype=np.float32)
        self._recencies[spoken_rows] = recencies
        self._subject_recencies = np.zeros(len(table.entries))
        self._subject_recencies[table.subject_rows[spoken_rows]] = recencies
        self._theme_recencies = np.zeros(len(table.theme_ids) + 1)
        self._theme_recencies[table.themes[spoken_rows]] = recencies
        self._intent_recencies = np.zeros(len(table.intent_indexes) + 1)
        self._intent_recencies[table.intents[spoken_rows]] = recencies
        self._theme_recencies[ABSENT] = self._intent_recencies[ABSENT] = 0

        self._is_reached = (table.previous_rows == ABSENT) | (
            self._recencies[table.previous_rows] > 0
        )
        self._predecessor_recencies = table.predecessors.find_maxima(self._recencies)
        self._is_grounded = (table.prerequisite_rows == ABSENT) | (
            self._recencies[table.prerequisite_rows] + self._predecessor_recencies > 0
        )
        self._is_in_theme = table.themes == table.theme_ids.index(context.state.theme_id)
        # A rough prior, from 0 to about 2, that an entry is what comes next.
        self.closeness = (
            0.3 * self._is_reached
            + 0.4 * self._is_grounded
            + 0.5 * np.maximum(self._recencies[table.previous_rows], self._predecessor_recencies)
            + 0.3 * self._subject_recencies[table.subject_rows]
            + 0.2 * self._is_in_theme
            + 0.4 * (table.kind_masks[EntryKind.DISCLOSURE] & self._is_reached & self._is_in_theme)
        )

    def find_ungrounded_rows(self, rows: IndexArray) -> Mask:
        """Return which of `rows` take for granted an utterance or an exercise that is unspoken."""
        presupposed_intents = self._table.is_presupposed[self._table.intents[rows]]
        is_met = presupposed_intents @ self._intent_recencies[:ABSENT] > 0
        return np.asarray(~self._is_grounded[rows] | (presupposed_intents.any(axis=1) & ~is_met))

    def find_available_entries(self) -> Mask:
        """Return which entries may be considered. Some of them can still be locked."""
        context, table = self._context, self._table
        is_available: Mask = ~table.kind_masks[EntryKind.SCENE] & (
            self._is_reached | ~table.is_in_scene
        )
        if context.state.risk_state is not RiskState.DISCLOSED:
            # Only the risk rules may raise the subject. After that, a denial may be enlarged on.
            is_enlargement = self._is_reached & (table.previous_rows != ABSENT)
            presupposes_risk = np.append(table.is_about_risk | table.follows_risk_disclosure, False)
            is_available &= ~table.is_about_risk | is_enlargement
            is_available &= ~presupposes_risk[table.prerequisite_rows] | self._is_grounded
            is_available &= ~table.follows_risk_disclosure
        elif not context.questions:
            # A client who has said it outright no longer volunteers hints.
            is_available &= ~table.is_risk_cue
        is_available &= table.conflicts.find_maxima(self._recencies) == 0
        is_available[table.find_rows(context.spoken_ids)] = False
        is_available[table.find_rows(item.id for item in context.case.risk.denials)] = False
        return is_available

    def describe_rows(self, rows: IndexArray) -> FloatArray:
        """Return one row per measure and one column for each of `rows`."""
        table = self._table
        previous_rows = table.previous_rows[rows]
        presupposed_intents = table.is_presupposed[table.intents[rows]]
        last_id = "".join(self._context.state.spoken_utterance_ids[-1:])
        subject_recencies = self._subject_recencies[table.subject_rows[rows]]
        return np.array(
            [
                self.closeness[rows],
                self._is_reached[rows],
                self._is_grounded[rows],
                table.prerequisite_rows[rows] == ABSENT,
                self._recencies[table.prerequisite_rows[rows]],
                self._subject_recencies[table.subject_rows[table.prerequisite_rows[rows]]]
                * (table.prerequisite_rows[rows] != ABSENT),
                self._recencies[previous_rows],
                self._predecessor_recencies[rows],
                self._predecessor_recencies[rows] == 1,
                self._subject_recencies[table.subject_rows[previous_rows]]
                * (previous_rows != ABSENT),
                presupposed_intents.any(axis=1),
                presupposed_intents @ self._intent_recencies[:ABSENT],
                (previous_rows == self.last_row) & (previous_rows != ABSENT),
                previous_rows == table.rows_by_id.get(last_id, len(table.entries)),
                subject_recencies,
                subject_recencies > 0,
                subject_recencies == 1,
                self._recencies[table.root_rows[rows]],
                self._intent_recencies[table.intents[rows]],
                self._intent_recencies[table.intents[rows]] > 0,
                rows == 0,
                *self._describe_themes(rows),
                *self._describe_people(rows),
            ],
            dtype=np.float32,
        )

    def _describe_themes(self, rows: IndexArray) -> list[ArrayLike]:
        context, table = self._context, self._table
        texts = (
            context.text,
            find_focus_sentence(context.text),
            context.state.previous_client_text or "",
        )
        cue_counts = np.log1p(
            [
                [*(counts[key] for key in table.theme_ids), 0]
                for counts in map(context.index.count_theme_cues, texts)
            ]
        )
        themes, mentions = table.themes[rows], table.theme_mentions[rows]
        return [
            self._is_in_theme[rows],
            self._theme_recencies[themes],
            self._theme_recencies[themes] > 0,
            *cue_counts[:, themes],
            cue_counts[0].max() - cue_counts[0, themes],
            mentions @ cue_counts[0, :ABSENT],
            mentions[:, table.theme_ids.index(context.state.theme_id)],
            mentions @ (self._theme_recencies[:ABSENT] == 0),
        ]

    def _describe_people(self, rows: IndexArray) -> list[ArrayLike]:
        context, table = self._context, self._table
        find_people = context.index.find_people
        groups = np.array(
            [
                table.encode_people([context.person_name] if context.person_name else []),
                table.encode_people(find_people(context.text)),
                table.encode_people(find_people(context.state.previous_client_text or "")),
                table.encode_people(context.state.mentioned_people),
            ]
        )
        mentions = table.person_mentions[rows]
        shared_counts = groups[:, :ABSENT] @ mentions.T
        return [
            *groups[:, table.people[rows]],
            *shared_counts,
            mentions @ (1 - groups[:3, :ABSENT].max(axis=0)),
            mentions @ (1 - groups[:, :ABSENT].max(axis=0)),
            groups[0].sum() - shared_counts[0],
        ]
