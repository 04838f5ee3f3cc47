"""Scores whether a user's words are about what the client said."""

import math
from collections.abc import Set

from sitwith.turn_analysis.emotions import are_neighbours
from sitwith.turn_analysis.linear_model import Features, LinearModel
from sitwith.turn_analysis.overlap import Content, count_reworded_keys, extract_content

RELEVANCE_HEAD = "is_relevant"


def predict_relevance(
    text: str, client_text: str, earlier_topics: Set[str], model: LinearModel
) -> float:
    """Return the probability that `text` was said in reply to `client_text` and no other turn."""
    features = extract_relevance_features(text, client_text, earlier_topics)
    return model.predict(features).get_probabilities(RELEVANCE_HEAD)[str(True)]


def extract_relevance_features(
    text: str, client_text: str, earlier_topics: Set[str] = frozenset()
) -> Features:
    """Describe the relation between two texts. No feature holds a word of either.

    One of `earlier_topics` is no evidence of relevance, but does not count against it.
    """
    user, client = extract_content(text), extract_content(client_text)
    shared_rarities = [
        rarity for stem, rarity in user.rarity_by_stem.items() if stem in client.rarity_by_stem
    ]
    new_topics = user.topics.keys() - client.topics - earlier_topics
    counts = {
        "shared_rarity": sum(shared_rarities),
        "unshared_rarity": max(0.0, sum(user.rarity_by_stem.values()) - sum(shared_rarities)),
        "client_rarity": sum(client.rarity_by_stem.values()),
        "shared_topics": len(user.topics.keys() & client.topics),
        "reworded_topics": count_reworded_keys(user.topics, client.topics),
        "new_topics": len(new_topics),
        "new_topics_instead": len(new_topics) if client.topics.keys() - user.topics else 0,
        "shared_concepts": len(user.concepts.keys() & client.concepts),
        "reworded_concepts": count_reworded_keys(user.concepts, client.concepts),
        "new_concepts": len(user.concepts.keys() - client.concepts),
        "shared_persons": len(user.third_persons & client.third_persons),
        "new_persons": len(user.third_persons - client.third_persons),
    }
    return Features(
        values={
            **{name: math.sqrt(count) for name, count in counts.items()},
            "max_shared_rarity": max(shared_rarities, default=0.0),
            "shared_share": len(shared_rarities) / max(1, len(user.rarity_by_stem)),
            f"emotion:{_describe_emotion_relation(user, client)}": 1.0,
        }
    )


def _describe_emotion_relation(user: Content, client: Content) -> str:
    if not user.emotion_families:
        return "none"
    if user.emotion_families & client.emotion_families:
        return "same"
    if user.emotion_families & client.implied_emotion_families:
        return "implied"
    pairs = ((named, felt) for named in user.emotion_families for felt in client.emotion_families)
    return "near" if any(are_neighbours(*pair) for pair in pairs) else "unrelated"
