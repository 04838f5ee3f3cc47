"""The features of the intent classifier, shared by training and inference."""

from itertools import pairwise

from sitwith.turn_analysis.normalization import stem_word, tokenize

QUESTION_WORDS = frozenset({"what", "how", "when", "where", "who", "whose", "why", "which"})
PERSON_PRONOUNS = "he she they him her them"
RELATIONS = (
    "partner husband wife mum dad mother father manager boss sister brother son daughter "
    "boyfriend girlfriend ex tutor crewmate neighbour nan"
)
NUMBERS = "zero nought two three four five six seven eight nine ten hundred"
WORD_CLASSES = {
    **dict.fromkeys(f"{PERSON_PRONOUNS} {RELATIONS}".split(), "<person>"),
    **dict.fromkeys(NUMBERS.split(), "<number>"),
}
SKIP_GRAM_SPAN = 4
QUESTION_WORD_SPAN = 8
# Full length normalisation (0.5) would let a long preamble dilute a clear question.
LENGTH_NORMALIZATION_EXPONENT = 0.25


def extract_features(sentence: str) -> set[str]:
    """Return stems, bigrams, trigrams and ordered pairs of nearby stems."""
    words = tokenize(sentence)
    terms = [_generalize_word(word) for word in words]
    padded_terms = ["<start>", *terms, "<end>"]
    features = {*terms, *map(stem_word, words)}
    features.update(map(" ".join, pairwise(padded_terms)))
    features.update(map(" ".join, zip(terms, terms[1:], terms[2:], strict=False)))
    for index, term in enumerate(terms):
        span = QUESTION_WORD_SPAN if term in QUESTION_WORDS else SKIP_GRAM_SPAN
        features.update(f"{term}>{later}" for later in terms[index + 1 : index + 1 + span])
    return features


def compute_feature_value(feature_count: int) -> float:
    return float(max(feature_count, 1) ** -LENGTH_NORMALIZATION_EXPONENT)


def _generalize_word(word: str) -> str:
    return "<number>" if word.isdigit() else WORD_CLASSES.get(word) or stem_word(word)
