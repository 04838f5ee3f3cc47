"""Says a short question back in the first person, as people do while they look for an answer."""

import re

from sitwith.turn_analysis.normalization import is_known_word, split_words, tokenize_text

MAXIMUM_WORD_COUNT = 9
QUESTION_CLAUSE_PATTERN = re.compile(
    r"(?:^|, )(?:(?:and|so|but) )?((?:what|how|who|where|why|which)\b[a-z'’ ]+)\??$", re.IGNORECASE
)
# "You" is the subject after one of these, which take the form on the right.
FIRST_PERSON_AUXILIARIES = {
    **{
        word: word
        for word in ("do", "did", "have", "had", "can", "could", "will", "would", "might")
    },
    "are": "am",
    "were": "was",
}
PREPOSITIONS = frozenset({"for", "to", "in", "of", "with", "about", "on", "from"})
POSSESSIVES = {"your": "my", "yours": "mine", "yourself": "myself"}
COUNSELLOR_PRONOUNS = frozenset({"i", "me", "my", "we", "us", "our"})


def echo_question(question: str) -> str | None:
    """Return "Which will I pick?" for "Which will you pick?", or None if the grammar is unclear."""
    match = QUESTION_CLAUSE_PATTERN.search(question.strip())
    if match is None or not all(map(is_known_word, split_words(match[1]))):
        return None
    words = tokenize_text(match[1])
    has_name = not match[1][1:].islower()
    if has_name or len(words) > MAXIMUM_WORD_COUNT or not COUNSELLOR_PRONOUNS.isdisjoint(words):
        return None
    echoed_words = [words[0].capitalize()]
    for index, word in enumerate(words[1:], start=1):
        previous_word = words[index - 1]
        if word != "you":
            echoed_words.append(POSSESSIVES.get(word, word))
        elif previous_word in FIRST_PERSON_AUXILIARIES:
            echoed_words[-1:] = [FIRST_PERSON_AUXILIARIES[previous_word], "I"]
        elif previous_word in PREPOSITIONS or index == len(words) - 1:
            echoed_words.append("me")
        else:
            return None
    return f"{' '.join(echoed_words)}?"
