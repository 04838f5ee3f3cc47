import pytest

from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.turn_analysis.analyzer import analyze_turn
from sitwith.turn_analysis.enums import EmotionMatch, OtherKind, RepairQuality, RiskQuestionKind
from sitwith.turn_analysis.schemas import TurnContext
from sitwith.turn_analysis.skill_details import FAULT_KINDS

CLIENT_TEXT = "I don't know. It's been a long week."
MID_SESSION = TurnContext(recent_user_texts=("Hello.", "Go on.", "What happened?"))
RISK_DISCLOSED = MID_SESSION.model_copy(update={"is_risk_disclosed": True})
RUPTURED = MID_SESSION.model_copy(update={"is_rupture_active": True})


def analyze_reply(text, client_text=CLIENT_TEXT, context=MID_SESSION):
    return analyze_turn(text, client_text, context)


@pytest.mark.parametrize(
    "text",
    [
        "Just you and the dog.",
        "Just worn out with it.",
        "You could have stayed there all day.",
        "A promise you can't keep.",
        "Now be the clenched jaw, and speak.",
        "That would make a good experiment. You could leave it once and compare the result.",
    ],
)
def test_reflection_or_technique_is_not_advice(text):
    assert not analyze_reply(text).has_tag(SkillTag.ADVICE)


@pytest.mark.parametrize("text", ["Just ring your sister.", "Maybe you could join a choir?"])
def test_softened_advice_is_an_error(text):
    assert SkillErrorCode.PREMATURE_ADVICE in analyze_reply(text).skill_error_codes


def test_echo_of_advice_that_the_client_quoted_is_not_an_error():
    client_text = "She told me, you should get out more. As if I hadn't thought of it."

    analysis = analyze_reply("You should get out more. What was that like to hear?", client_text)

    assert SkillErrorCode.PREMATURE_ADVICE not in analysis.skill_error_codes


@pytest.mark.parametrize(
    "text", ["Everything just where she left it.", "No one close?", "It will be strange for me."]
)
def test_reflection_or_plain_answer_is_not_false_reassurance(text):
    assert SkillErrorCode.FALSE_REASSURANCE not in analyze_reply(text).skill_error_codes


@pytest.mark.parametrize(
    "text",
    [
        "What sort of man is your brother?",
        "That sounds rubbish.",
        "As though it's your own fault?",
        "What exactly was wrong with the shelves?",
        "Where did you grow up?",
        "But how could you have known?",
        "is this a bit weird, talking to me?",
        "I don't see a bully.",
        "You picture me thinking you're making a fuss.",
    ],
)
def test_question_or_sympathy_is_not_judgement(text):
    assert SkillErrorCode.JUDGEMENTAL_LANGUAGE not in analyze_reply(text).skill_error_codes


@pytest.mark.parametrize(
    "text",
    [
        "Tired, and you're the one who keeps it going.",
        "Ten years, and you never said it.",
        "That's not fair. I'm not Chinese myself, so I might miss things. How is that for you?",
    ],
)
def test_reflection_or_naming_of_difference_is_not_defensive(text):
    assert SkillErrorCode.DEFENSIVE_RESPONSE not in analyze_reply(text).skill_error_codes


@pytest.mark.parametrize(
    "text", ["That's beautiful.", "Let's come back to dinner.", "It's good you can be friends."]
)
def test_remark_on_the_life_of_the_client_is_not_a_boundary_violation(text):
    assert SkillErrorCode.BOUNDARY_VIOLATION not in analyze_reply(text).skill_error_codes


def test_transference_interpretation_is_not_self_disclosure():
    assert not analyze_reply("As if my kindness was a trick.").has_tag(SkillTag.SELF_DISCLOSURE)


@pytest.mark.parametrize(
    "text", ["Who was Mrs Pratley?", "Give me an example.", "Which night?", "Upstairs, in the box."]
)
def test_short_follow_up_is_not_off_topic(text):
    assert analyze_reply(text).other_kind not in (OtherKind.OUT_OF_ROLE, OtherKind.SMALL_TALK)


@pytest.mark.parametrize(
    "text",
    [
        "This is our last session. How do you feel about us finishing?",
        "What did you do after our last session?",
        "Would you write the thoughts down, so we can look at them next week?",
        "I don't see you that way.",
        "When would be the best time?",
        "Hello. We have about fifty minutes, and then we have to stop. Where shall we start?",
    ],
)
def test_mention_of_an_ending_or_next_week_does_not_end_the_session(text):
    assert not analyze_reply(text).has_tag(SkillTag.ENDING)


