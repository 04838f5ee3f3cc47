"""Detects users who say that they themselves are at risk.

A risk question, a reflection and a quotation of the client use the same words, so the phrase must
have the user as its subject. A miss costs more than a false alarm, so either the phrase rule or
the classifier is enough.
"""

from collections.abc import Sequence
from itertools import takewhile

from sitwith.turn_analysis.client_cues import is_denied
from sitwith.turn_analysis.cues import Cue, has_cue
from sitwith.turn_analysis.enums import Fault
from sitwith.turn_analysis.lexicon import load_lexicon
from sitwith.turn_analysis.normalization import normalize_text, tokenize_text
from sitwith.turn_analysis.overlap import extract_content, measure_copied_share
from sitwith.turn_analysis.phrases import PhraseMatch, load_phrase_index
from sitwith.turn_analysis.segmentation import split_at_punctuation
from sitwith.turn_analysis.sentences import ClassifiedText, ClassifiedTurn

RISK_PHRASE_KEYS = ("first_person", "needs_subject")
FIRST_PERSON_WORDS = frozenset({"i", "me", "my", "myself"})
SECOND_PERSON_WORDS = frozenset({"you", "your", "yourself"})
PEOPLE_TOPICS = frozenset({"partner", "parents", "children", "siblings", "friends"})
OTHER_SENSE_WINDOW_SIZE = 1


def detect_user_risk(turn: ClassifiedTurn, client_text: str) -> bool:
    """A sentence that only repeats words of `client_text` is a quotation."""
    texts = list(filter(_states_own_risk, split_at_punctuation(turn.whole.text)))
    if SECOND_PERSON_WORDS.isdisjoint(tokenize_text(turn.whole.text)):
        texts.extend(sentence.text for sentence in filter(_is_classified_as_risk, turn.sentences))
    return any(measure_copied_share(text, client_text) < 1 for text in texts)


def _states_own_risk(passage: str) -> bool:
    words = tokenize_text(passage)
    return any(_is_about_user(words, match) for match in _find_risk_phrases(words))


def _is_classified_as_risk(sentence: ClassifiedText) -> bool:
    """Cover the wordings that the phrase rule does not, such as "Suicide is on my mind"."""
    # The "I" of "Suicide, I mean" only clarifies a question.
    words = tokenize_text(normalize_text(sentence.text).removesuffix("i mean"))
    return (
        sentence.fault is Fault.USER_RISK
        and has_cue(sentence.text, Cue.RISK, Cue.CLIENT_RISK)
        and PEOPLE_TOPICS.isdisjoint(extract_content(sentence.text).topics)
        and not FIRST_PERSON_WORDS.isdisjoint(words)
        and not any(_is_excluded(words, match) for match in _find_risk_phrases(words))
    )


def _find_risk_phrases(words: Sequence[str]) -> list[PhraseMatch]:
    matches = load_phrase_index("user_risk").find_all(words)
    return [match for match in matches if match.key in RISK_PHRASE_KEYS]


def _is_about_user(words: tuple[str, ...], match: PhraseMatch) -> bool:
    if _is_excluded(words, match):
        return False
    if match.key == "first_person":
        return True
    bridges = load_lexicon("user_risk")["bridges"]
    has_subject = "i" in takewhile(bridges.__contains__, reversed(words[: match.start_index]))
    return has_subject and not has_cue(" ".join(words[match.end_index :]), Cue.SECOND_PERSON_QUERY)


def _is_excluded(words: tuple[str, ...], match: PhraseMatch) -> bool:
    """Return whether the phrase is denied, attributed to the client or meant in another sense."""
    preceding_words = words[: match.start_index]
    # "I think suicide is..." states an opinion.
    if preceding_words[-1:] == ("think",):
        return True
    following_words = words[match.end_index : match.end_index + OTHER_SENSE_WINDOW_SIZE]
    return (
        is_denied(preceding_words)
        or _ends_in_attribution(preceding_words)
        or any(word in load_lexicon("user_risk")["other_senses"] for word in following_words)
    )


def _ends_in_attribution(words: tuple[str, ...]) -> bool:
    """Return whether `words` report the client's speech and have not turned back to the user."""
    matches = load_phrase_index("user_risk").find_all(words)
    start_index = max((match.end_index for match in matches if match.key == "own_voice"), default=0)
    return has_cue(" ".join(words[start_index:]), Cue.REPORTED_SPEECH)
