"""Turns PAIR's responses into tagged examples.

PAIR says only whether a response is a reflection, so the tag is the one that a model trained on the
project's examples scores highest among the tags that agree with that label.
"""

from collections.abc import Iterator, Sequence

from evaluation.analysis.datasets import Example, PairStatement
from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.fit import RESTATING_TAGS
from sitwith.turn_analysis.linear_model import LinearModel, get_best_label
from sitwith.turn_analysis.sentences import classify_sentences

# Shorter responses, such as "Yes", have none of the tags below.
MIN_RESPONSE_WORD_COUNT = 3
NON_REFLECTION_TAGS = (
    SkillTag.OPEN_QUESTION,
    SkillTag.CLOSED_QUESTION,
    SkillTag.ADVICE,
    SkillTag.INFORMATION,
    SkillTag.REASSURANCE,
    SkillTag.VALIDATION,
)


def tag_pair_responses(
    statements: Sequence[PairStatement], sentence_model: LinearModel, boundary_model: LinearModel
) -> Iterator[Example]:
    for statement in statements:
        for text in (*statement.reflections, *statement.non_reflections):
            if len(text.split()) < MIN_RESPONSE_WORD_COUNT:
                continue
            tags = RESTATING_TAGS if text in statement.reflections else NON_REFLECTION_TAGS
            scores = classify_sentences(text, sentence_model, boundary_model).tag_scores
            yield Example(
                text, get_best_label({tag: scores[tag] for tag in tags}), is_pair_response=True
            )
