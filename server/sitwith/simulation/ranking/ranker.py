"""Ranks a case's utterances as replies to a turn."""

from functools import cache
from typing import NamedTuple

import numpy as np

from sitwith.clients.case_schema import Case
from sitwith.clients.labelled_sessions import load_labelled_sessions
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.simulation.case_entries import Entry
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.ranking.candidates import find_candidates
from sitwith.simulation.ranking.model import load_ranking_model
from sitwith.simulation.ranking.network import REACTION_KINDS, run_network
from sitwith.simulation.ranking.position_features import SessionPosition
from sitwith.simulation.ranking.ranking_index import RankingIndex
from sitwith.simulation.ranking.text_encoder import weigh_turn_terms
from sitwith.simulation.ranking.turn_features import describe_turn

# The wrong opening words spoil a reply, whereas their absence seldom does.
NO_REACTION_MARGIN = 1.0
# Labellers who know the case overlook references to things that have not been told.
UNGROUNDED_PENALTY = 0.5


class RankedReply(NamedTuple):
    # None for a reply that is only a reaction.
    entry: Entry | None
    # The kind of reaction that should open the reply, if any.
    reaction_kind: ReactionKind | None
    # The probability that a labeller would accept the reply.
    confidence: float


def rank_replies(context: PlanningContext) -> list[RankedReply]:
    """Return unspoken replies, best first. Some may be locked."""
    model, index = load_ranking_model(), build_ranking_index(context.case)
    position = SessionPosition(context, index.table)
    terms = weigh_turn_terms(context.text)
    candidates = find_candidates(context, index, position, terms, position.find_available_entries())
    output = run_network(
        model.weights,
        candidates.features,
        describe_turn(context),
        model.wording_encoder.encode(terms),
    )
    scores = output.scores - UNGROUNDED_PENALTY * position.find_ungrounded_rows(candidates.rows)
    # The logistic function, in a form that cannot overflow.
    confidences = (1 + np.tanh(np.append(scores, output.lone_score) / 2)) / 2
    # The first kind is none, which a reply without an entry cannot have.
    output.reaction_logits[:, 0] += NO_REACTION_MARGIN
    kind_indexes = (
        *output.reaction_logits.argmax(axis=1),
        1 + output.lone_reaction_logits[1:].argmax(),
    )
    replies = map(
        RankedReply,
        (*(index.table.entries[row] for row in candidates.rows), None),
        (REACTION_KINDS[kind_index] for kind_index in kind_indexes),
        confidences.tolist(),
    )
    return sorted(replies, key=lambda reply: -reply.confidence)


@cache
def build_ranking_index(case: Case) -> RankingIndex:
    return RankingIndex(case, load_labelled_sessions(case), load_ranking_model().encoder)
