"""Finds the cue phrases of `data/cues.yaml` in a text."""

from enum import StrEnum, auto
from functools import lru_cache

from sitwith.turn_analysis.normalization import TEXT_CACHE_SIZE, tokenize_text
from sitwith.turn_analysis.phrases import PhraseMatch, load_phrase_index


class Cue(StrEnum):
    """The cues that code refers to. The others are only classifier features."""

    JUDGEMENT = auto()
    DEFENSIVE = auto()
    BOUNDARY = auto()
    REFUSAL = auto()
    ABSOLUTE_SECRECY = auto()
    RISK = auto()
    SAFETY = auto()
    OUT_OF_ROLE = auto()
    RISK_DETAIL = auto()
    CRISIS_SUPPORT = auto()
    OTHER_SENSE = auto()
    WELCOME = auto()
    DURATION = auto()
    CONFIDENTIALITY = auto()
    LIMITS = auto()
    NO_LIMITS = auto()
    INVITATION = auto()
    TIME_SIGNAL = auto()
    TAKEAWAY = auto()
    DEFERRAL = auto()
    GOODBYE = auto()
    SESSION = auto()
    LATER_DATE = auto()
    TENTATIVE = auto()
    CONSENT = auto()
    SYMPATHY = auto()
    OUTRAGE = auto()
    JOINT_TASK = auto()
    APOLOGY = auto()
    OWN_LIFE = auto()
    WHY = auto()
    RHETORICAL = auto()
    OPEN_WORD = auto()
    JARGON = auto()
    CLIENT_RISK = auto()
    CLIENT_RUPTURE = auto()
    REPORTED_SPEECH = auto()
    SECOND_PERSON_QUERY = auto()


# A match of one of these is dropped if it lies within a match of `Cue.OTHER_SENSE`.
CANCELLABLE_CUES = frozenset(
    {
        Cue.JUDGEMENT,
        Cue.DEFENSIVE,
        Cue.BOUNDARY,
        Cue.ABSOLUTE_SECRECY,
        Cue.RISK,
        Cue.TIME_SIGNAL,
        Cue.TAKEAWAY,
        Cue.GOODBYE,
        Cue.RHETORICAL,
    }
)


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def find_cue_matches(text: str) -> tuple[PhraseMatch, ...]:
    matches = tuple(load_phrase_index("cues").find_all(tokenize_text(text)))
    for other in [match for match in matches if match.key == Cue.OTHER_SENSE]:
        matches = tuple(
            match
            for match in matches
            if match.key not in CANCELLABLE_CUES
            or match.start_index < other.start_index
            or match.end_index > other.end_index
        )
    return matches


def has_cue(text: str, *cues: Cue) -> bool:
    """Return whether `text` holds a phrase of any of `cues`."""
    return not _find_cue_keys(text).isdisjoint(cues)


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def _find_cue_keys(text: str) -> frozenset[str]:
    return frozenset(match.key for match in find_cue_matches(text))


def find_cue_phrases(text: str, cue: Cue) -> tuple[str, ...]:
    """Return the distinct normalised phrases of `cue` in `text`, in order."""
    matches = find_cue_matches(text)
    return tuple(dict.fromkeys(match.phrase for match in matches if match.key == cue))


def asserts_cue(text: str, cue: Cue) -> bool:
    """Return whether a phrase of `cue` is the speaker's own view: not denied or reported."""
    distancing_matches = list(load_phrase_index("distancing").find_all(tokenize_text(text)))
    return any(
        all(earlier.end_index > match.start_index for earlier in distancing_matches)
        for match in find_cue_matches(text)
        if match.key == cue
    )


def names_safety_action(text: str) -> bool:
    return any(load_phrase_index("safety_actions").find_all(tokenize_text(text)))
