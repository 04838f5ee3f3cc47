import pytest


def test_account_is_onboarded_once_notice_name_and_approach_are_set(create_account):
    account = create_account(display_name=None, default_approach=None, disclaimer_accepted_at=None)
    changes = [{"disclaimerAccepted": True}, {"displayName": "Sam"}, {"defaultApproach": "cbt"}]

    states = [account.patch("/me", json=change).json()["isOnboarded"] for change in changes]

    assert states == [False, False, True]


def test_update_keeps_omitted_fields(account):
    account.patch("/me", json={"spokenRepliesEnabled": False})

    user = account.get("/me").json()

    assert (user["displayName"], user["spokenRepliesEnabled"]) == ("Sam", False)


def test_display_name_is_trimmed(account):
    assert account.patch("/me", json={"displayName": " Siân "}).json()["displayName"] == "Siân"


def test_display_name_over_60_characters_names_the_limit(account):
    response = account.patch("/me", json={"displayName": "a" * 61})

    assert "60 characters" in response.json()["message"]


@pytest.mark.parametrize("json_string", ['"  "', r'"a\u0000b"', r'"a\ud800b"'])
def test_blank_or_unstorable_display_name_is_refused(account, json_string):
    response = account.patch(
        "/me",
        content=f'{{"displayName": {json_string}}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422


def test_training_notice_says_that_clients_are_simulated(http_client):
    assert "Every client is simulated" in http_client.get("/notices/training").text


def test_privacy_notice_says_what_is_stored(http_client):
    assert "What we store" in http_client.get("/notices/privacy").text
