from sitwith.core.enums import FocusSkill, SkillTag
from sitwith.progress.schemas import SuggestionReason
from sitwith.progress.suggestion import SKILL_TAGS_BY_FOCUS_SKILL, choose_focus_skill


def test_every_focus_skill_can_be_suggested():
    assert set(SKILL_TAGS_BY_FOCUS_SKILL) == set(FocusSkill)


def test_opening_is_suggested_without_ratings():
    assert choose_focus_skill([]) == (FocusSkill.OPENING, SuggestionReason.NOT_PRACTISED)


def test_skill_below_sound_rating_precedes_unpractised_skills():
    suggestion = choose_focus_skill([(SkillTag.OPENING, 4), (SkillTag.CHALLENGE, 2)])

    assert suggestion == (FocusSkill.INTERVENTION, SuggestionReason.LOWEST_RATED)


def test_unpractised_skill_precedes_sound_skills():
    suggestion = choose_focus_skill([(SkillTag.OPENING, 3)])

    assert suggestion == (FocusSkill.SILENCE, SuggestionReason.NOT_PRACTISED)


def test_lowest_rated_skill_is_suggested_when_all_are_practised():
    skill_tags = [SkillTag.OPENING, SkillTag.SILENCE, SkillTag.TECHNIQUE, SkillTag.RUPTURE_REPAIR]

    suggestion = choose_focus_skill([*((tag, 4) for tag in skill_tags), (SkillTag.ENDING, 3)])

    assert suggestion == (FocusSkill.ENDING, SuggestionReason.LOWEST_RATED)
