"""Ranks the intents of a sentence. `python -m evaluation.intents.train` writes the coefficients."""

from collections.abc import Mapping
from functools import cache, lru_cache
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from sitwith.turn_analysis.intents.features import compute_feature_value, extract_features
from sitwith.turn_analysis.intents.taxonomy import DATA_DIRECTORY, Intent, IntentGroup, load_intents
from sitwith.turn_analysis.normalization import stem_words, tokenize
from sitwith.turn_analysis.phrases import PhraseIndex

MODEL_PATH = DATA_DIRECTORY / "coefficients.npz"
# Coefficients are stored as whole multiples of this, which keeps the committed file small.
COEFFICIENT_STEP = 0.04
RANKED_INTENT_COUNT = 4
MINIMUM_CONFIDENCE = 0.5
# A one-against-all margin is -1 for a clear negative. Confidence rises linearly over this range.
MARGIN_RANGE = (-1.0, 0.1)
# A fact's cue names its subject, which is evidence beyond the wording.
CUED_FACT_BONUS = 0.1


class IntentMatch(NamedTuple):
    intent: Intent
    confidence: float


class _Model(NamedTuple):
    intents: tuple[Intent, ...]
    fact_indices: Mapping[str, int]
    feature_indices: Mapping[str, int]
    # One row per feature and one column per intent.
    coefficients: NDArray[np.int8]
    intercepts: NDArray[np.float32]


def classify_intent(sentence: str) -> str | None:
    """Return the id of the intent of `sentence`, or None if the classifier is unsure."""
    best_match = rank_intents(sentence)[0]
    return best_match.intent.id if best_match.confidence >= MINIMUM_CONFIDENCE else None


@lru_cache(maxsize=4096)
def rank_intents(sentence: str, group: IntentGroup | None = None) -> tuple[IntentMatch, ...]:
    """Return the likeliest intents, best first.

    Without `group`, an intent that has cues is ranked only if `sentence` holds one of them.
    With it, the caller has other evidence for that group, and all its intents are ranked.
    """
    model = _load_model()
    margins = _compute_margins(model, sentence)
    cued_ids = find_cued_intents(sentence)
    for intent_id in cued_ids & model.fact_indices.keys():
        margins[model.fact_indices[intent_id]] += CUED_FACT_BONUS
    matches: list[IntentMatch] = []
    for index in np.argsort(-margins):
        intent = model.intents[index]
        is_cued = not intent.cues or intent.id in cued_ids
        if intent.group is group if group else is_cued:
            confidence = float(np.interp(margins[index], MARGIN_RANGE, (0, 1)))
            matches.append(IntentMatch(intent, confidence))
        if len(matches) == RANKED_INTENT_COUNT:
            break
    return tuple(matches)


def find_cued_intents(text: str) -> set[str]:
    return {match.key for match in _build_cue_index().find_all(stem_words(tokenize(text)))}


def _compute_margins(model: _Model, sentence: str) -> NDArray[np.float32]:
    features = extract_features(sentence)
    rows = [model.feature_indices[name] for name in features if name in model.feature_indices]
    totals = model.coefficients[rows].sum(axis=0) * COEFFICIENT_STEP
    return np.asarray(totals * compute_feature_value(len(features)) + model.intercepts)


@cache
def _load_model() -> _Model:
    with np.load(MODEL_PATH) as arrays:
        intents = tuple(load_intents()[intent_id] for intent_id in arrays["intent_ids"].tolist())
        features = arrays["features"].tolist()
        return _Model(
            intents=intents,
            fact_indices={
                item.id: index
                for index, item in enumerate(intents)
                if item.group is IntentGroup.FACT
            },
            feature_indices={feature: index for index, feature in enumerate(features)},
            coefficients=arrays["coefficients"],
            intercepts=arrays["intercepts"],
        )


@cache
def _build_cue_index() -> PhraseIndex:
    return PhraseIndex(
        (intent.id, stem_words(tokenize(cue)))
        for intent in load_intents().values()
        for cue in intent.cues
    )
