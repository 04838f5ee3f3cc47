"""Splits a turn into sentences: by punctuation, and by a classifier where that is missing."""

import re
from collections.abc import Iterator, Sequence

from sitwith.turn_analysis.linear_model import Features, LinearModel
from sitwith.turn_analysis.normalization import normalize_token, tokenize_text
from sitwith.turn_analysis.sentence_features import strip_discourse_markers

BOUNDARY_HEAD = "is_boundary"
# An ellipsis is a pause within a sentence, unless a capital letter follows it.
SENTENCE_BREAK_PATTERN = re.compile(
    # The lookahead rejects most positions before any alternative is tried.
    r"(?=[\sA-Z])(?:"
    r"(?<=[.?!])(?<!\.\.)(?<!\b[DM]r\.)(?<!\bMrs\.)\s+"
    r"|(?<=[.?!][\"”'’])\s+(?=[A-Z])"
    r"|(?:(?<=\.\.)|(?<=…))\s+(?=[A-Z])"
    r"|(?<=[a-z]{2}[.?!])(?=[A-Z][a-z])"
    r"|\n)"
)
TOKEN_PATTERN = re.compile(r"\S+")
CLAUSE_PUNCTUATION = (",", ";", ":", "-", "–", "—")
UNPUNCTUATED_BOUNDARY_THRESHOLD = 0.5
# A comma is itself evidence of a boundary: "That sounds hard, how did you cope?"
CLAUSE_BOUNDARY_THRESHOLD = 0.4
MIN_SENTENCE_TOKEN_COUNT = 2
SUBORDINATORS = frozenset(
    {"when", "if", "as", "before", "after", "since", "given", "suppose", "on"}
)


def split_sentences(text: str, boundary_model: LinearModel) -> list[str]:
    """Return the sentences of `text` as verbatim substrings."""
    return [
        sentence
        for passage in split_at_punctuation(text)
        for sentence in _split_run_on_passage(passage, boundary_model)
    ]


def split_at_punctuation(text: str) -> list[str]:
    return [part.strip() for part in SENTENCE_BREAK_PATTERN.split(text) if tokenize_text(part)]


def extract_boundary_features(tokens: Sequence[str], start_index: int, index: int) -> Features:
    """Describe the gap before `tokens[index]`, in a sentence that began at `start_index`."""
    second_last, last = ["^", *tokens[max(start_index, index - 2) : index]][-2:]
    first, second, third = [*tokens[index : index + 3], "$", "$"][:3]
    main_tokens = strip_discourse_markers(tokens[start_index:index])
    opener = " ".join(main_tokens[:1])
    names = (
        f"last:{last}",
        f"last two:{second_last} {last}",
        f"next:{first}",
        f"second:{second}",
        f"next two:{first} {second}",
        f"next three:{first} {second} {third}",
        f"across:{last} {first}",
        f"across three:{last} {first} {second}",
        f"opener:{opener}",
        f"opener and next:{opener} {first}",
        f"length:{len(main_tokens).bit_length()}",
    )
    return Features(values=dict.fromkeys(names, 1.0))


def _split_run_on_passage(passage: str, boundary_model: LinearModel) -> Iterator[str]:
    matches = list(TOKEN_PATTERN.finditer(passage))
    tokens = [" ".join(normalize_token(match[0])) for match in matches]
    is_punctuated = passage[0].isupper() and not passage[-1].isalnum()
    start_index = 0
    for index in range(MIN_SENTENCE_TOKEN_COUNT, len(tokens) - MIN_SENTENCE_TOKEN_COUNT + 1):
        follows_clause = matches[index - 1][0].endswith(CLAUSE_PUNCTUATION)
        if index - start_index < MIN_SENTENCE_TOKEN_COUNT or (is_punctuated and not follows_clause):
            continue
        if follows_clause and _has_subordinate_opening(passage):
            continue
        prediction = boundary_model.predict(extract_boundary_features(tokens, start_index, index))
        threshold = CLAUSE_BOUNDARY_THRESHOLD if follows_clause else UNPUNCTUATED_BOUNDARY_THRESHOLD
        if prediction.get_probabilities(BOUNDARY_HEAD)[str(True)] >= threshold:
            yield passage[matches[start_index].start() : matches[index - 1].end()]
            start_index = index
    yield passage[matches[start_index].start() :]


def _has_subordinate_opening(passage: str) -> bool:
    """Return whether `passage` opens with a clause that needs what follows its comma."""
    return not SUBORDINATORS.isdisjoint(strip_discourse_markers(tokenize_text(passage))[:1])
