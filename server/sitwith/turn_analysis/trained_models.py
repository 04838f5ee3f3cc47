"""Stores the trained classifiers as compressed NumPy arrays, which hold data and no code."""

from dataclasses import dataclass, fields
from functools import cache
from pathlib import Path

import numpy as np
from pydantic import TypeAdapter

from sitwith.turn_analysis.lexicon import DATA_DIRECTORY
from sitwith.turn_analysis.linear_model import Head, LinearModel

COEFFICIENTS_DIRECTORY = DATA_DIRECTORY / "coefficients"
HEADS_ADAPTER = TypeAdapter(dict[str, Head])
MAX_QUANTIZED_VALUE = 127


@dataclass(frozen=True)
class AnalysisModels:
    boundary: LinearModel
    sentence: LinearModel
    group: LinearModel
    depth: LinearModel
    relevance: LinearModel
    stance: LinearModel


@cache
def load_analysis_models(directory: Path = COEFFICIENTS_DIRECTORY) -> AnalysisModels:
    return AnalysisModels(
        *(_load_model(directory / f"{field.name}.npz") for field in fields(AnalysisModels))
    )


def save_analysis_models(models: AnalysisModels, directory: Path) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    for name, model in vars(models).items():
        _save_model(model, directory / f"{name}.npz")


def _load_model(path: Path) -> LinearModel:
    with np.load(path, allow_pickle=False) as arrays:
        names = arrays["feature_names"].item().decode().split("\n")
        return LinearModel(
            row_indexes={name: index for index, name in enumerate(names)},
            inverse_frequencies=arrays["inverse_frequencies"].astype(np.float32),
            coefficients=np.ascontiguousarray(arrays["coefficients"].T),
            scales=arrays["scales"],
            intercepts=arrays["intercepts"],
            heads=HEADS_ADAPTER.validate_json(arrays["heads"].item()),
        )


def _save_model(model: LinearModel, path: Path) -> None:
    """Write `model` with 8-bit coefficients, scaled per label."""
    coefficients = model.coefficients * model.scales
    scales = np.abs(coefficients).max(axis=0) / MAX_QUANTIZED_VALUE
    np.savez_compressed(
        path,
        feature_names="\n".join(model.row_indexes).encode(),
        inverse_frequencies=model.inverse_frequencies.astype(np.float16),
        # One label's coefficients are mostly zero, so they compress best side by side.
        coefficients=np.round(coefficients / scales).T.astype(np.int8, order="C"),
        scales=scales,
        intercepts=model.intercepts,
        heads=HEADS_ADAPTER.dump_json(dict(model.heads)),
    )
