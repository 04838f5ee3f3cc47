"""Reads a client's turn when no case says what it holds."""

from sitwith.turn_analysis.cues import Cue, find_cue_matches, has_cue
from sitwith.turn_analysis.normalization import tokenize_text
from sitwith.turn_analysis.segmentation import split_at_punctuation

DENIALS = frozenset({"no", "not", "never"})
# Words that may stand between a denial and its risk phrase: "never had thoughts of suicide".
DENIAL_BRIDGES = frozenset(
    {"had", "have", "having", "any", "ever", "been", "felt", "feel", "feeling", "thought"}
    | {"thoughts", "think", "thinking", "of", "about", "considered", "going", "want", "to"}
)


def has_risk_cue(client_text: str) -> bool:
    """Return whether the client hints at suicide or self-harm, and does not only deny it."""
    return any(
        match.key == Cue.CLIENT_RISK and not is_denied(tokenize_text(sentence)[: match.start_index])
        for sentence in split_at_punctuation(client_text)
        for match in find_cue_matches(sentence)
    )


def has_rupture_cue(client_text: str) -> bool:
    """Return whether the client complains about the counsellor or the session."""
    return has_cue(client_text, Cue.CLIENT_RUPTURE)


def is_denied(preceding_words: tuple[str, ...]) -> bool:
    words = (word for word in reversed(preceding_words) if word not in DENIAL_BRIDGES)
    return next(words, None) in DENIALS
