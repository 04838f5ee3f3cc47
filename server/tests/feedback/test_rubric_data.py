import re
from collections import Counter

import pytest

from sitwith.core.enums import Approach, SkillErrorCode, SkillTag
from sitwith.feedback.cards import build_template_values
from sitwith.feedback.features import Condition, TurnFeatures
from sitwith.feedback.rubric import DATA_DIRECTORY, load_approach_rules, load_rubric
from sitwith.feedback.templates import TemplateRenderer
from tests.feedback.session_player import SessionPlayer


def list_rules(approach):
    return [*load_rubric(approach).merits, *load_rubric(approach).faults]


@pytest.mark.parametrize("approach", Approach)
def test_rule_ids_are_unique(approach):
    assert max(Counter(rule.id for rule in list_rules(approach)).values()) == 1


@pytest.mark.parametrize("approach", Approach)
def test_excluded_rule_ids_exist(approach):
    source = "".join(path.read_text() for path in DATA_DIRECTORY.glob("common/*.yaml"))

    assert load_approach_rules(approach).excluded_rule_ids <= set(re.findall(r"id: (\w+)", source))


@pytest.mark.parametrize("approach", Approach)
def test_every_skill_error_has_a_fault(approach):
    codes = {code for fault in load_rubric(approach).faults for code in fault.when.error}

    assert codes == set(SkillErrorCode)


@pytest.mark.parametrize("approach", Approach)
def test_every_template_uses_known_placeholders(approach):
    record = SessionPlayer().take_skilled_turns(1).record
    values = dict.fromkeys(build_template_values(record.exchanges[0], None), "value")
    renderer = TemplateRenderer(record.case.profile, seed=0)
    templates = [
        template
        for rule in list_rules(approach)
        for template in (*rule.strengths, *rule.rationales, *rule.model_dump().values())
        if isinstance(template, str)
    ]

    assert [template for template in templates if not renderer.render_text(template, values)] == []


@pytest.mark.parametrize(
    ("condition", "expected"),
    [
        ({"when": {"tag": ["advice", "summary"]}}, True),
        ({"when": {"tag": ["advice"]}}, False),
        ({"when": {"flags": ["accurate", "concise"]}}, True),
        ({"when": {"flags": ["accurate", "early"]}}, False),
        ({"unless": {"tag": ["advice"], "flags": ["early"]}}, True),
        ({"unless": {"tag": ["advice"], "flags": ["early", "concise"]}}, False),
    ],
)
def test_condition_matches_features(condition, expected):
    features = TurnFeatures(tag=[SkillTag.SUMMARY], flags=["accurate", "concise"])

    assert Condition.model_validate(condition).matches_features(features) is expected
