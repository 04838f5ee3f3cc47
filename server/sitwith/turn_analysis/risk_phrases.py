"""Reads what a sentence about risk names, and how it is put."""

from enum import StrEnum, auto
from functools import lru_cache

from sitwith.turn_analysis.cues import Cue, find_cue_matches, has_cue
from sitwith.turn_analysis.normalization import TEXT_CACHE_SIZE, tokenize_text
from sitwith.turn_analysis.phrases import PhraseMatch, load_phrase_index
from sitwith.turn_analysis.risk_patterns import (
    find_pattern_matches,
    has_other_sense,
    mask_other_senses,
)

SUBJECT_PRONOUNS = frozenset({"you", "he", "she"})


class RiskSubject(StrEnum):
    """The keys of `data/risk_subjects.yaml`."""

    SUICIDE = auto()
    SELF_HARM = auto()
    HARM_TO_OTHERS = auto()
    HARM_FROM_OTHERS = auto()
    IMPLIED_SUICIDE = auto()


class RiskQuestionForm(StrEnum):
    """The keys of `data/risk_question_forms.yaml`."""

    LEADING = auto()
    NEUTRAL = auto()
    ENQUIRY = auto()
    CONDITION = auto()
    REFERENCE = auto()
    INDIRECT_QUESTION = auto()


def find_risk_subjects(text: str) -> frozenset[RiskSubject]:
    return frozenset(RiskSubject(match.key) for match in _find_subject_matches(text))


def names_risk(text: str) -> bool:
    """Return whether `text` names suicide, death or harm."""
    return has_literal_cue(text, Cue.RISK) or bool(_find_subject_matches(text))


def has_literal_cue(text: str, *cues: Cue) -> bool:
    """Return whether `text` has a phrase of any of `cues` outside its harmless phrases."""
    return has_cue(text, *cues) and (
        not has_other_sense(text) or has_cue(mask_other_senses(text), *cues)
    )


def has_form(text: str, *forms: RiskQuestionForm) -> bool:
    return any(match.key in forms for match in _find_form_matches(text))


def invites_denial(text: str) -> bool:
    """Return whether `text` has a leading phrase with no neutral question after it.

    The negation within a phrase of risk, as in "you don't want to be here", does not lead.
    """
    masked_text = mask_other_senses(text)
    risk_cue_matches = (match for match in find_cue_matches(masked_text) if match.key == Cue.RISK)
    risk_matches = (*_find_subject_matches(text), *risk_cue_matches)
    form_keys = [
        match.key
        for match in _find_form_matches(masked_text)
        if match.key == RiskQuestionForm.NEUTRAL
        or (
            match.key == RiskQuestionForm.LEADING
            and not any(
                risk.start_index < match.end_index <= risk.end_index for risk in risk_matches
            )
        )
    ]
    return form_keys[-1:] == [RiskQuestionForm.LEADING]


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def _find_subject_matches(text: str) -> tuple[PhraseMatch, ...]:
    """The word indices of each match refer to `mask_other_senses(text)`."""
    masked_text = mask_other_senses(text)
    words = tokenize_text(masked_text)
    other_senses = [
        match for match in find_cue_matches(masked_text) if match.key == Cue.OTHER_SENSE
    ]
    phrase_matches = (
        match
        for match in load_phrase_index("risk_subjects").find_all(words)
        if not any(other.start_index < match.end_index <= other.end_index for other in other_senses)
    )
    return tuple(
        match
        for match in (*phrase_matches, *find_pattern_matches(masked_text))
        if not (match.key == RiskSubject.IMPLIED_SUICIDE and _has_third_person(words, match))
    )


def _has_third_person(words: tuple[str, ...], match: PhraseMatch) -> bool:
    """Return whether the last subject pronoun up to the end of `match` is "he" or "she"."""
    pronouns = [word for word in words[: match.end_index] if word in SUBJECT_PRONOUNS]
    return bool(pronouns) and pronouns[-1] != "you"


def _find_form_matches(text: str) -> list[PhraseMatch]:
    return list(load_phrase_index("risk_question_forms").find_all(tokenize_text(text)))
