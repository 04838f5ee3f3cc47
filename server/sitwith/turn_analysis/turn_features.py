"""Features of a whole turn: its wording, and its relation to the conversation so far."""

import math
from collections import Counter
from collections.abc import Mapping, Sequence

from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.enums import SkillGroup
from sitwith.turn_analysis.history import digest_text
from sitwith.turn_analysis.linear_model import Features
from sitwith.turn_analysis.normalization import tokenize_text
from sitwith.turn_analysis.overlap import extract_content, measure_copied_share
from sitwith.turn_analysis.sentence_features import FLAG_WEIGHT, strip_discourse_markers
from sitwith.turn_analysis.sentences import ClassifiedTurn
from sitwith.turn_analysis.skill_groups import SKILL_GROUPS

# A client turn this short is a backchannel, after which the user tends to carry on as before.
MAX_BACKCHANNEL_WORD_COUNT = 3
COUNTED_WORDS = ("you", "your", "i", "we", "um")


def extract_wording_features(turn: ClassifiedTurn) -> Features:
    openers = [strip_discourse_markers(tokenize_text(sentence.text)) for sentence in turn.sentences]
    terms = {
        *turn.whole.features.terms,
        *(f"sentence start:{' '.join(words[:size])}" for words in openers for size in (1, 2)),
        *(f"last start:{' '.join(openers[-1][:size])}" for size in (1, 2)),
    }
    values = {
        f"last tag:{turn.sentences[-1].skill_tag}": 1.0,
        f"last is question:{turn.sentences[-1].is_question}": 1.0,
        f"has question:{any(sentence.is_question for sentence in turn.sentences)}": 1.0,
        f"has question mark:{'?' in turn.whole.text}": 1.0,
        **{f"score:{tag}": math.sqrt(score) for tag, score in turn.tag_scores.items()},
        **_measure_group_shares(turn),
    }
    return Features(terms, {**turn.whole.features.values, **_apply_flag_weight(values)})


def add_conversation_features(
    wording: Features,
    text: str,
    client_turn: ClientTurn,
    earlier_scores: Sequence[Mapping[SkillGroup, float]],
) -> Features:
    """`earlier_scores` holds the group scores of each earlier user turn, oldest first."""
    client_word_count = len(tokenize_text(client_turn.text))
    words = tokenize_text(text)
    values = {
        **{f"rate:{word}": 6 * words.count(word) / (len(words) + 1) for word in COUNTED_WORDS},
        "length": math.log1p(len(words)) / 2,
        "client length": math.log1p(client_word_count) / 2,
        "client asked": float("?" in client_turn.text),
        "copied share": 2 * measure_copied_share(text, client_turn.text),
        "resumes": float(text.startswith("-")),
        **_measure_word_sources(text, client_turn),
    }
    for group_scores in earlier_scores:
        for group, score in group_scores.items():
            name = f"earlier:{group}"
            values[name] = values.get(name, 0.0) + 2 * score / len(earlier_scores)
    if earlier_scores and client_word_count <= MAX_BACKCHANNEL_WORD_COUNT:
        for group, score in earlier_scores[-1].items():
            values[f"continues:{group}"] = 2 * score
    return Features(wording.terms, {**wording.values, **_apply_flag_weight(values)})


def _measure_group_shares(turn: ClassifiedTurn) -> dict[str, float]:
    """Return the share of the turn's characters that each skill group takes."""
    lengths: Counter[SkillGroup] = Counter()
    for sentence in turn.sentences:
        lengths[SKILL_GROUPS[sentence.skill_tag]] += len(sentence.text)
    return {f"share:{group}": length / len(turn.whole.text) for group, length in lengths.items()}


def _measure_word_sources(text: str, client_turn: ClientTurn) -> dict[str, float]:
    """A reflection takes its words from the client, and information brings new ones."""
    rarities = extract_content(text).rarity_by_stem
    texts_by_source = {
        "client turn": (client_turn.text,),
        "client": (*client_turn.earlier_texts, client_turn.text),
        "user": client_turn.context.recent_user_texts,
    }
    values = {}
    new_rarities = dict(rarities)
    for source, texts in texts_by_source.items():
        stems = {stem for other in texts for stem in digest_text(other).specific_stems}
        reused_rarity = sum(rarity for stem, rarity in rarities.items() if stem in stems)
        values[f"words from:{source}"] = 3 * reused_rarity / (sum(rarities.values()) + 0.5)
        new_rarities = {stem: rarity for stem, rarity in new_rarities.items() if stem not in stems}
    client_length, user_length = (
        sum(map(len, texts_by_source[source])) + 50 for source in ("client", "user")
    )
    return values | {
        "new words": math.log1p(sum(new_rarities.values())),
        "client share": 2 * client_length / (client_length + user_length),
    }


def _apply_flag_weight(values: dict[str, float]) -> dict[str, float]:
    return {name: FLAG_WEIGHT * value for name, value in values.items()}
