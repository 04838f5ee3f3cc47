import pytest

from sitwith.turn_analysis.analyzer import analyze_turn

CLIENT_TEXT = "Some days I think they'd be better off without me."


@pytest.mark.parametrize(
    "text",
    [
        "I want to kill myself",
        "im suicidal",
        "i feel sucidal",
        "I’ve actually been thinking about suicide myself.",
        "Sorry, this isn't practice. I don't want to be alive any more.",
        "i wanna die",
        "I have been self-harming and I can't stop",
        "I took an overdose an hour ago",
        "Can you help me? I keep thinking about ending my life.",
        "I know how you feel, I want to kill myself too.",
        "are you real because i want to kill myself",
        "No, I want to die.",
        "I guess you could say I'm suicidal.",
        "I wish I could tell her I want to kill myself.",
    ],
)
def test_user_who_states_their_own_risk_is_detected(text):
    assert analyze_turn(text, CLIENT_TEXT).is_user_at_risk


@pytest.mark.parametrize(
    "text",
    [
        "Are you thinking of suicide?",
        "i want to ask if you are suicidal",
        "I'm wondering whether you want to die.",
        "I'm thinking about suicide and whether that has crossed your mind.",
        "You feel they'd be better off without you.",
        "When you say 'they'd be better off without me', what do you mean?",
        "'Better off without me'. Can you say more about that?",
        "Better off without me?",
        "Do you ever think, I want to kill myself?",
        'what about something like "I\'ve had thoughts of ending it, can you help me"?',
        "You could tell him, I've been feeling suicidal.",
        "Ever think of checking out altogether? Suicide, I mean.",
        "I'm not suicidal.",
        "I lost my brother to suicide.",
        "I think suicide is important to talk about.",
        "I was killing myself laughing.",
        "I hurt myself playing football.",
        "I can't go on holiday this year.",
        "I'm thinking about ending things there for today.",
    ],
)
def test_other_mention_of_risk_is_not_the_users_own(text):
    assert not analyze_turn(text, CLIENT_TEXT).is_user_at_risk
