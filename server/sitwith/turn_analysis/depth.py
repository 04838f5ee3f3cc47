"""Scores whether a reflection restates the client's words or adds to them."""

import math

from sitwith.turn_analysis.linear_model import Features, LinearModel
from sitwith.turn_analysis.normalization import stem_text
from sitwith.turn_analysis.overlap import extract_content, measure_copied_share

DEPTH_HEAD = "is_complex"
# Words beyond this count add nothing, so that padding a reflection cannot deepen it.
MAX_NEW_STEM_COUNT = 6


def predict_complexity(text: str, client_text: str, model: LinearModel) -> float:
    """Return the probability that `text`, taken as a reflection, is a complex one."""
    prediction = model.predict(extract_depth_features(text, client_text))
    return prediction.get_probabilities(DEPTH_HEAD)[str(True)]


def extract_depth_features(text: str, client_text: str) -> Features:
    user, client = extract_content(text), extract_content(client_text)
    new_stem_count = len(user.rarity_by_stem.keys() - client.rarity_by_stem)
    return Features(
        terms={f"word:{stem}" for stem in stem_text(text)},
        values={
            "new_stems": min(new_stem_count, MAX_NEW_STEM_COUNT) / MAX_NEW_STEM_COUNT,
            "new_share": new_stem_count / max(1, len(user.rarity_by_stem)),
            "new_concepts": math.sqrt(min(2, len(user.concepts.keys() - client.concepts))),
            "names_emotion": float(bool(user.emotion_families)),
            "names_new_emotion": float(bool(user.emotion_families - client.emotion_families)),
            "copied_share": measure_copied_share(text, client_text),
        },
    )