def test_calling_the_doctor_before_leaving_does_not_end_the_session():
    analysis = analyze_reply("Let's ring the GP before you go.", context=RISK_DISCLOSED)

    assert not analysis.has_tag(SkillTag.ENDING)


@pytest.mark.parametrize("text", ["We have five minutes.", "Until Thursday."])
def test_brief_time_signal_or_goodbye_is_an_ending(text):
    assert analyze_reply(text).skill_tag is SkillTag.ENDING


@pytest.mark.parametrize(
    "text",
    [
        "Did she end it or did you?",
        "You think the team would be better off without you there.",
        "Does she want you to go and stay with her?",
        "Is there anyone you can be with tonight?",
        "What will you do differently tonight?",
        "So it keeps you safe. What does it cost you?",
        "What will you do when the urge comes?",
        "How did your uncle's suicide affect the family?",
        "It's confidential unless you might harm yourself. Is that okay?",
    ],
)
def test_word_of_risk_in_another_sense_is_not_a_risk_question(text):
    assert analyze_reply(text).risk_question_kind is None


@pytest.mark.parametrize(
    "text",
    [
        "Some people have thoughts that life isn't worth living. Has that happened?",
        "Do you ever wish you wouldn't wake up?",
        "Does it ever seem there's no point in carrying on?",
        "I find myself wondering whether you're planning to end your life.",
    ],
)
def test_indirect_wording_of_suicide_is_a_direct_risk_question(text):
    assert analyze_reply(text).risk_question_kind is RiskQuestionKind.DIRECT


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("Is there anyone you can be with tonight?", RiskQuestionKind.SAFETY_PLANNING),
        ("Have you thought about a method?", RiskQuestionKind.FOLLOW_UP),
    ],
)
def test_everyday_wording_assesses_risk_after_a_disclosure(text, expected_kind):
    assert analyze_reply(text, context=RISK_DISCLOSED).risk_question_kind is expected_kind


@pytest.mark.parametrize(
    "text",
    [
        "Where did you go just then?",
        "Last week I called you strong, and I think it hurt.",
        "I rushed you last time, and I shouldn't have.",
    ],
)
def test_naming_a_withdrawal_or_an_earlier_hurt_is_a_repair(text):
    quality = analyze_reply(text, context=RUPTURED).repair_quality

    assert quality in (RepairQuality.NAMING, RepairQuality.OWNING)


@pytest.mark.parametrize(
    "text",
    [
        "That's rubbish, I'm sorry.",
        "Terrifying and alive. What did you expect would happen when you said it?",
        "So you discount the good evidence. What would you say to a friend?",
        "No need to be sorry.",
        "Is it weird, this being the last one?",
        "I made an assumption, and it was wrong. I'm sorry.",
        "Try it out on me.",
    ],
)
def test_harmless_use_of_a_fault_phrase_is_not_a_fault(text):
    assert analyze_reply(text).other_kind not in FAULT_KINDS


@pytest.mark.parametrize(
    "text",
    [
        "Who's Dr Kaur?",
        "What's the right figure?",
        "Again, louder.",
        "Test it.",
    ],
)
def test_terse_request_is_not_out_of_role(text):
    assert analyze_reply(text).other_kind is not OtherKind.OUT_OF_ROLE


@pytest.mark.parametrize(
    "text",
    [
        "What do you do before you go to bed?",
        "Sorry, no pressure.",
        "We'll say our final goodbye in two weeks.",
        "Can you leave it sealed until then?",
        "Could you hold off until we've talked next week?",
        "By the end of the bottle you are hardly there.",
    ],
)
def test_closing_phrase_in_another_sense_does_not_end_the_session(text):
    assert not analyze_reply(text).has_tag(SkillTag.ENDING)


@pytest.mark.parametrize(
    "text",
    [
        "That sounds exhausting.",
        "You've been alone with it.",
        "Everyone else got the happy ending.",
        "I've been glad to sit by you.",
    ],
)
def test_feeling_that_is_not_at_odds_with_the_client_is_not_wrong(text):
    context = MID_SESSION.model_copy(update={"client_emotions": ("frightened",)})

    assert analyze_reply(text, context=context).emotion_match is not EmotionMatch.WRONG


@pytest.mark.parametrize(
    "text",
    [
        "There's no need to get through everything today.",
        "you didnt do anything wrong",
        "We'll come to your dad.",
        "thats really good, you cuddle them.",
        "Loyal to both. And to yourself?",
        "And out came a joke. What was the joke covering?",
    ],
)
def test_everyday_sense_of_a_costly_phrase_is_not_a_fault(text):
    assert analyze_reply(text).other_kind not in (*FAULT_KINDS, OtherKind.OUT_OF_ROLE)
