"""The skill group of each skill tag."""

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.enums import SkillGroup

SKILL_GROUPS = dict.fromkeys(SkillTag, SkillGroup.OTHER) | {
    SkillTag.OPEN_QUESTION: SkillGroup.QUESTION,
    SkillTag.CLOSED_QUESTION: SkillGroup.QUESTION,
    SkillTag.TECHNIQUE: SkillGroup.QUESTION,
    SkillTag.RISK_ASSESSMENT: SkillGroup.QUESTION,
    SkillTag.PARAPHRASE: SkillGroup.REFLECTION,
    SkillTag.EMPATHIC_REFLECTION: SkillGroup.REFLECTION,
    SkillTag.SUMMARY: SkillGroup.REFLECTION,
    SkillTag.INTERPRETATION: SkillGroup.REFLECTION,
    SkillTag.IMMEDIACY: SkillGroup.REFLECTION,
    SkillTag.INFORMATION: SkillGroup.THERAPIST_INPUT,
    SkillTag.ADVICE: SkillGroup.THERAPIST_INPUT,
    SkillTag.CHALLENGE: SkillGroup.THERAPIST_INPUT,
}


def sum_by_group(scores: dict[SkillTag, float]) -> dict[SkillGroup, float]:
    totals = dict.fromkeys(SkillGroup, 0.0)
    for tag, score in scores.items():
        totals[SKILL_GROUPS[tag]] += score
    return totals
