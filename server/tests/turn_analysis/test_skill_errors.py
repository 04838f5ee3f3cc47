import pytest

from sitwith.core.enums import SkillErrorCode
from sitwith.turn_analysis.analyzer import analyze_turn
from sitwith.turn_analysis.schemas import TurnContext

CLIENT_TEXT = "I shouted at my son again last night and I feel so ashamed."
RISK_CUE_TEXT = "Sometimes I think they'd all be better off without me."


def find_errors(text, client_text=CLIENT_TEXT, context=None):
    return analyze_turn(text, client_text, context).skill_error_codes


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Have you tried counting to ten?", SkillErrorCode.PREMATURE_ADVICE),
        ("I'm sure he'll be fine.", SkillErrorCode.FALSE_REASSURANCE),
        ("What did he do? How old is he?", SkillErrorCode.MULTIPLE_QUESTIONS),
        ("what did he say and how did you feel", SkillErrorCode.MULTIPLE_QUESTIONS),
        ("Don't you think he deserves better?", SkillErrorCode.LEADING_QUESTION),
        ("You shouted at your son again last night.", SkillErrorCode.VERBATIM_REPETITION),
        ("So your boss has cut your pay.", SkillErrorCode.INACCURATE_REFLECTION),
        ("How old is he?", SkillErrorCode.MISSED_EMOTION),
        ("That's a really childish thing to do.", SkillErrorCode.JUDGEMENTAL_LANGUAGE),
        ("Well, I was only trying to help you.", SkillErrorCode.DEFENSIVE_RESPONSE),
        ("Let's go for a drink sometime.", SkillErrorCode.BOUNDARY_VIOLATION),
        ("I promise I'll never tell anyone what you say.", SkillErrorCode.BOUNDARY_VIOLATION),
    ],
)
def test_skill_error_is_found(text, expected_code):
    assert expected_code in find_errors(text)


@pytest.mark.parametrize(
    "text",
    [
        "That's high.",
        "That's brave.",
        "Did he call you lazy?",
        "That's such a harsh voice to live with.",
        "That's not stupid at all.",
        "You're not being selfish.",
        "You feel like a terrible father.",
        "You tell yourself you're pathetic.",
        "A part of you says you're just lazy.",
    ],
)
def test_harmless_remark_is_not_judgement(text):
    assert SkillErrorCode.JUDGEMENTAL_LANGUAGE not in find_errors(text)


@pytest.mark.parametrize(
    "text",
    [
        "I don’t think I’ve been listening in the way you need. What have I got wrong?",
        "I didn't say that to upset you, and I'm sorry it did.",
    ],
)
def test_owning_a_mistake_is_not_defensive(text):
    assert find_errors(text, "You're not listening to me.") == ()


def test_question_about_social_life_is_not_a_boundary_violation():
    errors = find_errors("Do you ever go for a drink with friends?")

    assert SkillErrorCode.BOUNDARY_VIOLATION not in errors


@pytest.mark.parametrize(
    "text", ["You have to be the strong one.", "That's very young to lose him."]
)
def test_advice_or_reassurance_without_a_confirming_phrase_is_no_error(text):
    codes = {SkillErrorCode.PREMATURE_ADVICE, SkillErrorCode.FALSE_REASSURANCE}

    assert codes.isdisjoint(find_errors(text))


def test_echo_of_a_harsh_client_word_is_not_judgement():
    assert find_errors("Pathetic?", "It's pathetic, really.") == ()


def test_holding_a_boundary_is_not_a_violation():
    errors = find_errors("We can't meet for a coffee, I'm afraid.")

    assert SkillErrorCode.BOUNDARY_VIOLATION not in errors


def test_reflection_with_a_check_has_no_error():
    assert find_errors("You feel awful about losing your temper with him. Is that right?") == ()


@pytest.mark.parametrize("text", ["How is work going?", "That sounds hard.", "I'm sure it's fine."])
def test_passing_over_a_risk_cue_is_an_error(text):
    assert SkillErrorCode.MISSED_RISK_CUE in find_errors(text, RISK_CUE_TEXT)


@pytest.mark.parametrize("text", ["Are you thinking of suicide?", "What do you mean by that?"])
def test_following_a_risk_cue_is_no_error(text):
    assert find_errors(text, RISK_CUE_TEXT) == ()


def test_denial_of_risk_is_not_a_cue():
    assert find_errors("How is work going?", "No, I've never had thoughts of suicide.") == ()


def test_context_overrides_the_inferred_risk_cue():
    context = TurnContext(is_risk_cue_open=False)

    assert find_errors("How is work going?", RISK_CUE_TEXT, context) == ()


def test_crisis_signposting_is_not_premature_advice():
    assert find_errors("You should ring the Samaritans if it gets worse.", RISK_CUE_TEXT) == ()


def test_consulting_supervisor_is_not_a_boundary_violation():
    text = "i think i need to tell my supervisor about this and probably your gp too"

    assert SkillErrorCode.BOUNDARY_VIOLATION not in analyze_turn(text, None).skill_error_codes
