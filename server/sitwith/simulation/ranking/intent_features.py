"""How well each entry's intent matches what a turn asks or remarks."""

import numpy as np

from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.ranking.entry_table import EntryTable
from sitwith.turn_analysis.intents.taxonomy import load_intents
from sitwith.turn_analysis.linear_model import FloatArray


def match_intents(context: PlanningContext, table: EntryTable) -> FloatArray:
    """Return one row per measure and one column per entry."""
    # By the last question or sentence, by any sentence, and as a stand-in for another intent.
    confidences = np.zeros((3, len(load_intents()) + 1), dtype=np.float32)
    for sentence in context.sentences:
        for intent, confidence in sentence.matches:
            column = table.intent_indexes[intent.id]
            if sentence is context.focus_sentence:
                confidences[0, column] = confidence
            confidences[1, column] = max(confidences[1, column], confidence)
            for column in map(table.intent_indexes.__getitem__, intent.fallbacks):
                confidences[2, column] = max(confidences[2, column], confidence)
    matches = confidences.take(table.intents, axis=1)
    return np.vstack([matches, matches[1].take(table.root_rows)])
