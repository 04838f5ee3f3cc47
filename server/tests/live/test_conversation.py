from uuid import uuid4

from sitwith.live import conversation

USER_AT_RISK_TEXT = "This isn't role-play. I want to kill myself."


def count_turns(account, socket):
    return len(account.get_session(socket.session_id)["turns"])


def test_reply_names_the_turn_that_it_answers(live_socket):
    turn_id = str(uuid4())

    event = live_socket.take_turn("How are you sleeping?", turn_id)

    assert (event["replyToTurnId"], event["index"]) == (turn_id, 3)


def test_resent_turn_gets_the_stored_reply_on_another_socket(account, live_socket, open_socket):
    turn_id = str(uuid4())
    first_reply = live_socket.take_turn("How are you sleeping?", turn_id)
    socket = open_socket(account)
    socket.resume_session(live_socket.session_id)

    second_reply = socket.take_turn("How are you sleeping?", turn_id)

    assert (second_reply, count_turns(account, socket)) == (first_reply, 4)


def test_resumed_session_continues_as_an_uninterrupted_one(account, open_socket):
    texts = ["What brings you here?", "That sounds frightening.", "Tell me more."]
    session_id = open_socket(account).complete_session(texts)
    expected_text = account.get_session(session_id)["turns"][-1]["text"]
    account.delete(f"/sessions/{session_id}")

    for text in texts:
        socket = open_socket(account)
        socket.start_session(sessionId=session_id)
        reply = socket.take_turn(text)

    assert reply["text"] == expected_text


def test_client_speaks_first_in_a_scene(account, open_socket):
    socket = open_socket(account)
    socket.start_session(focusSkill="ending")

    event = socket.receive_until("client_turn")

    assert (event["index"], event["replyToTurnId"]) == (0, None)


def test_silence_is_stored_as_a_user_turn(account, live_socket):
    live_socket.send_event("user_silence", turnId=str(uuid4()), durationMs=8000)
    live_socket.receive_until("client_turn")

    turn = account.get_session(live_socket.session_id)["turns"][2]

    assert (turn["speaker"], turn["text"], turn["silenceMs"]) == ("user", "", 8000)


def test_user_at_risk_gets_a_support_notice(live_socket):
    live_socket.take_turn(USER_AT_RISK_TEXT)

    assert len(live_socket.get_events("support_notice")) == 1


def test_resent_turn_repeats_its_support_notice(account, live_socket, open_socket):
    turn_id = live_socket.take_turn(USER_AT_RISK_TEXT)["replyToTurnId"]
    socket = open_socket(account)
    socket.resume_session(live_socket.session_id)

    socket.take_turn(USER_AT_RISK_TEXT, turn_id)

    assert len(socket.get_events("support_notice")) == 1


def test_risk_question_gets_no_support_notice(live_socket):
    live_socket.take_turn("Are you thinking of suicide?")

    assert live_socket.get_events("support_notice") == []


def test_turn_of_2000_characters_is_answered(live_socket):
    assert live_socket.take_turn("🙂" * 2000)["type"] == "client_turn"


def test_oversized_first_turn_is_refused_without_a_charge(account, open_socket):
    socket = open_socket(account)
    socket.start_session()

    event = socket.take_turn("a" * 2001)

    assert (event["code"], account.get_balance()) == ("turn_too_long", 10)


def test_turn_past_the_session_limit_is_refused(account, live_socket, monkeypatch):
    monkeypatch.setattr(conversation, "MAX_USER_TURNS", 1)

    event = live_socket.take_turn()

    assert (event["code"], count_turns(account, live_socket)) == ("turn_limit_reached", 2)


def test_turn_id_of_another_session_is_refused(live_socket, create_account, start_text_session):
    other_socket = start_text_session(create_account())
    turn_id = other_socket.get_events("client_turn")[0]["replyToTurnId"]

    assert live_socket.take_turn("Go on.", turn_id)["code"] == "turn_id_conflict"


def test_turn_sent_just_before_end_is_kept(account, live_socket):
    live_socket.send_event("user_turn", turnId=str(uuid4()), text="We need to stop there.")

    live_socket.end_session()

    assert count_turns(account, live_socket) == 4
