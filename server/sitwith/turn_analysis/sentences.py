"""Classifies each sentence of a turn, and combines the results into a score for each tag."""

from dataclasses import dataclass
from functools import cached_property, lru_cache

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.cues import Cue, asserts_cue, has_cue
from sitwith.turn_analysis.ending_phrases import has_closing_phrase
from sitwith.turn_analysis.enums import Fault, OtherKind, QuestionForm, RepairQuality
from sitwith.turn_analysis.error_phrases import find_confirmed_tags
from sitwith.turn_analysis.linear_model import Features, LinearModel, Prediction, get_best_label
from sitwith.turn_analysis.segmentation import split_sentences
from sitwith.turn_analysis.sentence_features import (
    extract_sentence_features,
    get_final_punctuation,
)

TAG_HEAD = "skill_tag"
FAULT_HEAD = "fault"
QUESTION_HEAD = "is_question"
NO_KIND = "none"
# An entry holds every n-gram of its text: about 20 kB for one sentence.
CLASSIFICATION_CACHE_SIZE = 32

# These labels change the course of a session, so each needs one of its phrases as well.
PIVOTAL_TAGS = (SkillTag.ENDING, SkillTag.RISK_ASSESSMENT)
# These lower the user's rating, so each needs a phrase or `MIN_UNCONFIRMED_PROBABILITY`.
PENALIZED_TAGS = (SkillTag.ADVICE, SkillTag.REASSURANCE, SkillTag.SELF_DISCLOSURE)
MIN_UNCONFIRMED_PROBABILITY = 0.8
FAULT_CUES = {
    Fault.JUDGEMENT: Cue.JUDGEMENT,
    Fault.DEFENSIVE: Cue.DEFENSIVE,
    Fault.BOUNDARY: Cue.BOUNDARY,
    Fault.TOTAL_SECRECY: Cue.ABSOLUTE_SECRECY,
}
DENIABLE_FAULTS = (Fault.JUDGEMENT, Fault.DEFENSIVE)
MIN_FAULT_PROBABILITY = 0.6

# How strongly a sentence with this tag claims the whole turn. A reflection followed by a question
# is a question, and any turn that asks about suicide is a risk assessment.
TAG_PRIORITIES = {
    SkillTag.MINIMAL_ENCOURAGER: 0.05,
    SkillTag.OTHER: 0.3,
    SkillTag.PARAPHRASE: 0.6,
    SkillTag.EMPATHIC_REFLECTION: 1.0,
    SkillTag.VALIDATION: 1.0,
    SkillTag.INFORMATION: 1.3,
    SkillTag.REASSURANCE: 1.5,
    SkillTag.CLOSED_QUESTION: 1.7,
    SkillTag.OPEN_QUESTION: 2.0,
    SkillTag.SELF_DISCLOSURE: 2.5,
    SkillTag.IMMEDIACY: 2.5,
    SkillTag.CHALLENGE: 2.5,
    SkillTag.INTERPRETATION: 2.5,
    SkillTag.ADVICE: 2.5,
    SkillTag.TECHNIQUE: 2.5,
    SkillTag.SUMMARY: 3.0,
    SkillTag.OPENING: 3.0,
    SkillTag.RUPTURE_REPAIR: 3.0,
    SkillTag.ENDING: 4.0,
    SkillTag.RISK_ASSESSMENT: 6.0,
}
# "Is that right?" and "Sorry." lean on the sentence beside them.
DEPENDENT_KINDS = frozenset(
    {QuestionForm.CHECK, QuestionForm.PROPOSAL, OtherKind.FRAGMENT, RepairQuality.BARE_APOLOGY}
)
DEPENDENT_SENTENCE_WEIGHT = 0.1


