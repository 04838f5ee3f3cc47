from itertools import cycle, islice

import pytest

from sitwith.clients.case_loader import load_cases
from sitwith.core.enums import Approach, FocusSkill, SkillTag
from sitwith.feedback.errors import InvalidFeedbackError
from sitwith.feedback.schemas import Quotation
from sitwith.feedback.validation import validate_cards
from tests.feedback.session_player import ADVICE_AND_PLATITUDES, OPENING, SILENCE, SessionPlayer


def play_mixed_session(client_id="priya", approach=Approach.PERSON_CENTRED):
    player = SessionPlayer(client_id, approach).take_skilled_turns(10)
    other_texts = [SILENCE, "What is that like for you?", "Are you sleeping?", "Mm."]
    return player.take_turns(*other_texts, *ADVICE_AND_PLATITUDES)


def count_distinct_cards(player):
    return len({(card.strength, card.rationale) for card in player.generate_feedback().cards})


@pytest.mark.parametrize("client_id", load_cases())
def test_no_two_cards_of_twenty_turn_review_have_same_text(client_id):
    assert count_distinct_cards(play_mixed_session(client_id)) == 20


@pytest.mark.parametrize("texts", [["Mm."], ["How does that feel?"], ADVICE_AND_PLATITUDES])
def test_cards_differ_when_user_repeats_turns(texts):
    player = SessionPlayer().take_turns(*islice(cycle(texts), 20))

    assert count_distinct_cards(player) == 20


@pytest.mark.parametrize("approach", Approach)
def test_every_card_quotes_a_turn(approach):
    cards = play_mixed_session(approach=approach).generate_feedback().cards

    assert [card.turn_number for card in cards if not card.quotations] == []


@pytest.mark.parametrize("client_id", load_cases())
def test_every_quotation_is_in_the_turn_it_cites(client_id):
    player = play_mixed_session(client_id)
    texts = {turn.id: turn.text for turn in player.record.client_turns}
    texts |= {exchange.turn_id: exchange.text for exchange in player.record.exchanges}

    quotations = [item for card in player.generate_feedback().cards for item in card.quotations]

    assert [item for item in quotations if item.text not in texts[item.turn_id]] == []


@pytest.mark.parametrize(
    "text",
    [
        "...",
        "🙂",
        "{name} {0} %s",
        "“Quoted” <b>text</b>",
        "a" * 2000,
        "word " * 400,
        "Ça va ?\n\nOui",
    ],
    ids=["dots", "emoji", "placeholders", "markup", "long_word", "long_turn", "french"],
)
def test_unusual_text_gets_complete_cards(text):
    cards = SessionPlayer().take_turns(text, text).generate_feedback().cards

    assert all(card.strength and card.rationale and card.suggestion for card in cards)


def test_card_quotes_the_sentence_that_its_rule_is_about():
    text = "Hello Priya, my name is Sam and it is good to meet you. Where would you like to start?"

    card = SessionPlayer().take_turns(text).write_last_card()

    assert card.quotations[0].text == "Where would you like to start?"


def test_silence_gets_a_card():
    card = SessionPlayer().take_turns(OPENING, SILENCE).write_last_card()

    assert card.skill_tag is SkillTag.SILENCE


def test_advice_is_offered_the_reflection_written_for_the_client_turn():
    player = SessionPlayer().take_turns(OPENING, ADVICE_AND_PLATITUDES[0])

    expected = player.record.client_turns[0].plan.disclosure.example_responses.reflection
    assert player.write_last_card().suggestion == expected


def test_suggestion_depends_on_approach():
    suggestions = {
        SessionPlayer(approach=approach)
        .take_skilled_turns(1)
        .take_turns("What else has been going on?")
        .write_last_card()
        .suggestion
        for approach in Approach
    }

    assert len(suggestions) == len(Approach)


def test_suggestion_during_rupture_is_a_repair():
    def play_rupture(text):
        return (
            SessionPlayer(focus_skill=FocusSkill.RUPTURE).play_until_scene_event().take_turns(text)
        )

    suggestion = play_rupture("How are you sleeping?").write_last_card().suggestion

    assert play_rupture(suggestion).write_last_card().rating >= 4


def test_exceptional_turn_is_told_to_keep_it():
    player = SessionPlayer("owen").play_until(lambda client_turn: client_turn.is_about_risk)

    card = player.take_turns("Are you thinking about suicide?").write_last_card()

    assert (card.rating, card.suggestion) == (5, "Keep this as it is.")


@pytest.mark.parametrize("approach", Approach)
def test_suggestions_are_sound_when_tried(approach):
    texts = [OPENING, "Are you sleeping?", "Mm.", *ADVICE_AND_PLATITUDES[:2]]
    cards = SessionPlayer(approach=approach).take_turns(*texts).generate_feedback().cards

    ratings = [
        SessionPlayer(approach=approach)
        .take_turns(*texts[:index], card.suggestion)
        .write_last_card()
        .rating
        for index, card in enumerate(cards)
        if card.has_alternative
    ]

    assert min(ratings) >= 3


def test_judgemental_sentence_is_not_praised():
    text = "That's a really selfish way to behave"

    card = SessionPlayer().take_turns(OPENING, text).write_last_card()

    assert (card.rating, text in card.strength) == (1, False)


def test_validation_rejects_missing_card():
    player = SessionPlayer().take_skilled_turns(3)

    with pytest.raises(InvalidFeedbackError, match="card_count=2"):
        validate_cards(player.record, player.generate_feedback().cards[1:])


def test_validation_rejects_quotation_from_another_turn():
    player = SessionPlayer().take_skilled_turns(2)
    cards = player.generate_feedback().cards
    cards[1].quotations = [Quotation(turn_id=cards[1].turn_id, text=OPENING)]

    with pytest.raises(InvalidFeedbackError, match="turn_number=2 misquotes"):
        validate_cards(player.record, cards)
