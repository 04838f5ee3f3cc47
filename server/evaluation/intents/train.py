"""Trains the intent classifier on the taxonomy's examples: `python -m evaluation.intents.train`."""

import numpy as np
from scipy.sparse import diags_array
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.svm import LinearSVC

from evaluation.intents.examples import generate_sentences
from sitwith.turn_analysis.intents.classifier import COEFFICIENT_STEP, MODEL_PATH
from sitwith.turn_analysis.intents.features import compute_feature_value, extract_features
from sitwith.turn_analysis.intents.taxonomy import load_intents

INVERSE_REGULARIZATION = 0.1


def train_intent_classifier() -> None:
    examples = [
        (extract_features(sentence), intent.id)
        for intent in load_intents().values()
        for sentence in generate_sentences(intent)
    ]
    feature_sets, intent_ids = zip(*examples, strict=True)
    vectorizer = CountVectorizer(analyzer=sorted, min_df=2)
    feature_values = [compute_feature_value(len(features)) for features in feature_sets]
    matrix = diags_array(feature_values) @ vectorizer.fit_transform(feature_sets)
    classifier = LinearSVC(C=INVERSE_REGULARIZATION, dual=True, tol=0.05, random_state=0)
    classifier.fit(matrix, intent_ids)

    coefficients = np.round(classifier.coef_.T / COEFFICIENT_STEP).astype(np.int8)
    is_feature_kept = coefficients.any(axis=1)
    np.savez_compressed(
        MODEL_PATH,
        intent_ids=classifier.classes_,
        features=vectorizer.get_feature_names_out()[is_feature_kept].astype(str),
        coefficients=coefficients[is_feature_kept],
        intercepts=classifier.intercept_.astype(np.float32),
    )
    print(
        f"{len(classifier.classes_)} intents, {len(examples)} sentences, "
        f"{is_feature_kept.sum()} features, {MODEL_PATH.stat().st_size // 1024} KiB"
    )


if __name__ == "__main__":
    train_intent_classifier()
