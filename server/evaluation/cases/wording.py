"""Finds faults in the wording of a case, and utterances that it shares with another."""

import re
from collections import Counter
from collections.abc import Iterable, Iterator

from sitwith.clients.case_schema import Case
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Disclosure, Utterance, find_root_utterances
from sitwith.turn_analysis.emotions import get_emotion_family
from sitwith.turn_analysis.normalization import split_words

MAXIMUM_WORD_COUNT = 48
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
UNSPEAKABLE_PATTERN = re.compile(r"[()\[\]{}*<>]")
PLACEHOLDERS_BY_REACTION = {
    ReactionKind.EMOTION_CONFIRMED: {"feeling"},
    ReactionKind.EMOTION_CORRECTED: {"named", "feeling"},
    ReactionKind.OPTION_CHOSEN: {"option"},
    ReactionKind.ASK_BACK: {"subject"},
    ReactionKind.JARGON: {"term"},
}


def list_utterances(case: Case) -> list[Utterance]:
    roots = list(find_root_utterances(case))
    for disclosure in [root for root in roots if isinstance(root, Disclosure)]:
        roots.extend(
            find_root_utterances(
                (disclosure.confirmation, disclosure.transition, disclosure.follow_ups)
            )
        )
    return [utterance for root in roots for utterance in root.iterate_chain()]


def find_wording_faults(case: Case) -> Iterator[str]:
    utterances = list_utterances(case)
    text_counts = Counter(utterance.text for utterance in utterances)
    yield from (f"written twice: {text}" for text, count in text_counts.items() if count > 1)
    for utterance in utterances:
        yield from (f"{problem}: {utterance.text}" for problem in _check_utterance(utterance))
    for kind, reactions in case.reactions.items():
        expected_names = PLACEHOLDERS_BY_REACTION.get(kind, set())
        for reaction in reactions:
            if set(PLACEHOLDER_PATTERN.findall(reaction.text.lower())) != expected_names:
                yield f"placeholders must be {sorted(expected_names)}: {reaction.text}"


def find_shared_utterances(case: Case, other_cases: Iterable[Case]) -> Iterator[str]:
    """Texts are compared without case or punctuation."""
    texts = {tuple(split_words(item.text)): item.text for item in list_utterances(case)}
    for other_case in other_cases:
        for utterance in list_utterances(other_case) if other_case.id != case.id else ():
            if text := texts.get(tuple(split_words(utterance.text))):
                yield f"shared with {other_case.id}: {text}"


def _check_utterance(utterance: Utterance) -> Iterator[str]:
    if len(utterance.text.split()) > MAXIMUM_WORD_COUNT:
        yield f"longer than {MAXIMUM_WORD_COUNT} words"
    if UNSPEAKABLE_PATTERN.search(PLACEHOLDER_PATTERN.sub("", utterance.text)):
        yield "a non-verbal cue must come first, in round brackets"
    if isinstance(utterance, Disclosure):
        if utterance.key_phrase not in utterance.text:
            yield f"key_phrase={utterance.key_phrase!r} is not in the text"
        for word in utterance.emotions:
            if get_emotion_family(word) is None:
                yield f"{word!r} is not in the emotion vocabulary"
