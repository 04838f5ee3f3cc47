def test_stale_socket_does_not_affect_heartbeats_sent_with_it(
    create_account, start_text_session, open_socket, clock
):
    accounts = [create_account() for _ in range(5)]
    sockets = [start_text_session(account) for account in accounts]
    open_socket(accounts[2]).resume_session(sockets[2].session_id)
    clock.advance_time(seconds=4)

    for socket in sockets:
        socket.send_event("heartbeat")
    for socket in sockets:
        socket.receive_until("heartbeat")

    elapsed_times = [
        account.get_session(socket.session_id)["elapsedMs"]
        for account, socket in zip(accounts, sockets, strict=True)
    ]
    assert elapsed_times == [4000, 4000, 0, 4000, 4000]
