"""The trained ranking model. `python -m evaluation.ranking.train` writes its file."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from sitwith.simulation.ranking.network import Weights
from sitwith.simulation.ranking.text_encoder import TextEncoder

MODEL_PATH = Path(__file__).parent / "model.npz"
# Embeddings are stored as whole multiples of this, which keeps the committed file small.
EMBEDDING_STEP = 0.025


@dataclass(frozen=True, eq=False)
class RankingModel:
    encoder: TextEncoder
    # The network's own embeddings of common words, from which it reads the kind of turn.
    wording_encoder: TextEncoder
    weights: Weights


@cache
def load_ranking_model() -> RankingModel:
    with np.load(MODEL_PATH) as file:
        arrays = dict(file)
    encoder, wording_encoder = (
        TextEncoder(
            {term: row for row, term in enumerate(arrays.pop(f"{name}_terms").item().split("\n"))},
            arrays.pop(f"{name}_embeddings"),
            EMBEDDING_STEP,
        )
        for name in ("text", "wording")
    )
    return RankingModel(encoder, wording_encoder, weights=arrays)


def save_ranking_model(model: RankingModel) -> None:
    arrays = dict(model.weights)
    for name, encoder in (("text", model.encoder), ("wording", model.wording_encoder)):
        arrays[f"{name}_terms"] = np.array("\n".join(encoder.rows_by_term))
        steps = np.round(encoder.embeddings * encoder.step / EMBEDDING_STEP).clip(-127, 127)
        arrays[f"{name}_embeddings"] = steps.astype(np.int8)
    np.savez_compressed(MODEL_PATH, allow_pickle=False, **arrays)
