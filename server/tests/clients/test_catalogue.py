import pytest

from sitwith.clients.case_loader import load_cases
from sitwith.clients.service import synchronize_catalogue
from sitwith.core.enums import Plan


def list_clients(account):
    return account.get("/clients").json()["items"]


def iterate_strings(value):
    if isinstance(value, str):
        yield value
    elif isinstance(value, dict):
        yield from iterate_strings(list(value.values()))
    elif isinstance(value, list):
        for item in value:
            yield from iterate_strings(item)


def test_catalogue_lists_every_case(account):
    assert {client["id"] for client in list_clients(account)} == set(load_cases())


def test_free_plan_locks_exactly_the_advanced_clients(account):
    locks = {(client["difficulty"], client["locked"]) for client in list_clients(account)}

    assert locks == {("starter", False), ("advanced", True)}


def test_paid_plan_locks_no_client(create_account):
    clients = list_clients(create_account(plan=Plan.STANDARD))

    assert {client["locked"] for client in clients} == {False}


def test_unknown_client_is_not_found(account):
    assert account.get("/clients/nobody").json()["code"] == "client_not_found"


@pytest.mark.parametrize("url_field", ["portraitUrl", "sceneUrl"])
def test_images_need_no_token(account, http_client, url_field):
    response = http_client.get(account.get("/clients/priya").json()[url_field])

    assert response.content[8:12] == b"WEBP"


def test_responses_hold_no_persona_prompt_or_undisclosed_material(account, open_socket):
    case = load_cases()["priya"]
    hidden_texts = [
        case.profile.persona_prompt.strip(),
        *iterate_strings(case.model_dump(mode="json", exclude={"profile"})),
    ]
    socket = open_socket(account)
    responses = [
        list_clients(account),
        account.get("/clients/priya").json(),
        socket.start_session(),
        account.get_session(socket.session_id),
    ]

    response_text = "\n".join(iterate_strings(responses))

    assert [text for text in hidden_texts if len(text) > 30 and text in response_text] == []


def test_removed_case_leaves_the_catalogue(account, db_session):
    synchronize_catalogue(db_session, [load_cases()["daniel"]])

    assert [client["id"] for client in list_clients(account)] == ["daniel"]


def test_session_with_a_removed_case_stays_readable(account, open_socket, db_session):
    session_id = open_socket(account).complete_session(["Hello."])
    synchronize_catalogue(db_session, [load_cases()["daniel"]])

    assert account.get_session(session_id)["client"]["name"] == "Priya"
