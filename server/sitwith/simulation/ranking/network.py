"""The network that scores candidates and picks the reaction that opens the reply.

It uses only operators that NumPy and JAX share, so that training runs this same code.
"""

from collections.abc import Mapping
from typing import NamedTuple

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.turn_analysis.linear_model import FloatArray

Weights = Mapping[str, FloatArray]

# The network's reactions. Planning refines them by trust and by the skill of the turn.
REACTION_KINDS = (
    None,
    ReactionKind.AGREEMENT,
    ReactionKind.PARTIAL_AGREEMENT,
    ReactionKind.DENIAL,
    ReactionKind.BOTH_OPTIONS,
    ReactionKind.CONSENT,
    ReactionKind.VALIDATION,
    ReactionKind.INFORMATION,
    ReactionKind.APOLOGY,
    ReactionKind.ADVICE,
    ReactionKind.REASSURANCE,
    ReactionKind.SELF_DISCLOSURE,
    ReactionKind.CHALLENGE,
    ReactionKind.GREETING,
    ReactionKind.TIME_SIGNAL,
    ReactionKind.GOODBYE,
    ReactionKind.UNSURE,
)


class NetworkOutput(NamedTuple):
    # The log-odds that each candidate fits, and for each the logits of REACTION_KINDS.
    scores: FloatArray
    reaction_logits: FloatArray
    # The same for a reply that is only a reaction.
    lone_score: FloatArray
    lone_reaction_logits: FloatArray


def run_network(
    weights: Weights, candidates: FloatArray, turn: FloatArray, wording: FloatArray
) -> NetworkOutput:
    """`candidates` has a row per candidate. `wording` sums the embeddings of the turn's words."""
    turn_layer = _apply_relu(_apply_layer(weights, "turn", turn) + wording)
    first_layer = _apply_relu(
        _apply_layer(weights, "candidate", candidates)
        * (1 + _apply_layer(weights, "gate", turn_layer))
        + _apply_layer(weights, "shift", turn_layer)
    )
    # What the best rivals offer tells whether a candidate is the best that there is.
    rival_layer = _apply_relu(_apply_layer(weights, "rivals", first_layer.max(axis=0)) + turn_layer)
    second_layer = _apply_relu(
        _apply_layer(weights, "hidden", first_layer) + _apply_layer(weights, "offset", rival_layer)
    )
    outputs = _apply_layer(weights, "output", second_layer)
    lone_outputs = _apply_layer(weights, "lone_output", rival_layer)
    return NetworkOutput(
        scores=outputs[:, 0],
        reaction_logits=outputs[:, 1:] + _apply_layer(weights, "reaction", turn_layer),
        lone_score=lone_outputs[0],
        lone_reaction_logits=lone_outputs[1:] + _apply_layer(weights, "reaction", turn_layer),
    )


def _apply_layer(weights: Weights, name: str, inputs: FloatArray) -> FloatArray:
    return inputs @ weights[f"{name}_matrix"] + weights[f"{name}_bias"]


def _apply_relu(values: FloatArray) -> FloatArray:
    return values * (values > 0)
