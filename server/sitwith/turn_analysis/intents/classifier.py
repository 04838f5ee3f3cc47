"""Ranks the intents of a sentence. `python -m evaluation.intents.train` writes the coefficients."""

from collections.abc import Mapping
from functools import cache, lru_cache
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from sitwith.turn_analysis.intents.features import compute_feature_value, extract_features
from sitwith.turn_analysis.intents.taxonomy import DATA_DIRECTORY, Intent, IntentGroup, load_intents
from sitwith.turn_analysis.normalization import stem_text
from sitwith.turn_analysis.phrases import PhraseIndex
from sitwith.turn_analysis.ragged_array import RaggedArray

MODEL_PATH = DATA_DIRECTORY / "coefficients.npz"
# Coefficients are stored as whole multiples of this, which keeps the committed file small.
COEFFICIENT_STEP = 0.04
RANKED_INTENT_COUNT = 4
MINIMUM_CONFIDENCE = 0.5
# A one-against-all margin is -1 for a clear negative. Confidence rises linearly over this range.
MARGIN_RANGE = (-1.0, 0.1)
# A fact's cue names its subject, which is evidence beyond the wording.
CUED_FACT_BONUS = 0.1
# A missing cue rules out an intent of these groups, and only counts against any other.
CUE_REQUIRED_GROUPS = (IntentGroup.FACT, IntentGroup.REMARK, IntentGroup.ADVICE, IntentGroup.RISK)
MISSING_CUE_PENALTY = 0.35


class IntentMatch(NamedTuple):
    intent: Intent
    confidence: float


class _Model(NamedTuple):
    intents: tuple[Intent, ...]
    intent_indices: Mapping[str, int]
    missing_cue_adjustments: NDArray[np.float64]
    feature_indices: Mapping[str, int]
    # For each feature, an (intent index, coefficient) pair per non-zero coefficient.
    coefficients: RaggedArray
    intercepts: NDArray[np.float32]


def classify_intent(sentence: str) -> str | None:
    """Return the id of the intent of `sentence`, or None if the classifier is unsure."""
    best_match = rank_intents(sentence)[0]
    return best_match.intent.id if best_match.confidence >= MINIMUM_CONFIDENCE else None


@lru_cache(maxsize=4096)
def rank_intents(sentence: str, group: IntentGroup | None = None) -> tuple[IntentMatch, ...]:
    """Return the likeliest intents, best first.

    With `group`, the caller has other evidence for that group: only its intents are ranked, and
    they need no cue.
    """
    model = _load_model()
    margins = _compute_margins(model, sentence)
    if group:
        margins[[intent.group is not group for intent in model.intents]] = -np.inf
    else:
        cue_adjustments = model.missing_cue_adjustments.copy()
        for intent in map(load_intents().__getitem__, _find_cued_intents(sentence)):
            bonus = CUED_FACT_BONUS if intent.group is IntentGroup.FACT else 0
            cue_adjustments[model.intent_indices[intent.id]] = bonus
        margins += cue_adjustments
    indices = np.argsort(-margins)[:RANKED_INTENT_COUNT]
    confidences = np.interp(margins[indices], MARGIN_RANGE, (0, 1)).tolist()
    return tuple(map(IntentMatch, (model.intents[index] for index in indices), confidences))


def _find_cued_intents(text: str) -> set[str]:
    return {match.key for match in _build_cue_index().find_all(stem_text(text))}


def _compute_margins(model: _Model, sentence: str) -> NDArray[np.float32]:
    features = extract_features(sentence)
    rows = [row for row in map(model.feature_indices.get, features) if row is not None]
    intent_indices, coefficients = model.coefficients.concatenate_rows(rows).T
    totals = np.bincount(intent_indices, coefficients, len(model.intents)) * COEFFICIENT_STEP
    return np.asarray(totals * compute_feature_value(len(features)) + model.intercepts)


def _get_missing_cue_adjustment(intent: Intent) -> float:
    if not intent.cues:
        return 0.0
    return -np.inf if intent.group in CUE_REQUIRED_GROUPS else -MISSING_CUE_PENALTY


@cache
def _load_model() -> _Model:
    with np.load(MODEL_PATH) as arrays:
        intents = tuple(load_intents()[intent_id] for intent_id in arrays["intent_ids"].tolist())
        features = arrays["features"].tolist()
        return _Model(
            intents=intents,
            intent_indices={intent.id: index for index, intent in enumerate(intents)},
            missing_cue_adjustments=np.array(list(map(_get_missing_cue_adjustment, intents))),
            feature_indices={feature: index for index, feature in enumerate(features)},
            coefficients=_drop_zeros(arrays["coefficients"]),
            intercepts=arrays["intercepts"],
        )


def _drop_zeros(matrix: NDArray[np.int8]) -> RaggedArray:
    rows, columns = np.divmod(np.flatnonzero(matrix != 0), matrix.shape[1])
    cells = np.column_stack([columns, matrix[rows, columns]]).astype(np.int16)
    return RaggedArray(cells, np.bincount(rows, minlength=len(matrix)))


@cache
def _build_cue_index() -> PhraseIndex:
    return PhraseIndex(
        (intent.id, stem_text(cue)) for intent in _load_model().intents for cue in intent.cues
    )
