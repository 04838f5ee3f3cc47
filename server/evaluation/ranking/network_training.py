"""Trains the scoring network on the shortlists of labelled turns."""

from collections import Counter
from collections.abc import Mapping, Sequence
from typing import NamedTuple

import jax
import jax.numpy as jnp
import numpy as np
import optax
from numpy.typing import NDArray

from evaluation.ranking.network_examples import Shortlist
from sitwith.simulation.ranking.network import REACTION_KINDS, Weights, run_network
from sitwith.simulation.ranking.text_encoder import TextEncoder
from sitwith.turn_analysis.linear_model import FloatArray

LAYER_SIZE = 96
# The other fields say what a turn is about, which is the text encoder's job.
WORD_FIELDS = ("turn:", "focus:")
WORD_COUNT = 3000
WORD_COUNT_PER_TURN = 128
EPOCH_COUNT = 6
BATCH_SIZE = 64
LEARNING_RATE = 0.003
WEIGHT_DECAY = 0.1
FEATURE_DROPOUT_RATE = 0.1
WORD_DROPOUT_RATE = 0.4
# A candidate that the labeller was not shown probably does not fit, but may.
UNSEEN_WEIGHT = 0.2
CHOICE_LOSS_WEIGHT = 0.3
POINTWISE_LOSS_WEIGHT = 0.4
REACTION_LOSS_WEIGHT = 0.5


class _Batch(NamedTuple):
    """Each array has one item per turn. In labels, the last candidate is the lone reaction."""

    candidates: FloatArray
    turns: FloatArray
    # The rows of the turn's terms among the network's embeddings, and their weights.
    word_rows: NDArray[np.int32]
    word_weights: FloatArray
    fits: FloatArray
    misses: FloatArray
    # One-hot: the candidate that was spoken, and the reaction that opened it.
    choices: FloatArray
    reactions: FloatArray


def train_network(shortlists: Sequence[Shortlist]) -> tuple[TextEncoder, Weights]:
    """Return the network's embeddings of common words, and its other weights."""
    generator = np.random.default_rng(0)
    term_counts = Counter(
        term for item in shortlists for term in sorted(item.terms) if term.startswith(WORD_FIELDS)
    )
    rows_by_term = {term: row for row, (term, _) in enumerate(term_counts.most_common(WORD_COUNT))}
    examples = _build_batch(shortlists, rows_by_term)
    weights = _initialize_weights(examples, len(rows_by_term), generator)
    batch_count = len(examples.turns) // BATCH_SIZE
    schedule = optax.cosine_onecycle_schedule(EPOCH_COUNT * batch_count, LEARNING_RATE, 0.1)
    optimizer = optax.adamw(schedule, weight_decay=WEIGHT_DECAY)

    @jax.jit
    def update_weights(
        weights: Weights, state: optax.OptState, batch: _Batch, key: jax.Array
    ) -> tuple[Weights, optax.OptState]:
        gradients = jax.grad(_compute_batch_loss)(weights, batch, key)
        updates, state = optimizer.update(gradients, state, weights)
        return optax.apply_updates(weights, updates), state

    state = optimizer.init(weights)
    for _ in range(EPOCH_COUNT):
        indexes = generator.permutation(len(examples.turns))[: batch_count * BATCH_SIZE]
        for batch_indexes in indexes.reshape(batch_count, BATCH_SIZE):
            batch = _Batch._make(array[batch_indexes] for array in examples)
            key = jax.random.key(generator.integers(2**31))
            weights, state = update_weights(weights, state, batch, key)
    arrays = {name: np.asarray(array) for name, array in weights.items()}
    return TextEncoder(rows_by_term, arrays.pop("words")), arrays


def score_shortlists(
    shortlists: Sequence[Shortlist], wording_encoder: TextEncoder, weights: Weights
) -> FloatArray:
    outputs = (
        run_network(
            weights, item.candidate_features, item.turn_features, wording_encoder.encode(item.terms)
        )
        for item in shortlists
    )
    return np.array([np.append(output.scores, output.lone_score) for output in outputs])