@dataclass(frozen=True, eq=False)
class ClassifiedText:
    """A sentence, or a whole turn read as one sentence."""

    text: str
    features: Features
    prediction: Prediction

    @cached_property
    def raw_tag_probabilities(self) -> dict[str, float]:
        return self.prediction.get_probabilities(TAG_HEAD)

    @cached_property
    def tag_probabilities(self) -> dict[SkillTag, float]:
        """The classifier's probabilities, with 0 for a costly tag that no phrase confirms."""
        probabilities = self.raw_tag_probabilities
        unconfirmed_tags = {tag for tag in PIVOTAL_TAGS if not self._has_phrase(tag)}
        unconfirmed_tags.update(
            tag
            for tag in PENALIZED_TAGS
            if probabilities[tag] < MIN_UNCONFIRMED_PROBABILITY and not self._has_phrase(tag)
        )
        return {
            tag: 0.0 if tag in unconfirmed_tags else probabilities[tag] for tag in TAG_PRIORITIES
        }

    @cached_property
    def skill_tag(self) -> SkillTag:
        return get_best_label(self.tag_probabilities)

    @cached_property
    def kind(self) -> str:
        return self.predict_kind(self.skill_tag)

    @cached_property
    def fault(self) -> Fault:
        fault = Fault(self.prediction.get_most_probable_label(FAULT_HEAD))
        if fault is Fault.NONE:
            return fault
        if fault is Fault.BOUNDARY and has_cue(self.text, Cue.REFUSAL):
            return Fault.NONE
        if fault in DENIABLE_FAULTS and not asserts_cue(self.text, FAULT_CUES[fault]):
            return Fault.NONE
        is_confirmed = fault not in FAULT_CUES or has_cue(self.text, FAULT_CUES[fault])
        probability = self.prediction.get_probabilities(FAULT_HEAD)[fault]
        return fault if is_confirmed and probability >= MIN_FAULT_PROBABILITY else Fault.NONE

    @cached_property
    def is_question(self) -> bool:
        """Whether it asks for an answer, as "Tell me more" does without a question mark."""
        if get_final_punctuation(self.text) == "question":
            return True
        return self.prediction.get_most_probable_label(QUESTION_HEAD) == str(True)

    def predict_kind(self, skill_tag: SkillTag) -> str:
        """Return the subdivision of `skill_tag` that fits best, supposing that the tag is right."""
        if skill_tag not in self.prediction.heads:
            return NO_KIND
        return self.prediction.get_most_probable_label(skill_tag)

    def _has_phrase(self, skill_tag: SkillTag) -> bool:
        match skill_tag:
            case SkillTag.ENDING:
                return has_closing_phrase(self.text)
            case SkillTag.RISK_ASSESSMENT:
                return has_cue(self.text, Cue.RISK, Cue.SAFETY)
            case SkillTag.SELF_DISCLOSURE:
                return has_cue(self.text, Cue.OWN_LIFE)
            case _:
                return skill_tag in find_confirmed_tags(self.text)


@dataclass(frozen=True)
class ClassifiedTurn:
    whole: ClassifiedText
    sentences: tuple[ClassifiedText, ...]

    @cached_property
    def tag_scores(self) -> dict[SkillTag, float]:
        """The mean of the whole turn's probabilities and its sentences', weighted by priority."""
        claims = dict.fromkeys(TAG_PRIORITIES, 0.0)
        for sentence in self.sentences:
            is_dependent = sentence.kind in DEPENDENT_KINDS
            weight = (
                DEPENDENT_SENTENCE_WEIGHT if is_dependent else TAG_PRIORITIES[sentence.skill_tag]
            )
            for tag, probability in sentence.tag_probabilities.items():
                claims[tag] = max(claims[tag], weight * probability)
        total_claim = sum(claims.values())
        return {
            tag: (claim / total_claim + self.whole.tag_probabilities[tag]) / 2
            for tag, claim in claims.items()
        }


# `primary_tag` requests the classification of the whole turn again, by its text.
@lru_cache(maxsize=CLASSIFICATION_CACHE_SIZE)
def classify_text(text: str, sentence_model: LinearModel) -> ClassifiedText:
    features = extract_sentence_features(text)
    return ClassifiedText(text, features, sentence_model.predict(features))


def classify_sentences(
    text: str, sentence_model: LinearModel, boundary_model: LinearModel
) -> ClassifiedTurn:
    whole = classify_text(text.strip(), sentence_model)
    parts = split_sentences(text, boundary_model)
    if len(parts) <= 1:
        return ClassifiedTurn(whole, (whole,))
    return ClassifiedTurn(whole, tuple(classify_text(part, sentence_model) for part in parts))