def _build_batch(shortlists: Sequence[Shortlist], rows_by_term: Mapping[str, int]) -> _Batch:
    word_rows = np.zeros((len(shortlists), WORD_COUNT_PER_TURN), dtype=np.int32)
    word_weights = np.zeros(word_rows.shape, dtype=np.float32)
    for index, item in enumerate(shortlists):
        terms = sorted(item.terms.keys() & rows_by_term.keys())[:WORD_COUNT_PER_TURN]
        word_rows[index, : len(terms)] = [rows_by_term[term] for term in terms]
        word_weights[index, : len(terms)] = [item.terms[term] for term in terms]
    return _Batch(
        np.array([item.candidate_features for item in shortlists]),
        np.array([item.turn_features for item in shortlists]),
        word_rows,
        word_weights,
        np.array([item.fits for item in shortlists], dtype=np.float32),
        np.array([item.misses for item in shortlists], dtype=np.float32),
        np.array([item.choices for item in shortlists], dtype=np.float32),
        np.array([item.reactions for item in shortlists], dtype=np.float32),
    )


def _initialize_weights(
    examples: _Batch, word_count: int, generator: np.random.Generator
) -> Weights:
    output_size = 1 + len(REACTION_KINDS)
    shapes = {
        "turn": (examples.turns.shape[-1], LAYER_SIZE),
        "candidate": (examples.candidates.shape[-1], LAYER_SIZE),
        **dict.fromkeys(("gate", "shift", "rivals", "hidden", "offset"), (LAYER_SIZE, LAYER_SIZE)),
        **dict.fromkeys(("output", "lone_output"), (LAYER_SIZE, output_size)),
        "reaction": (LAYER_SIZE, len(REACTION_KINDS)),
    }
    weights: dict[str, NDArray[np.float64]] = {"words": np.zeros((word_count, LAYER_SIZE))}
    for name, shape in shapes.items():
        weights[f"{name}_matrix"] = generator.standard_normal(shape) * shape[0] ** -0.5
        weights[f"{name}_bias"] = np.zeros(shape[1])
    return {name: array.astype(np.float32) for name, array in weights.items()}


def _compute_batch_loss(weights: Weights, batch: _Batch, key: jax.Array) -> jax.Array:
    keys = jax.random.split(key, BATCH_SIZE)
    return jax.vmap(_compute_loss, in_axes=(None, 0, 0))(weights, batch, keys).mean()


def _compute_loss(weights: Weights, example: _Batch, key: jax.Array) -> jax.Array:
    candidate_key, turn_key, word_key = jax.random.split(key, 3)
    word_weights = example.word_weights * _draw_mask(
        word_key, example.word_weights, WORD_DROPOUT_RATE
    )
    output = run_network(
        weights,
        example.candidates * _draw_mask(candidate_key, example.candidates[0], FEATURE_DROPOUT_RATE),
        example.turns * _draw_mask(turn_key, example.turns, FEATURE_DROPOUT_RATE),
        word_weights @ weights["words"][example.word_rows],
    )
    scores = jnp.append(output.scores, output.lone_score)
    log_shares = jax.nn.log_softmax(scores)
    # Some fitting candidate should come first, and preferably the labeller's first choice.
    any_fit_loss = (
        -jax.nn.logsumexp(jnp.where(example.fits > 0, log_shares, -30)) * example.fits.max()
    )
    choice_loss = -log_shares @ (example.choices * example.fits)
    label_weights = jnp.maximum(example.fits + example.misses, UNSEEN_WEIGHT)
    pointwise_loss = label_weights @ optax.sigmoid_binary_cross_entropy(scores, example.fits)
    reaction_logits = jnp.vstack([output.reaction_logits, output.lone_reaction_logits])
    reaction_loss = -example.choices @ jax.nn.log_softmax(reaction_logits) @ example.reactions
    return jnp.asarray(
        any_fit_loss
        + CHOICE_LOSS_WEIGHT * choice_loss
        + POINTWISE_LOSS_WEIGHT * pointwise_loss
        + REACTION_LOSS_WEIGHT * reaction_loss
    )


def _draw_mask(key: jax.Array, values: FloatArray, dropout_rate: float) -> jax.Array:
    return jax.random.bernoulli(key, 1 - dropout_rate, values.shape) / (1 - dropout_rate)
